import {z} from 'zod'

import {unique} from '#/lib/collections'
import {Kind} from '#/nostr/kinds'
import type {ListEdit} from '#/nostr/listEdit'
import {
  readLegacyRelays,
  readRelayList,
  relayEdit,
  type RelayUse,
  searchRelayEdit,
} from '#/nostr/relayList'

import {useAccounts} from '../accounts'
import {newestList} from '../ownLists'
import {
  chosenRelays,
  type Purpose,
  type RelayConfig,
  relayRecord,
} from '../relays'
import {type Session, useSession} from '../session'
import {defineRecord} from '../storage/records'
import {editList} from '.'
import {updateMirrors} from './mirror'
import {useOwnList} from './view'

/** The purposes that other apps know, and how each is announced to them. */
const ANNOUNCED = [
  {purpose: 'feed', kind: Kind.RelayList, toEdit: relayEdit},
  {purpose: 'search', kind: Kind.SearchRelays, toEdit: searchRelayEdit},
] as const

function usesOf(configs: readonly RelayConfig[], purpose: Purpose) {
  const uses = configs
    .filter(r => r.purpose === purpose && r.state === 'inUse' && r.enabled)
    .map(({url, read, write}) => ({url, read, write}))
  return new Map(uses.map(use => [use.url, use]))
}

async function saveRelays(
  {owner, pool}: Session,
  change: (relays: RelayConfig[]) => RelayConfig[],
): Promise<void> {
  await relayRecord.update(owner, change)
  pool.keepOnly(chosenRelays(owner))
  updateMirrors(pool)
}

/** Puts the relays that are on into use, and announces only what the user changed. */
export async function applyRelays(
  session: Session,
  draft: readonly RelayConfig[],
): Promise<void> {
  const next = draft.map((relay): RelayConfig => ({
    ...relay,
    state: relay.enabled ? 'inUse' : 'candidate',
  }))
  const {owner, pubkey, pool} = session
  const previous = relayRecord.get(owner)
  await saveRelays(session, () => next)
  if (!pubkey) return
  for (const {purpose, kind, toEdit} of ANNOUNCED) {
    const [before, after] = [usesOf(previous, purpose), usesOf(next, purpose)]
    const changed: ListEdit[] = []
    const unchanged: ListEdit[] = []
    for (const url of unique([...before.keys(), ...after.keys()])) {
      const unused = {url, read: false, write: false}
      const old = toEdit(before.get(url) ?? unused)
      const edit = toEdit(after.get(url) ?? unused)
      if (JSON.stringify(old) !== JSON.stringify(edit)) changed.push(edit)
      else unchanged.push({...edit, ifNew: true})
    }
    if (changed.length === 0) continue
    // A first list that named only the change would hide where the account really writes.
    const isFirst = !newestList(pool.store, owner, kind)
    await editList(session, isFirst ? [...unchanged, ...changed] : changed)
  }
}

const offerClosed = defineRecord('relayOfferClosed', z.boolean(), false)

export const closeRelayOffer = ({owner}: Session): Promise<void> =>
  offerClosed.update(owner, () => true)

/** The relays in an imported account's own list that its feed does not use, until the user has decided. */
export function useOfferedRelays(): RelayUse[] {
  const {owner} = useSession()
  const isImported = useAccounts(({accounts}) =>
    accounts.some(a => a.pubkey === owner && a.origin === 'imported'),
  )
  const closed = offerClosed.useValue(owner)
  const inUse = usesOf(relayRecord.useValue(owner), 'feed')
  const listed = readRelayList(useOwnList(Kind.RelayList))
  const follows = useOwnList(Kind.Follows)
  if (!isImported || closed) return []
  return (listed.length > 0 ? listed : readLegacyRelays(follows)).filter(
    ({url}) => !inUse.has(url),
  )
}

/** Adds them to the feed's relays. Nothing is published: they came from the account's own list. */
export async function adoptRelays(
  session: Session,
  relays: readonly RelayUse[],
): Promise<void> {
  const urls = new Set(relays.map(({url}) => url))
  await saveRelays(session, configs => [
    ...configs.filter(r => r.purpose !== 'feed' || !urls.has(r.url)),
    ...relays.map(
      use =>
        ({...use, purpose: 'feed', state: 'inUse', enabled: true}) as const,
    ),
  ])
  await closeRelayOffer(session)
}
