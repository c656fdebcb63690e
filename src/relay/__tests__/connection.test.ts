import {authTemplate} from '#/nostr/auth'
import {describeRefusal} from '#/state/refusals'
import {person} from '#sandbox/person'
import {eventually, startPool, startRelay} from '#test/world'

import {Socket} from '../socket'
import {TIMING} from '../timing'

// The relays here speak the frames that NIP-01, 11 and 42 print.
const me = person('me')
const note = me.sign({content: '本物'})
const NOTES = [{kinds: [1]}]
const signAuth = async (relay, challenge) =>
  me.sign(authTemplate(relay, challenge))
const sent = (relay, type) =>
  relay.received.filter(message => message[0] === type)
const say = (relay, frame) => {
  for (const {socket} of relay.clients) socket.send(JSON.stringify(frame))
}

describe('NIP-42', () => {
  test('a live request is authenticated again when the relay sends a new challenge', async () => {
    const relay = await startRelay({requireAuth: true}, [note])
    const arrived = new Set()
    startPool({signAuth, timing: {firstRetry: 20}}).watch([relay.url], NOTES, {
      onEvent: event => arrived.add(event.content),
    })
    await eventually(() => expect(arrived.size).toBe(1))
    const [client] = relay.clients
    const [id] = client.subscriptions.keys()
    client.subscriptions.clear()
    Object.assign(client, {challenge: 'second', authenticated: undefined})
    say(relay, ['AUTH', 'second'])
    say(relay, ['CLOSED', id, 'auth-required: session expired'])
    relay.seed([me.sign({content: '続き'})])
    await eventually(() => expect([...arrived]).toEqual(['本物', '続き']))
  })

  test('an answer that crosses a new challenge is made again', async () => {
    const relay = await startRelay({requireAuth: true}, [note])
    relay.switches.intercept = ([type], reply) => {
      if (type !== 'AUTH') return
      const [client] = relay.clients
      if (client.challenge !== 'second')
        reply(['AUTH', (client.challenge = 'second')])
    }
    expect(await startPool({signAuth}).ask(relay.url, NOTES)).toBe('complete')
  })

  test('a relay that lets us in without an OK is asked again', async () => {
    const relay = await startRelay({requireAuth: true}, [note])
    relay.switches.intercept = ([type]) => {
      if (type === 'AUTH') relay.switches.requireAuth = false
      return type === 'AUTH'
    }
    const pool = startPool({signAuth, timing: {page: 50}})
    expect(await pool.ask(relay.url, NOTES)).toBe('complete')
  })

  test('a key that stays unwelcome is tried once', async () => {
    const relay = await startRelay({refuse: 'auth-required: not you'})
    expect(
      await startPool({signAuth}).publish(note, [relay.url]),
    ).toMatchObject({verdicts: [{status: 'refused'}]})
    expect([sent(relay, 'AUTH').length, sent(relay, 'EVENT').length]).toEqual([
      1, 2,
    ])
  })
})

test("NIP-11: a request over max_message_length fails alone, and the socket's others go on", async () => {
  const relay = await startRelay({}, [note])
  relay.sockets.options.maxPayload = 16_384
  const pool = startPool()
  await pool.ask(relay.url, NOTES)
  await eventually(() =>
    expect(pool.limitsOf(relay.url).messageBytes).toBe(16_384),
  )
  const authors = Array.from({length: 500}, (_, i) =>
    i.toString(16).padStart(64, '0'),
  )
  expect(
    await Promise.all([
      pool.ask(relay.url, [{authors}]),
      pool.ask(relay.url, NOTES),
    ]),
  ).toEqual(['partial', 'complete'])
  expect(relay.connectionCount).toBe(1)
})

test.each([
  ['blocked: you are banned from posting here', 'banned from posting'],
  ['invalid: event creation date is too far off from the current time', '時計'],
  ['pow: difficulty 26 is less than 30', 'PoW'],
  ['restricted: not allowed to write.', 'not allowed to write'],
  ['mute: no one was listening', 'no one was listening'],
])('NIP-01: %j ends the sending, and is explained', async (refuse, words) => {
  const relay = await startRelay({refuse})
  const {verdicts} = await startPool().publish(note, [relay.url])
  expect(describeRefusal(verdicts)).toContain(words)
  expect(sent(relay, 'EVENT')).toHaveLength(1)
})

test("a socket that opens after it was let go is closed, as Android's does", () => {
  const made = []
  const original = globalThis.WebSocket
  globalThis.WebSocket = class {
    isOpen = false
    constructor() {
      made.push(this)
    }
    close() {
      this.isOpen = false
    }
  }
  const socket = new Socket('wss://relay.example', TIMING, {onState() {}})
  socket.connect()
  socket.close()
  globalThis.WebSocket = original
  made[0].isOpen = true
  made[0].onopen?.()
  expect([made[0].isOpen, socket.state]).toEqual([false, 'idle'])
})
