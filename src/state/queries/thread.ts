import {useEffect, useMemo, useState} from 'react'

import {unique} from '#/lib/collections'
import {coalesce} from '#/lib/signal'
import type {EventPointer} from '#/nostr/codes'
import {
  ancestorsOf,
  arrangeReplies,
  descendantsOf,
  type PlacedReply,
} from '#/nostr/conversation'
import type {NostrEvent} from '#/nostr/event'
import {readRepost} from '#/nostr/repost'
import {findReplies, namesOf} from '#/nostr/responses'
import {isPost, threadRootOf} from '#/nostr/thread'
import type {EventStore} from '#/relay/eventStore'

import {purposeOf} from '../purpose'
import {useSession} from '../session'
import {type Progress, useFetchAll} from './responses'
import {useVisibleEvents} from './timeline'

const gather = (store: EventStore, event: NostrEvent) => ({
  ancestors: ancestorsOf(event, reference => store.peek(reference)),
  replies: descendantsOf(event, reference => store.responsesTo(reference)),
})

/** The conversation around an event, live. Ancestors come nearest first; their rows fetch them. */
export function useThread(
  event: NostrEvent,
): Progress & {ancestors: EventPointer[]; replies: PlacedReply[]} {
  const {store} = useSession().pool
  // A deep reply tags only the root and its parent, so the root is asked about too.
  const progress = useFetchAll(
    findReplies(unique([threadRootOf(event), ...namesOf(event)])),
    purposeOf(event),
  )
  const [known, setKnown] = useState(() => gather(store, event))
  useEffect(() => {
    const update = coalesce(() => setKnown(gather(store, event)))
    update()
    return store.added.listen(added => isPost(added) && update())
  }, [store, event])
  const visible = useVisibleEvents(known.replies)
  const replies = useMemo(
    () => arrangeReplies(event, visible),
    [event, visible],
  )
  return {...progress, ancestors: known.ancestors, replies}
}

/** What a repost points at. The copy inside it reaches the store only if it verifies. */
export function useRepostTarget(repost: NostrEvent): EventPointer | undefined {
  const {pool} = useSession()
  const read = useMemo(() => readRepost(repost), [repost])
  useEffect(() => {
    if (read?.embedded) void pool.admit(read.embedded)
  }, [pool, read])
  return read?.pointer
}
