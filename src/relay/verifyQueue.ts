import {getOrCreate} from '#/lib/collections'
import {isSameEvent, type NostrEvent} from '#/nostr/event'
import {verifyEvents, verifyOne} from '#/nostr/verify'

type Done = (valid: boolean) => void
type Check = {
  event: NostrEvent
  relay: string
  waiting: Done[]
  urgent?: boolean
  taken?: boolean
}

/** A slice aims at this, which leaves room for a slow one within 50 ms. */
const SLICE_MS = 30
/** What a batch costs, in units of one more event by an author it already has. */
const COST = {batch: 6, author: 1.3, event: 1}
const FIRST_BUDGET = 24
/** Below this a batch is mostly its fixed cost, and a busy device would fall further behind. */
const SMALLEST_BUDGET = 20
const LARGEST_BUDGET = 512
/** A backlog longer than this is no first screen, so its order gives way to grouping by author. */
const MOST_IN_ORDER = 128
const LOOK_AHEAD = 2000
/**
 * Each delivery makes lists sort and draw again, at a cost that grows with them. So
 * during a backlog the next waits this many times as long as the interface just took.
 */
const PAUSE = {factor: 4, leastMs: 250, mostMs: 2000}

type Options = {
  /** Events that nostr-tools must judge by itself. */
  isCritical(event: NostrEvent): boolean
  /** Relays whose events are batched apart, so that their forgeries slow no others. */
  isSuspect(relay: string): boolean
}

/** Checks ids and signatures in slices, yielding to the interface between them. */
export class VerifyQueue {
  /** How many events have been checked; copies that wait on one check count once. */
  checked = 0
  private readonly byId = new Map<string, Check[]>()
  private urgent: Check[] = []
  private background: Check[] = []
  private budget = FIRST_BUDGET
  private undelivered: [Check, boolean][] = []
  private deliveredAt = -Infinity
  /** Unknown until the slice after a delivery begins. */
  private pause?: number
  private timer?: ReturnType<typeof setTimeout>

  constructor(private readonly options: Options) {}

  /** Whether events that a screen waits for are still to be checked. */
  get isBusy(): boolean {
    return this.urgent.length > 0
  }

  check(
    event: NostrEvent,
    relay: string,
    background: boolean,
    done: Done,
  ): void {
    // A forged copy shares the real event's id, so only identical copies share a verdict.
    const copies = getOrCreate(this.byId, event.id, () => [])
    let check = copies.find(other => isSameEvent(other.event, event))
    if (!check) copies.push((check = {event, relay, waiting: []}))
    check.waiting.push(done)
    if (check.taken) return
    if (background && check.waiting.length === 1) this.background.push(check)
    if (!background && !check.urgent) this.urgent.push(check)
    check.urgent ||= !background
    this.schedule()
  }

  clear(): void {
    clearTimeout(this.timer)
    this.urgent.length = this.background.length = 0
    this.undelivered = []
    for (const copies of [...this.byId.values()]) {
      for (const check of copies) this.finish(check, false)
    }
  }

  private schedule(): void {
    this.timer ??= setTimeout(() => {
      this.timer = undefined
      if (this.urgent.length + this.background.length === 0) return
      this.schedule()
      this.runSlice()
    })
  }

  private runSlice(): void {
    this.pause ??= Math.min(
      Math.max(
        (performance.now() - this.deliveredAt) * PAUSE.factor,
        PAUSE.leastMs,
      ),
      PAUSE.mostMs,
    )
    const lane = this.urgent.length > 0 ? 'urgent' : 'background'
    const {batch, cost} = this.fill(this.candidates(this[lane]))
    for (const check of batch) check.taken = true
    this.urgent = this.urgent.filter(check => !check.taken)
    this.background = this.background.filter(check => !check.taken)

    const events = batch.map(check => check.event)
    const critical = events.some(this.options.isCritical)
    const started = performance.now()
    const verdicts = critical ? events.map(verifyOne) : verifyEvents(events)
    const elapsed = Math.max(1, performance.now() - started)
    if (!critical && (cost > this.budget / 2 || elapsed > SLICE_MS)) {
      this.budget = Math.min(
        Math.max((cost * SLICE_MS) / elapsed, SMALLEST_BUDGET),
        cost * 2,
        LARGEST_BUDGET,
      )
    }
    this.checked += batch.length
    batch.forEach((check, i) =>
      this.undelivered.push([check, verdicts[i] === true]),
    )
    // A forgery is told at once, so that its relay is set apart before the next batch.
    if (
      critical ||
      verdicts.includes(false) ||
      this[lane].length === 0 ||
      performance.now() - this.deliveredAt >= this.pause
    )
      this.deliver()
  }

  private deliver(): void {
    this.deliveredAt = performance.now()
    this.pause = undefined
    for (const [check, valid] of this.undelivered.splice(0))
      this.finish(check, valid)
  }

  /** The checks that may share a batch with the first one, best first. */
  private candidates(queue: Check[]): Check[] {
    const {isCritical, isSuspect} = this.options
    const [first] = queue
    if (!first || isCritical(first.event)) return queue.slice(0, 1)
    const alone = isSuspect(first.relay)
    const checks = queue
      .slice(0, LOOK_AHEAD)
      .filter(
        ({event, relay}) =>
          (relay === first.relay || (!alone && !isSuspect(relay))) &&
          !isCritical(event),
      )
    if (checks.length <= MOST_IN_ORDER) return checks
    const byAuthor = new Map<string, Check[]>()
    for (const check of checks)
      getOrCreate(byAuthor, check.event.pubkey, () => []).push(check)
    return [...byAuthor.values()].flat()
  }

  private fill(candidates: Check[]): {batch: Check[]; cost: number} {
    const authors = new Set<string>()
    const batch: Check[] = []
    let cost = COST.batch
    for (const check of candidates) {
      if (cost >= this.budget && batch.length > 0) break
      cost += COST.event + (authors.has(check.event.pubkey) ? 0 : COST.author)
      authors.add(check.event.pubkey)
      batch.push(check)
    }
    return {batch, cost}
  }

  private finish(check: Check, valid: boolean): void {
    const {id} = check.event
    const others = this.byId.get(id)?.filter(other => other !== check) ?? []
    if (others.length > 0) this.byId.set(id, others)
    else this.byId.delete(id)
    for (const done of check.waiting.splice(0)) done(valid)
  }
}
