import {STORAGE_NAME} from '#/lib/config'
import type {Stop} from '#/lib/signal'

/** Runs the task while no tab holds the lock of this name. Not re-entrant. */
export const withLock = <T>(name: string, task: () => Promise<T>): Promise<T> =>
  navigator.locks.request(`${STORAGE_NAME}/${name}`, task)

/** Reports what other tabs write. */
export function onWriteElsewhere(
  listener: (key: string, value: string | null) => void,
): Stop {
  const handle = ({key, newValue}: StorageEvent) =>
    key && listener(key, newValue)
  window.addEventListener('storage', handle)
  return () => window.removeEventListener('storage', handle)
}
