import {getOrCreate} from '#/lib/collections'
import {type NostrEvent, type Reference, referenceOf} from '#/nostr/event'
import {
  nameOfTarget,
  type Notice,
  readTargetFact,
  type TargetFact,
} from '#/nostr/notification'
import type {Target} from '#/nostr/target'

import {loadEvent} from '../queries/events'
import type {Session} from '../session'

type Search = {notices: Notice[]; ended: boolean}

/** Finds out whose posts the reactions and reposts are about. */
export class Targets {
  readonly facts = new Map<Reference, TargetFact>()
  private readonly searches = new Map<Reference, Search>()

  constructor(
    private readonly session: Session,
    private readonly onChange: (notices: readonly Notice[]) => void,
  ) {}

  readonly factOf = (name: Reference): TargetFact | undefined =>
    this.facts.get(name)

  /** True until the target is found or the relays have had their say. */
  isPending(target: Target): boolean {
    return this.searches.get(nameOfTarget(target))?.ended === false
  }

  find(notice: Notice): void {
    if (!notice.target) return
    const name = nameOfTarget(notice.target)
    const held = this.session.pool.store.peek(name)
    if (held && !this.facts.has(name)) this.settle(name, held)
    if (this.facts.has(name)) return
    getOrCreate(this.searches, name, () => {
      const search: Search = {notices: [], ended: false}
      void loadEvent(this.session, name).then(() => {
        search.ended = true
        this.onChange(search.notices)
      })
      return search
    }).notices.push(notice)
  }

  /** Takes any verified event, whenever and for whatever reason it arrives. */
  learn(event: NostrEvent): void {
    for (const name of [event.id, referenceOf(event)])
      if (this.searches.has(name)) this.settle(name, event)
  }

  retry(): void {
    for (const [name, {ended}] of this.searches)
      if (ended) void loadEvent(this.session, name)
  }

  private settle(name: Reference, event: NostrEvent): void {
    const waiting = this.searches.get(name)?.notices ?? []
    this.searches.delete(name)
    this.facts.set(name, readTargetFact(event, this.session.owner))
    this.onChange(waiting)
  }
}
