/** A gap in the typing this long is always used. */
const PAUSE_MS = 400
const LEAST_REST_MS = 50
const MOST_REST_MS = 2000
/** Saving takes at most a fifth of the time, which leaves the rest to typing. */
const REST_PER_MS = 4

/** Returns what to call on each change. It saves at once, unless it is resting after the last save. */
export function createAutosave(save: () => Promise<unknown>): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  let restedAt = 0
  let changedAt = 0
  let isWaiting = false
  let isSaving = false

  function plan() {
    clearTimeout(timer)
    if (!isWaiting || isSaving) return
    const due = Math.min(restedAt, changedAt + PAUSE_MS)
    const wait = due - performance.now()
    if (wait > 0) timer = setTimeout(run, wait)
    else run()
  }

  function run() {
    const start = performance.now()
    isWaiting = false
    isSaving = true
    void save().finally(() => {
      const end = performance.now()
      const rest = Math.max(LEAST_REST_MS, (end - start) * REST_PER_MS)
      restedAt = end + Math.min(rest, MOST_REST_MS)
      isSaving = false
      plan()
    })
  }

  return () => {
    isWaiting = true
    changedAt = performance.now()
    plan()
  }
}
