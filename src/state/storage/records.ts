import {z} from 'zod'
import {useShallow} from 'zustand/react/shallow'

import {isDefined} from '#/lib/collections'
import {parseJson} from '#/lib/text'

import {changeRow, useRows} from './rows'

/** Whose a record is: an account's pubkey, `READER` or `DEVICE`. */
export type Owner = string

export const READER: Owner = 'reader'
export const DEVICE: Owner = 'device'

const VERSION = 1

/** A kind of record with a row for each id, such as pending events. */
export function defineTable<T>(name: string, schema: z.ZodType<T>) {
  const envelope = z.object({v: z.literal(VERSION), data: schema})
  const parse = (text: string | null) =>
    envelope.safeParse(parseJson(text ?? '')).data?.data
  const parsed = new Map<string, {text: string; value: T | undefined}>()
  const prefix = (owner: Owner) => `${owner}/${name}/`

  /** The same text gives the same object, so that it can be a hook's result. */
  function read(rows: Record<string, string>, key: string): T | undefined {
    const text = rows[key]
    if (text === undefined) return void parsed.delete(key)
    if (parsed.get(key)?.text !== text)
      parsed.set(key, {text, value: parse(text)})
    return parsed.get(key)?.value
  }

  const readAll = (rows: Record<string, string>, owner: Owner): T[] => {
    const start = prefix(owner)
    return Object.keys(rows)
      .filter(key => key.startsWith(start))
      .map(key => read(rows, key))
      .filter(isDefined)
  }

  /** Resolves once the change is on disk. `undefined` removes the row. */
  const update = (
    owner: Owner,
    id: string,
    change: (value: T | undefined) => T | undefined,
  ) =>
    changeRow(
      prefix(owner) + id,
      text => parse(text) !== undefined,
      text => {
        const data = change(parse(text))
        return data === undefined ? null : JSON.stringify({v: VERSION, data})
      },
    )

  return {
    get: (owner: Owner, id: string) =>
      read(useRows.getState(), prefix(owner) + id),
    all: (owner: Owner) => readAll(useRows.getState(), owner),
    useOne: (owner: Owner, id: string) =>
      useRows(rows => read(rows, prefix(owner) + id)),
    useAll: (owner: Owner) => useRows(useShallow(rows => readAll(rows, owner))),
    update,
    put: (owner: Owner, id: string, value: T) => update(owner, id, () => value),
    remove: (owner: Owner, id: string) => update(owner, id, () => undefined),
  }
}

/** A kind of record that each owner has one of, such as relay settings. */
export function defineRecord<T>(
  name: string,
  schema: z.ZodType<T>,
  initial: T,
) {
  const table = defineTable(name, schema)
  return {
    get: (owner: Owner): T => table.get(owner, '') ?? initial,
    useValue: (owner: Owner): T =>
      useRows(() => table.get(owner, '') ?? initial),
    update: (owner: Owner, change: (value: T) => T) =>
      table.update(owner, '', value => change(value ?? initial)),
  }
}
