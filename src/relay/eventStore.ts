import {getOrCreate} from '#/lib/collections'
import {coalesce, Signal, type Stop} from '#/lib/signal'
import {deletes, isDeletion} from '#/nostr/deletion'
import {
  addressOf,
  isNewer,
  type NostrEvent,
  type Reference,
  targetsOf,
} from '#/nostr/event'

type Entry = {event: NostrEvent; seenOn: readonly string[]}
type Index = Map<Reference, Set<NostrEvent>>

const NONE: readonly never[] = []
/** Eviction goes down to this share of the capacity, so that it runs rarely. */
const LOW_WATER = 0.8

/**
 * Verified events. It alone knows who delivered an event, which version of an
 * address is newest, and what was deleted. Beyond its capacity it forgets the
 * oldest arrivals that nothing watches or keeps.
 */
export class EventStore {
  readonly added = new Signal<NostrEvent>()
  readonly evicted = new Signal()
  /** Grows with each deletion, for lists that must then filter again. */
  deletionCount = 0
  readonly deleted = new Signal()

  private readonly entries = new Map<string, Entry>()
  private readonly newest = new Map<string, NostrEvent>()
  private readonly responses: Index = new Map()
  private readonly deletions: Index = new Map()
  private readonly responseLists = new Map<Reference, readonly NostrEvent[]>()
  private readonly watchers = new Map<Reference, Signal>()
  private readonly keepers = new Set<(event: NostrEvent) => boolean>()
  private readonly changed = new Set<Reference>()
  private evictAt: number

  constructor(private readonly capacity = 10_000) {
    this.evictAt = capacity
  }

  get size(): number {
    return this.entries.size
  }

  /** The event with this id, or the newest at this address, unless it was deleted. */
  get(reference: Reference): NostrEvent | undefined {
    const event = this.peek(reference)
    return event && !this.isDeleted(event) ? event : undefined
  }

  /** Like `get`, but deleted events too. */
  peek(reference: Reference): NostrEvent | undefined {
    return this.entries.get(reference)?.event ?? this.newest.get(reference)
  }

  seenOn(id: string): readonly string[] {
    return this.entries.get(id)?.seenOn ?? NONE
  }

  deletionOf(event: NostrEvent): NostrEvent | undefined {
    if (this.deletions.size === 0) return undefined
    for (const reference of [event.id, addressOf(event) ?? '']) {
      for (const request of this.deletions.get(reference) ?? NONE) {
        if (deletes(request, event)) return request
      }
    }
    return undefined
  }

  isDeleted(event: NostrEvent): boolean {
    return this.deletionOf(event) !== undefined
  }

  /** The undeleted events that tag this one. The array is the same until they change. */
  responsesTo(reference: Reference): readonly NostrEvent[] {
    const responses = this.responses.get(reference)
    if (!responses) return NONE
    return getOrCreate(this.responseLists, reference, () =>
      [...responses].filter(event => !this.isDeleted(event)),
    )
  }

  /** Adds an event that is already verified, and returns the store's copy. */
  add(event: NostrEvent, relays: readonly string[] = NONE): NostrEvent {
    const known = this.entries.get(event.id)
    if (known) {
      const more = relays.filter(relay => !known.seenOn.includes(relay))
      if (more.length > 0) {
        known.seenOn = [...known.seenOn, ...more]
        this.touch(event.id)
      }
      return known.event
    }
    if (this.entries.size >= this.evictAt) this.evict()
    this.entries.set(event.id, {event, seenOn: relays})
    const address = addressOf(event)
    if (address && isNewer(event, this.newest.get(address)))
      this.newest.set(address, event)
    const index = this.indexFor(event)
    for (const target of targetsOf(event)) {
      getOrCreate(index, target, () => new Set()).add(event)
      const removed = isDeletion(event) && this.peek(target)
      if (removed) this.touchAround(removed)
    }
    this.touchAround(event)
    if (isDeletion(event)) {
      this.deletionCount++
      this.announceDeletion()
    }
    this.added.emit(event)
    return event
  }

  /** Calls back when the event, its relays or its responses change, and keeps them meanwhile. */
  watch(reference: Reference, listener: () => void): Stop {
    const signal = getOrCreate(this.watchers, reference, () => new Signal())
    const stop = signal.listen(listener)
    return () => {
      stop()
      if (this.watchers.get(reference)?.size === 0)
        this.watchers.delete(reference)
    }
  }

  /** Spares the events that pass the test from eviction. */
  keep(test: (event: NostrEvent) => boolean): Stop {
    this.keepers.add(test)
    return () => void this.keepers.delete(test)
  }

  private indexFor(event: NostrEvent): Index {
    return isDeletion(event) ? this.deletions : this.responses
  }

  private namesOf(event: NostrEvent): Reference[] {
    return [event.id, addressOf(event) ?? event.id, ...targetsOf(event)]
  }

  private touchAround(event: NostrEvent): void {
    for (const reference of this.namesOf(event)) this.touch(reference)
    for (const target of targetsOf(event)) this.responseLists.delete(target)
  }

  private touch(reference: Reference): void {
    if (!this.watchers.has(reference)) return
    this.changed.add(reference)
    this.announceChanges()
  }

  private readonly announceChanges = coalesce(() => {
    const changed = [...this.changed]
    this.changed.clear()
    for (const reference of changed) this.watchers.get(reference)?.emit()
  })

  private readonly announceDeletion = coalesce(() => this.deleted.emit())

  private isNeeded(event: NostrEvent): boolean {
    // Without its deletion a held event would come back.
    if (isDeletion(event) && targetsOf(event).some(t => this.peek(t)))
      return true
    if (this.namesOf(event).some(name => this.watchers.has(name))) return true
    for (const keeps of this.keepers) if (keeps(event)) return true
    return false
  }

  private evict(): void {
    for (const {event} of this.entries.values()) {
      if (this.entries.size <= this.capacity * LOW_WATER) break
      if (this.isNeeded(event)) continue
      this.entries.delete(event.id)
      const address = addressOf(event)
      if (address && this.newest.get(address) === event)
        this.newest.delete(address)
      const index = this.indexFor(event)
      for (const target of targetsOf(event)) {
        index.get(target)?.delete(event)
        if (index.get(target)?.size === 0) index.delete(target)
        this.responseLists.delete(target)
      }
    }
    this.evictAt = Math.max(this.capacity, this.entries.size / LOW_WATER)
    this.evicted.emit()
  }
}
