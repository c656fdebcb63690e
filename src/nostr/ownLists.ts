import type {NostrEvent} from './event'
import type {Filter} from './filter'
import {OWN_LIST_KINDS} from './kinds'

export const ownListsFilter = (pubkey: string): Filter => ({
  kinds: [...OWN_LIST_KINDS],
  authors: [pubkey],
})

export const isOwnList = (
  event: NostrEvent,
  pubkey: string | undefined,
): boolean => event.pubkey === pubkey && OWN_LIST_KINDS.includes(event.kind)
