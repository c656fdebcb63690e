import {chunk, unique} from '#/lib/collections'
import {awardTemplate, holdersOf, isAwardTo} from '#/nostr/badge'

import {pendingTable, publish, requestDeletion, resend} from './publish'
import type {Session} from './session'

const knownHolders = ({pool}: Session, definition: string) =>
  holdersOf(definition, pool.store.responsesTo(definition))

/** Awards a badge to each person who lacks it. True once relays have taken every award. */
export async function awardBadge(
  session: Session,
  definition: string,
  people: readonly string[],
): Promise<boolean> {
  const holders = new Set(
    knownHolders(session, definition).map(holder => holder.pubkey),
  )
  const unsent = pendingTable.all(session.owner)
  const deliveries: Promise<boolean>[] = []
  for (const person of people.filter(pubkey => !holders.has(pubkey))) {
    const pending = unsent.find(({event}) =>
      isAwardTo(event, person, definition),
    )
    deliveries.push(
      pending
        ? resend(session, pending).catch(() => false)
        : (await publish(session, awardTemplate(definition, person))).delivered,
    )
  }
  return (await Promise.all(deliveries)).every(Boolean)
}

/** Relays limit the tags of one event. */
const AWARDS_PER_REQUEST = 80

/** Takes a deleted badge's awards out of their holders' drawers and lists. */
export async function revokeAll(
  session: Session,
  definition: string,
): Promise<void> {
  const awards = knownHolders(session, definition).flatMap(one => one.awards)
  for (const some of chunk(unique(awards), AWARDS_PER_REQUEST))
    await requestDeletion(session, some)
}
