import {followsAddress, readFollows} from '#/nostr/follows'

import {type EventQuery, useEvent} from './events'

export function useFollows(
  pubkey: string | undefined,
): Omit<EventQuery, 'event'> & {follows: string[]} {
  const {event, status, retry} = useEvent(pubkey && followsAddress(pubkey))
  const follows = readFollows(event)
  return {follows, status, retry}
}
