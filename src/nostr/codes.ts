import {decode, naddrEncode, neventEncode, npubEncode} from 'nostr-tools/nip19'

import {byteLength, fold} from '#/lib/text'

import {
  addressOf,
  isHex32,
  makeAddress,
  type NostrEvent,
  parseAddress,
  type Reference,
} from './event'

export type PersonPointer = {type: 'person'; pubkey: string; hints: string[]}

export type EventPointer = {
  type: 'event'
  reference: Reference
  kind?: number
  author?: string
  /** Relays that the code's writer suggests. Never dialled without a tap. */
  hints: string[]
}

export type Pointer = PersonPointer | EventPointer

/** A code has one byte for each field's length, and nostr-tools throws beyond it. */
const fitsInCode = (field: string) => byteLength(field) < 256

/** Reads an npub, nprofile, note, nevent or naddr however it was typed. Never an nsec. */
export function readCode(typed: string): Pointer | undefined {
  const address = parseAddress(typed)
  if (address && !fitsInCode(address.d)) {
    const {kind, pubkey: author} = address
    return {type: 'event', reference: typed, kind, author, hints: []}
  }
  const code = fold(typed)
    .replace(/\s/g, '')
    .replace(/^(nostr:(\/\/)?|@)/, '')
  try {
    const pointer = toPointer(decode(code))
    const key = pointer?.type === 'person' ? pointer.pubkey : pointer?.reference
    return key && (isHex32(key) || parseAddress(key)) ? pointer : undefined
  } catch {
    return undefined
  }
}

function toPointer({
  type,
  data,
}: ReturnType<typeof decode>): Pointer | undefined {
  switch (type) {
    case 'npub':
      return {type: 'person', pubkey: data, hints: []}
    case 'nprofile':
      return {type: 'person', pubkey: data.pubkey, hints: data.relays ?? []}
    case 'note':
      return {type: 'event', reference: data, hints: []}
    case 'nevent':
      return {
        type: 'event',
        reference: data.id,
        kind: data.kind,
        author: data.author,
        hints: data.relays ?? [],
      }
    case 'naddr':
      return {
        type: 'event',
        reference: makeAddress(data.kind, data.pubkey, data.identifier),
        kind: data.kind,
        author: data.pubkey,
        hints: data.relays ?? [],
      }
    default:
      return undefined
  }
}

export function readPersonCode(code: string): PersonPointer | undefined {
  const pointer = readCode(code)
  return pointer?.type === 'person' ? pointer : undefined
}

export function readEventCode(code: string): EventPointer | undefined {
  const pointer = readCode(code)
  return pointer?.type === 'event' ? pointer : undefined
}

export const personCode = (pubkey: string): string => npubEncode(pubkey)

/** A nevent for an id, an naddr for an address. One too long for that stands for itself, inside the app. */
export function referenceCode(
  reference: Reference,
  {hints = [], kind, author}: Partial<EventPointer> = {},
): string {
  const relays = hints.filter(fitsInCode).slice(0, 2)
  const address = parseAddress(reference)
  if (address && !fitsInCode(address.d)) return reference
  return address
    ? naddrEncode({...address, identifier: address.d, relays})
    : neventEncode({id: reference, kind, author, relays})
}

export function eventCode(
  event: NostrEvent,
  hints: readonly string[] = [],
): string {
  const address = addressOf(event)
  const fits = address && fitsInCode(parseAddress(address)?.d ?? '')
  return referenceCode(fits ? address : event.id, {
    hints: [...hints],
    kind: event.kind,
    author: event.pubkey,
  })
}

export function shortPersonCode(pubkey: string): string {
  const code = personCode(pubkey)
  return `${code.slice(0, 10)}…${code.slice(-4)}`
}
