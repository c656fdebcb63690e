import {t} from '@lingui/core/macro'
import {useQuery} from '@tanstack/react-query'
import {useEffect, useState} from 'react'

import {isDefined, unique} from '#/lib/collections'
import {UserError} from '#/lib/errors'
import {coalesce} from '#/lib/signal'
import {characterCount} from '#/lib/text'
import {newestFirst, type NostrEvent, referenceOf} from '#/nostr/event'
import {
  matchesSearch,
  MAX_QUERY_LENGTH,
  searchFilter,
  searchWords,
} from '#/nostr/search'

import {describeError} from '../errors'
import {useReadRelays} from '../relays'
import {assertNoSecret} from '../secretGuard'
import {useSession} from '../session'
import {useVisibleEvents} from './timeline'

export type Search = {
  /** `idle`: nothing is typed. `stopped`: the text may not be sent, and `message` says why. */
  status: 'idle' | 'loading' | 'done' | 'failed' | 'no-relays' | 'stopped'
  message?: string
  retry(): void
}

type Found = {references: string[]; answered?: boolean}

async function assertSendable(text: string): Promise<void> {
  if (characterCount(text) > MAX_QUERY_LENGTH) {
    throw new UserError(t`検索語は${MAX_QUERY_LENGTH}文字までです。`)
  }
  await assertNoSecret(text)
}

/** Whether typed text may be asked of relays, and if not, why. Until it may, it enters no cache. */
export function useSendable(text: string): {
  sendable: boolean
  message?: string
} {
  const [checked, setChecked] = useState<{text: string; message?: string}>()
  useEffect(() => {
    let current = true
    void assertSendable(text)
      .then(() => undefined, describeError)
      .then(message => current && setChecked({text, message}))
    return () => void (current = false)
  }, [text])
  if (checked?.text !== text) return {sendable: false}
  return {sendable: !checked.message, message: checked.message}
}

/** Searches the search relays. Nothing about it is stored. */
export function useSearch(
  what: 'posts' | 'users',
  text: string,
): Search & {events: NostrEvent[]} {
  const {owner, pool, cache} = useSession()
  const relays = useReadRelays(owner, 'search')
  const {sendable, message} = useSendable(text)
  const words = sendable ? searchWords(text) : []
  const queryKey = ['search', what, words, relays]
  const {data, isFetching, refetch} = useQuery({
    queryKey,
    enabled: words.length > 0 && relays.length > 0,
    gcTime: 0,
    async queryFn(): Promise<Found> {
      const found = new Set<string>()
      // Results show as they are verified, and a slow relay's still join them after the deadline.
      const show = coalesce(() =>
        cache.queries.setQueryData<Found>(queryKey, before => ({
          ...before,
          references: [...found],
        })),
      )
      const {complete} = await pool.query(relays, [searchFilter(what, words)], {
        onEvent(event) {
          if (!matchesSearch(event, words)) return
          found.add(referenceOf(event))
          show()
        },
      })
      return {references: [...found], answered: complete.length > 0}
    },
  })

  const stored = (data?.references ?? [])
    .map(reference => pool.store.get(reference))
    .filter(isDefined)
  const events = useVisibleEvents(
    what === 'posts' ? [...stored].sort(newestFirst) : stored,
  )

  function status(): Search['status'] {
    if (searchWords(text).length === 0) return 'idle'
    if (relays.length === 0) return 'no-relays'
    if (message) return 'stopped'
    if (isFetching || !data) return 'loading'
    return data.answered || events.length > 0 ? 'done' : 'failed'
  }
  return {
    events,
    status: status(),
    message,
    retry() {
      pool.wake()
      void refetch()
    },
  }
}

export function useUserSearch(text: string): Search & {pubkeys: string[]} {
  const {events, ...search} = useSearch('users', text)
  return {...search, pubkeys: unique(events.map(event => event.pubkey))}
}
