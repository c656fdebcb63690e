import {getOrCreate} from '#/lib/collections'
import {createSerialRunner} from '#/lib/serial'
import type {Stop} from '#/lib/signal'

const runners = new Map<string, ReturnType<typeof createSerialRunner>>()

/** Runs the task while no other holds the lock of this name. Not re-entrant. */
export const withLock = <T>(name: string, task: () => Promise<T>): Promise<T> =>
  getOrCreate(runners, name, createSerialRunner)(task)

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const onWriteElsewhere =
  (_listener: (key: string, value: string | null) => void): Stop =>
  () => {}
