import {z} from 'zod'

import {withMember} from '#/lib/membership'
import {isHex32} from '#/nostr/event'
import type {Month} from '#/nostr/journal'

import {type Session, useSession} from './session'
import {defineRecord} from './storage/records'

const schema = z.object({
  memberPubkeys: z.array(z.string().refine(isHex32)),
  /** Null stands for whichever month it is now. */
  month: z
    .string()
    .regex(/^\d{4}-\d\d$/)
    .nullable(),
})

const record = defineRecord('journal', schema, {memberPubkeys: [], month: null})

export const useJournal = () => record.useValue(useSession().owner)

export const setJournalMember = (
  {owner}: Session,
  pubkey: string,
  on: boolean,
): Promise<void> =>
  record.update(owner, journal => ({
    ...journal,
    memberPubkeys: withMember(journal.memberPubkeys, pubkey, on),
  }))

export const setJournalMonth = (
  {owner}: Session,
  month: Month | null,
): Promise<void> => record.update(owner, journal => ({...journal, month}))
