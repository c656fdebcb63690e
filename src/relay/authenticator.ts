import type {Stop} from '#/lib/signal'
import type {NostrEvent} from '#/nostr/event'

import type {Socket} from './socket'
import type {Timing} from './timing'

/** Signs the answer to a challenge, or declines with `undefined`. */
export type ChallengeSigner = (
  challenge: string,
) => Promise<NostrEvent | undefined>

type Attempt = {
  challenge: string
  isSecond: boolean
  eventId?: string
  timer?: ReturnType<typeof setTimeout>
}

/** NIP-42 on one socket. An answer tells the relay who is reading, so it waits for a demand. */
export class Authenticator {
  private challenge?: string
  private attempt?: Attempt
  private readonly waiting = new Set<(passed: boolean) => void>()

  constructor(
    private readonly socket: Socket,
    private readonly timing: Timing,
    private readonly sign: ChallengeSigner | undefined,
  ) {}

  get hasSigner(): boolean {
    return !!this.sign
  }

  /** Calls back once, when it is known whether what was refused is worth sending again. */
  demand(done: (passed: boolean) => void): Stop {
    this.waiting.add(done)
    void this.answer()
    return () => void this.waiting.delete(done)
  }

  handleChallenge(challenge: string): void {
    this.challenge = challenge
    void this.answer()
  }

  handleOk(id: string, accepted: boolean): void {
    const {attempt} = this
    if (id !== attempt?.eventId) return
    // A new challenge voids the last, and may have crossed our answer.
    if (accepted || attempt.isSecond || attempt.challenge === this.challenge)
      return this.finish(accepted)
    this.dropAttempt()
    void this.answer(true)
  }

  /** A challenge lasts only as long as its connection. */
  reset(): void {
    this.dropAttempt()
    this.challenge = undefined
  }

  private async answer(isSecond = false): Promise<void> {
    const {challenge} = this
    if (this.waiting.size === 0 || this.attempt || challenge === undefined)
      return
    const attempt: Attempt = (this.attempt = {challenge, isSecond})
    const event = await this.sign?.(challenge).catch(() => undefined)
    if (attempt !== this.attempt) return
    if (!event) return this.finish(false)
    attempt.eventId = event.id
    // Relays written before NIP-42 required an `OK` let us in without a word.
    attempt.timer = setTimeout(() => this.finish(true), this.timing.page)
    this.socket.send(['AUTH', event])
  }

  private finish(passed: boolean): void {
    this.dropAttempt()
    for (const done of [...this.waiting])
      if (this.waiting.delete(done)) done(passed)
  }

  private dropAttempt(): void {
    clearTimeout(this.attempt?.timer)
    this.attempt = undefined
  }
}
