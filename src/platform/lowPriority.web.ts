type Scheduler = {
  postTask<T>(work: () => Promise<T>, options: {priority: string}): Promise<T>
}

/**
 * Work that pauses with `scheduler.yield()`, as scrypt does where it exists, resumes ahead of
 * timers, sockets and React unless it began as a background task.
 */
export function atLowPriority<T>(work: () => Promise<T>): Promise<T> {
  const {scheduler} = globalThis as {scheduler?: Scheduler}
  return scheduler ? scheduler.postTask(work, {priority: 'background'}) : work()
}
