import debounce from 'lodash.debounce'
import {AppState} from 'react-native'

import {isDefined, unique} from '#/lib/collections'
import {Signal} from '#/lib/signal'
import {nowSeconds} from '#/lib/time'
import {CLOCK_TOLERANCE} from '#/nostr/event'
import {type Notice, type NoticeRule, ownTarget} from '#/nostr/notification'
import {
  type Day,
  Digest,
  type Entry,
  type Freshness,
  type Row,
} from '#/nostr/notificationDigest'
import {profileAddress} from '#/nostr/profile'

import {useAccounts} from '../accounts'
import type {Session} from '../session'
import {useRows} from '../storage/rows'
import {Collector} from './collector'
import {ReadMarks} from './marks'
import type {Progress} from './source'
import {IDS_PER_REQUEST} from './withdrawals'

export type InboxState = {
  days: readonly Day[]
  /** In rows. */
  unread: number
  /** Some rows were read only since the drawer was opened. */
  tinted: boolean
  /** One for each relay; `undefined` until what is stored has been read. */
  relays?: readonly Progress[]
}

const REDRAW_MS = 100
const SETTLE_MS = 1000
const CLOCK_MS = 10_000
const FOLLOWED_ROWS = 200
const CACHED_ROWS = 80
const CACHED_FACES = 5

/** The offsets of winter, summer and now, which tell time zones apart. */
const currentZone = () =>
  [new Date(2025, 0), new Date(2025, 6), new Date()]
    .map(date => date.getTimezoneOffset())
    .join()

const idsOf = (row: Row) => row.entries.map(({notice}) => notice.id)

/** One request's worth of ids, taken from the rows in turn so that a large group crowds out no other. */
function newestOfEach(rows: readonly Row[]): string[] {
  const ids = new Set<string>()
  for (let depth = 0; depth < IDS_PER_REQUEST; depth++) {
    for (const {entries} of rows) {
      const id = entries[depth]?.notice.id
      if (id && ids.size < IDS_PER_REQUEST) ids.add(id)
    }
  }
  return [...ids].sort()
}

/** An account's notifications as the drawer shows them: true, unmuted, grouped, and read or not. */
export class Inbox {
  readonly changed = new Signal()
  /** Notices that came live, once it is known that they are news. */
  readonly arrived = new Signal<Notice>()
  readonly collector: Collector
  state: InboxState = {days: [], unread: 0, tinted: false}
  private digest = new Digest()
  private readonly marks: ReadMarks
  private rule?: NoticeRule
  private zone = currentZone()
  /** Ids read since the drawer was opened; `undefined` while it is closed. */
  private tinted?: Set<string>
  private onScreen: readonly Row[] = []
  /** Notices that are dated ahead or expire, and so change with the clock alone. */
  private readonly timed = new Set<Notice>()
  private readonly unannounced = new Set<Notice>()

  constructor(private readonly session: Session) {
    const {accounts} = useAccounts.getState()
    const account = accounts.find(({pubkey}) => pubkey === session.owner)
    this.marks = new ReadMarks(session.owner, account?.createdAt ?? 0)
    this.collector = new Collector(session)
  }

  /** The first rule starts the inbox, which then runs until the session ends. */
  setRule(rule: NoticeRule): void {
    const isFirst = !this.rule
    this.rule = rule
    if (isFirst) this.start()
    else this.review(this.collector.notices.values())
  }

  /** Tints and the order of rows last from opening to closing. */
  setOpen(open: boolean): void {
    this.onScreen = []
    this.digest.holdOrder(open)
    if (open) this.collector.retry()
    this.clearTints(open)
  }

  /** These rows are on screen. */
  see(rows: readonly Row[]): void {
    if (this.session.ended.aborted) return
    this.onScreen = rows
    this.collector.withdrawals.check(rows.flatMap(idsOf))
    this.markRead(rows)
    this.settle()
  }

  markAllRead(): void {
    this.markRead([...this.digest.unreadRows])
    this.clearTints(!!this.tinted)
  }

  /** Those of the notices that are still shown and unread. */
  newsAmong(notices: readonly Notice[]): Notice[] {
    const unread = new Set([...this.digest.unreadRows].flatMap(idsOf))
    return notices.filter(({id}) => unread.has(id) && this.isUnread(id))
  }

  /** Applies the passing of time, and a change of time zone. */
  readonly checkClock = (): void => {
    if (this.zone !== currentZone()) {
      this.zone = currentZone()
      this.digest = new Digest()
      this.digest.holdOrder(!!this.tinted)
      this.review(this.collector.notices.values())
    }
    const before = this.digest.days
    for (const notice of this.timed) this.place(notice)
    if (this.digest.days !== before) this.review([])
  }

  readonly tick = (): void => {
    this.checkClock()
    this.collector.withdrawals.poll(this.onScreen.flatMap(idsOf))
    this.askForWithdrawals()
  }

  private start(): void {
    const {collector, session} = this
    if (session.ended.aborted) return
    collector.changed.listen(notices => this.review(notices))
    collector.progressed.listen(() => this.review([]))
    collector.arrived.listen(notice => {
      this.unannounced.add(notice)
      this.place(notice)
    })
    const clock = setInterval(this.tick, CLOCK_MS)
    const stopRows = useRows.subscribe(() => {
      if (this.marks.reload()) this.review(collector.notices.values())
    })
    const appState = AppState.addEventListener('change', state => {
      if (state === 'active') this.checkClock()
      else this.settle.flush()
    })
    session.ended.addEventListener('abort', () => {
      clearInterval(clock)
      stopRows()
      appState?.remove()
      this.redraw.cancel()
      this.settle.cancel()
      collector.save()
    })
    void collector.start()
  }

  private clearTints(open: boolean): void {
    const tinted = [...(this.tinted ?? [])]
    this.tinted = open ? new Set() : undefined
    this.review(tinted.map(id => this.collector.notices.get(id)))
    this.redraw.flush()
  }

  /** For all that the user can see, in the list or on the bell. Each is asked for again when its answer is stale. */
  private askForWithdrawals(): void {
    const rows = [...this.onScreen, ...this.digest.unreadRows]
    this.collector.withdrawals.check(unique(rows.flatMap(idsOf)))
  }

  private isUnread(id: string): boolean {
    return this.digest.get(id)?.freshness === 'unread'
  }

  private markRead(rows: readonly Row[]): void {
    const notices = rows
      .flatMap(row => row.entries.map(({notice}) => notice))
      .filter(({id}) => this.isUnread(id))
    if (notices.length === 0) return
    for (const {id} of notices) this.tinted?.add(id)
    // Marks that cannot be written hold until the app closes.
    this.marks.add(notices).catch(() => {})
    this.review(notices)
  }

  private review(notices: Iterable<Notice | undefined>): void {
    if (this.session.ended.aborted) return
    for (const notice of notices) if (notice) this.place(notice)
    this.redraw()
    this.settle()
  }

  private place(notice: Notice): void {
    const entry = this.judge(notice)
    if (entry) this.digest.set(entry)
    else this.digest.delete(notice.id)
    if (this.isPending(notice) || !this.unannounced.delete(notice)) return
    if (entry) this.arrived.emit(notice)
  }

  private isPending({target}: Notice): boolean {
    return !!target && this.collector.targets.isPending(target)
  }

  private judge(notice: Notice): Entry | undefined {
    const {target, expires = Infinity} = notice
    const now = nowSeconds()
    const isAhead = notice.at > now + CLOCK_TOLERANCE
    if (isAhead || (expires > now && expires < Infinity)) this.timed.add(notice)
    else this.timed.delete(notice)
    if (notice.withdrawn || notice.textless) return undefined
    if (isAhead || expires <= now) return undefined

    const {factOf} = this.collector.targets
    const post = target && ownTarget(target, this.session.owner, factOf)
    if (target && !post) return undefined
    if (!this.rule?.(notice, post)) return undefined
    return {notice, post: post?.reference, freshness: this.freshnessOf(notice)}
  }

  private freshnessOf(notice: Notice): Freshness {
    if (this.tinted?.has(notice.id)) return 'seen'
    // While its target is being fetched it shows, but it may yet prove to be someone else's news.
    return this.marks.isRead(notice) || this.isPending(notice)
      ? 'read'
      : 'unread'
  }

  private readonly redraw = debounce(
    () => {
      const {days, unreadRows} = this.digest
      const relays = this.collector.progress
      const tinted = !!this.tinted?.size
      this.state = {days, unread: unreadRows.size, tinted, relays}
      this.changed.emit()
    },
    REDRAW_MS / 4,
    {maxWait: REDRAW_MS},
  )

  /** The work that can wait for a pause: storing, and asking what was withdrawn. */
  private readonly settle = debounce(
    () => {
      const {collector, digest} = this
      const rows = digest.days.flatMap(day => day.rows)
      collector.withdrawals.follow(
        newestOfEach([...this.onScreen, ...rows.slice(0, FOLLOWED_ROWS)]),
      )
      this.askForWithdrawals()
      collector.save()
      const shown = rows
        .slice(0, CACHED_ROWS)
        .flatMap(({post, entries}) => [
          post ?? entries[0]?.notice.id,
          ...entries
            .slice(0, CACHED_FACES)
            .map(({notice}) => profileAddress(notice.pubkey)),
        ])
      this.session.cache.remember('drawer', 'rows', shown.filter(isDefined))
    },
    SETTLE_MS,
    {maxWait: SETTLE_MS * 5},
  )
}

const inboxes = new WeakMap<Session, Inbox>()

/** The session's inbox. A reader's is never started, and stays empty. */
export function inboxOf(session: Session): Inbox {
  const inbox = inboxes.get(session) ?? new Inbox(session)
  inboxes.set(session, inbox)
  return inbox
}
