import type {NostrEvent} from '#/nostr/event'
import type {Filter} from '#/nostr/filter'

import {type Frame, reasonPrefix} from './frames'
import {Job, type Line} from './job'
import {fits} from './limits'

/** `complete` only after a real EOSE. Silence is never an empty result. */
export type Outcome = 'complete' | 'partial'

export type Request = {
  /** Called again at each resend, so that a live request can move its `since`. */
  filters(): Filter[]
  /** A live request outlasts EOSE and reconnections. */
  live?: boolean
  onEvent(event: NostrEvent): void
  /** For a live request: the relay has sent all it had stored. Again after each resend. */
  onCaughtUp?(): void
  onEnd?(outcome: Outcome): void
}

/** Live requests leave this share of a relay's subscriptions to the others. */
const RESERVED_SHARE = 0.25

/** The requests to one relay, sent as its limits allow. */
export class Subscriptions {
  private readonly all = new Map<string, {request: Request; job: Job}>()
  private nextId = 0

  constructor(private readonly line: Line) {}

  get size(): number {
    return this.all.size
  }

  /** Queues a request and returns its id. */
  add(request: Request): string {
    const id = String(this.nextId++)
    const job = new Job(this.line, {
      flush: () => this.flush(),
      giveUp: () => this.end(id),
    })
    this.all.set(id, {request, job})
    return id
  }

  flush(): void {
    const {socket} = this.line
    if (socket.state !== 'open') return
    const limits = this.line.limits()
    const sent = [...this.all.values()].filter(s => s.job.stage === 'sent')
    let room = limits.subscriptions - sent.length
    let liveRoom =
      Math.floor(limits.subscriptions * (1 - RESERVED_SHARE)) -
      sent.filter(s => s.request.live).length
    for (const [id, {request, job}] of this.all) {
      if (room <= 0) break
      if (job.stage !== 'queued' || (request.live && liveRoom <= 0)) continue
      const message = ['REQ', id, ...request.filters()]
      // The relay would hang up, and take every other request with it.
      if (!fits(message, limits)) {
        this.turnAway(id)
        continue
      }
      room--
      job.stage = 'sent'
      socket.send(message)
      if (request.live) liveRoom--
      else job.setDeadline(() => this.end(id))
    }
  }

  handle(frame: Extract<Frame, {type: 'EVENT' | 'EOSE' | 'CLOSED'}>): void {
    const subscription = this.all.get(frame.id)
    if (subscription?.job.stage !== 'sent') return
    const {request, job} = subscription
    if (frame.type === 'EVENT') request.onEvent(frame.event)
    else if (frame.type === 'CLOSED') {
      // A live request that a relay merely closed is wanted again; one it refused is not.
      if (request.live && reasonPrefix(frame.reason) === '')
        job.refused(frame.reason, true)
      else job.refused(frame.reason)
      this.flush()
    } else if (request.live) {
      job.served()
      request.onCaughtUp?.()
    } else this.end(frame.id, 'complete')
  }

  /** Only live requests outlast a lost connection. */
  handleLoss(): void {
    for (const {job} of this.all.values()) job.requeue()
    for (const [id, {request}] of [...this.all]) if (!request.live) this.end(id)
  }

  /** Ends a request unsent, but not before its caller has returned. */
  turnAway(id: string): void {
    const job = this.all.get(id)?.job
    if (job) job.stage = 'held'
    void Promise.resolve().then(() => this.end(id))
  }

  end(id: string, outcome: Outcome = 'partial'): void {
    const subscription = this.all.get(id)
    if (!subscription) return
    this.all.delete(id)
    subscription.job.stop()
    if (subscription.job.stage === 'sent') this.line.socket.send(['CLOSE', id])
    this.flush()
    subscription.request.onEnd?.(outcome)
  }

  endAll(): void {
    for (const id of [...this.all.keys()]) this.end(id)
  }
}
