import {verifyEvent} from 'nostr-tools/pure'

import {type NostrEvent, readEvent} from './event'

/** nostr-tools' verdict. It caches verdicts on the object, so it is given a fresh copy. */
export function verifyOne(event: NostrEvent): boolean {
  const copy = readEvent(event)
  return copy !== undefined && verifyEvent(copy)
}

/** One verdict for each event: true when both its id and its signature are right. */
export function verifyEvents(events: readonly NostrEvent[]): boolean[] {
  return events.map(verifyOne)
}
