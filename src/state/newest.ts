import {t} from '@lingui/core/macro'

import {UserError} from '#/lib/errors'
import type {NostrEvent, Template} from '#/nostr/event'
import {isNewer, referenceOf} from '#/nostr/event'
import {findEvents} from '#/nostr/lookups'

import {assertOnline} from './online'
import {confirm} from './overlays'
import {publish} from './publish'
import {chosenRelays, type Purpose} from './relays'
import type {Session} from './session'

type Answered = 'all' | 'some' | 'none'

/** Asks afresh for the version at an address, before it is replaced. `answered` says how many relays did. */
export async function fetchNewest(
  {owner, pool}: Session,
  address: string,
  purpose: Purpose,
): Promise<{event: NostrEvent | undefined; answered: Answered}> {
  assertOnline()
  const relays = chosenRelays(owner, purpose)
  const {length} = (await pool.query(relays, findEvents([address]))).complete
  const answered =
    length === 0 ? 'none' : length < relays.length ? 'some' : 'all'
  return {event: pool.store.get(address), answered}
}

/** Stops a replacement when no relay has said what it would replace. */
export function assertAnswered(answered: Answered | undefined): void {
  if (answered === 'none') throw new UserError(t`リレーから応答がありません。`)
}

export const confirmOverwrite = (): Promise<boolean> =>
  confirm({
    title: t`公開中の内容を上書きしますか？`,
    body: t`編集を始めたあとに更新されています。上書きすると、その変更は失われます。`,
    label: t`上書き`,
    destructive: true,
  })

/** Publishes a new set or badge, or an edit of `opened` built on its newest version. Nothing unless a relay took it. */
export async function publishVersion(
  session: Session,
  opened: NostrEvent | undefined,
  build: (previous: NostrEvent | undefined) => Template,
): Promise<NostrEvent | undefined> {
  const found =
    opened && (await fetchNewest(session, referenceOf(opened), 'feed'))
  assertAnswered(found?.answered)
  const newest = found?.event
  const changed = newest && isNewer(newest, opened)
  if (changed && !(await confirmOverwrite())) return undefined
  const {event, delivered} = await publish(
    session,
    build(changed ? newest : opened),
  )
  return (await delivered) ? event : undefined
}
