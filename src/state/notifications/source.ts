import {createSerialRunner} from '#/lib/serial'
import type {Stop} from '#/lib/signal'
import {nowSeconds} from '#/lib/time'
import {CLOCK_TOLERANCE, type NostrEvent} from '#/nostr/event'
import type {Filter} from '#/nostr/filter'
import {dayAfter} from '#/nostr/notificationDigest'
import {Pager} from '#/relay/pager'
import type {RelayPool} from '#/relay/pool'

import type {Coverage} from './ledger'

/** `live`: it happened while the app was listening. `late`: its period had been fetched without it. */
export type Arrival = {live: boolean; late: boolean}

export type SourceHost = {
  pool: RelayPool
  filter: Filter
  /** How far back notices are wanted. */
  goal(): number
  /** Where to resume a relay that was last heard at this time. */
  resumeFrom(until: number): number
  /** What is worth asking for again in a period that was fetched before. */
  recheckFilter(since: number, until: number): Filter
  onEvent(event: NostrEvent, arrival: Arrival): void
  onProgress(): void
}

export type Progress = {
  /** `cut`: it failed, and probably has more. `failed`: nothing is expected of it. */
  state: 'idle' | 'working' | 'failed' | 'cut'
  since: number
  /** The start of a recent period that is still to be fetched. */
  gapSince?: number
}

/** Whether a day's counts may still grow, or fall short because a relay is not answering. */
export function progressOfDay(
  relays: readonly Progress[],
  start: number,
): 'complete' | 'loading' | 'partial' {
  const states = relays
    .filter(
      ({since, gapSince = Infinity}) =>
        since > start || gapSince < dayAfter(start),
    )
    .map(({state}) => state)
  if (states.includes('working') || states.includes('idle')) return 'loading'
  return states.includes('cut') ? 'partial' : 'complete'
}

const PAGE_SIZE = 250
/** A relay that has been down for this long is taken to be gone, or its warning would never leave. */
const PATIENCE = 86_400

type Outcome = 'idle' | 'failed' | 'cut'

/** One relay's notices: new ones live, the gap since it was last heard, and older ones on request. */
export class Source {
  readonly coverage: Coverage
  private state: Progress['state'] = 'idle'
  private gap?: {since: number}
  /** Before this time, nothing has been asked for since the app last stopped listening. */
  private checkedSince = 0
  private readonly inTurn = createSerialRunner()
  private running = false
  private askedAgain = false
  private hasAnswered = false
  private readonly startedAt = nowSeconds()

  constructor(
    private readonly host: SourceHost,
    private readonly relay: string,
    stored?: Coverage,
  ) {
    const now = this.startedAt
    // A coverage that ends in the future was written under a wrong clock.
    const usable = stored && stored.until <= now + CLOCK_TOLERANCE
    this.coverage = usable
      ? stored
      : {since: now + CLOCK_TOLERANCE + 1, until: now}
    if (usable) this.openGap()
  }

  get progress(): Progress {
    const {state, coverage, gap} = this
    // A gap starts early only as a precaution, which is no reason to doubt those days.
    const gapSince = gap && (this.hasFailed ? coverage.until : gap.since)
    return {state, since: coverage.since, gapSince}
  }

  get hasFailed(): boolean {
    return this.state === 'failed' || this.state === 'cut'
  }

  start(): Stop {
    const {pool, filter} = this.host
    this.running = true
    const stops = [
      // No `since`: an event that is sent late, or by a slow clock, must arrive too.
      pool.watch([this.relay], [{...filter, limit: 0}], {
        background: true,
        onEvent: event => this.hear(event),
      }),
      pool.stateChanged.listen(({relay, state}) => {
        if (relay !== this.relay) return
        if (state === 'waiting') this.lose()
        if (state === 'open' && (this.gap || this.hasFailed)) this.retry()
      }),
    ]
    void this.fetch()
    return () => {
      this.running = false
      for (const stop of stops) stop()
    }
  }

  retry(): void {
    if (this.hasFailed) this.openGap()
    this.askedAgain = true
    void this.fetch()
  }

  /** Fetches the gap, then back to the goal. */
  async fetch(): Promise<void> {
    if (this.state === 'working' || !this.isBehind()) return
    this.state = 'working'
    this.host.onProgress()
    let outcome: Outcome
    do {
      this.askedAgain = false
      outcome = await (this.gap ? this.fillGap(this.gap) : this.fetchOlder())
    } while (this.isBehind() && (outcome === 'idle' || this.askedAgain))
    this.finish(outcome)
  }

  /** Asks again for what was fetched before the app last stopped listening, back to this time: events are sent late. */
  recheck(from: number): void {
    void this.inTurn(async () => {
      const since = Math.max(from, this.coverage.since)
      const end = this.checkedSince
      if (since >= end || this.hasFailed) return
      const filter = this.host.recheckFilter(since, end - 1)
      const outcome = await this.page(filter, () => true)
      if (outcome === 'ended' && this.checkedSince === end)
        this.checkedSince = since
    })
  }

  private lose(): void {
    const wasIdle = this.state === 'idle'
    this.openGap()
    if (wasIdle) this.finish('failed')
  }

  private finish(outcome: Outcome): void {
    const {coverage} = this
    coverage.failedAt =
      outcome === 'idle' ? undefined : (coverage.failedAt ?? nowSeconds())
    this.state = outcome === 'failed' && this.isMissed() ? 'cut' : outcome
    this.host.onProgress()
  }

  /** It has answered before, or is there and stalls. One that was never reached holds nothing that we know of. */
  private isMissed(): boolean {
    const {since, until, failedAt = 0} = this.coverage
    return (
      nowSeconds() - failedAt < PATIENCE &&
      (since <= until || this.host.pool.stateOf(this.relay) === 'open')
    )
  }

  private isBehind(): boolean {
    return this.running && (!!this.gap || this.isShortOfGoal())
  }

  private isShortOfGoal(): boolean {
    return this.coverage.since > Math.max(0, this.host.goal())
  }

  private openGap(): void {
    const {since, until} = this.coverage
    this.gap = {since: Math.max(since, this.host.resumeFrom(until))}
    this.checkedSince = this.gap.since
  }

  private isLate({created_at}: NostrEvent): boolean {
    return created_at >= this.coverage.since
  }

  private hear(event: NostrEvent): void {
    const {coverage} = this
    const at = Math.min(event.created_at, nowSeconds())
    if (!this.gap && !this.hasFailed)
      coverage.until = Math.max(coverage.until, at)
    // Some relays answer `limit: 0` with stored events, which come before the first page's end.
    const live = this.hasAnswered || event.created_at > this.startedAt
    this.host.onEvent(event, {live, late: this.isLate(event)})
  }

  private async fillGap(gap: {since: number}): Promise<Outcome> {
    const began = nowSeconds()
    const outcome = await this.page({since: gap.since}, () => true)
    if (outcome === 'ended' && this.gap === gap) {
      this.gap = undefined
      this.coverage.until = began
    }
    return outcome === 'ended' ? 'idle' : outcome
  }

  private async fetchOlder(): Promise<Outcome> {
    const {coverage} = this
    const outcome = await this.page({until: coverage.since - 1}, oldest => {
      // The oldest second itself may hold more.
      coverage.since = Math.min(coverage.since, oldest + 1)
      return this.isShortOfGoal()
    })
    if (outcome === 'ended') coverage.since = 0
    return outcome === 'ended' ? 'idle' : outcome
  }

  /** Pages through a range for as long as `goOn` agrees, which is asked between whole pages. */
  private async page(range: Filter, goOn: (oldest: number) => boolean) {
    const {pool, filter, onEvent, onProgress} = this.host
    let oldest = Infinity
    const pager: Pager = new Pager(
      pool,
      [this.relay],
      [{...filter, ...range}],
      {
        pageSize: PAGE_SIZE,
        background: true,
        onEvent: event => {
          oldest = Math.min(oldest, event.created_at)
          onEvent(event, {live: false, late: this.isLate(event)})
        },
        onProgress: () => {
          this.hasAnswered ||= pager.hasAnswer
          onProgress()
        },
      },
    )
    await pager.drain(() => this.running && goOn(oldest))
    if (pager.hasFailed) return oldest < Infinity ? 'cut' : 'failed'
    return pager.isComplete ? 'ended' : 'idle'
  }
}
