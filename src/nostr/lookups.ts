import {isAddressableKind} from 'nostr-tools/kinds'

import {getOrCreate, unique} from '#/lib/collections'

import {type Address, isHex32, parseAddress, type Reference} from './event'
import type {Filter} from './filter'
import {Kind} from './kinds'

/** Turns many keys into the few filters that find them all. */
export type Lookup = (keys: string[]) => Filter[]

/** An event with no `d` tag has the empty name, and no `#d` finds it. */
const isNamed = ({kind, d}: Address) => isAddressableKind(kind) && d !== ''

function filtersByKind(all: Address[], byName: boolean): Filter[] {
  const byKind = new Map<number, Address[]>()
  for (const address of all)
    getOrCreate(byKind, address.kind, () => []).push(address)
  return [...byKind].map(([kind, addresses]) => ({
    kinds: [kind],
    authors: unique(addresses.map(({pubkey}) => pubkey)),
    ...(byName && {'#d': unique(addresses.map(({d}) => d))}),
  }))
}

/** Finds events by id or by address, with any requests to delete them. */
export const findEvents: Lookup = references => {
  const addresses = references.flatMap(name => parseAddress(name) ?? [])
  return [
    {ids: references.filter(isHex32)},
    ...filtersByKind(addresses.filter(isNamed), true),
    ...filtersByKind(
      addresses.filter(address => !isNamed(address)),
      false,
    ),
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
