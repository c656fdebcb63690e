import {t} from '@lingui/core/macro'

import {getOrCreate} from '#/lib/collections'
import {createSerialRunner} from '#/lib/serial'
import {Kind, OWN_LIST_KINDS} from '#/nostr/kinds'
import {isOwnList, listKindOf} from '#/nostr/ownLists'

import {describeError} from '../errors'
import {useOnline} from '../online'
import {attempt, showToast} from '../overlays'
import {type Session, useSessionStore} from '../session'
import {useRows} from '../storage/rows'
import {isUnsent, withArrival, withoutUnsent} from './journal'
import {
  changeJournal,
  forgetOpenedJournals,
  journalOf,
  openMuteJournal,
  UNOPENED,
} from './journalStore'
import {type Result, rewrite} from './rewrite'
import {listName} from './wording'

/** Sends one list's edits, one run at a time, and tries again for as long as that may help. */
class ListSync {
  private readonly inTurn = createSerialRunner()
  private next?: Promise<Result>
  private status: Result['status'] = 'waiting'
  private behind: readonly string[] = []
  private timer?: ReturnType<typeof setTimeout>
  private tries = 0

  constructor(
    private readonly session: Session,
    private readonly kind: number,
  ) {
    session.ended.addEventListener('abort', () => clearTimeout(this.timer))
  }

  /** Edits made while a run is under way share the next one. */
  run(): Promise<Result> {
    return (this.next ??= this.inTurn(() => {
      this.next = undefined
      return this.runOnce()
    }))
  }

  /** Runs again if what stood in the way was the network. */
  resume(connected = ''): void {
    if (
      this.behind.includes(connected) ||
      (this.status === 'waiting' && this.unsent)
    )
      void this.run()
  }

  private get unsent(): boolean {
    return isUnsent(journalOf(this.session.owner, this.kind))
  }

  private async runOnce(): Promise<Result> {
    const {session, kind} = this
    clearTimeout(this.timer)
    if (!this.unsent && this.behind.length === 0) return {status: 'sent'}
    const result = await rewrite(session, kind).catch(
      (error: unknown): Result => ({
        status: useOnline.getState() ? 'stuck' : 'waiting',
        failure: describeError(error),
      }),
    )
    if (session.ended.aborted) return result
    this.status = result.status
    if (result.status === 'sent') this.behind = result.behind ?? []
    if (!('failure' in result)) this.tries = 0
    else if (this.unsent) {
      const {failure} = result
      await changeJournal(session.owner, kind, row => ({
        ...row,
        failure,
      })).catch(() => {})
    }
    if (result.status === 'waiting' && !session.ended.aborted) {
      const {answer, longestRetry} = session.pool.timing
      const delay = Math.min(answer * 2 ** this.tries++, longestRetry * 10)
      this.timer = setTimeout(() => this.resume(), delay)
    }
    return result
  }
}

const syncs = new WeakMap<Session, Map<number, ListSync>>()

function syncOf(session: Session, kind: number): ListSync {
  const ofSession = syncs.get(session) ?? new Map<number, ListSync>()
  syncs.set(session, ofSession)
  return getOrCreate(ofSession, kind, () => new ListSync(session, kind))
}

/** Sends a list's unsent edits now, and says so if they have to wait. */
export async function sendList(
  session: Session,
  kind: number,
): Promise<Result> {
  const result = await syncOf(session, kind).run()
  if ('failure' in result && !session.ended.aborted) {
    const name = listName(kind)
    const retry = () => void attempt(() => sendList(session, kind))
    showToast({
      tone: 'error',
      detail: result.failure,
      ...(result.status === 'waiting'
        ? {
            message: t`${name}の変更は端末に保存しました。あとで自動で送信します。`,
          }
        : {
            message: t`${name}を送信できませんでした`,
            action: {label: t`再試行`, onPress: retry},
          }),
    })
  }
  return result
}

/** Tries again at the user's wish, and asks anew whether to start a list. */
export async function resendList(
  session: Session,
  kind: number,
): Promise<void> {
  await changeJournal(session.owner, kind, row => ({
    ...row,
    declined: undefined,
  }))
  await sendList(session, kind)
}

export async function discardUnsent(
  {owner}: Session,
  kind: number,
): Promise<void> {
  await changeJournal(owner, kind, withoutUnsent)
}

function syncLists(session: Session): void {
  const {pool, pubkey, signer, ended} = session
  forgetOpenedJournals()
  if (!pubkey || !signer) return
  const resume = (connected?: string) => {
    for (const kind of OWN_LIST_KINDS) syncOf(session, kind).resume(connected)
  }
  pool.stateChanged.listen(
    ({relay, state}) => state === 'open' && resume(relay),
  )
  ended.addEventListener(
    'abort',
    useOnline.subscribe(online => online && resume()),
  )
  pool.store.added.listen(event => {
    if (!isOwnList(event, pubkey)) return
    const kind = listKindOf(event)
    const journal = journalOf(pubkey, kind)
    const after = withArrival(journal, event)
    if (journal !== UNOPENED && (after === journal || !isUnsent(after))) return
    changeJournal(pubkey, kind, row => withArrival(row, event)).then(
      () => syncOf(session, kind).run(),
      () => {},
    )
  })
  // Another browser tab may write mute edits at any time.
  const open = async () => {
    if (journalOf(pubkey, Kind.Mutes) === UNOPENED)
      await openMuteJournal(signer)
  }
  ended.addEventListener(
    'abort',
    useRows.subscribe(() => void open()),
  )
  void open().then(() => ended.aborted || resume())
}

let watching = false

/** From now on, each account's held edits are sent once it is active and relays answer. */
export function syncListsOfEverySession(): void {
  if (watching) return
  watching = true
  useSessionStore.subscribe(({session}) => session && syncLists(session))
}
