import AxeBuilder from '@axe-core/playwright'

/** Runs in the page. The layout faults of what is on top, and all of its wording. */
function measure(root) {
  const faults = []
  const wording = []
  const isShown = element =>
    element.checkVisibility() && !element.closest('[aria-hidden=true]')
  const nameOf = element =>
    (element.ariaLabel ?? element.textContent).slice(0, 30)

  /** Whether something cuts this box off, other than by scrolling or with an ellipsis. */
  function isCut(box, parent) {
    let [across, down] = [true, true]
    for (let at = parent; at; at = at.parentElement) {
      const style = getComputedStyle(at)
      if (style.textOverflow === 'ellipsis') return false
      const frame = at.getBoundingClientRect()
      if (style.overflowX === 'auto') across = false
      if (style.overflowY === 'auto') down = false
      const outAcross = box.left < frame.left - 1 || box.right > frame.right + 1
      // A glyph's box is a little taller than a tight line.
      const outDown = box.top < frame.top - 3 || box.bottom > frame.bottom + 3
      if (across && outAcross && style.overflowX === 'hidden') return true
      if (down && outDown && style.overflowY === 'hidden') return true
    }
    return across && (box.left < -1 || box.right > innerWidth + 1)
  }

  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']
  const controls = `input, textarea, ${roles.map(role => `[role=${role}]`)}`
  for (const control of [...root.querySelectorAll(controls)].filter(isShown)) {
    if (getComputedStyle(control).display === 'inline') continue
    const box = control.getBoundingClientRect()
    const [width, height] = [box.width, box.height].map(Math.round)
    if (Math.min(width, height) < 44)
      faults.push(`target of ${width}×${height}: ${nameOf(control)}`)
    if (isCut(box, control.parentElement))
      faults.push(`control cut off: ${nameOf(control)}`)
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT)
  while (walker.nextNode()) {
    const {data, parentElement} = walker.currentNode
    if (!data.trim() || !isShown(parentElement)) continue
    // The one place where a whole id is the point.
    if (!parentElement.closest('[data-testid=key-npub]')) wording.push(data)
    const range = document.createRange()
    range.selectNode(walker.currentNode)
    if ([...range.getClientRects()].some(box => isCut(box, parentElement)))
      faults.push(`text cut off: ${data.slice(0, 30)}`)
  }
  for (const element of root.querySelectorAll('[aria-label], [placeholder]'))
    if (isShown(element))
      wording.push(element.ariaLabel ?? '', element.placeholder ?? '')
  return {faults, wording}
}

/** Addresses, which are Latin in any language. */
const ADDRESS = /[a-z]+:\/\/\S*|[\w@.-]+\.(example|com)\S*|localhost\S*/g
const RAW_ID = /[\da-f]{32}|n(pub|profile|ote|event|addr)1[a-z\d]{32}/

export const latinWords = text =>
  text
    .replace(ADDRESS, ' ')
    .toLowerCase()
    .match(/[a-z]{2,}/g) ?? []

/** Everything that is wrong inside the element that `selector` finds. `known` holds the Latin words that may show. */
export async function audit(page, selector, known) {
  const {faults, wording} = await page.locator(selector).evaluate(measure)
  for (const text of known ? wording : []) {
    const words = latinWords(text.replace(/npub1\S+/g, ''))
    if (RAW_ID.test(text)) faults.push(`raw id: ${text}`)
    else if (words.some(word => !known.has(word)))
      faults.push(`English: ${text}`)
  }
  const {violations} = await new AxeBuilder({page})
    .include(selector)
    .options({resultTypes: ['violations']})
    // The app has no frames, and this spares a blank page for every run.
    .setLegacyMode()
    .analyze()
  for (const {id, impact, nodes} of violations)
    if (impact === 'serious' || impact === 'critical')
      for (const {html} of nodes)
        faults.push(`${id}: ${html.replace(/ (class|style)=".*?"/g, '')}`)
  return [...new Set(faults)]
}
