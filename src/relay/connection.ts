import type {Stop} from '#/lib/signal'
import type {NostrEvent} from '#/nostr/event'
import type {Filter} from '#/nostr/filter'

import {Authenticator} from './authenticator'
import {Deliveries, type Reply} from './deliveries'
import type {Frame} from './frames'
import type {Line} from './job'
import {DEFAULT_LIMITS, fetchLimits} from './limits'
import {Socket, type SocketState} from './socket'
import {type Request, Subscriptions} from './subscriptions'
import type {Timing} from './timing'

export type {Outcome} from './subscriptions'

export type Verdict = Reply & {relay: string}

export type AuthSigner = (
  relay: string,
  challenge: string,
) => Promise<NostrEvent | undefined>

const PROBE: Filter[] = [{ids: ['0'.repeat(64)], limit: 1}]

/** One relay: keeps its socket alive while needed, and hands each frame to the part it concerns. */
export class Connection {
  limits = DEFAULT_LIMITS
  private readonly socket: Socket
  private readonly auth: Authenticator
  private readonly subscriptions: Subscriptions
  private readonly deliveries: Deliveries
  private readonly closing = new AbortController()
  private askedLimits = false
  private sendsEose = false
  private heartbeat?: ReturnType<typeof setTimeout>

  constructor(
    readonly url: string,
    private readonly timing: Timing,
    signAuth: AuthSigner | undefined,
    private readonly onState: (state: SocketState) => void,
  ) {
    const socket = (this.socket = new Socket(url, timing, {
      onState: state => this.handleState(state),
      onFrame: frame => this.handleFrame(frame),
      isWanted: () => this.isWanted(),
    }))
    const auth = (this.auth = new Authenticator(
      socket,
      timing,
      signAuth && (challenge => signAuth(url, challenge)),
    ))
    const line: Line = {
      socket,
      auth,
      timing,
      limits: () => this.limits,
      deadline: onDue => this.deadline(onDue),
    }
    this.subscriptions = new Subscriptions(line)
    this.deliveries = new Deliveries(line)
  }

  get state(): SocketState {
    return this.socket.state
  }

  request(request: Request): Stop {
    const {subscriptions, state} = this
    const id = subscriptions.add(request)
    if (this.closing.signal.aborted || (state === 'waiting' && !request.live))
      subscriptions.turnAway(id)
    else if (state === 'idle') this.socket.connect()
    else subscriptions.flush()
    return () => subscriptions.end(id)
  }

  publish(event: NostrEvent): Promise<Verdict> {
    return new Promise(resolve => {
      this.deliveries.add(event, reply => resolve({...reply, relay: this.url}))
      if (this.closing.signal.aborted) return this.deliveries.endAll()
      this.socket.connect()
      this.deliveries.flush()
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
    this.subscriptions.endAll()
    this.deliveries.endAll()
  }

  private isWanted(): boolean {
    return this.subscriptions.size + this.deliveries.size > 0
  }

  private handleState(state: SocketState): void {
    clearTimeout(this.heartbeat)
    this.auth.reset()
    if (state === 'open') {
      void this.learnLimits()
      this.beat()
      this.deliveries.flush()
      this.subscriptions.flush()
    } else if (state === 'waiting') {
      this.deliveries.handleLoss()
      this.subscriptions.handleLoss()
    }
    this.onState(state)
  }

  private handleFrame(frame: Frame): void {
    if (frame.type === 'AUTH') this.auth.handleChallenge(frame.challenge)
    else if (frame.type === 'OK') {
      this.auth.handleOk(frame.id, frame.accepted)
      this.deliveries.handle(frame)
    } else if (frame.type !== 'NOTICE') {
      this.sendsEose ||= frame.type === 'EOSE'
      this.subscriptions.handle(frame)
    }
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
      if (!this.isWanted()) this.socket.close()
      else if (this.socket.received === received) this.wake()
    }, this.timing.heartbeat)
  }

  private deadline(onDue: () => void): Stop {
    const {received} = this.socket
    const timer = setTimeout(() => {
      onDue()
      // A relay that used to answer and now says nothing at all is behind a dead network.
      const isSilent = this.socket.received === received
      if (isSilent && this.sendsEose && this.state === 'open')
        this.socket.fail()
    }, this.timing.answer)
    return () => clearTimeout(timer)
  }
}
