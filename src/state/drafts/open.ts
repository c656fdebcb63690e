import {t} from '@lingui/core/macro'

import {MissingSecretError} from '#/keys/keyStore'
import {UserError} from '#/lib/errors'
import {randomId} from '#/lib/randomId'
import {nowSeconds} from '#/lib/time'
import {isArticle} from '#/nostr/article'
import {
  articleAddressOf,
  holdsArticle,
  isSealed,
  type Manuscript,
  manuscriptOf,
  newManuscript,
  parseManuscript,
} from '#/nostr/draft'
import {parseAddress, referenceOf} from '#/nostr/event'

import {loadEvent} from '../queries/events'
import {type Session, signerOf} from '../session'
import {Desk} from './desk'
import {
  draftCopies,
  type DraftEntry,
  keepCopy,
  listDrafts,
  localDrafts,
} from './tables'

/** Decrypts a draft. Nothing if it holds no article or was not encrypted to this account. */
export async function readDraft(
  session: Session,
  entry: DraftEntry,
): Promise<Manuscript | undefined> {
  const {decrypt} = signerOf(session)
  const unseal = (payload: string) =>
    decrypt(payload).catch((error: unknown) => {
      if (error instanceof MissingSecretError) throw error
      return undefined
    })
  const wrapper = entry.local
    ? newManuscript(session.owner, entry.local.id, entry.savedAt)
    : entry.event
  const text = entry.local
    ? await unseal(entry.local.sealed)
    : isSealed(entry.event)
      ? await unseal(entry.event.content)
      : entry.event.content
  return text === undefined ? undefined : parseManuscript(text, wrapper)
}

async function deskFor(session: Session, entry: DraftEntry | undefined) {
  if (!entry) {
    throw new UserError(
      t`記事や下書きが見つかりません。削除されたか、リレーから応答がないようです。`,
    )
  }
  const manuscript = await readDraft(session, entry)
  if (!manuscript) throw new UserError(t`この下書きは読み取れません。`)
  if (entry.local) return new Desk(session, manuscript, entry.local)
  const {event} = entry
  // Without a copy it still opens; it only cannot be opened again offline.
  await keepCopy(event).catch(() => {})
  return new Desk(session, manuscript, {
    address: referenceOf(event),
    known: [event.id],
  })
}

/** Opens a local draft by its id, a relay draft or an article by its address, or a new article. */
export async function openDesk(
  session: Session,
  {localId, address}: {localId?: string; address?: string} = {},
): Promise<Desk> {
  const {pubkey} = signerOf(session)
  const {store} = session.pool
  const locals = localDrafts.all(pubkey)
  const copies = draftCopies.all(pubkey).filter(copy => !store.isDeleted(copy))
  const onDevice = listDrafts(locals, copies)
  if (localId)
    return deskFor(
      session,
      onDevice.find(entry => entry.key === localId),
    )
  if (!address)
    return new Desk(session, newManuscript(pubkey, randomId(), nowSeconds()))

  const target = parseAddress(address)
  if (target?.pubkey !== pubkey)
    throw new UserError(t`編集できるのは、自分の記事だけです。`)
  if (isArticle(target)) {
    // An update that was begun earlier goes on where it stopped.
    for (const entry of onDevice) {
      const manuscript = await readDraft(session, entry)
      if (manuscript && articleAddressOf(manuscript) === address)
        return deskFor(session, entry)
    }
  }
  const copy = draftCopies.get(pubkey, address)
  if (copy) store.add(copy)
  if (!store.get(address)) await loadEvent(session, address, 'article')
  const event = store.get(address)
  if (event && isArticle(event)) return new Desk(session, manuscriptOf(event))
  const drafts = event && holdsArticle(event) ? [event] : []
  const continuing = locals.filter(
    ({known}) => event && known.includes(event.id),
  )
  return deskFor(session, listDrafts(continuing, drafts)[0])
}
