import type {Stop} from '#/lib/signal'

import type {Authenticator} from './authenticator'
import {isPassingRefusal, reasonPrefix} from './frames'
import type {Limits} from './limits'
import type {Socket} from './socket'
import type {Timing} from './timing'

/** What requests and publishing share of a connection. */
export type Line = {
  socket: Socket
  auth: Authenticator
  timing: Timing
  limits(): Limits
  /** Starts the wait for an answer. */
  deadline(onDue: () => void): Stop
}

/** A request or an event on its way, and what follows when a relay refuses it. */
export class Job {
  /** `held` waits for a retry or for authentication. */
  stage: 'queued' | 'sent' | 'held' = 'queued'
  private retries = 0
  private triedAuth = false
  private stopHolding?: Stop
  private stopDeadline?: Stop

  constructor(
    private readonly line: Line,
    private readonly owner: {flush(): void; giveUp(): void},
  ) {}

  /** The wait covers every retry. */
  setDeadline(onDue: () => void): void {
    this.stopDeadline ??= this.line.deadline(onDue)
  }

  /** Tries again if the refusal is one that can pass, and gives up if not. */
  refused(reason: string, mayPass = isPassingRefusal(reason)): void {
    const {auth} = this.line
    this.stopHolding?.()
    this.stage = 'held'
    if (
      reasonPrefix(reason) === 'auth-required' &&
      auth.hasSigner &&
      !this.triedAuth
    ) {
      this.triedAuth = true
      this.stopHolding = auth.demand(passed => {
        if (!passed) this.owner.giveUp()
        else if (this.retries > 0) this.resendLater()
        else this.resend()
      })
    } else if (mayPass) this.resendLater()
    else this.owner.giveUp()
  }

  /** The relay took it, so a later demand to authenticate is a new one. */
  served(): void {
    this.triedAuth = false
  }

  /** The connection was lost. */
  requeue(): void {
    this.stopHolding?.()
    this.stage = 'queued'
    this.triedAuth = false
  }

  stop(): void {
    this.stopHolding?.()
    this.stopDeadline?.()
  }

  private resend(): void {
    this.retries++
    this.stage = 'queued'
    this.owner.flush()
  }

  private resendLater(): void {
    const {firstRetry, longestRetry} = this.line.timing
    const timer = setTimeout(
      () => this.resend(),
      Math.min(longestRetry, firstRetry * 2 ** this.retries),
    )
    this.stopHolding = () => clearTimeout(timer)
  }
}
