import {randomUUID} from 'node:crypto'
import type {IncomingMessage, ServerResponse} from 'node:http'
import type {Duplex} from 'node:stream'

import type {Filter} from 'nostr-tools/filter'
import {type Event, validateEvent, verifyEvent} from 'nostr-tools/pure'
import {type WebSocket, WebSocketServer} from 'ws'

import {Archive, hasExpired, matches, tagOf} from './archive'

/** Ways to misbehave. They can be changed while the relay runs. */
export type Switches = {
  /** Milliseconds before each answer. */
  delay?: number
  /** Refuses connections. */
  dead?: boolean
  /** Accepts connections and never says anything. */
  silent?: boolean
  /** Refuses every event with this reason. */
  refuse?: string
  /** Sends a tampered copy in place of each event. */
  forge?: boolean
  requireAuth?: boolean
  ignoreUntil?: boolean
  maxResults?: number
  maxEventBytes?: number
  maxSubscriptions?: number
  /** Sees each message first, and answers it in the relay's place by returning true. */
  intercept?(
    message: unknown[],
    reply: (frame: unknown) => void,
  ): boolean | void
}

type Client = {
  socket: WebSocket
  challenge: string
  authenticated?: string
  subscriptions: Map<string, Filter[]>
}

/** strfry's defaults. */
const MAX_FRAME_BYTES = 131_072
const MAX_EVENT_BYTES = 65_536

/** A small relay for tests and sample data: NIP-01, 09, 11, 40, 42 and 50. */
export class SandboxRelay {
  readonly archive = new Archive()
  /** Every message that clients sent. */
  readonly received: unknown[][] = []
  readonly clients = new Set<Client>()
  connectionCount = 0
  onAccepted?: (event: Event) => void
  private readonly sockets

  constructor(readonly switches: Switches = {}) {
    this.sockets = new WebSocketServer({
      noServer: true,
      maxPayload: Math.max(MAX_FRAME_BYTES, (switches.maxEventBytes ?? 0) * 2),
    })
  }

  get events(): Event[] {
    return this.archive.events
  }

  /** The events that clients tried to publish, accepted or not. */
  get published(): Event[] {
    return this.received.flatMap(([type, event]) =>
      type === 'EVENT' ? [event as Event] : [],
    )
  }

  /** Stores events unchecked, and sends them to open subscriptions. */
  seed(events: readonly Event[]): void {
    for (const event of events)
      if (!this.archive.add(event)) this.broadcast(event)
  }

  disconnect(): void {
    for (const {socket} of this.clients) socket.terminate()
  }

  describe(response: ServerResponse): void {
    const limitation = {
      max_limit: this.switches.maxResults ?? 500,
      max_subscriptions: this.switches.maxSubscriptions ?? 20,
      max_message_length: this.sockets.options.maxPayload,
    }
    response.writeHead(200, {
      'Content-Type': 'application/nostr+json',
      'Access-Control-Allow-Origin': '*',
    })
    response.end(
      JSON.stringify({
        name: 'Kotozute sandbox',
        supported_nips: [1, 9, 11, 40, 42, 50],
        limitation,
      }),
    )
  }

  upgrade(request: IncomingMessage, stream: Duplex, head: Buffer): void {
    if (this.switches.dead) return void stream.destroy()
    this.sockets.handleUpgrade(request, stream, head, socket => {
      const client: Client = {
        socket,
        challenge: randomUUID(),
        subscriptions: new Map(),
      }
      this.connectionCount++
      this.clients.add(client)
      socket.on('close', () => this.clients.delete(client))
      socket.on('error', () => socket.terminate())
      socket.on('message', data => this.receive(client, String(data)))
      this.send(client, ['AUTH', client.challenge])
    })
  }

  private send({socket}: Client, frame: unknown): void {
    if (!this.switches.silent)
      socket.send(typeof frame === 'string' ? frame : JSON.stringify(frame))
  }

  private sendEvent(client: Client, id: string, event: Event): void {
    this.send(client, [
      'EVENT',
      id,
      this.switches.forge
        ? {...event, content: `偽物 ${event.content}`}
        : event,
    ])
  }

  private broadcast(event: Event): void {
    for (const client of this.clients) {
      for (const [id, filters] of client.subscriptions) {
        if (filters.some(filter => matches(filter, event)))
          this.sendEvent(client, id, event)
      }
    }
  }

  private receive(client: Client, text: string): void {
    const guarded = (work: () => void) => {
      try {
        work()
      } catch {
        this.send(client, ['NOTICE', 'invalid: malformed message'])
      }
    }
    guarded(() => {
      const message: unknown[] = [...JSON.parse(text)]
      this.received.push(message)
      const {silent, delay, intercept} = this.switches
      if (silent || intercept?.(message, frame => this.send(client, frame)))
        return
      if (delay)
        setTimeout(
          () => guarded(() => this.answer(client, message)),
          delay,
        ).unref()
      else this.answer(client, message)
    })
  }

  private answer(client: Client, [type, first, ...rest]: unknown[]): void {
    if (type === 'REQ') this.subscribe(client, String(first), rest as Filter[])
    else if (type === 'CLOSE') client.subscriptions.delete(String(first))
    else if (type === 'EVENT' || type === 'AUTH') {
      const event = first as Event
      const reason =
        type === 'AUTH'
          ? this.authenticate(client, event)
          : this.accept(client, event)
      this.send(client, [
        'OK',
        event.id,
        !reason || reason.startsWith('duplicate'),
        reason ?? '',
      ])
    } else this.send(client, ['NOTICE', 'unsupported: unknown message'])
  }

  private subscribe(client: Client, id: string, filters: Filter[]): void {
    const {
      requireAuth,
      ignoreUntil,
      maxResults = 500,
      maxSubscriptions = 20,
    } = this.switches
    if (requireAuth && !client.authenticated)
      return this.send(client, ['CLOSED', id, 'auth-required: members only'])
    if (client.subscriptions.size >= maxSubscriptions)
      return this.send(client, ['NOTICE', 'ERROR: too many concurrent REQs'])
    const found = filters.flatMap(filter =>
      this.archive.find(
        ignoreUntil ? {...filter, until: undefined} : filter,
        maxResults,
      ),
    )
    for (const event of new Set(found)) this.sendEvent(client, id, event)
    this.send(client, ['EOSE', id])
    client.subscriptions.set(id, filters)
  }

  private authenticate(client: Client, event: Event): string | undefined {
    if (
      event.kind !== 22242 ||
      tagOf(event, 'challenge') !== client.challenge ||
      !verifyEvent(event)
    ) {
      return 'invalid: wrong answer to the challenge'
    }
    client.authenticated = event.pubkey
    return undefined
  }

  private accept(client: Client, event: Event): string | undefined {
    const {refuse, requireAuth, maxEventBytes = MAX_EVENT_BYTES} = this.switches
    if (refuse) return refuse
    if (requireAuth && !client.authenticated)
      return 'auth-required: members only'
    if (Buffer.byteLength(JSON.stringify(event)) > maxEventBytes)
      return 'invalid: event too large'
    if (!validateEvent(event) || !verifyEvent(event))
      return 'invalid: bad id or signature'
    if (event.created_at > Date.now() / 1000 + 900)
      return 'invalid: created_at too late'
    if (hasExpired(event)) return 'invalid: event expired'
    const reason = this.archive.add(event)
    if (reason) return reason
    this.onAccepted?.(event)
    this.broadcast(event)
    return undefined
  }
}
