import {z} from 'zod'

import {holdsArticle, replacedUnseen} from '#/nostr/draft'
import {
  isNewer,
  type NostrEvent,
  type Reference,
  referenceOf,
} from '#/nostr/event'
import {withLock} from '#/platform/sharedStorage'

import {defineTable, type Owner} from '../storage/records'
import {eventSchema} from '../storage/schemas'

const localSchema = z.object({
  id: z.string(),
  /** The manuscript, encrypted to the account itself. */
  sealed: z.string(),
  savedAt: z.number(),
  /** The draft on relays that this text continues. */
  address: z.string().optional(),
  /** The ids of that draft's versions that this text may replace. */
  known: z.array(z.string()),
  /** The id of the article made from exactly this text, which no relay may have accepted yet. */
  publishedAs: z.string().optional(),
})

/** Text that only this device has. */
export type LocalDraft = z.infer<typeof localSchema>

export const localDrafts = defineTable('draft', localSchema)

/** By address, the newest known version of each relay draft that this device saved or opened. */
export const draftCopies = defineTable('draftCopy', eventSchema)

/** Removes a row unless it has been written to since it was read. */
export const removeIfUnchanged = (
  owner: Owner,
  {id, sealed}: Pick<LocalDraft, 'id' | 'sealed'>,
): Promise<void> =>
  localDrafts.update(owner, id, row =>
    row?.sealed === sealed ? undefined : row,
  )

/** Makes a version that relays no longer hold a local draft, unless one already continues it. */
async function rescue(version: NostrEvent): Promise<void> {
  const {id, pubkey, content, created_at} = version
  if (localDrafts.all(pubkey).some(({known}) => known.includes(id))) return
  await localDrafts.put(pubkey, id, {
    id,
    sealed: content,
    savedAt: created_at,
    address: referenceOf(version),
    known: [id],
  })
}

/**
 * Keeps the newest version of a relay draft, and the text of one that it replaced unseen.
 * The local draft that it was `madeFrom` goes, unless the answer is false: it has itself been replaced unseen.
 */
export const keepCopy = (
  draft: NostrEvent,
  madeFrom?: Pick<LocalDraft, 'id' | 'sealed'>,
): Promise<boolean> =>
  withLock('drafts', async () => {
    const [owner, address] = [draft.pubkey, referenceOf(draft)]
    const copy = draftCopies.get(owner, address)
    if (copy && replacedUnseen(draft, copy)) return false
    if (copy && replacedUnseen(copy, draft)) await rescue(copy)
    await draftCopies.update(owner, address, stored =>
      isNewer(draft, stored) ? draft : stored,
    )
    if (madeFrom) await removeIfUnchanged(owner, madeFrom)
    return true
  })

export type DraftEntry = {
  key: string
  savedAt: number
  /** The same draft was changed both here and elsewhere, so both texts are listed. */
  diverged: boolean
} & ({local: LocalDraft} | {local?: undefined; event: NostrEvent})

/** Every text that exists only once, newest first. `events` may hold several versions of a draft. */
export function listDrafts(
  locals: readonly LocalDraft[],
  events: readonly NostrEvent[],
): DraftEntry[] {
  const newest = new Map<Reference | undefined, NostrEvent>()
  for (const event of events) {
    const address = referenceOf(event)
    if (isNewer(event, newest.get(address))) newest.set(address, event)
  }
  const replaced = new Set(locals.flatMap(local => local.known))
  for (const [address, event] of newest)
    if (!holdsArticle(event) || replaced.has(event.id)) newest.delete(address)
  const continued = new Set(locals.map(local => local.address))
  return [
    ...locals.map(local => ({
      key: local.id,
      savedAt: local.savedAt,
      diverged: newest.has(local.address),
      local,
    })),
    ...[...newest].map(([address, event]) => ({
      key: event.id,
      savedAt: event.created_at,
      diverged: continued.has(address),
      event,
    })),
  ].sort((a, b) => b.savedAt - a.savedAt)
}
