/** Starts long work that pauses now and then. A phone's pauses are timers, which already let all else run. */
export const atLowPriority = <T>(work: () => Promise<T>): Promise<T> => work()
