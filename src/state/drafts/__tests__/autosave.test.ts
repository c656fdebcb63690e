import {createAutosave} from '../autosave'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

/** Types for ten seconds. Returns the longest that a key stayed unsaved, and the share of time spent saving. */
async function type({keyMs, saveMs}) {
  const waiting = []
  let longest = 0
  let spent = 0
  const changed = createAutosave(async () => {
    const keys = waiting.splice(0)
    await new Promise(resolve => setTimeout(resolve, saveMs))
    longest = Math.max(longest, Date.now() - keys[0])
    spent += saveMs
  })
  for (let time = 0; time < 10_000; time += keyMs) {
    waiting.push(Date.now())
    changed()
    await jest.advanceTimersByTimeAsync(keyMs)
  }
  const share = spent / 10_000
  await jest.advanceTimersByTimeAsync(400 + 2 * saveMs)
  expect(waiting).toEqual([])
  return {longest, share}
}

test('each key of an ordinary article is saved as it is typed', async () => {
  expect((await type({keyMs: 120, saveMs: 10})).longest).toBe(10)
})

test('a text that is slow to save leaves most of the time to typing', async () => {
  const {longest, share} = await type({keyMs: 120, saveMs: 200})
  expect(share).toBeLessThanOrEqual(0.2)
  expect(longest).toBeLessThanOrEqual(1200)
})
