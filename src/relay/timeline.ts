import {coalesce, Signal, type Stop} from '#/lib/signal'
import {
  isNewer,
  newestFirst,
  type NostrEvent,
  type Reference,
  referenceOf,
} from '#/nostr/event'
import {compileFilters, type Filter} from '#/nostr/filter'

import {Pager} from './pager'
import type {RelayPool} from './pool'

export type TimelineOptions = {
  relays: readonly string[]
  filters: readonly Filter[]
  pageSize?: number
  /** What becomes of new events: they wait for `reveal`, or show at once. */
  arrivals?: 'hold' | 'show'
  /** Pages to the end without being asked, for a bounded range such as a month. */
  whole?: boolean
  /** Cached events to show until relays answer. */
  cached?: readonly Reference[]
}

export type TimelineState = {
  /** Newest first; one for each address. */
  events: readonly NostrEvent[]
  held: readonly NostrEvent[]
  phase: 'first' | 'refreshing' | 'older' | 'idle'
  hasMore: boolean
  /** Every relay has given all it has. */
  complete: boolean
  /** Some relay has answered, so an empty list really is empty. */
  answered: boolean
  /** Every relay failed the last time it was asked. */
  failed: boolean
}

/** When more than this wait, revealing them fetches a fresh first page instead. */
const MOST_HELD = 200

/** The events newest first. Only those that `before` lacks are sorted; it empties `events` of the rest. */
function sortAgain(
  before: readonly NostrEvent[],
  events: Set<NostrEvent>,
): NostrEvent[] {
  const kept = before.filter(event => events.delete(event))
  const added = [...events].sort(newestFirst)
  const merged: NostrEvent[] = []
  let taken = 0
  for (const event of kept) {
    for (let next; (next = added[taken]) && isNewer(next, event); taken++)
      merged.push(next)
    merged.push(event)
  }
  return merged.concat(added.slice(taken))
}

/** A list of events that pages backwards and follows new arrivals. */
export class Timeline {
  readonly changed = new Signal()
  state: TimelineState
  private readonly shown = new Set<Reference>()
  private readonly held = new Set<Reference>()
  /** Shown from the cache or an earlier first page, until a relay's answer replaces it. */
  private stale: Set<Reference>
  /** The last snapshot's events, also those beyond its horizon. */
  private sorted: readonly NostrEvent[] = []
  private pager?: Pager
  private phase: TimelineState['phase'] = 'first'
  private running = false
  private restedAt?: number

  constructor(
    private readonly pool: RelayPool,
    private readonly options: TimelineOptions,
  ) {
    this.stale = new Set(options.cached)
    this.state = this.snapshot()
  }

  start(): Stop {
    const {pool} = this
    const matches = compileFilters(this.options.filters)
    this.running = true
    void this.load('first')
    const stops = [
      pool.store.keep(event => this.has(referenceOf(event))),
      pool.store.deleted.listen(this.update),
      pool.published.listen(
        event => matches(event) && this.place(event, false),
      ),
      pool.stateChanged.listen(({relay, state}) => {
        if (state === 'open') void this.retry(relay)
      }),
    ]
    return () => {
      this.running = false
      for (const stop of stops) stop()
    }
  }

  /** Listens for new events. Separate from `start`, so that hidden lists can rest. */
  follow(): Stop {
    const {relays, filters, arrivals} = this.options
    // Whatever came while the list rested is fetched first.
    const missed = this.restedAt
    if (missed !== undefined) {
      void this.pool.query(
        relays,
        filters.map(filter => ({
          ...filter,
          since: Math.max(filter.since ?? 0, missed),
          limit: MOST_HELD + 1,
        })),
        {
          background: true,
          onEvent: event => this.place(event, arrivals !== 'show'),
        },
      )
    }
    const stop = this.pool.watch(relays, filters, {
      background: arrivals !== 'show',
      onEvent: event => this.place(event, this.wouldJump(event.created_at)),
    })
    return () => {
      this.restedAt =
        this.state.held[0]?.created_at ?? this.state.events[0]?.created_at ?? 0
      stop()
    }
  }

  readonly refresh = (): Promise<void> => this.load('refreshing')

  readonly loadOlder = async (): Promise<void> => {
    const {pager} = this
    if (this.phase === 'idle' && pager?.hasMore)
      await this.during('older', pager.next())
  }

  readonly retry = async (relay?: string): Promise<void> => {
    const {pager} = this
    if (!pager) return
    const work = pager.retry(relay).then(() => this.drainIfWhole(pager))
    if (relay === undefined) await this.during('older', work)
  }

  readonly reveal = (): void => {
    if (this.held.size > MOST_HELD) return void this.refresh()
    for (const reference of this.held) this.shown.add(reference)
    this.held.clear()
    this.update()
  }

  private has(reference: Reference): boolean {
    return (
      this.shown.has(reference) ||
      this.held.has(reference) ||
      this.stale.has(reference)
    )
  }

  private async load(phase: 'first' | 'refreshing'): Promise<void> {
    const {relays, filters, pageSize, whole} = this.options
    this.stale = new Set([...this.state.events.map(referenceOf), ...this.stale])
    this.shown.clear()
    this.held.clear()
    const pager: Pager = new Pager(this.pool, relays, filters, {
      pageSize: pageSize ?? (whole ? Infinity : undefined),
      // A page's event in the same second as the top row is part of the page, not news.
      onEvent: event =>
        pager === this.pager &&
        this.place(event, this.wouldJump(event.created_at - 1)),
      onProgress: () => {
        if (pager !== this.pager) return
        // What the relays did not send again is gone, or is on a later page.
        if (!pager.isAsking && !pager.hasFailed) this.stale.clear()
        this.update()
      },
    })
    this.pager = pager
    await this.during(phase, pager.next())
    if (whole && pager === this.pager)
      await this.during('older', this.drainIfWhole(pager))
  }

  private async drainIfWhole(pager: Pager): Promise<void> {
    if (this.options.whole)
      await pager.drain(() => this.running && pager === this.pager)
  }

  private async during(
    phase: TimelineState['phase'],
    work: Promise<void>,
  ): Promise<void> {
    const {pager} = this
    this.phase = phase
    this.update()
    await work
    if (pager === this.pager) this.phase = 'idle'
    this.update()
  }

  /** Whether an event of this date would land above a list that is being read. */
  private wouldJump(date: number): boolean {
    const top = this.state.events[0]
    const settled = this.phase === 'idle' || this.phase === 'older'
    return (
      this.options.arrivals !== 'show' &&
      settled &&
      !!top &&
      date >= top.created_at
    )
  }

  private place(event: NostrEvent, hold: boolean): void {
    const reference = referenceOf(event)
    const listed = this.shown.has(reference)
    if (listed && reference === event.id) return
    if (hold && !listed && !this.stale.has(reference)) {
      if (this.held.size > MOST_HELD) return
      this.held.add(reference)
    } else {
      this.held.delete(reference)
      this.shown.add(reference)
    }
    this.update()
  }

  private resolve(...lists: Set<Reference>[]): Set<NostrEvent> {
    const events = new Set<NostrEvent>()
    for (const references of lists) {
      references.forEach(reference => {
        const event = this.pool.store.get(reference)
        if (event) events.add(event)
      })
    }
    return events
  }

  private snapshot(): TimelineState {
    const horizon = this.options.whole ? 0 : (this.pager?.horizon ?? 0)
    this.sorted = sortAgain(this.sorted, this.resolve(this.shown, this.stale))
    const events = this.sorted.filter(event => event.created_at >= horizon)
    const previous = (this.state as TimelineState | undefined)?.events
    const same =
      previous?.length === events.length &&
      previous.every((e, i) => e === events[i])
    return {
      events: same ? previous : events,
      held: [...this.resolve(this.held)].sort(newestFirst),
      phase: this.phase,
      hasMore: this.pager?.hasMore ?? false,
      complete: this.pager?.isComplete ?? false,
      answered: this.pager?.hasAnswer ?? false,
      failed: this.pager?.hasFailed ?? false,
    }
  }

  private readonly update = coalesce(() => {
    this.state = this.snapshot()
    this.changed.emit()
  })
}
