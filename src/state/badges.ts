import {awardTemplate, holdersOf, isAwardTo} from '#/nostr/badge'

import {pendingTable, publish, resend} from './publish'
import type {Session} from './session'

/** Awards a badge to each person who lacks it. True once relays have taken every award. */
export async function awardBadge(
  session: Session,
  definition: string,
  people: readonly string[],
): Promise<boolean> {
  const {owner, pool} = session
  const holders = new Set(
    holdersOf(definition, pool.store.responsesTo(definition)).map(
      holder => holder.pubkey,
    ),
  )
  const unsent = pendingTable.all(owner)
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
