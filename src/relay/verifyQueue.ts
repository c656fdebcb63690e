import {getOrCreate} from '#/lib/collections'
import {isSameEvent, type NostrEvent} from '#/nostr/event'
import {verifyEvents, verifyOne} from '#/nostr/verify'

type Done = (valid: boolean) => void
type Check = {
  event: NostrEvent
  relay: string
  waiting: Done[]
  taken?: boolean
}

/** A slice aims at this, which leaves room for a slow one within 50 ms. */
const SLICE_MS = 32
const FIRST_BATCH = 8
const LARGEST_BATCH = 256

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
  private readonly urgent: Check[] = []
  private readonly background: Check[] = []
  private batchSize = FIRST_BATCH
  private timer?: ReturnType<typeof setTimeout>

  constructor(private readonly options: Options) {}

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
    if (!background) this.urgent.push(check)
    else if (check.waiting.length === 1) this.background.push(check)
    this.schedule()
  }

  clear(): void {
    clearTimeout(this.timer)
    this.urgent.length = this.background.length = 0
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
    const batch = this.take(
      this.urgent.length > 0 ? this.urgent : this.background,
    )
    const events = batch.map(check => check.event)
    if (!events[0]) return
    const critical = this.options.isCritical(events[0])
    const started = performance.now()
    const verdicts = critical ? [verifyOne(events[0])] : verifyEvents(events)
    const elapsed = performance.now() - started
    if (!critical && (batch.length === this.batchSize || elapsed > SLICE_MS)) {
      const fitting = Math.floor(
        (batch.length * SLICE_MS) / Math.max(elapsed, 1),
      )
      this.batchSize = Math.max(
        2,
        Math.min(fitting, batch.length * 2, LARGEST_BATCH),
      )
    }
    this.checked += batch.length
    batch.forEach((check, i) => this.finish(check, verdicts[i] === true))
  }

  /** Takes from the front for as long as the checks may share a batch. */
  private take(queue: Check[]): Check[] {
    const {isCritical, isSuspect} = this.options
    const batch: Check[] = []
    let passed = 0
    for (const check of queue) {
      const first = batch[0]
      if (first && !check.taken) {
        const apart = isSuspect(first.relay) || isSuspect(check.relay)
        if (
          batch.length >= this.batchSize ||
          (apart && first.relay !== check.relay)
        )
          break
        if (isCritical(first.event) || isCritical(check.event)) break
      }
      passed++
      if (!check.taken) batch.push(check)
      check.taken = true
    }
    queue.splice(0, passed)
    return batch
  }

  private finish(check: Check, valid: boolean): void {
    const {id} = check.event
    const others = this.byId.get(id)?.filter(other => other !== check) ?? []
    if (others.length > 0) this.byId.set(id, others)
    else this.byId.delete(id)
    for (const done of check.waiting.splice(0)) done(valid)
  }
}
