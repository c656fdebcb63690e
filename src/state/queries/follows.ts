import {useMemo} from 'react'

import {followsAddress, readFollows} from '#/nostr/follows'
import {Kind} from '#/nostr/kinds'

import {useEdited} from '../lists/view'
import {type EventQuery, useEvent} from './events'

export function useFollows(
  pubkey: string | undefined,
): Omit<EventQuery, 'event'> & {follows: string[]} {
  const {event, status, retry} = useEvent(pubkey && followsAddress(pubkey))
  const list = useEdited(pubkey, Kind.Follows, event)
  const follows = useMemo(() => readFollows(list), [list])
  return {follows, status, retry}
}
