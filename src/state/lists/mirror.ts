import type {Stop} from '#/lib/signal'
import {ownListFilters} from '#/nostr/ownLists'
import type {RelayPool} from '#/relay/pool'

import {chosenRelays} from '../relays'

const updaters = new WeakMap<RelayPool, () => void>()

/**
 * Keeps one request for the account's lists open on each of the feed's relays, so that
 * another device's changes arrive too. Resolves if every relay fails or refuses.
 */
export function mirrorLists(
  pool: RelayPool,
  pubkey: string,
  onAnswer: () => void,
): Promise<void> {
  return new Promise(allFailed => {
    const chosen = () => chosenRelays(pubkey, 'feed')
    const open = new Map<string, Stop>()
    const failed = new Set<string>()
    const checkFailed = () =>
      chosen().every(relay => failed.has(relay)) && allFailed()
    function fail(relay: string) {
      failed.add(relay)
      checkFailed()
    }
    function ask(relay: string) {
      if (open.has(relay) || !chosen().includes(relay)) return
      const onEnd = () => {
        open.delete(relay)
        fail(relay)
      }
      open.set(
        relay,
        pool.mirror(relay, ownListFilters(pubkey), {onAnswer, onEnd}),
      )
    }
    function update() {
      for (const [relay, stop] of [...open])
        if (!chosen().includes(relay)) stop()
      for (const relay of chosen()) ask(relay)
      checkFailed()
    }
    pool.stateChanged.listen(({relay, state}) => {
      // A relay that refused is asked again on its next connection.
      if (state === 'open') ask(relay)
      if (state === 'waiting') fail(relay)
    })
    updaters.set(pool, update)
    update()
  })
}

/** Call after the feed's relays have changed: a new one may hold newer lists. */
export const updateMirrors = (pool: RelayPool): void => updaters.get(pool)?.()
