import {createSerialRunner} from '#/lib/serial'
import {nowSeconds} from '#/lib/time'
import {blankDraftTemplate, holdsArticle, isLegacyDraft} from '#/nostr/draft'
import {type NostrEvent, referenceOf} from '#/nostr/event'

import {fetchNewest} from '../newest'
import {publish, requestDeletion} from '../publish'
import type {Session} from '../session'
import {
  draftCopies,
  type DraftEntry,
  keepCopy,
  type LocalDraft,
  localDrafts,
  removeIfUnchanged,
} from './tables'

/** The newest version of a relay draft, counting this device's copy. */
export async function fetchDraft(session: Session, address: string) {
  const copy = draftCopies.get(session.owner, address)
  if (copy) session.pool.store.add(copy)
  const found = await fetchNewest(session, address, 'article')
  if (copy && found.event) await keepCopy(found.event)
  return found
}

async function erase(session: Session, draft: NostrEvent): Promise<void> {
  if (isLegacyDraft(draft)) {
    await requestDeletion(session, [draft], 'article')
    return draftCopies.remove(session.owner, referenceOf(draft))
  }
  const {event} = await publish(
    session,
    blankDraftTemplate(draft, nowSeconds()),
    {purpose: 'article', alsoTo: session.pool.store.seenOn(draft.id)},
  )
  await keepCopy(event)
}

/** Deletes the relay draft that a text continues, unless it has been changed elsewhere. */
export async function eraseOrigin(
  session: Session,
  {address, known}: Pick<LocalDraft, 'address' | 'known'>,
): Promise<void> {
  if (!address) return
  const {event} = await fetchDraft(session, address)
  if (event && holdsArticle(event) && known.includes(event.id))
    await erase(session, event)
}

const inTurn = createSerialRunner()

/** Deletes the texts that pass the test, from this device and the relays. */
const discard = (session: Session, test: (local: LocalDraft) => boolean) =>
  inTurn(async () => {
    for (const local of localDrafts.all(session.owner).filter(test)) {
      await eraseOrigin(session, local)
      await removeIfUnchanged(session.owner, local)
    }
  })

/** Deletes the draft that became this accepted article. If it fails, listing the drafts tries again. */
export const retireDraftOf = (
  session: Session,
  article: NostrEvent,
): Promise<void> =>
  discard(session, local => local.publishedAs === article.id).catch(() => {})

export const deleteDraft = (
  session: Session,
  entry: DraftEntry,
): Promise<void> =>
  entry.local
    ? discard(session, local => local.id === entry.key)
    : erase(session, entry.event)
