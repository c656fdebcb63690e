import {getOrCreate, unique} from '#/lib/collections'
import {Signal, type Stop} from '#/lib/signal'
import {nowSeconds} from '#/lib/time'
import type {NostrEvent} from '#/nostr/event'
import {compileFilters, type Filter, packRequests} from '#/nostr/filter'

import {
  type AuthSigner,
  Connection,
  type Outcome,
  type Verdict,
} from './connection'
import {EventStore} from './eventStore'
import {Intake} from './intake'
import type {Limits} from './limits'
import type {SocketState} from './socket'
import {TIMING, type Timing} from './timing'
import type {VerifyQueue} from './verifyQueue'

export type PoolOptions = {
  signAuth?: AuthSigner
  /** Events that nostr-tools must judge by itself: the user's own profile and lists. */
  isCritical?(event: NostrEvent): boolean
  timing?: Partial<Timing>
}

export type ReadOptions = {
  /** Gets each verified event, once for each relay that delivers it. */
  onEvent?(event: NostrEvent, relay: string): void
  /** Lets what is on screen be verified first. */
  background?: boolean
}

export type Answer = {
  events: NostrEvent[]
  /** The relays that sent a real EOSE. For the others nothing can be concluded. */
  complete: string[]
}

export type Receipt = {accepted: true} | {accepted: false; verdicts: Verdict[]}

/** Live requests start this many seconds back, for clocks that differ. */
const LIVE_OVERLAP = 60
/** Beyond this many requests, a live filter's authors are matched on the device instead. */
const MOST_LIVE_REQUESTS = 3

/** One connection for each relay, shared by all purposes. Only verified events leave it. */
export class RelayPool {
  readonly store = new EventStore()
  readonly timing: Timing
  readonly queue: VerifyQueue
  readonly stateChanged = new Signal<{relay: string; state: SocketState}>()
  /** The user's own events, as soon as a relay accepts them. */
  readonly published = new Signal<NostrEvent>()
  private readonly connections = new Map<string, Connection>()
  private readonly intake: Intake
  private closed = false

  constructor(private readonly options: PoolOptions = {}) {
    this.timing = {...TIMING, ...options.timing}
    this.intake = new Intake(this.store, {
      isCritical: options.isCritical ?? (() => false),
      onForger: relay => this.connection(relay).close(),
    })
    this.queue = this.intake.queue
  }

  stateOf(relay: string): SocketState {
    return this.connections.get(relay)?.state ?? 'idle'
  }

  limitsOf(relay: string): Limits {
    return this.connection(relay).limits
  }

  /** Asks one relay, and resolves once it has ended and all it sent is verified. */
  async ask(
    relay: string,
    filters: readonly Filter[],
    options: ReadOptions = {},
  ): Promise<Outcome> {
    const outcomes = await Promise.all(
      packRequests(filters).map(request =>
        this.request(relay, request, options),
      ),
    )
    return outcomes.includes('partial') ? 'partial' : 'complete'
  }

  /** Asks several relays, waiting `wait` ms at most. Later answers still reach the store and `onEvent`. */
  async query(
    relays: readonly string[],
    filters: readonly Filter[],
    {wait = this.timing.page, ...options}: ReadOptions & {wait?: number} = {},
  ): Promise<Answer> {
    const events = new Set<NostrEvent>()
    const complete: string[] = []
    const onEvent = (event: NostrEvent, relay: string) => {
      events.add(event)
      options.onEvent?.(event, relay)
    }
    await waitAtMost(
      wait,
      unique(relays).map(async relay => {
        const outcome = await this.ask(relay, filters, {...options, onEvent})
        if (outcome === 'complete') complete.push(relay)
      }),
    )
    return {events: [...events], complete: [...complete]}
  }

  /**
   * Follows new events until stopped, and after a reconnection asks for what it missed.
   * A filter with `limit: 0` gets whatever reaches the relay from now on, however it is dated.
   */
  watch(
    relays: readonly string[],
    filters: readonly Filter[],
    options: ReadOptions,
  ): Stop {
    const matches = compileFilters(filters)
    let requests = packRequests(filters)
    if (requests.length > MOST_LIVE_REQUESTS) {
      requests = packRequests(filters.map(({authors: _, ...rest}) => rest))
    }
    let stopped = false
    const stops = unique(relays).flatMap(relay =>
      requests.map(request => {
        let heard = nowSeconds()
        return this.connection(relay).request({
          live: true,
          filters: () =>
            request.map(filter => ({
              ...filter,
              ...(filter.limit !== 0 && {
                since: Math.max(filter.since ?? 0, heard - LIVE_OVERLAP),
              }),
            })),
          onEvent: event => {
            if (!matches(event)) return
            this.intake.receive(event, relay, options, stored => {
              if (!stored || stopped) return
              heard = Math.max(heard, Math.min(stored.created_at, nowSeconds()))
              options.onEvent?.(stored, relay)
            })
          },
        })
      }),
    )
    return () => {
      stopped = true
      for (const stop of stops) stop()
    }
  }

  /**
   * Asks one relay for a few events and stays for newer ones, however they are dated.
   * `onAnswer` follows each EOSE once all before it is verified.
   */
  mirror(
    relay: string,
    filters: Filter[],
    {onAnswer, onEnd}: {onAnswer(): void; onEnd(): void},
  ): Stop {
    const matches = compileFilters(filters)
    let verified: Promise<unknown> = Promise.resolve()
    return this.connection(relay).request({
      live: true,
      filters: () => filters,
      onEvent: event => {
        if (!matches(event)) return
        const check = new Promise(done =>
          this.intake.receive(event, relay, {}, done),
        )
        verified = verified.then(() => check)
      },
      onCaughtUp: () => void verified.then(onAnswer),
      onEnd,
    })
  }

  /** Succeeds on the first `OK true` and keeps sending to the rest. */
  publish(event: NostrEvent, relays: readonly string[]): Promise<Receipt> {
    return new Promise(resolve => {
      let announced = false
      const verdicts = unique(relays).map(async relay => {
        const verdict = await this.connection(relay).publish(event)
        if (verdict.status === 'accepted') {
          const stored = this.store.add(event, [relay])
          if (!announced) this.published.emit(stored)
          announced = true
          resolve({accepted: true})
        }
        return verdict
      })
      void Promise.all(verdicts).then(all =>
        resolve({accepted: false, verdicts: all}),
      )
    })
  }

  /** Verifies an event that came inside another, such as a repost, and stores it. */
  admit(
    event: NostrEvent,
    options: ReadOptions = {},
  ): Promise<NostrEvent | undefined> {
    return new Promise(resolve =>
      this.intake.receive(event, undefined, options, resolve),
    )
  }

  /** Hangs up on every other relay. A later request to one dials it anew. */
  keepOnly(relays: readonly string[]): void {
    for (const [url, connection] of [...this.connections]) {
      if (relays.includes(url)) continue
      this.connections.delete(url)
      connection.close()
    }
  }

  wake(): void {
    for (const connection of this.connections.values()) connection.wake()
  }

  close(): void {
    this.closed = true
    for (const connection of this.connections.values()) connection.close()
    this.intake.close()
  }

  private connection(relay: string): Connection {
    return getOrCreate(this.connections, relay, () => {
      const connection = new Connection(
        relay,
        this.timing,
        this.options.signAuth,
        state => this.stateChanged.emit({relay, state}),
      )
      if (this.closed) connection.close()
      return connection
    })
  }

  private request(
    relay: string,
    filters: Filter[],
    options: ReadOptions,
  ): Promise<Outcome> {
    const matches = compileFilters(filters)
    return new Promise(resolve => {
      let unverified = 0
      let ended: Outcome | undefined
      let overflowed = false
      const finish = () => {
        if (ended && unverified === 0) resolve(overflowed ? 'partial' : ended)
      }
      this.connection(relay).request({
        filters: () => filters,
        onEvent: event => {
          if (!matches(event)) return
          unverified++
          overflowed ||= this.intake.isFlooding(relay)
          this.intake.receive(event, relay, options, stored => {
            unverified--
            if (stored) options.onEvent?.(stored, relay)
            finish()
          })
        },
        onEnd: outcome => {
          ended = outcome
          finish()
        },
      })
    })
  }
}

export async function waitAtMost(
  ms: number,
  work: Promise<unknown>[],
): Promise<void> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const deadline = new Promise(resolve => (timer = setTimeout(resolve, ms)))
  await Promise.race([Promise.all(work), deadline])
  clearTimeout(timer)
}
