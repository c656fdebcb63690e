import {useIsFocused} from '@react-navigation/native'
import {useQuery} from '@tanstack/react-query'
import {useEffect, useMemo} from 'react'

import {draftsFilter} from '#/nostr/draft'
import {referenceOf} from '#/nostr/event'

import {readDraft} from '../drafts/open'
import {retireDraftOf} from '../drafts/relayDrafts'
import {
  draftCopies,
  type DraftEntry,
  keepCopy,
  listDrafts,
  localDrafts,
} from '../drafts/tables'
import {useSession} from '../session'
import {useEvents} from './eventSet'
import {useTimeline, useVisibleEvents} from './timeline'

/** What fails here is housekeeping, and is tried again when the list next opens. */
const ignore = () => {}

/** The account's drafts, from this device and its relays. */
export function useDrafts() {
  const session = useSession()
  const {owner, pool} = session
  const timeline = useTimeline({
    filters: [draftsFilter(owner)],
    purpose: 'article',
    arrivals: 'show',
    whole: true,
  })
  const locals = localDrafts.useAll(owner)
  const copies = draftCopies.useAll(owner)
  const current = useEvents(copies.map(referenceOf), 'article')
  const undeleted = useVisibleEvents(copies)
  useEffect(() => {
    for (const event of current) keepCopy(event).catch(ignore)
  }, [current])
  useEffect(() => {
    for (const copy of copies) {
      if (!undeleted.includes(copy) && pool.store.isDeleted(copy))
        draftCopies.remove(owner, referenceOf(copy)).catch(ignore)
    }
  }, [owner, pool, copies, undeleted])

  // An article may be accepted after its editor closed: on a retry, or just as the app was killed.
  const accepted = useEvents(
    locals.flatMap(local => local.publishedAs ?? []),
    'article',
  )
  useEffect(() => {
    for (const article of accepted) void retireDraftOf(session, article)
  }, [session, accepted])

  const entries = useMemo(
    () => listDrafts(locals, [...undeleted, ...current, ...timeline.events]),
    [locals, undeleted, current, timeline.events],
  )
  return {timeline, entries}
}

/** A draft's decrypted article: `null` if it cannot be read. It is held in memory only. */
export function useManuscript(entry: DraftEntry) {
  const session = useSession()
  return useQuery({
    // The first characters of a ciphertext are its random nonce.
    queryKey: ['manuscript', entry.key, entry.local?.sealed.slice(0, 32)],
    queryFn: async () => (await readDraft(session, entry)) ?? null,
    staleTime: Infinity,
    // Beneath the editor, each automatic save would otherwise be decrypted again and kept.
    enabled: useIsFocused(),
    gcTime: 0,
  })
}
