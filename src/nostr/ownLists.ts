import {wornListAddresses} from './badge'
import {addressOf, makeAddress, type NostrEvent} from './event'
import type {Filter} from './filter'
import {Kind, OWN_LIST_KINDS} from './kinds'
import {findEvents} from './lookups'

/** Where an account's list of this kind may be. Older clients keep badges elsewhere. */
export const listAddresses = (kind: number, pubkey: string): string[] =>
  kind === Kind.ProfileBadges
    ? wornListAddresses(pubkey)
    : [makeAddress(kind, pubkey)]

export const ownListFilters = (
  pubkey: string,
  kinds: readonly number[] = OWN_LIST_KINDS,
): Filter[] =>
  findEvents(kinds.flatMap(kind => listAddresses(kind, pubkey))).filter(
    filter => filter.authors,
  )

export const listKindOf = ({kind}: NostrEvent): number =>
  kind === Kind.LegacyProfileBadges ? Kind.ProfileBadges : kind

export const isOwnList = (
  event: NostrEvent,
  pubkey: string | undefined,
): boolean =>
  event.pubkey === pubkey &&
  OWN_LIST_KINDS.includes(listKindOf(event)) &&
  listAddresses(listKindOf(event), pubkey).includes(addressOf(event) ?? '')
