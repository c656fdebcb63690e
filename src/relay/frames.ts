import {byteLength, parseJson} from '#/lib/text'
import {type NostrEvent, readEvent} from '#/nostr/event'

export type Frame =
  | {type: 'EVENT'; id: string; event: NostrEvent}
  | {type: 'EOSE'; id: string}
  | {type: 'CLOSED'; id: string; reason: string}
  | {type: 'OK'; id: string; accepted: boolean; reason: string}
  | {type: 'AUTH'; challenge: string}
  | {type: 'NOTICE'; text: string}

const MAX_FRAME_BYTES = 1024 * 1024

// A UTF-16 unit takes at most three bytes, so most frames need no measuring.
const isTooLarge = (text: string) =>
  text.length * 3 > MAX_FRAME_BYTES &&
  (text.length > MAX_FRAME_BYTES || byteLength(text) > MAX_FRAME_BYTES)

const asText = (value: unknown) => (typeof value === 'string' ? value : '')

/** Reads a relay's message. Anything malformed or oversized is `undefined`. */
export function readFrame(data: unknown): Frame | undefined {
  if (typeof data !== 'string' || isTooLarge(data)) return undefined
  const json = parseJson(data)
  if (!Array.isArray(json)) return undefined
  const [type, id, third, fourth]: unknown[] = json
  if (typeof id !== 'string') return undefined
  switch (type) {
    case 'EVENT': {
      const event = readEvent(third)
      return event && {type, id, event}
    }
    case 'EOSE':
      return {type, id}
    case 'CLOSED':
      return {type, id, reason: asText(third)}
    case 'OK':
      return {type, id, accepted: third === true, reason: asText(fourth)}
    case 'AUTH':
      return {type, challenge: id}
    case 'NOTICE':
      return {type, text: id}
    default:
      return undefined
  }
}

/** The machine-readable start of a reason. strfry puts `ERROR: ` before it. */
export const reasonPrefix = (reason: string): string =>
  /^(?:ERROR: )?([a-z-]+):/.exec(reason)?.[1] ?? ''

export const isPassingRefusal = (reason: string): boolean =>
  ['rate-limited', 'error'].includes(reasonPrefix(reason))
