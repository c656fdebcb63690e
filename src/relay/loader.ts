import {getOrCreate, unique} from '#/lib/collections'
import {Signal} from '#/lib/signal'
import {halveByAnswer} from '#/nostr/crowdedFilter'
import type {NostrEvent} from '#/nostr/event'
import {compileFilters, type Filter, splitFilter} from '#/nostr/filter'
import type {Lookup} from '#/nostr/lookups'

import type {Outcome} from './connection'
import {type RelayPool, waitAtMost} from './pool'

type Batch = {keys: Map<Lookup, Set<string>>; done: Promise<Outcome>}
type Result = {at: number; done: Promise<Outcome>}

/** Long enough for the rows of one screen to ask together. */
const GATHER_MS = 30
const MOST_EXTENSIONS = 8
const FRESH_MS = 5 * 60_000
const MOST_REMEMBERED = 5000

/** Gathers the look-ups of visible rows into one request for each relay. Results go to the store. */
export class Loader {
  readonly forgotten = new Signal()
  private readonly batches = new Map<string, Batch>()
  private readonly results = new Map<Lookup, Map<string, Result>>()

  constructor(private readonly pool: RelayPool) {
    pool.store.evicted.listen(() => this.results.clear())
  }

  /** `complete` when at least one relay really answered. An unanswered look-up is not remembered. */
  load(
    lookup: Lookup,
    key: string,
    relays: readonly string[],
    gatherMs = GATHER_MS,
  ): Promise<Outcome> {
    const relayKey = relays.join(' ')
    const resultKey = `${key} ${relayKey}`
    const results = getOrCreate(
      this.results,
      lookup,
      () => new Map<string, Result>(),
    )
    const known = results.get(resultKey)
    if (known && Date.now() - known.at < FRESH_MS) return known.done
    if (results.size >= MOST_REMEMBERED) results.clear()

    const batchKey = `${gatherMs} ${relayKey}`
    const batch = getOrCreate(this.batches, batchKey, () =>
      this.openBatch(batchKey, relays, gatherMs),
    )
    getOrCreate(batch.keys, lookup, () => new Set()).add(key)
    const done = batch.done.then(outcome => {
      if (outcome === 'partial') results.delete(resultKey)
      return outcome
    })
    results.set(resultKey, {at: Date.now(), done})
    return done
  }

  /** Makes look-ups ask again, as after a pull to refresh. */
  forget(): void {
    this.results.clear()
    this.forgotten.emit()
  }

  /** Events that are being verified are about to become rows, which will ask too. */
  private async gather(ms: number): Promise<void> {
    const wait = (time: number) => new Promise(done => setTimeout(done, time))
    await wait(ms)
    for (let i = 0; i < MOST_EXTENSIONS && this.pool.queue.isBusy; i++)
      await wait(GATHER_MS)
  }

  private openBatch(
    batchKey: string,
    relays: readonly string[],
    gatherMs: number,
  ): Batch {
    const keys: Batch['keys'] = new Map()
    const done = this.gather(gatherMs).then(async (): Promise<Outcome> => {
      this.batches.delete(batchKey)
      const filters = [...keys].flatMap(([lookup, wanted]) =>
        lookup([...wanted]),
      )
      let best: Outcome = 'partial'
      await waitAtMost(
        this.pool.timing.page,
        unique(relays).map(async relay => {
          if ((await this.ask(relay, filters)) === 'complete') best = 'complete'
        }),
      )
      return best
    })
    return {keys, done}
  }

  /** A filter that reached the relay's cap is asked again in halves, so that a popular post crowds out no other. */
  private async ask(relay: string, filters: Filter[]): Promise<Outcome> {
    const events = new Set<NostrEvent>()
    const outcome = await this.pool.ask(relay, filters, {
      onEvent: event => events.add(event),
    })
    const cap = this.pool.limitsOf(relay).results
    if (events.size >= cap) {
      const halves = filters.flatMap(splitFilter).flatMap(filter => {
        const answer = [...events].filter(compileFilters([filter]))
        return answer.length >= cap ? halveByAnswer(filter, answer) : []
      })
      void this.ask(relay, halves)
    }
    return outcome
  }
}
