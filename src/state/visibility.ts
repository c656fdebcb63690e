import {useMemo, useSyncExternalStore} from 'react'

import {nowSeconds} from '#/lib/time'
import {isCurrent, type NostrEvent} from '#/nostr/event'

import {useSession} from './session'

export type Visibility = (event: NostrEvent) => boolean

/** The one rule for what may be shown or counted. It is a new function whenever the rule changes. */
export function useVisibility(): Visibility {
  const {store} = useSession().pool
  const deletions = useSyncExternalStore(
    store.deleted.listen,
    () => store.deletionCount,
  )
  return useMemo(
    () => event =>
      (deletions === 0 || !store.isDeleted(event)) &&
      isCurrent(event, nowSeconds()),
    [store, deletions],
  )
}
