/** Makes a runner whose tasks never overlap and start in the order given. */
export function createSerialRunner() {
  let last: Promise<unknown> = Promise.resolve()
  return <T>(task: () => Promise<T>): Promise<T> => {
    const result = last.then(task)
    last = result.catch(() => {})
    return result
  }
}
