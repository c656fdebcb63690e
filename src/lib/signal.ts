export type Stop = () => void

/** A list of listeners for one kind of happening. */
export class Signal<T = void> {
  private readonly listeners = new Set<(value: T) => void>()

  get size(): number {
    return this.listeners.size
  }

  readonly listen = (listener: (value: T) => void): Stop => {
    this.listeners.add(listener)
    return () => void this.listeners.delete(listener)
  }

  emit(value: T): void {
    for (const listener of [...this.listeners]) listener(value)
  }
}

/** Wraps `work` so that any number of calls in one tick run it once. */
export function coalesce(work: () => void): () => void {
  let queued = false
  return () => {
    if (queued) return
    queued = true
    void Promise.resolve().then(() => {
      queued = false
      work()
    })
  }
}
