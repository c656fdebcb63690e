import {type Frame, readFrame} from './frames'
import type {Timing} from './timing'

/** `waiting` means that the last attempt failed and the next is not due yet. */
export type SocketState = 'idle' | 'connecting' | 'open' | 'waiting'

type Owner = {
  onState(state: SocketState): void
  onFrame(frame: Frame): void
  /** Whether anything still needs the relay when a retry falls due. */
  isWanted(): boolean
}

/** One WebSocket that reconnects with backoff while it is wanted. */
export class Socket {
  state: SocketState = 'idle'
  /** Counts messages, so that a caller can tell whether any came during a wait. */
  received = 0
  private ws?: WebSocket
  private timer?: ReturnType<typeof setTimeout>
  private failures = 0

  constructor(
    private readonly url: string,
    private readonly timing: Timing,
    private readonly owner: Owner,
  ) {}

  /** Connects now, without waiting for the backoff. */
  connect(): void {
    if (this.ws) return
    clearTimeout(this.timer)
    this.timer = setTimeout(() => this.fail(), this.timing.answer)
    let ws: WebSocket
    try {
      ws = this.ws = new WebSocket(this.url)
    } catch {
      // Browsers throw for ws:// on an https page and for barred ports.
      return this.fail()
    }
    ws.onopen = () => {
      clearTimeout(this.timer)
      // Only a connection that lasts resets the backoff; a flapping relay must not.
      this.timer = setTimeout(() => (this.failures = 0), this.timing.answer)
      this.enter('open')
    }
    ws.onmessage = ({data}) => {
      this.received++
      const frame = readFrame(data)
      if (frame) this.owner.onFrame(frame)
    }
    ws.onerror = ws.onclose = () => this.fail()
    this.enter('connecting')
  }

  send(message: unknown[]): void {
    if (this.state === 'open') this.ws?.send(JSON.stringify(message))
  }

  /** Drops the connection and schedules the next attempt. */
  fail(): void {
    this.release()
    const {firstRetry, longestRetry} = this.timing
    const delay = Math.min(longestRetry, firstRetry * 2 ** this.failures++)
    this.timer = setTimeout(
      () => (this.owner.isWanted() ? this.connect() : this.enter('idle')),
      delay * (0.75 + Math.random() / 4),
    )
    this.enter('waiting')
  }

  close(): void {
    this.release()
    this.enter('idle')
  }

  private release(): void {
    clearTimeout(this.timer)
    const {ws} = this
    if (!ws) return
    this.ws = undefined
    ws.onmessage = ws.onerror = ws.onclose = null
    // Android ignores `close` on a socket that is still connecting.
    ws.onopen = () => ws.close()
    ws.close()
  }

  private enter(state: SocketState): void {
    this.state = state
    this.owner.onState(state)
  }
}
