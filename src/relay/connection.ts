import type {Stop} from '#/lib/signal'
import {byteLength} from '#/lib/text'
import type {NostrEvent} from '#/nostr/event'
import type {Filter} from '#/nostr/filter'

import {type Frame, isPassingRefusal, reasonPrefix} from './frames'
import {DEFAULT_LIMITS, fetchLimits} from './limits'
import {Socket, type SocketState} from './socket'
import type {Timing} from './timing'

/** `complete` only after a real EOSE. Silence is never an empty result. */
export type Outcome = 'complete' | 'partial'

export type Verdict = {
  relay: string
  status: 'accepted' | 'refused' | 'too-large' | 'unanswered'
  /** The relay's own words. */
  reason: string
}

export type Request = {
  /** Called again at each resend, so that a live request can move its `since`. */
  filters(): Filter[]
  /** A live request outlasts EOSE and reconnections. */
  live?: boolean
  onEvent(event: NostrEvent): void
  onEnd?(outcome: Outcome): void
}

export type AuthSigner = (
  relay: string,
  challenge: string,
) => Promise<NostrEvent | undefined>

type Timer = ReturnType<typeof setTimeout>

/** A request or publish on its way. `held` waits for a retry or for authentication. */
type Job = {
  stage: 'queued' | 'sent' | 'held' | 'needs-auth'
  retries: number
  triedAuth?: boolean
  deadline?: Timer
  retry?: Timer
}
type Subscription = Job & {request: Request}
type Delivery = Job & {
  event: NostrEvent
  reason: string
  done: ((verdict: Verdict) => void)[]
}

/** Live requests leave this share of a relay's subscriptions to the others. */
const RESERVED_SHARE = 0.25
const PROBE: Filter[] = [{ids: ['0'.repeat(64)], limit: 1}]

/** The protocol with one relay: requests within its limits, publishing, and AUTH on demand. */
export class Connection {
  limits = DEFAULT_LIMITS
  private readonly socket: Socket
  private readonly subscriptions = new Map<string, Subscription>()
  private readonly deliveries = new Map<string, Delivery>()
  private readonly closing = new AbortController()
  private nextId = 0
  private askedLimits = false
  private sendsEose = false
  private heartbeat?: Timer
  private auth: {challenge?: string; signing?: boolean; eventId?: string} = {}

  constructor(
    readonly url: string,
    private readonly timing: Timing,
    private readonly signAuth: AuthSigner | undefined,
    private readonly onState: (state: SocketState) => void,
  ) {
    this.socket = new Socket(url, timing, {
      onState: state => this.handleState(state),
      onFrame: frame => this.handleFrame(frame),
      isWanted: () => this.subscriptions.size + this.deliveries.size > 0,
    })
  }

  get state(): SocketState {
    return this.socket.state
  }

  request(request: Request): Stop {
    const id = String(this.nextId++)
    this.subscriptions.set(id, {request, stage: 'queued', retries: 0})
    if (
      this.closing.signal.aborted ||
      (this.state === 'waiting' && !request.live)
    ) {
      void Promise.resolve().then(() => this.end(id, 'partial'))
    } else if (this.state === 'idle') this.socket.connect()
    else this.flush()
    return () => this.end(id, 'partial')
  }

  publish(event: NostrEvent): Promise<Verdict> {
    return new Promise(resolve => {
      const underWay = this.deliveries.get(event.id)
      if (underWay) return void underWay.done.push(resolve)
      const {received} = this.socket
      this.deliveries.set(event.id, {
        event,
        done: [resolve],
        stage: 'queued',
        retries: 0,
        reason: '',
        deadline: setTimeout(() => {
          this.settle(event.id, 'unanswered')
          this.dropIfSilentSince(received)
        }, this.timing.answer),
      })
      if (this.closing.signal.aborted)
        return this.settle(event.id, 'unanswered')
      this.socket.connect()
      this.flush()
    })
  }

  /** After the network or the app comes back: retry at once, or check that the socket lives. */
  wake(): void {
    if (this.state === 'waiting') this.socket.connect()
    else if (this.state === 'open')
      this.request({filters: () => PROBE, onEvent() {}})
  }

  close(): void {
    this.closing.abort()
    this.socket.close()
    for (const id of [...this.subscriptions.keys()]) this.end(id, 'partial')
    for (const id of [...this.deliveries.keys()]) this.settle(id, 'unanswered')
  }

  private handleState(state: SocketState): void {
    clearTimeout(this.heartbeat)
    if (state === 'open') {
      void this.learnLimits()
      this.beat()
      this.flush()
    } else if (state === 'waiting') {
      this.auth = {}
      for (const job of this.jobs()) {
        clearTimeout(job.retry)
        Object.assign(job, {stage: 'queued', triedAuth: false})
      }
      for (const [id, {request}] of [...this.subscriptions]) {
        if (!request.live) this.end(id, 'partial')
      }
    }
    this.onState(state)
  }

  private async learnLimits(): Promise<void> {
    if (this.askedLimits) return
    this.askedLimits = true
    this.limits = await fetchLimits(this.url, this.closing.signal)
  }

  private beat(): void {
    const {received} = this.socket
    this.heartbeat = setTimeout(() => {
      this.beat()
      if (this.subscriptions.size === 0 && this.deliveries.size === 0)
        this.socket.close()
      else if (this.socket.received === received) this.wake()
    }, this.timing.heartbeat)
  }

  /** A relay that used to answer and now says nothing at all is behind a dead network. */
  private dropIfSilentSince(received: number): void {
    if (
      this.sendsEose &&
      this.state === 'open' &&
      this.socket.received === received
    ) {
      this.socket.fail()
    }
  }

  private jobs(): Job[] {
    return [...this.subscriptions.values(), ...this.deliveries.values()]
  }

  private flush(): void {
    if (this.state !== 'open') return
    for (const [id, delivery] of this.deliveries) {
      if (delivery.stage !== 'queued') continue
      const message = ['EVENT', delivery.event]
      delivery.stage = 'sent'
      if (byteLength(JSON.stringify(message)) > this.limits.messageBytes) {
        this.settle(id, 'too-large')
      } else this.socket.send(message)
    }
    const sent = [...this.subscriptions.values()].filter(
      s => s.stage === 'sent',
    )
    const most = this.limits.subscriptions
    let room = most - sent.length
    let liveRoom =
      Math.floor(most * (1 - RESERVED_SHARE)) -
      sent.filter(s => s.request.live).length
    for (const [id, subscription] of this.subscriptions) {
      if (room <= 0) break
      const {request, stage} = subscription
      if (stage !== 'queued' || (request.live && liveRoom-- <= 0)) continue
      room--
      subscription.stage = 'sent'
      this.socket.send(['REQ', id, ...request.filters()])
      if (request.live) continue
      const {received} = this.socket
      subscription.deadline ??= setTimeout(() => {
        this.end(id, 'partial')
        this.dropIfSilentSince(received)
      }, this.timing.answer)
    }
  }

  private handleFrame(frame: Frame): void {
    if (frame.type === 'NOTICE') return
    if (frame.type === 'AUTH') {
      this.auth.challenge = frame.challenge
      return void this.authenticate()
    }
    if (frame.type === 'OK') return this.handleOk(frame)
    const subscription = this.subscriptions.get(frame.id)
    if (subscription?.stage !== 'sent') return
    if (frame.type === 'EVENT') return subscription.request.onEvent(frame.event)
    if (frame.type === 'EOSE') {
      this.sendsEose = true
      if (!subscription.request.live) this.end(frame.id, 'complete')
    } else {
      subscription.stage = 'held'
      // A live request that a relay merely closed is wanted again; one it refused is not.
      const reopen =
        subscription.request.live && reasonPrefix(frame.reason) === ''
      if (this.tryAgain(subscription, frame.reason, reopen)) this.flush()
      else this.end(frame.id, 'partial')
    }
  }

  private handleOk({id, accepted, reason}: Extract<Frame, {type: 'OK'}>): void {
    if (id === this.auth.eventId) return this.resumeAfterAuth(accepted)
    const delivery = this.deliveries.get(id)
    if (!delivery) return
    delivery.reason = reason
    if (accepted || reasonPrefix(reason) === 'duplicate')
      this.settle(id, 'accepted')
    else if (!this.tryAgain(delivery, reason)) this.settle(id, 'refused')
  }

  /** Schedules another try if the refusal is one that can pass. */
  private tryAgain(job: Job, reason: string, always = false): boolean {
    if (
      reasonPrefix(reason) === 'auth-required' &&
      this.signAuth &&
      !job.triedAuth
    ) {
      Object.assign(job, {stage: 'needs-auth', triedAuth: true})
      void this.authenticate()
      return true
    }
    if (!always && !isPassingRefusal(reason)) return false
    const {firstRetry, longestRetry} = this.timing
    job.stage = 'held'
    clearTimeout(job.retry)
    job.retry = setTimeout(
      () => {
        job.stage = 'queued'
        this.flush()
      },
      Math.min(longestRetry, firstRetry * 2 ** job.retries++),
    )
    return true
  }

  /** Answering a challenge tells the relay who is reading, so it waits for a refusal. */
  private async authenticate(): Promise<void> {
    const {auth} = this
    const needed = this.jobs().some(job => job.stage === 'needs-auth')
    if (!needed || auth.signing || auth.challenge === undefined) return
    auth.signing = true
    const event = await this.signAuth?.(this.url, auth.challenge).catch(
      () => undefined,
    )
    if (auth !== this.auth) return
    if (!event) return this.resumeAfterAuth(false)
    auth.eventId = event.id
    this.socket.send(['AUTH', event])
  }

  private resumeAfterAuth(accepted: boolean): void {
    this.auth = {challenge: this.auth.challenge}
    for (const [id, job] of [...this.subscriptions, ...this.deliveries]) {
      if (job.stage !== 'needs-auth') continue
      if (accepted) job.stage = 'queued'
      else if ('request' in job) this.end(id, 'partial')
      else this.settle(id, 'refused')
    }
    this.flush()
  }

  private end(id: string, outcome: Outcome): void {
    const subscription = this.subscriptions.get(id)
    if (!subscription) return
    this.subscriptions.delete(id)
    clearTimeout(subscription.deadline)
    clearTimeout(subscription.retry)
    if (subscription.stage === 'sent') this.socket.send(['CLOSE', id])
    this.flush()
    subscription.request.onEnd?.(outcome)
  }

  private settle(id: string, status: Verdict['status']): void {
    const delivery = this.deliveries.get(id)
    if (!delivery) return
    this.deliveries.delete(id)
    clearTimeout(delivery.deadline)
    clearTimeout(delivery.retry)
    for (const done of delivery.done)
      done({relay: this.url, status, reason: delivery.reason})
  }
}
