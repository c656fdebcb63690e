import {z} from 'zod'

import {createSigner} from '#/keys/signer'
import {isDefined} from '#/lib/collections'
import {byteLength} from '#/lib/text'
import {isNewer, newestFirst, type NostrEvent} from '#/nostr/event'
import {Kind} from '#/nostr/kinds'
import {isOwnList, listAddresses, listKindOf} from '#/nostr/ownLists'
import type {EventStore} from '#/relay/eventStore'
import {type RelayPool, waitAtMost} from '#/relay/pool'

import {withArrival} from './lists/journal'
import {changeJournal} from './lists/journalStore'
import {mirrorLists} from './lists/mirror'
import {openMutes, secretMutesOf} from './lists/secretMutes'
import {defineRecord, defineTable} from './storage/records'
import {eventSchema} from './storage/schemas'

/** Rows of both are keyed by kind. */
const newestTable = defineTable('list', eventSchema)
export const earlierTable = defineTable('earlierLists', z.array(eventSchema))

/** Whether a relay has ever answered for the account's lists on this device. */
const fetchedOnce = defineRecord('listsFetched', z.boolean(), false)

const MOST_EARLIER = 5
const EARLIER_BYTES = 600_000

/** The latest few, and always the longest: that is the one to return to after another app wipes a list. */
function trimEarlier(versions: NostrEvent[]): NostrEvent[] {
  const sizes = new Map(versions.map(v => [v, byteLength(JSON.stringify(v))]))
  const sizeOf = (version: NostrEvent) => sizes.get(version) ?? 0
  const longest = versions.reduce((a, b) => (sizeOf(b) > sizeOf(a) ? b : a))
  let room = EARLIER_BYTES - sizeOf(longest)
  const others = versions
    .filter(version => version !== longest)
    .sort(newestFirst)
    .slice(0, MOST_EARLIER - 1)
    .filter(version => (room -= sizeOf(version)) >= 0)
  return [longest, ...others].sort(newestFirst)
}

async function saveVersion(event: NostrEvent): Promise<void> {
  const {pubkey} = event
  const kind = String(listKindOf(event))
  let older: NostrEvent | undefined
  // The journal first: a version that is already on disk never arrives again.
  await changeJournal(pubkey, listKindOf(event), row =>
    row.edits.length + row.signed.length > 0 ? withArrival(row, event) : row,
  )
  await newestTable.update(pubkey, kind, stored => {
    if (stored?.id === event.id) return stored
    older = isNewer(event, stored) ? stored : event
    return older === event ? stored : event
  })
  const version = older
  if (!version) return
  await earlierTable.update(pubkey, kind, (versions = []) =>
    trimEarlier([version, ...versions.filter(({id}) => id !== version.id)]),
  )
}

export function newestList(
  store: EventStore,
  pubkey: string,
  kind: number,
): NostrEvent | undefined {
  return listAddresses(kind, pubkey)
    .map(address => store.peek(address))
    .filter(isDefined)
    .sort(newestFirst)[0]
}

/** Takes in what is on disk, which another browser tab may have written. */
export function restoreOwnLists(store: EventStore, pubkey: string): void {
  for (const event of newestTable.all(pubkey)) store.add(event)
}

/** Keeps the account's profile and lists in the store and on disk, and current from relays. */
export function keepOwnLists(pool: RelayPool, pubkey: string): void {
  const {store} = pool
  const signer = createSigner(pubkey)
  restoreOwnLists(store, pubkey)
  store.keep(event => isOwnList(event, pubkey))

  const mutes = newestList(store, pubkey, Kind.Mutes)
  const secretMutes = secretMutesOf(store)
  secretMutes.setState({ready: !mutes && fetchedOnce.get(pubkey)})
  if (mutes) void openMutes(store, signer, mutes)
  store.added.listen(event => {
    if (!isOwnList(event, pubkey)) return
    // A copy that cannot be saved is fetched again at the next start.
    saveVersion(event).catch(() => {})
    if (event === newestList(store, pubkey, Kind.Mutes))
      void openMutes(store, signer, event)
  })

  const endWait = () => {
    const {ready, source} = secretMutes.getState()
    if (!ready && !source) secretMutes.setState({ready: true})
  }
  const onAnswer = () => {
    endWait()
    if (!fetchedOnce.get(pubkey))
      fetchedOnce.update(pubkey, () => true).catch(() => {})
  }
  // Just after an import, posts wait for the first answer, which may bring mutes.
  const allFailed = mirrorLists(pool, pubkey, onAnswer)
  void waitAtMost(pool.timing.page, [allFailed]).then(endWait)
}
