import {t} from '@lingui/core/macro'

import {UserError} from '#/lib/errors'
import {randomId} from '#/lib/randomId'
import {createSerialRunner} from '#/lib/serial'
import {Signal} from '#/lib/signal'
import {nowSeconds} from '#/lib/time'
import type {ArticleFields} from '#/nostr/article'
import {
  articleAddressOf,
  draftAddress,
  draftTemplate,
  fieldsOf,
  holdsArticle,
  isBlank,
  isLegacyDraft,
  type Manuscript,
  plainText,
  publicationTemplate,
  revise,
  wasPublished,
} from '#/nostr/draft'
import {addressOf, type NostrEvent} from '#/nostr/event'

import {describeError} from '../errors'
import {assertAnswered, confirmOverwrite, fetchNewest} from '../newest'
import {pendingTable, publish, signForSending, writeRelays} from '../publish'
import {describeRefusal} from '../refusals'
import {assertNoSecret} from '../secretGuard'
import {type Session, signerOf} from '../session'
import {createAutosave} from './autosave'
import {eraseOrigin, fetchDraft} from './relayDrafts'
import {
  keepCopy,
  type LocalDraft,
  localDrafts,
  removeIfUnchanged,
} from './tables'

/** A send that got no answer may still have arrived, so this many earlier versions stay known. */
const MOST_KNOWN = 50

/** Where a text came from: a local draft, a relay draft, or neither. */
export type Origin = Partial<Omit<LocalDraft, 'savedAt'>>

export type DeskState = {
  /** Where the text as it stands is kept. */
  kept: 'untouched' | 'saving' | 'device' | 'relays' | 'nowhere'
  /** Why it is kept nowhere. */
  failure?: string
  /** The local draft that holds it, if one does. */
  localId?: string
  address?: string
  publishedAs?: string
}

/** One open article. Each change goes to the device first; nothing that it has not seen is overwritten. */
export class Desk {
  readonly changed = new Signal()
  readonly opened: ArticleFields
  readonly isUpdate: boolean
  state: DeskState
  private fields: ArticleFields
  private written: ArticleFields
  private row: Omit<LocalDraft, 'sealed' | 'savedAt'> & {sealed?: string}
  private readonly inTurn = createSerialRunner()
  private readonly saveSoon = createAutosave(() => this.flush())

  constructor(
    private readonly session: Session,
    private readonly manuscript: Manuscript,
    origin: Origin = {},
  ) {
    this.opened = this.fields = this.written = fieldsOf(manuscript)
    this.isUpdate = wasPublished(manuscript)
    this.row = {id: randomId(), known: [], ...origin}
    const {id, address, publishedAs} = origin
    const kept = id ? 'device' : address ? 'relays' : 'untouched'
    this.state = {kept, localId: id, address, publishedAs}
  }

  change(fields: ArticleFields): void {
    if (isSame(fields, this.fields)) return
    this.fields = fields
    const {kept} = this.state
    this.report({
      kept: kept === 'nowhere' ? kept : 'saving',
      publishedAs: undefined,
    })
    this.saveSoon()
  }

  /** Writes what is waiting. False if the text could not be kept. */
  async flush(): Promise<boolean> {
    if (this.fields !== this.written) await this.write().catch(() => {})
    return this.state.kept !== 'nowhere'
  }

  preview(): Manuscript {
    return revise(this.manuscript, this.fields)
  }

  /** Saves on the device, then on relays. True if it became a second draft beside a changed one. */
  async saveDraft(): Promise<boolean> {
    const {session} = this
    const {fields, sealed} = await this.write()
    if (!sealed) throw new UserError(t`タイトルか本文を入力してください。`)
    const relays = writeRelays(session, {purpose: 'article'})
    await assertNoSecret(plainText(fields))
    const origin = this.row
    const {event: previous, answered} = origin.address
      ? await fetchDraft(session, origin.address)
      : {}
    assertAnswered(answered)
    const diverged =
      !!previous &&
      holdsArticle(previous) &&
      !origin.known.includes(previous.id)
    // A silent relay may hold another device's version, so the draft moves instead of replacing it.
    const continues =
      answered === 'all' && !diverged && !(previous && isLegacyDraft(previous))
    const address =
      (continues && origin.address) || draftAddress(session.owner, randomId())
    const event = await signForSending(
      session,
      draftTemplate(address, sealed, nowSeconds(), {
        previous,
        known: origin.known,
      }),
    )
    const known = [...origin.known, event.id].slice(-MOST_KNOWN)
    await this.write({address, known})
    const receipt = await session.pool.publish(event, relays)
    if (!receipt.accepted)
      throw new UserError(`${describeRefusal(receipt.verdicts)}。`)
    if (!(await this.handOver(event, fields))) {
      // Another device saved at the same moment and won.
      await this.write({address: undefined, known: []})
      await this.saveDraft()
      return true
    }
    if (!continues && !diverged)
      await eraseOrigin(session, origin).catch(() => {})
    return diverged
  }

  /** Resolves with the article once a relay has it, or with nothing if the user backs out. The draft stays. */
  async publish(): Promise<NostrEvent | undefined> {
    const {session} = this
    // A device that cannot save should not also be unable to publish.
    await this.write().catch(() => {})
    const {fields} = this
    const manuscript = this.preview()
    const address = articleAddressOf(manuscript)
    const {event: published, answered} = await fetchNewest(
      session,
      address,
      'article',
    )
    // Only a text that has never left this device is sure to replace nothing.
    if (this.isUpdate || this.row.address) assertAnswered(answered)
    const isStale = published && published.created_at > manuscript.created_at
    if (isStale && !(await confirmOverwrite())) return undefined
    const earlier = pendingTable
      .all(session.owner)
      .filter(({event}) => addressOf(event) === address)
    const {event, delivered} = await publish(
      session,
      publicationTemplate(manuscript, published, nowSeconds()),
      {purpose: 'article'},
    )
    for (const {event: old} of earlier)
      if (old.id !== event.id) await pendingTable.remove(session.owner, old.id)
    if (this.fields === fields) {
      await this.write({publishedAs: event.id}).catch(() => {})
      if (this.fields === fields) this.report({publishedAs: event.id})
    }
    if (await delivered) return event
    const failure = pendingTable.get(session.owner, event.id)?.failure
    throw new UserError(failure ? `${failure}。` : t`公開できませんでした。`)
  }

  /** Lets an accepted draft stand for the local one. False if it has been replaced already. */
  private handOver(event: NostrEvent, fields: ArticleFields) {
    return this.inTurn(async () => {
      if (this.fields !== fields) return keepCopy(event)
      const {id, address} = this.row
      if (!(await keepCopy(event, {id, sealed: event.content}))) return false
      // Should this version be replaced unseen, it comes back under this id, and typing goes on in it.
      this.row = {...this.row, id: event.id}
      if (this.fields === fields)
        this.report({kept: 'relays', localId: undefined, address})
      return true
    })
  }

  private write(change: Partial<LocalDraft> = {}) {
    return this.inTurn(async () => {
      const {fields} = this
      try {
        await this.store(fields, change)
      } catch (error) {
        this.report({kept: 'nowhere', failure: describeError(error)})
        throw error
      }
      const {id, sealed, address} = this.row
      this.written = fields
      const kept = sealed ? 'device' : 'untouched'
      this.report({
        kept: this.fields === fields ? kept : 'saving',
        failure: undefined,
        localId: sealed && id,
        address,
      })
      return {fields, sealed}
    })
  }

  private async store(fields: ArticleFields, change: Partial<LocalDraft>) {
    const {owner} = this.session
    const before = this.row
    if (isBlank(fields)) {
      const {id, sealed} = before
      if (sealed) await removeIfUnchanged(owner, {id, sealed})
      this.row = {...before, sealed: undefined}
      return
    }
    const text =
      fields === this.written && before.sealed
        ? {sealed: before.sealed}
        : {
            publishedAs: undefined,
            sealed: await signerOf(this.session).encrypt(
              JSON.stringify(revise(this.manuscript, fields)),
            ),
          }
    const row = {...before, ...text, ...change, savedAt: nowSeconds()}
    let taken = false
    await localDrafts.update(owner, row.id, stored => {
      taken = !!stored && stored.sealed !== before.sealed
      return taken ? stored : row
    })
    // Another window is editing the same draft, so this text goes on beside it.
    if (taken) await localDrafts.put(owner, (row.id = randomId()), row)
    this.row = row
  }

  private report(change: Partial<DeskState>): void {
    this.state = {...this.state, ...change}
    this.changed.emit()
  }
}

const isSame = (a: ArticleFields, b: ArticleFields) =>
  a.isSummary === b.isSummary && plainText(a) === plainText(b)
