import {unique} from '#/lib/collections'
import {nowSeconds} from '#/lib/time'
import {CLOCK_TOLERANCE, type NostrEvent} from '#/nostr/event'
import {type Filter, splitFilter} from '#/nostr/filter'

import {type ReadOptions, type RelayPool, waitAtMost} from './pool'

/** One relay's progress through one filter. */
type Lane = {
  relay: string
  filter: Filter
  /** Inclusive: the oldest second seen is asked for again, as it may hold more. */
  until: number
  idsAtCursor: Set<string>
  /** The dates on the last page, to tell whether the lane has run ahead of the others. */
  lastPage: number[]
  /** The last page was full, so the relay probably has more right behind it. */
  full: boolean
  state: 'ready' | 'failed' | 'ended'
  asking?: Promise<void>
}

export type PagerOptions = ReadOptions & {
  pageSize?: number
  /** Called when a relay has answered or failed, however late. */
  onProgress?(): void
}

/** Pages back through time with a cursor for each relay, so that a dense relay skips nothing. */
export class Pager {
  private readonly lanes: Lane[]
  private readonly pageSize: number

  constructor(
    private readonly pool: RelayPool,
    relays: readonly string[],
    filters: readonly Filter[],
    private readonly options: PagerOptions = {},
  ) {
    this.pageSize = options.pageSize ?? 30
    this.lanes = unique(relays).flatMap(relay =>
      filters.flatMap(splitFilter).map(filter => ({
        relay,
        filter,
        until: filter.until ?? nowSeconds() + CLOCK_TOLERANCE,
        idsAtCursor: new Set(),
        lastPage: [],
        full: false,
        state: 'ready',
      })),
    )
  }

  /** Older events than this may have gaps between them, which later pages fill. */
  get horizon(): number {
    return Math.max(
      0,
      ...this.lanes.map(l => (l.state === 'ready' && l.full ? l.until : 0)),
    )
  }

  /** Whether a relay that is answering may have older events. */
  get hasMore(): boolean {
    return this.lanes.some(lane => lane.state === 'ready' && !lane.asking)
  }

  get isAsking(): boolean {
    return this.lanes.some(lane => lane.asking)
  }

  /** Whether every relay has given all it has. */
  get isComplete(): boolean {
    return this.lanes.every(lane => lane.state === 'ended')
  }

  get hasAnswer(): boolean {
    return (
      this.lanes.length === 0 ||
      this.lanes.some(l => l.state === 'ended' || l.lastPage.length > 0)
    )
  }

  /** Whether no relay answered the last time it was asked. */
  get hasFailed(): boolean {
    return (
      this.lanes.length > 0 && this.lanes.every(lane => lane.state === 'failed')
    )
  }

  /** Fetches the next page, waiting no longer than the page deadline. */
  next(): Promise<void> {
    const {horizon} = this
    const isAhead = (lane: Lane) =>
      lane.full && lane.lastPage.every(at => at < horizon)
    return this.ask(
      lane => lane.state === 'ready' && !lane.asking && !isAhead(lane),
    )
  }

  /** Asks again where a request failed: one relay, or all. */
  retry(relay?: string): Promise<void> {
    return this.ask(
      lane => lane.state === 'failed' && (relay ?? lane.relay) === lane.relay,
    )
  }

  /** Pages until every relay has ended or failed, or `isWanted` says stop. */
  async drain(isWanted: () => boolean = () => true): Promise<void> {
    await Promise.all(
      this.lanes.map(async lane => {
        while (lane.state === 'ready' && isWanted()) await this.advance(lane)
      }),
    )
  }

  private ask(pick: (lane: Lane) => boolean): Promise<void> {
    const work = this.lanes.filter(pick).map(lane => this.advance(lane))
    return waitAtMost(this.pool.timing.page, work)
  }

  private advance(lane: Lane): Promise<void> {
    return (lane.asking ??= this.fetchPage(lane, this.pageSize).then(() => {
      lane.asking = undefined
      this.options.onProgress?.()
    }))
  }

  private async fetchPage(lane: Lane, wanted: number): Promise<void> {
    const page = new Map<string, NostrEvent>()
    const largest = () => this.pool.limitsOf(lane.relay).results
    const limit = Math.min(wanted + lane.idsAtCursor.size, largest())
    const outcome = await this.pool.ask(
      lane.relay,
      [{...lane.filter, until: lane.until, limit}],
      {
        background: this.options.background,
        onEvent: (event, relay) => {
          page.set(event.id, event)
          this.options.onEvent?.(event, relay)
        },
      },
    )
    const fresh = [...page.values()].filter(
      event => !lane.idsAtCursor.has(event.id),
    )
    lane.state = 'ready'
    lane.full = page.size >= Math.min(limit, largest())
    if (outcome === 'partial' && !lane.full) {
      // A cut-off page may lack any of its events, so the cursor stays.
      lane.state = 'failed'
    } else if (fresh.length > 0) {
      lane.lastPage = fresh.map(event => event.created_at)
      const oldest = lane.lastPage.reduce((a, b) => Math.min(a, b))
      if (oldest < lane.until) lane.idsAtCursor = new Set()
      lane.until = oldest
      for (const event of fresh)
        if (event.created_at === oldest) lane.idsAtCursor.add(event.id)
    } else if (page.size === 0 || lane.until <= (lane.filter.since ?? 0)) {
      lane.state = 'ended'
    } else {
      // Only the cursor's second came back, perhaps up to a cap that the relay does not advertise.
      lane.until--
      lane.idsAtCursor = new Set()
      await this.fetchPage(lane, wanted)
    }
  }
}

/** Everything that matches, past the relays' result caps. */
export async function fetchAll(
  pool: RelayPool,
  relays: readonly string[],
  filters: readonly Filter[],
  {signal, ...options}: ReadOptions & {signal?: AbortSignal} = {},
): Promise<{events: NostrEvent[]; complete: boolean; failed: boolean}> {
  const events = new Set<NostrEvent>()
  const pager = new Pager(pool, relays, filters, {
    ...options,
    pageSize: Infinity,
    onEvent: (event, relay) => {
      events.add(event)
      options.onEvent?.(event, relay)
    },
  })
  await pager.drain(() => !signal?.aborted)
  return {
    events: [...events],
    complete: pager.isComplete,
    failed: pager.hasFailed,
  }
}
