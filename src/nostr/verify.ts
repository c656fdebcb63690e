import {getEventHash, verifyEvent} from 'nostr-tools/pure'

import {type NostrEvent, readEvent} from './event'
import {verifySignatures} from './schnorrBatch'

/** nostr-tools' verdict. It caches verdicts on the object, so it is given a fresh copy. */
export function verifyOne(event: NostrEvent): boolean {
  try {
    const {id, pubkey, created_at, kind, tags, content, sig} = event
    return verifyEvent({id, pubkey, created_at, kind, tags, content, sig})
  } catch {
    return false
  }
}

/**
 * One verdict for each event: true when both its id and its signature are right.
 * The batch is only a faster way to nostr-tools' verdicts, and leaves it every unusual shape.
 */
export function verifyEvents(events: readonly NostrEvent[]): boolean[] {
  const batched: {index: number; event: NostrEvent}[] = []
  const verdicts = events.map((given, index) => {
    const event = readEvent(given)
    if (!event) return verifyOne(given)
    if (getEventHash(event) === event.id) batched.push({index, event})
    return false
  })
  const signed = verifySignatures(
    batched.map(({event}) => ({
      pubkey: event.pubkey,
      message: event.id,
      signature: event.sig,
    })),
  )
  batched.forEach(({index}, i) => (verdicts[index] = signed[i] === true))
  return verdicts
}
