import {isAddressableKind} from 'nostr-tools/kinds'

import {getOrCreate, unique} from '#/lib/collections'

import {type Address, isHex32, parseAddress, type Reference} from './event'
import type {Filter} from './filter'
import {Kind} from './kinds'

/** Turns many keys into the few filters that find them all. */
export type Lookup = (keys: string[]) => Filter[]

/** Finds events by id or by address, with any requests to delete them. */
export const findEvents: Lookup = references => {
  const byKind = new Map<number, Address[]>()
  for (const address of references.map(parseAddress)) {
    if (address) getOrCreate(byKind, address.kind, () => []).push(address)
  }
  return [
    {ids: references.filter(isHex32)},
    ...[...byKind].map(([kind, addresses]) => ({
      kinds: [kind],
      authors: unique(addresses.map(({pubkey}) => pubkey)),
      ...(isAddressableKind(kind) && {'#d': unique(addresses.map(({d}) => d))}),
    })),
    ...findDeletions(references),
  ]
}

const isDeletableAddress = (reference: Reference) =>
  isAddressableKind(parseAddress(reference)?.kind ?? 0)

/** A deletion names only its target, so it has to be asked for by that. */
export const findDeletions: Lookup = references => [
  {kinds: [Kind.Deletion], '#e': references.filter(isHex32)},
  {kinds: [Kind.Deletion], '#a': references.filter(isDeletableAddress)},
]
