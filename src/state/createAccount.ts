import {t} from '@lingui/core/macro'
import {z} from 'zod'

import {finishNewKey} from '#/keys/newKey'
import {UserError} from '#/lib/errors'
import {characterCount} from '#/lib/text'

import {switchAccount} from './accounts'
import {assertNoSecret} from './secretGuard'
import {defineTable} from './storage/records'

const LONGEST_NAME = 50

/** The name chosen with a new key, until it has been published. */
const firstName = defineTable('firstName', z.string())

/** Turns the key whose backup was checked into the active account. It needs no connection. */
export async function createAccount(name: string): Promise<void> {
  await assertNoSecret(name)
  if (characterCount(name) > LONGEST_NAME)
    throw new UserError(t`表示名は${LONGEST_NAME}文字以内にしてください。`)
  const pubkey = await finishNewKey(async owner => {
    if (name) await firstName.put(owner, '', name)
  })
  await switchAccount(pubkey)
}
