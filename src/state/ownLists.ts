import {isNewer} from '#/nostr/event'
import {isOwnList, ownListsFilter} from '#/nostr/ownLists'
import type {RelayPool} from '#/relay/pool'

import {chosenRelays} from './relays'
import {defineTable} from './storage/records'
import {eventSchema} from './storage/schemas'

const table = defineTable('list', eventSchema)

/** Keeps the account's profile and lists in the store and on disk, and current from relays. */
export function keepOwnLists(pool: RelayPool, pubkey: string): void {
  const {store} = pool
  for (const event of table.all(pubkey)) store.add(event)
  store.keep(event => isOwnList(event, pubkey))
  store.added.listen(event => {
    if (!isOwnList(event, pubkey)) return
    // A copy that cannot be saved is fetched again at the next start.
    table
      .update(pubkey, String(event.kind), stored =>
        isNewer(event, stored) ? event : stored,
      )
      .catch(() => {})
  })

  const filters = [ownListsFilter(pubkey)]
  const relays = chosenRelays(pubkey, 'feed')
  const unanswered = new Set<string>()
  const fetchFrom = async (relay: string) => {
    if ((await pool.ask(relay, filters)) === 'partial') unanswered.add(relay)
  }
  relays.forEach(fetchFrom)
  pool.stateChanged.listen(({relay, state}) => {
    if (state === 'open' && unanswered.delete(relay)) void fetchFrom(relay)
  })
}
