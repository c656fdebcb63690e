import {cast} from '#sandbox/sample/cast'

import {
  answeredBy,
  channelOf,
  orderChannels,
  readChannel,
  readHidden,
} from '../channel'
import {journalFilter, journalRows, monthOf, monthStart} from '../journal'
import {
  isLiveMessageIn,
  listLiveEvents,
  liveStateOf,
  readLiveEvent,
} from '../live'
import {groupStatuses, readStatus} from '../status'

// Every event here is written out from its NIP, without the app's templates.
const {hinata, mio, ren} = cast
const NOW = 1_800_000_000
const make = (who, kind, content, tags = [], created_at = NOW) =>
  who.sign({kind, content, tags, created_at})

describe('channels (NIP-28)', () => {
  const room = make(
    mio,
    40,
    '{"name":"猫","about":"話","picture":"https://a.example/p.png"}',
    [],
    10,
  )
  const root = ['e', room.id, 'wss://a.example', 'root']

  test('only the creator’s newest readable update applies', () => {
    const updates = [
      make(mio, 41, '{"name":"古い"}', [root], 20),
      make(
        mio,
        41,
        '{"name":"新しい","about":5,"picture":"file:///a"}',
        [root],
        30,
      ),
      make(mio, 41, 'broken', [root], 40),
      make(ren, 41, '{"name":"乗っ取り"}', [root], 50),
    ]
    expect(readChannel(room)).toMatchObject({
      name: '猫',
      about: '話',
      picture: 'https://a.example/p.png',
    })
    expect(readChannel(room, updates)).toEqual({
      id: room.id,
      creator: mio.pubkey,
      name: '新しい',
      about: '',
    })
  })

  test.each(['', '{', 'null', '[]', '{"name":1}', '{"name":"　"}'])(
    'content %j makes no channel',
    content => expect(readChannel(make(mio, 40, content))).toBeUndefined(),
  )

  test('a message belongs to its root, marked or not', () => {
    const first = make(ren, 42, 'a', [['e', room.id]])
    const reply = make(mio, 42, 'b', [['e', first.id, '', 'reply'], root])
    expect([first, reply].map(channelOf)).toEqual([room.id, room.id])
    expect([first, reply].map(answeredBy)).toEqual([undefined, first.id])
    expect(channelOf(make(ren, 42, 'c', [['e', 'xyz'], ['e']]))).toBeUndefined()
    const isHidden = readHidden([make(hinata, 43, '', [['e', first.id]])])
    expect([first, reply].map(isHidden)).toEqual([true, false])
  })

  test('favourites come first, then the latest activity', () => {
    const [second, third] = [20, 30].map(at =>
      make(ren, 40, '{"name":"x"}', [], at),
    )
    const all = [room, second, third, make(ren, 40, '{')]
    const said = [make(ren, 42, 'a', [root], 40)]
    expect(orderChannels(all, said, [second.id])).toEqual([
      second.id,
      room.id,
      third.id,
    ])
  })
})

describe('live events (NIP-53)', () => {
  const live = (d, ...tags) =>
    make(ren, 30311, '', [['d', d], ['title', d], ...tags])

  test('the host is the one named, and HLS is preferred', () => {
    const read = readLiveEvent(
      live(
        'a:b',
        ['streaming', 'rtmp://a.example/x'],
        ['streaming', 'https://a.example/x.m3u8'],
        ['starts', 'soon'],
        ['p', hinata.pubkey, '', 'Speaker'],
        ['p', mio.pubkey, '', 'Host'],
        ['p', 'x'],
      ),
    )
    expect(read).toMatchObject({
      streaming: 'https://a.example/x.m3u8',
      starts: undefined,
      participants: [
        {pubkey: mio.pubkey, role: 'host'},
        {pubkey: hinata.pubkey, role: 'speaker'},
      ],
    })
    const chat = make(mio, 1311, 'やあ', [
      ['a', `30311:${ren.pubkey}:a:b`, '', 'root'],
    ])
    expect(isLiveMessageIn(chat, read.address)).toBe(true)
  })

  test('a broadcast that is an hour stale has ended', () => {
    const read = readLiveEvent(live('a', ['status', 'live']))
    expect([3600, 3601].map(age => liveStateOf(read, NOW + age))).toEqual([
      'live',
      'ended',
    ])
  })

  test('plans are listed soonest first, and what has nothing to show is skipped', () => {
    const plans = [200, -50, 100].map(inSeconds =>
      live(
        String(inSeconds),
        ['status', 'planned'],
        ['starts', String(NOW + inSeconds)],
      ),
    )
    const empty = make(ren, 30311, '', [['status', 'planned'], ['title']])
    expect(
      listLiveEvents([...plans, empty], 'planned', NOW).map(l => l.title),
    ).toEqual(['100', '200', '-50'])
  })
})

describe('statuses (NIP-38)', () => {
  const status = (who, d, content, ...tags) =>
    make(who, 30315, content, [['d', d], ...tags])

  test('link and expiry are read, and an expiry that is no date is not', () => {
    const read = expiry =>
      readStatus(
        status(mio, 'music', '曲', ['r', 'spotify:x'], ['expiration', expiry]),
      )
    expect(read(String(NOW + 60))).toMatchObject({
      type: 'music',
      link: 'spotify:x',
      expiration: NOW + 60,
    })
    for (const bad of ['soon', '9'.repeat(20)])
      expect(read(bad).expiration).toBeUndefined()
  })

  test('they group by person, without cleared and unknown ones', () => {
    const [music, general] = ['music', 'general'].map(d => status(mio, d, d))
    const skipped = [
      status(ren, 'general', ''),
      status(hinata, 'presence', '{}'),
    ]
    expect(groupStatuses([music, ...skipped, general])).toEqual([
      {pubkey: mio.pubkey, events: [general, music]},
    ])
  })
})

test('the journal’s months and days are local, and leave no second out', () => {
  const local = (...date) => new Date(...date).getTime() / 1000
  expect(journalFilter([mio.pubkey], '2024-02')).toMatchObject({
    since: local(2024, 1, 1),
    until: local(2024, 1, 29, 23, 59, 59),
  })
  expect(monthOf(monthStart('2027-01', -1))).toBe('2026-12')
  const midnight = local(2024, 1, 10)
  const [a, b, c] = [1, 0, -1].map(s => make(mio, 1, 'x', [], midnight + s))
  expect(journalRows([a, b, c])).toEqual([
    {day: midnight, count: 2},
    a,
    b,
    {day: local(2024, 1, 9), count: 1},
    c,
  ])
})
