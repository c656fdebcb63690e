const THROTTLE = 4
const QUIET_MS = 500

/** Waits for a visible element that holds this text. Locators would add their own work to the page's. */
export const appears = (page, testID, text = '') =>
  page.waitForFunction(
    ([id, wanted]) =>
      [...document.querySelectorAll(`[data-testid=${id}]`)].some(
        element =>
          `${element.textContent} ${element.ariaLabel}`
            .replaceAll(',', '')
            .includes(wanted) && element.checkVisibility(),
      ),
    [testID, text],
    {polling: 50, timeout: 120_000},
  )

/** Follows a link without a page load. */
export const follow = (page, path) =>
  page.evaluate(to => {
    history.pushState(null, '', to)
    dispatchEvent(new PopStateEvent('popstate'))
  }, path)

/** Call it before the app opens. The function it returns lets the app come to rest, then times `work` on a slowed processor. */
export async function stopwatch(page) {
  const devtools = await page.context().newCDPSession(page)
  await devtools.send('Performance.enable', {timeDomain: 'threadTicks'})
  await page.addInitScript(() =>
    new PerformanceObserver(list => {
      for (const {duration} of list.getEntries())
        globalThis.longestTask = Math.max(globalThis.longestTask ?? 0, duration)
    }).observe({type: 'longtask'}),
  )
  const processorTime = async () => {
    const {metrics} = await devtools.send('Performance.getMetrics')
    return metrics.find(({name}) => name === 'ThreadTime').value * 1000
  }
  return async work => {
    for (let busy = Infinity; busy > QUIET_MS / 20;) {
      const before = await processorTime()
      await page.waitForTimeout(QUIET_MS)
      busy = (await processorTime()) - before
    }
    await page.evaluate(() => (globalThis.longestTask = 0))
    await devtools.send('Emulation.setCPUThrottlingRate', {rate: THROTTLE})
    const [started, used] = [performance.now(), await processorTime()]
    await work()
    return {
      elapsed: performance.now() - started,
      processor: (await processorTime()) - used,
      longest: await page.evaluate(() => globalThis.longestTask ?? 0),
    }
  }
}
