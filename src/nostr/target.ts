import {isAddressableKind} from 'nostr-tools/kinds'

import {
  addressOf,
  isHex32,
  type NostrEvent,
  oncePerEvent,
  parseAddress,
  type Reference,
  referenceOf,
  type Tag,
  tagValues,
} from './event'

/** What a reaction or repost says it is about. Only the target itself can confirm `author`. */
export type Target = {
  /** The address if there is one, so that it holds across edits; else the id. */
  reference: Reference
  id?: string
  /** The last `p`. */
  author?: string
}

/** Some clients copy the target's own tags first, so the last of each kind counts. */
export const readTarget = oncePerEvent((event): Target | undefined => {
  const last = (name: string) => tagValues(event, name).at(-1)
  const [e, p, a = '', k] = [last('e'), last('p'), last('a'), last('k')]
  const id = isHex32(e) ? e : undefined
  const author = isHex32(p) ? p : undefined
  const address = parseAddress(a)
  const isOwnAddress =
    address &&
    isAddressableKind(address.kind) &&
    (!id || k === undefined || k === String(address.kind))
  const reference = isOwnAddress ? a : id
  return reference ? {reference, id, author} : undefined
})

/** The target's reference. Once the event with its id is known, that overrules the tags. */
export function resolveTarget(
  target: Target,
  find: (id: string) => NostrEvent | undefined,
): Reference {
  const known = target.id ? find(target.id) : undefined
  return known ? referenceOf(known) : target.reference
}

/** The tags that name the target of a reaction or repost. */
export function targetTags(target: NostrEvent, relay = ''): Tag[] {
  const address = addressOf(target)
  return [
    ['e', target.id, relay, target.pubkey],
    ...(address ? [['a', address, relay, target.pubkey]] : []),
    ['p', target.pubkey, relay],
    ['k', String(target.kind)],
  ]
}
