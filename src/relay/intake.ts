import {getOrCreate} from '#/lib/collections'
import {isSameEvent, type NostrEvent} from '#/nostr/event'

import type {EventStore} from './eventStore'
import {VerifyQueue} from './verifyQueue'

type Conduct = {backlog: number; valid: number; forged: number}

type Options = {
  isCritical(event: NostrEvent): boolean
  /** Most of what this relay has sent was forged. */
  onForger(relay: string): void
}

const SUSPECT_AFTER = 3
const DROP_AFTER = 50
/** A relay that is this far ahead of verification is not listened to until it is caught up. */
const LARGEST_BACKLOG = 10_000

/** Takes events through verification into the store, and keeps count of each relay's conduct. */
export class Intake {
  readonly queue: VerifyQueue
  private readonly conduct = new Map<string, Conduct>()
  private closed = false

  constructor(
    private readonly store: EventStore,
    private readonly options: Options,
  ) {
    this.queue = new VerifyQueue({
      isCritical: options.isCritical,
      isSuspect: relay => this.conductOf(relay).forged >= SUSPECT_AFTER,
    })
  }

  isFlooding(relay: string): boolean {
    return this.conductOf(relay).backlog >= LARGEST_BACKLOG
  }

  /** `done` gets the store's copy, or nothing if the event is dropped. */
  receive(
    event: NostrEvent,
    relay: string | undefined,
    {background = false}: {background?: boolean},
    done: (stored: NostrEvent | undefined) => void,
  ): void {
    const accept = () => done(this.store.add(event, relay ? [relay] : []))
    const known = this.store.peek(event.id)
    if (known && isSameEvent(known, event)) return accept()
    if (this.closed || this.isFlooding(relay ?? '')) return done(undefined)
    const conduct = this.conductOf(relay ?? '')
    conduct.backlog++
    this.queue.check(event, relay ?? '', background, valid => {
      conduct.backlog--
      conduct[valid ? 'valid' : 'forged']++
      if (valid) return accept()
      if (
        relay &&
        conduct.forged >= DROP_AFTER &&
        conduct.forged > conduct.valid
      )
        this.options.onForger(relay)
      done(undefined)
    })
  }

  close(): void {
    this.closed = true
    this.queue.clear()
  }

  private conductOf(relay: string): Conduct {
    return getOrCreate(this.conduct, relay, () => ({
      backlog: 0,
      valid: 0,
      forged: 0,
    }))
  }
}
