import {z} from 'zod'

import {createSerialRunner} from '#/lib/serial'

import {type Session, signerOf} from './session'
import {defineTable} from './storage/records'

/** Each row is JSON, encrypted to the account itself. */
const table = defineTable('unsent', z.string())

// Encrypting takes time, and a slow save must not land after the removal that followed it.
const inTurn = createSerialRunner()

/** What was being written under this name. It throws if there is something that cannot be read. */
export const loadUnsent = <T>(
  session: Session,
  name: string,
  schema: z.ZodType<T>,
): Promise<T | undefined> =>
  inTurn(async () => {
    const sealed = table.get(session.owner, name)
    return sealed === undefined
      ? undefined
      : schema.parse(JSON.parse(await signerOf(session).decrypt(sealed)))
  })

/** `undefined` removes it. */
export const saveUnsent = (
  session: Session,
  name: string,
  value: unknown,
): Promise<void> =>
  inTurn(async () => {
    const sealed =
      value === undefined
        ? undefined
        : await signerOf(session).encrypt(JSON.stringify(value))
    await table.update(session.owner, name, () => sealed)
  })
