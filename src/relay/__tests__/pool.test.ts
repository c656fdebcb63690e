import {authTemplate} from '#/nostr/auth'
import {person} from '#sandbox/person'
import {eventually, startPool, startRelay} from '#test/world'

const author = person('author')
const note = author.sign({content: '本物'})
const NOTES = [{kinds: [1]}]
const QUICK = {timing: {page: 1000, answer: 1500, firstRetry: 50}}
const sent = (relay, type) =>
  relay.received.filter(message => message[0] === type)
const answerWith = (...frames) => ({
  intercept([type, id], reply) {
    if (type === 'REQ')
      for (const frame of frames)
        reply(typeof frame === 'function' ? frame(id) : frame)
    return true
  },
})

describe('reading', () => {
  test('an instant empty relay does not hide one that answers in 2 s', async () => {
    const [empty, slow] = [
      await startRelay(),
      await startRelay({delay: 2000}, [note]),
    ]
    const arrived = []
    await startPool().query([empty.url, slow.url], NOTES, {
      onEvent: event => arrived.push(event),
    })
    await eventually(() => expect(arrived).toEqual([note]))
  })

  test('copies from several relays are verified once and all credited', async () => {
    const urls = [
      await startRelay({}, [note]),
      await startRelay({}, [note]),
    ].map(relay => relay.url)
    const pool = startPool()
    expect((await pool.query(urls, NOTES, {wait: 20_000})).events).toEqual([
      note,
    ])
    await pool.query(urls, NOTES, {wait: 20_000})
    expect(new Set(pool.store.seenOn(note.id))).toEqual(new Set(urls))
    expect(pool.queue.checked).toBe(1)
  })

  test.each([
    ['no EOSE', []],
    ['an EOSE with no id', [['EOSE']]],
    ['a refusal by NOTICE', [['NOTICE', 'ERROR: bad req']]],
  ])(
    'after %s loading ends, the subscription is closed and the socket stays',
    async (_name, frames) => {
      const relay = await startRelay(answerWith(...frames))
      const pool = startPool(QUICK)
      expect(await pool.query([relay.url], NOTES)).toEqual({
        events: [],
        complete: [],
      })
      await eventually(() => expect(sent(relay, 'CLOSE')).toHaveLength(1))
      expect([pool.stateOf(relay.url), relay.connectionCount]).toEqual([
        'open',
        1,
      ])
    },
  )

  test.each([
    ['before', [{}, {delay: 200}]],
    ['after', [{delay: 200}, {}]],
  ])(
    'a forged copy that arrives %s the real one gets no credit',
    async (_order, [forging, honest]) => {
      const [forger, real] = [
        await startRelay({...forging, forge: true}, [note]),
        await startRelay(honest, [note]),
      ]
      const pool = startPool()
      expect(
        (await pool.query([forger.url, real.url], NOTES, {wait: 20_000}))
          .events,
      ).toEqual([note])
      expect(pool.store.seenOn(note.id)).toEqual([real.url])
    },
  )

  test('a relay that keeps forging is dropped', async () => {
    const forger = await startRelay(
      {forge: true},
      Array.from({length: 60}, (_, i) => author.sign({content: `${i}`})),
    )
    const pool = startPool()
    await pool.ask(forger.url, NOTES)
    await eventually(() => expect(forger.clients.size).toBe(0))
    expect(await pool.ask(forger.url, NOTES)).toBe('partial')
    expect([pool.store.size, forger.connectionCount]).toEqual([0, 1])
  })

  test('malformed, oversized and unasked-for events are dropped', async () => {
    const event = value => id => ['EVENT', id, value]
    const relay = await startRelay(
      answerWith(
        '{',
        'null',
        '[]',
        ['EVENT'],
        ['OK', {}],
        event(null),
        event({...note, tags: [null]}),
        event(author.sign({kind: 7})),
        event(author.sign({content: 'あ'.repeat(350_000)})),
        event(note),
        id => ['EOSE', id],
      ),
    )
    expect(await startPool().query([relay.url], NOTES, {wait: 20_000})).toEqual(
      {events: [note], complete: [relay.url]},
    )
  })

  test('requests stay within the limits of relays, and an empty list asks nothing', async () => {
    const relay = await startRelay({delay: 50}, [note])
    const authors = [
      ...Array.from({length: 12_000}, (_, i) =>
        i.toString(16).padStart(64, '0'),
      ),
      author.pubkey,
    ]
    const answer = await startPool().query(
      [relay.url],
      [{kinds: [1], authors}, {ids: []}],
      {wait: 20_000},
    )
    expect(answer).toEqual({events: [note], complete: [relay.url]})
    expect(
      sent(relay, 'REQ').map(([, , filter]) => filter.authors.length),
    ).toEqual([...Array(24).fill(500), 1])
    let open = 0
    const concurrent = relay.received.map(
      ([type]) => (open += type === 'REQ' ? 1 : -1),
    )
    expect(Math.max(...concurrent)).toBe(15)
  })

  test('a live request reaches a relay that was down, and fills the gap after a drop', async () => {
    const relay = await startRelay({dead: true})
    const pool = startPool(QUICK)
    const arrived = new Set()
    pool.watch([relay.url], NOTES, {
      onEvent: event => arrived.add(event.content),
    })
    await eventually(() => expect(pool.stateOf(relay.url)).toBe('waiting'))
    relay.switches.dead = false
    relay.seed([author.sign({content: '一'})])
    await eventually(() => expect([...arrived]).toEqual(['一']))
    relay.disconnect()
    relay.seed([author.sign({content: '二'})])
    await eventually(() => expect([...arrived]).toEqual(['一', '二']))
  })

  test('a socket that goes silent is replaced', async () => {
    const relay = await startRelay()
    const pool = startPool({
      timing: {answer: 500, heartbeat: 200, firstRetry: 50},
    })
    pool.watch([relay.url], NOTES, {})
    await eventually(async () =>
      expect(await pool.ask(relay.url, NOTES)).toBe('complete'),
    )
    const before = relay.connectionCount
    relay.switches.silent = true
    await eventually(() =>
      expect(relay.connectionCount).toBeGreaterThan(before),
    )
  })
})

describe('AUTH', () => {
  const signAuth = async (relay, challenge) =>
    author.sign(authTemplate(relay, challenge))

  test('is sent only when a relay demands it, and the request and the event go again', async () => {
    const [open, members] = [
      await startRelay(),
      await startRelay({requireAuth: true}, [note]),
    ]
    const answer = await startPool({signAuth}).query(
      [open.url, members.url],
      NOTES,
      {wait: 20_000},
    )
    expect(answer.events).toEqual([note])
    expect(
      await startPool({signAuth}).publish(author.sign({}), [members.url]),
    ).toEqual({accepted: true})
    expect([sent(open, 'AUTH').length, sent(members, 'AUTH').length]).toEqual([
      0, 2,
    ])
  })

  test('that cannot be signed ends the request as partial', async () => {
    const members = await startRelay({requireAuth: true}, [note])
    expect(
      await startPool({signAuth: async () => undefined}).ask(
        members.url,
        NOTES,
      ),
    ).toBe('partial')
  })
})

describe('publishing', () => {
  test('succeeds on the first OK beside dead and silent relays, and keeps sending', async () => {
    const relays = [
      await startRelay({dead: true}),
      await startRelay({silent: true}),
      await startRelay({delay: 400}),
      await startRelay(),
    ]
    const pool = startPool({timing: {answer: 120_000}})
    expect(
      await pool.publish(
        note,
        relays.map(relay => relay.url),
      ),
    ).toEqual({accepted: true})
    await eventually(() => expect(pool.store.seenOn(note.id)).toHaveLength(2))
  })

  test('gives each reason when no relay accepts, and stores nothing', async () => {
    const relays = [
      await startRelay({refuse: 'blocked: no'}),
      await startRelay({silent: true}),
    ]
    const pool = startPool(QUICK)
    const {verdicts} = await pool.publish(
      note,
      relays.map(relay => relay.url),
    )
    expect(verdicts).toMatchObject([
      {status: 'refused', reason: 'blocked: no'},
      {status: 'unanswered'},
    ])
    expect([sent(relays[0], 'EVENT').length, pool.store.size]).toEqual([1, 0])
  })

  test('backs off and tries again when rate-limited, and takes a duplicate as success', async () => {
    const relay = await startRelay({refuse: 'rate-limited: slow down'})
    const receipt = startPool({timing: {firstRetry: 50}}).publish(note, [
      relay.url,
    ])
    await eventually(() =>
      expect(sent(relay, 'EVENT').length).toBeGreaterThan(1),
    )
    relay.switches.refuse = 'ERROR: duplicate: have it'
    expect(await receipt).toEqual({accepted: true})
  })
})
