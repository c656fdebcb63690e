import {Signal, type Stop} from '#/lib/signal'
import {nowSeconds} from '#/lib/time'
import {isDeletion} from '#/nostr/deletion'
import {type NostrEvent, targetsOf} from '#/nostr/event'
import type {Filter} from '#/nostr/filter'
import {
  type Notice,
  noticeFilter,
  readNotice,
  singleNoticeFilter,
} from '#/nostr/notification'
import {dayOf} from '#/nostr/notificationDigest'
import {readRepost} from '#/nostr/repost'

import {loadEvent} from '../queries/events'
import {CONTENT_PURPOSES, relaysFor} from '../relays'
import type {Session} from '../session'
import {useRows} from '../storage/rows'
import {type Coverage, loadLedger, saveLedger} from './ledger'
import {type Arrival, type Progress, Source} from './source'
import {Targets} from './targets'
import {Withdrawals} from './withdrawals'

const DAY = 86_400
const FIRST_DAYS = 7
/** A gap starts early, for events that were sent late: by this much, and further while that is cheap. */
const LOOK_BACK = {least: 15 * 60, most: 3 * DAY, notices: 100}
/** A period with more reactions and reposts than this is too dear to fetch and verify twice. */
const MOST_RECHECKED = 500

/** Gathers every notice addressed to the account, from storage and relays, with what became of it. */
export class Collector {
  readonly notices = new Map<string, Notice>()
  /** Notices that are new, or about which something was learnt. */
  readonly changed = new Signal<readonly Notice[]>()
  /** Notices that came while the app was listening, as opposed to being fetched afterwards. */
  readonly arrived = new Signal<Notice>()
  readonly progressed = new Signal()
  readonly targets: Targets
  readonly withdrawals: Withdrawals
  private readonly sources = new Map<string, {source: Source; stop: Stop}>()
  private coverage = new Map<string, Coverage>()
  private goal = dayOf(nowSeconds() - (FIRST_DAYS - 1) * DAY)
  private restored = false
  private unsaved = false

  constructor(private readonly session: Session) {
    this.targets = new Targets(session, notices => this.changed.emit(notices))
    this.withdrawals = new Withdrawals(session.pool, () => this.relays())
    this.changed.listen(() => (this.unsaved = true))
    this.progressed.listen(() => (this.unsaved = true))
  }

  /** `undefined` until what is stored has been read. */
  get progress(): Progress[] | undefined {
    return this.restored ? this.all().map(each => each.progress) : undefined
  }

  /** Runs until the session ends. */
  async start(): Promise<void> {
    const {owner, pool, ended} = this.session
    const {notices, facts, coverage} = await loadLedger(owner)
    if (ended.aborted) return
    this.coverage = coverage
    for (const [name, fact] of facts) this.targets.facts.set(name, fact)
    for (const notice of notices) this.add(notice)
    this.restored = true
    const stops = [
      pool.store.added.listen(event => this.learn(event)),
      // Replies are shown whole, so their events are needed.
      pool.store.keep(({id}) => this.notices.get(id)?.text !== undefined),
      pool.stateChanged.listen(({relay, state}) => {
        if (state !== 'open' || !this.sources.has(relay)) return
        this.withdrawals.forget()
        this.findMissing()
      }),
      useRows.subscribe(() => this.followRelays()),
    ]
    this.followRelays()
    this.progressed.emit()
    ended.addEventListener('abort', () => {
      for (const stop of stops) stop()
      for (const {stop} of this.sources.values()) stop()
      this.withdrawals.stop()
    })
  }

  save(): void {
    if (!this.restored || !this.unsaved) return
    this.unsaved = false
    const {coverage, targets} = this
    const notices = [...this.notices.values()]
    void saveLedger(this.session.owner, {
      notices,
      facts: targets.facts,
      coverage,
    })
  }

  /** Completes every day back to the one that holds this time. */
  reach(time: number): void {
    this.goal = Math.min(this.goal, dayOf(time))
    for (const source of this.all()) if (!source.hasFailed) void source.fetch()
  }

  /** Looks for events that were sent late, in the days that are shown, back to this time. */
  recheck(time: number): void {
    for (const source of this.all()) source.recheck(time)
  }

  loadOlder(): void {
    const edges = this.all().map(s => (s.hasFailed ? 0 : s.coverage.since))
    const edge = Math.max(0, ...edges)
    if (edge > 0) this.reach(edge - 1)
  }

  retry(): void {
    this.findMissing()
    for (const source of this.all()) if (source.hasFailed) source.retry()
  }

  private findMissing(): void {
    this.targets.retry()
    for (const {id, textless} of this.notices.values())
      if (textless) void loadEvent(this.session, id)
  }

  private all(): Source[] {
    return [...this.sources.values()].map(({source}) => source)
  }

  private relays(): string[] {
    return relaysFor(this.session.owner, CONTENT_PURPOSES, 'read')
  }

  private followRelays(): void {
    const relays = this.relays()
    for (const [relay, {stop}] of this.sources) {
      if (relays.includes(relay)) continue
      stop()
      this.sources.delete(relay)
      this.progressed.emit()
    }
    for (const relay of relays.filter(url => !this.sources.has(url))) {
      const source = new Source(
        {
          pool: this.session.pool,
          filter: noticeFilter(this.session.owner),
          goal: () => this.goal,
          resumeFrom: until => this.resumeFrom(until),
          recheckFilter: (since, until) => this.recheckFilter(since, until),
          onEvent: (event, arrival) => this.receive(event, arrival),
          onProgress: () => this.progressed.emit(),
        },
        relay,
        this.coverage.get(relay),
      )
      this.coverage.set(relay, source.coverage)
      this.sources.set(relay, {source, stop: source.start()})
    }
  }

  private resumeFrom(until: number): number {
    const earliest = until - LOOK_BACK.most
    const recent = [...this.notices.values()]
      .map(({at}) => at)
      .filter(at => at > earliest)
      .sort((a, b) => b - a)
    const affordable = (recent[LOOK_BACK.notices] ?? earliest) + 1
    return Math.min(affordable, until - LOOK_BACK.least)
  }

  private recheckFilter(since: number, until: number): Filter {
    const grouped = [...this.notices.values()].filter(
      ({target, at}) => target && at >= since && at <= until,
    )
    const filterFor =
      grouped.length > MOST_RECHECKED ? singleNoticeFilter : noticeFilter
    return {...filterFor(this.session.owner), since, until}
  }

  private receive(event: NostrEvent, {live, late}: Arrival): void {
    const {owner, pool} = this.session
    const notice = !this.notices.has(event.id) && readNotice(event, owner)
    if (!notice) return
    if (late) notice.late = true
    const embedded = readRepost(event)?.embedded
    if (embedded && !this.targets.factOf(embedded.id)) void pool.admit(embedded)
    this.add(notice)
    if (live) this.arrived.emit(notice)
  }

  private add(notice: Notice): void {
    const {store} = this.session.pool
    const event = store.peek(notice.id)
    if (event) this.complete(notice, event)
    else if (notice.textless) void loadEvent(this.session, notice.id)
    this.notices.set(notice.id, notice)
    this.targets.find(notice)
    this.changed.emit([notice])
  }

  private complete(notice: Notice, event: NostrEvent): void {
    if (notice.textless)
      Object.assign(notice, {text: event.content, textless: undefined})
    if (this.session.pool.store.isDeleted(event)) notice.withdrawn = true
  }

  private learn(event: NostrEvent): void {
    this.targets.learn(event)
    const known = this.notices.get(event.id)
    if (known) {
      this.complete(known, event)
      this.changed.emit([known])
    }
    for (const id of isDeletion(event) ? targetsOf(event) : []) {
      const notice = this.notices.get(id)
      if (notice?.pubkey !== event.pubkey) continue
      notice.withdrawn = true
      this.changed.emit([notice])
    }
  }
}
