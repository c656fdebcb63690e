import {type Filter, matchFilter} from 'nostr-tools/filter'
import {isAddressableKind, isReplaceableKind} from 'nostr-tools/kinds'
import {compareEvents, type Event} from 'nostr-tools/pure'

// Written on nostr-tools and not on the app's helpers, so that it cannot share their mistakes.

export const tagOf = (event: Event, name: string) =>
  event.tags.find(tag => tag[0] === name)?.[1]

function addressOf(event: Event): string | undefined {
  if (isReplaceableKind(event.kind)) return `${event.kind}:${event.pubkey}:`
  if (isAddressableKind(event.kind))
    return `${event.kind}:${event.pubkey}:${tagOf(event, 'd') ?? ''}`
  return undefined
}

export const hasExpired = (event: Event) =>
  Number(tagOf(event, 'expiration') ?? Infinity) <= Date.now() / 1000

const normal = (text: string) => text.normalize('NFKC').toLowerCase()

export function matches(filter: Filter, event: Event): boolean {
  const words = filter.search ? normal(filter.search).split(/\s+/) : []
  return (
    matchFilter(filter, event) &&
    words.every(word => normal(event.content).includes(word))
  )
}

/** A relay's events, with replacement (NIP-01), deletion (09), expiry (40) and search (50). */
export class Archive {
  private readonly byName = new Map<string, Event>()
  /** `author target` to the date of the deletion. */
  private readonly deleted = new Map<string, number>()
  private sorted?: Event[]

  /** Newest first. */
  get events(): Event[] {
    return (this.sorted ??= [...this.byName.values()]
      .filter(event => !this.isDeleted(event))
      .sort(compareEvents))
  }

  /** Stores the event, or says why not. */
  add(event: Event): string | undefined {
    const name = addressOf(event) ?? event.id
    const held = this.byName.get(name)
    if (this.isDeleted(event))
      return 'deleted: the author asked for this to be removed'
    if (held?.id === event.id) return 'duplicate: already have this event'
    if (held && compareEvents(held, event) < 0)
      return 'replaced: have a newer event'
    this.byName.set(name, event)
    this.sorted = undefined
    for (const [tag, target] of event.kind === 5 ? event.tags : []) {
      const key = `${event.pubkey} ${target}`
      if (tag === 'e' || tag === 'a')
        this.deleted.set(
          key,
          Math.max(event.created_at, this.deleted.get(key) ?? 0),
        )
    }
    return undefined
  }

  find(filter: Filter, cap: number): Event[] {
    const found: Event[] = []
    for (const event of this.events) {
      if (found.length >= Math.min(filter.limit ?? cap, cap)) break
      if (matches(filter, event) && !hasExpired(event)) found.push(event)
    }
    return found
  }

  private isDeleted(event: Event): boolean {
    const byAddress =
      this.deleted.get(`${event.pubkey} ${addressOf(event)}`) ?? -1
    return (
      event.kind !== 5 &&
      (this.deleted.has(`${event.pubkey} ${event.id}`) ||
        event.created_at <= byAddress)
    )
  }
}
