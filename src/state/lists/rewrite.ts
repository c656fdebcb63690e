import {t} from '@lingui/core/macro'

import {unique} from '#/lib/collections'
import {UserError} from '#/lib/errors'
import {nowSeconds} from '#/lib/time'
import {type NostrEvent, stampAfter} from '#/nostr/event'
import {Kind} from '#/nostr/kinds'
import {applyEdits, type List, type ListEdit, sameTags} from '#/nostr/listEdit'
import {editMutes} from '#/nostr/mutes'
import {ownListFilters} from '#/nostr/ownLists'
import {readRelayList} from '#/nostr/relayList'

import {useAccounts} from '../accounts'
import {useOnline} from '../online'
import {confirm, showToast, useOverlays} from '../overlays'
import {newestList, restoreOwnLists} from '../ownLists'
import {signForSending, writeRelays} from '../publish'
import {isSuperseded} from '../refusals'
import {chosenRelays} from '../relays'
import {type Session, signerOf} from '../session'
import {
  editsOf,
  isSignedHere,
  isUnsent,
  type Journal,
  withArrival,
  withoutUnsent,
  withSent,
  withSigned,
} from './journal'
import {changeJournal, journalOf} from './journalStore'
import {decryptMutes} from './secretMutes'
import {ownList} from './view'
import {describeListRefusal, isOversize, listName} from './wording'

export type Result =
  /** `behind`: write relays that did not answer, and have yet to get the list. */
  | {status: 'sent'; behind?: string[]}
  | {status: 'declined'}
  /** `waiting` may pass by itself; `stuck` needs the user. */
  | {status: 'waiting' | 'stuck'; failure: string}

/** Where the account tells other apps to look for what it writes. */
const announcedWriters = (session: Session): string[] =>
  readRelayList(ownList(session, Kind.RelayList))
    .filter(relay => relay.write)
    .map(relay => relay.url)

/** Waits for each relay's EOSE, failure or deadline, and returns those that really answered. */
async function fetchNewest(session: Session, kind: number): Promise<string[]> {
  const {pool, owner} = session
  const filters = ownListFilters(owner, unique([kind, Kind.RelayList]))
  const asked = new Set<string>()
  const answered: string[] = []
  // An answer may bring a relay list that names more relays to ask.
  async function askTheRest(): Promise<void> {
    const relays = unique([
      ...chosenRelays(owner, 'feed'),
      ...announcedWriters(session),
    ]).filter(relay => !asked.has(relay))
    for (const relay of relays) asked.add(relay)
    await Promise.all(
      relays.map(async relay => {
        const wait = pool.timing.answer
        const {complete} = await pool.query([relay], filters, {wait})
        answered.push(...complete)
        await askTheRest()
      }),
    )
  }
  restoreOwnLists(pool.store, owner)
  await askTheRest()
  return answered
}

const overlayChange = () =>
  new Promise<void>(resolve => {
    const stop = useOverlays.subscribe(() => {
      stop()
      resolve()
    })
  })

/** An imported key may have a list on relays that were not asked, which a new one would replace. */
async function mayStartList(session: Session, kind: number): Promise<boolean> {
  const {owner, ended} = session
  const account = useAccounts.getState().accounts.find(a => a.pubkey === owner)
  const {signed, declined} = journalOf(owner, kind)
  if (account?.origin === 'created' || signed.length > 0) return true
  if (declined) return false
  // The question would dismiss whatever the user has opened meanwhile.
  while (useOverlays.getState().sheet) await overlayChange()
  if (ended.aborted) return false
  const name = listName(kind)
  const agreed = await confirm({
    title: t`${name}を新しく作りますか？`,
    body: t`使用中のリレーには、このアカウントの${name}がありません。ほかのアプリで作ったものがあると、置き換えてしまいます。その場合はキャンセルして、そのアプリのリレーを設定に追加してください。`,
    label: t`作成`,
  })
  if (agreed || ended.aborted) return agreed
  // A mute does its work on the device; any other edit means nothing unpublished.
  await changeJournal(owner, kind, journal =>
    kind === Kind.Mutes ? {...journal, declined: true} : withoutUnsent(journal),
  )
  showToast(t`${name}は送信しませんでした`)
  return false
}

async function buildMutes(
  session: Session,
  base: NostrEvent | undefined,
  edits: ListEdit[],
): Promise<List> {
  const signer = signerOf(session)
  const before = await decryptMutes(signer, base?.content)
  if (!before) {
    throw new UserError(
      t`非公開の部分を復号できないため、上書きしません。変更はこの端末だけで有効です`,
    )
  }
  const {open, secret} = editMutes(
    {open: base?.tags ?? [], secret: before},
    edits,
  )
  if (sameTags(secret, before))
    return {tags: open, content: base?.content ?? ''}
  const content =
    secret.length > 0 ? await signer.encrypt(JSON.stringify(secret)) : ''
  return {tags: open, content}
}

/** The event that holds the journal's edits: the newest known if it already does, else a new one. */
async function build(
  session: Session,
  kind: number,
  newest: NostrEvent | undefined,
  journal: Journal,
): Promise<NostrEvent> {
  if (newest && !isUnsent(journal)) return newest
  const base = journal.missed ?? newest
  const {tags, content} =
    kind === Kind.Mutes
      ? await buildMutes(session, base, editsOf(journal))
      : applyEdits(base, editsOf(journal))
  if (newest?.content === content && sameTags(newest.tags, tags)) return newest
  const now = stampAfter(journal.signed.at(-1), nowSeconds())
  const created_at = stampAfter(newest, now)
  return signForSending(session, {kind, tags, content, created_at})
}

/** The one read-modify-write routine, for the profile and every list. Runs must not overlap. */
export async function rewrite(session: Session, kind: number): Promise<Result> {
  const {pool, owner, ended} = session
  if (!useOnline.getState())
    return {status: 'waiting', failure: t`オフラインです`}
  const answered = await fetchNewest(session, kind)
  const writers = writeRelays(session, {alsoTo: announcedWriters(session)})
  // A relay that was not heard may hold a newer version, which writing to it would destroy.
  const heard = writers.filter(relay => answered.includes(relay))
  if (heard.length === 0 || ended.aborted)
    return {status: 'waiting', failure: t`リレーから応答がありません`}

  const findNewest = () => newestList(pool.store, owner, kind)
  if (!findNewest()) {
    const journal = await changeJournal(owner, kind, row => row)
    const addsNothing = editsOf(journal).every(edit => 'on' in edit && !edit.on)
    if (addsNothing) {
      await changeJournal(owner, kind, withoutUnsent)
      return {status: 'sent'}
    }
    if (!(await mayStartList(session, kind))) return {status: 'declined'}
  }

  for (;;) {
    const newest = findNewest()
    const built = await changeJournal(owner, kind, row =>
      newest ? withArrival(row, newest) : row,
    )
    // An erased account's journal reads as empty, which must not be published.
    if (!newest && built.edits.length === 0) return {status: 'sent'}
    const event = await build(session, kind, newest, built)
    let outdated = false
    await changeJournal(owner, kind, row => {
      outdated = row.foreign?.id !== built.foreign?.id
      return outdated || event === newest ? row : withSigned(row, event)
    })
    if (outdated) continue

    const seenOn = pool.store.seenOn(event.id)
    const lacking = heard.filter(relay => !seenOn.includes(relay))
    if (event !== newest || isSignedHere(built, event)) {
      const receipt = await pool.publish(event, lacking)
      if (!receipt.accepted && event !== newest) {
        const {verdicts} = receipt
        const mayPass =
          isSuperseded(verdicts) ||
          (!isOversize(event) && verdicts.some(v => v.status === 'unanswered'))
        return {
          status: mayPass ? 'waiting' : 'stuck',
          failure: describeListRefusal(event, verdicts),
        }
      }
    }
    await changeJournal(owner, kind, row =>
      withSent(row, built, event.created_at),
    )
    return {status: 'sent', behind: writers.filter(url => !heard.includes(url))}
  }
}
