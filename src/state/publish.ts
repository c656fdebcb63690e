import {t} from '@lingui/core/macro'
import {z} from 'zod'
import {create} from 'zustand'

import {unique} from '#/lib/collections'
import {UserError} from '#/lib/errors'
import {nowSeconds} from '#/lib/time'
import {deletionTemplate} from '#/nostr/deletion'
import {type NostrEvent, referenceOf, type Template} from '#/nostr/event'
import {findEvents} from '#/nostr/lookups'

import {assertOnline} from './online'
import {attempt, showToast} from './overlays'
import {describeRefusal, isSuperseded} from './refusals'
import {type Purpose, PURPOSES, relaysFor} from './relays'
import {assertNoSecretIn} from './secretGuard'
import {type Session, signerOf} from './session'
import {defineTable} from './storage/records'
import {eventSchema} from './storage/schemas'

const pendingSchema = z.object({
  event: eventSchema,
  purpose: z.enum(PURPOSES),
  /** Relays beyond the purpose's write relays, which are looked up at each try. */
  alsoTo: z.array(z.string()),
  /** Why the last try failed. */
  failure: z.string().optional(),
})

/** A signed event that no relay has accepted yet. */
export type Pending = z.infer<typeof pendingSchema>

/** Rows are keyed by event id. */
export const pendingTable = defineTable('pending', pendingSchema)

/** The ids of the pending events that are on their way now. The others wait for the user. */
export const useSending = create<readonly string[]>(() => [])

const markSending = (id: string, on: boolean) =>
  useSending.setState(
    ids => [...ids.filter(other => other !== id), ...(on ? [id] : [])],
    true,
  )

export type Destination = {purpose?: Purpose; alsoTo?: readonly string[]}

export type Publication = {
  event: NostrEvent
  /** True on the first `OK true`. On false the event stays pending and the user has been told. */
  delivered: Promise<boolean>
}

export function writeRelays(
  session: Session,
  {purpose = 'feed', alsoTo = []}: Destination,
): string[] {
  const relays = unique([
    ...relaysFor(session.owner, purpose, 'write'),
    ...alsoTo,
  ])
  if (relays.length === 0) {
    throw new UserError(
      t`書き込み先のリレーがありません。設定の「リレー」で書き込みをオンにしてください。`,
    )
  }
  return relays
}

/** Checks and signs. It throws a `UserError` when the event may not be sent. */
export async function signForSending(
  session: Session,
  template: Template,
): Promise<NostrEvent> {
  const signer = signerOf(session)
  assertOnline()
  await assertNoSecretIn(template)
  return signer.sign(template)
}

/** Signs, saves as pending and starts sending. Once this resolves, the event cannot be lost. */
export async function publish(
  session: Session,
  template: Template,
  destination: Destination = {},
): Promise<Publication> {
  const {purpose = 'feed', alsoTo = []} = destination
  const relays = writeRelays(session, destination)
  const event = await signForSending(session, template)
  const pending = {event, purpose, alsoTo: [...alsoTo]}
  markSending(event.id, true)
  await pendingTable
    .put(event.pubkey, event.id, pending)
    .catch((error: unknown) => {
      markSending(event.id, false)
      throw error
    })
  return {event, delivered: deliver(session, pending, relays)}
}

/** Sends the same signed event again, and only while its own account is active. */
export async function resend(
  session: Session,
  pending: Pending,
): Promise<boolean> {
  if (session.ended.aborted || session.pubkey !== pending.event.pubkey) {
    throw new UserError(
      t`投稿したアカウントに切り替えてから再試行してください。`,
    )
  }
  assertOnline()
  return deliver(session, pending, writeRelays(session, pending))
}

/** Asks relays to delete the user's own events, wherever they were seen too. */
export function requestDeletion(
  session: Session,
  events: readonly NostrEvent[],
  purpose?: Purpose,
): Promise<Publication> {
  const alsoTo = events.flatMap(event => session.pool.store.seenOn(event.id))
  return publish(session, deletionTemplate(events, nowSeconds()), {
    purpose,
    alsoTo: unique(alsoTo),
  })
}

async function deliver(
  session: Session,
  pending: Pending,
  relays: string[],
): Promise<boolean> {
  const {event} = pending
  const receipt = await session.pool.publish(event, relays)
  const refusals = receipt.accepted ? [] : receipt.verdicts
  const settled = receipt.accepted || isSuperseded(refusals)
  const failure = describeRefusal(refusals)
  // If this write fails the row stays as it was, and a retry is answered as a duplicate.
  await pendingTable
    .update(event.pubkey, event.id, row =>
      settled ? undefined : row && {...row, failure},
    )
    .catch(() => {})
  markSending(event.id, false)
  if (receipt.accepted) return true
  // The next account has no business with this one's retry button.
  if (session.ended.aborted) return false
  if (settled) {
    void session.pool.query(relays, findEvents([referenceOf(event)]))
    showToast({
      message: t`新しい版があるか、すでに削除されているため、送信しませんでした。`,
      tone: 'error',
    })
  } else {
    const retry = () => {
      const row = pendingTable.get(event.pubkey, event.id)
      return row && resend(session, row)
    }
    showToast({
      message: t`投稿失敗`,
      detail: failure,
      tone: 'error',
      action: {label: t`再試行`, onPress: () => void attempt(retry)},
    })
  }
  return false
}
