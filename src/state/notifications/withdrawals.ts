import {chunk} from '#/lib/collections'
import {createSerialRunner} from '#/lib/serial'
import type {Stop} from '#/lib/signal'
import {findDeletions} from '#/nostr/lookups'
import type {RelayPool} from '#/relay/pool'

/** As many ids as one request holds. */
export const IDS_PER_REQUEST = 400
const FRESH_MS = 5 * 60_000
/** Less than the minute by which a live request starts early. */
const JUST_ASKED_MS = 30_000

/** Asks for deletions of notices by id, since a deletion does not tag the user. They go to the store. */
export class Withdrawals {
  private readonly askedAt = new Map<string, number>()
  private readonly inTurn = createSerialRunner()
  private following?: {key: string; ids: Set<string>; stop: Stop}

  constructor(
    private readonly pool: RelayPool,
    private readonly relays: () => string[],
  ) {}

  check(ids: readonly string[], freshMs = FRESH_MS): void {
    const now = Date.now()
    const due = ids.filter(id => now - this.lastAsked(id) >= freshMs)
    for (const id of due) this.askedAt.set(id, now)
    for (const part of chunk(due, IDS_PER_REQUEST)) {
      void this.inTurn(async () => {
        const {complete} = await this.pool.query(
          this.relays(),
          findDeletions(part),
          {background: true},
        )
        if (complete.length === 0)
          for (const id of part) this.askedAt.delete(id)
      })
    }
  }

  /** Checks these and listens for them, in place of those given before. */
  follow(ids: string[]): void {
    this.check(this.unfollowed(ids), JUST_ASKED_MS)
    this.check(ids)
    const relays = this.relays()
    const key = [...relays, ...ids].join()
    if (key === this.following?.key) return
    this.stop()
    const stop = this.pool.watch(relays, findDeletions(ids), {})
    this.following = {key, ids: new Set(ids), stop}
  }

  /** Of those that are not listened for, checks one request's worth: the longest unasked. */
  poll(ids: readonly string[]): void {
    const stalest = this.unfollowed(ids).sort(
      (a, b) => this.lastAsked(a) - this.lastAsked(b),
    )
    this.check(stalest.slice(0, IDS_PER_REQUEST), 0)
  }

  /** After a time without a connection, every answer may be out of date. */
  forget(): void {
    this.askedAt.clear()
  }

  stop(): void {
    this.following?.stop()
    this.following = undefined
  }

  private lastAsked(id: string): number {
    return this.askedAt.get(id) ?? 0
  }

  private unfollowed(ids: readonly string[]): string[] {
    return ids.filter(id => !this.following?.ids.has(id))
  }
}
