import fs from 'node:fs'
import path from 'node:path'

import {renderHook} from '@testing-library/react-native'

import {findNewKey, readNewKey} from '#/keys/newKey'
import {readFollows} from '#/nostr/follows'
import {profileTexts} from '#/nostr/profile'
import {draftSchema} from '#/screens/Posts/useUnsent'
import {diskImage, restoreDisk} from '#test/faultyDisk'
import {
  ARTICLE,
  CANDIDATE,
  CHANNEL,
  fillDevice,
  first,
  friend,
  likeNotice,
  note,
  pest,
  second,
  UNSENT,
} from '#test/stored/fill'
import {eventually, startSession} from '#test/world'

import {useAccounts} from '../accounts'
import {useFavouriteChannels} from '../channels'
import {readDraft} from '../drafts/open'
import {draftCopies, listDrafts, localDrafts} from '../drafts/tables'
import {useJournal} from '../journal'
import {isUnsent} from '../lists/journal'
import {journalOf} from '../lists/journalStore'
import {mutesOf, ownList} from '../lists/view'
import {useFollowsOnly} from '../notifications'
import {ReadMarks} from '../notifications/marks'
import {useOnline} from '../online'
import {earlierTable} from '../ownLists'
import {pendingTable} from '../publish'
import {getPosition} from '../reading'
import {useRecentEmoji} from '../recentEmoji'
import {relayRecord, relaysFor} from '../relays'
import {openSession} from '../session'
import {getSettings} from '../settings'
import {READER} from '../storage/records'
import {loadUnsent} from '../unsent'

/** Every table, as its module defines it, so that each row can be put to its own schema. */
jest.mock('../storage/records', () => {
  const real = jest.requireActual('../storage/records')
  const tables = new Map()
  const noting =
    define =>
    (name, schema, ...rest) => {
      tables.set(name, real.defineTable(name, schema))
      return define(name, schema, ...rest)
    }
  return {
    ...real,
    tables,
    defineTable: noting(real.defineTable),
    defineRecord: noting(real.defineRecord),
  }
})
const {tables} = jest.requireMock('../storage/records')

const SOURCE = path.join(__dirname, '../..')
const FOLDER = path.join(SOURCE, '../test/stored')
const fixtures = fs
  .readdirSync(FOLDER)
  .filter(name => name.endsWith('.json'))
  .map(name => [name, JSON.parse(fs.readFileSync(path.join(FOLDER, name)))])

const recordsOf = ({rows}) =>
  Object.keys(rows).flatMap(key => {
    const [, area, owner, name, ...id] = key.split('/')
    return area === 'record' ? [{owner, name, id: id.join('/')}] : []
  })

const {WebSocket, fetch} = globalThis
afterEach(() => void Object.assign(globalThis, {WebSocket, fetch}))

/** Starts on this disk with no network: the relay that it names has long gone. */
async function startOn(image) {
  globalThis.WebSocket = class {
    close() {}
  }
  globalThis.fetch = () => Promise.reject(new Error('Offline'))
  useOnline.setState(false, true)
  restoreDisk(image)
  return startSession()
}

async function expectWhole(image) {
  const session = await startOn(image)
  const me = first.pubkey
  for (const {owner, name, id} of recordsOf(diskImage()))
    expect([name, tables.get(name)?.get(owner, id)]).toEqual([
      name,
      expect.anything(),
    ])

  expect(getSettings()).toMatchObject({
    textSize: 'l',
    appearance: 'dark',
    linkPreviews: false,
    consentAccepted: true,
  })
  expect(session.pubkey).toBe(me)
  expect(useAccounts.getState().accounts).toMatchObject([
    {pubkey: me, label: '', origin: 'imported', hasSecret: true},
    {
      pubkey: second.pubkey,
      label: '仕事用',
      origin: 'created',
      hasSecret: true,
    },
  ])
  expect(await findNewKey()).toMatchObject({step: 'backup', putAside: true})
  expect(await readNewKey()).toMatch(/^nsec1\w{58}$/)
  expect(relaysFor(me, 'feed', 'write')).toEqual([
    expect.stringMatching(/^ws:\/\/127\.0\.0\.1:\d{4,}$/),
  ])

  expect(readFollows(ownList(session, 3))).toEqual([friend.pubkey])
  expect(earlierTable.get(me, '3').map(readFollows)).toEqual([[pest.pubkey]])
  expect(profileTexts(ownList(session, 0))).toMatchObject({
    name: 'first',
    about: '未送信の自己紹介',
  })
  await eventually(() =>
    expect(mutesOf(session)).toMatchObject({
      ready: true,
      words: ['ネタバレ'],
      users: [pest.pubkey],
    }),
  )
  for (const kind of [0, 3, 10000])
    expect(isUnsent(journalOf(me, kind))).toBe(true)
  expect(pendingTable.all(me)).toMatchObject([
    {event: {pubkey: me, content: '未送信'}, purpose: 'feed'},
  ])

  const drafts = listDrafts(localDrafts.all(me), draftCopies.all(me))
  const texts = await Promise.all(drafts.map(one => readDraft(session, one)))
  expect(texts.map(({content}) => content).sort()).toEqual([
    '| 表 |\n|---|\n| 𠮷 |\n',
    '一稿',
  ])
  expect(await loadUnsent(session, 'new', draftSchema)).toEqual(UNSENT)

  const marks = new ReadMarks(me, 0)
  expect(marks.isRead(likeNotice)).toBe(true)
  expect(marks.isRead({...likeNotice, id: note.id})).toBe(false)
  expect(getPosition(me, ARTICLE)).toMatchObject({index: 12, offset: 34})
  const {result, unmount} = await renderHook(() => [
    useFollowsOnly(),
    useFavouriteChannels(),
    useJournal(),
    useRecentEmoji(me),
  ])
  expect(result.current).toEqual([
    true,
    [CHANNEL],
    {memberPubkeys: [friend.pubkey], month: '2026-09'},
    ['🎉'],
  ])
  await unmount()
  for (const name of ['relayOfferClosed', 'listsFetched'])
    expect(tables.get(name).get(me, '')).toBe(true)

  const other = await openSession(second.pubkey)
  expect(profileTexts(ownList(other, 0)).displayName).toBe('二番目')
  expect((await loadUnsent(other, note.id, draftSchema)).text).toBe(
    '返信の途中',
  )
  expect(mutesOf(await openSession(undefined)).words).toEqual(['宣伝'])
  expect(relayRecord.get(READER)).toContainEqual(CANDIDATE)
}

test.each(fixtures)('%s opens whole', (_, image) => expectWhole(image))

test('what this release stores opens whole', async () => {
  const image = await fillDevice()
  await expectWhole(image)
  const release = process.env.NEW_FIXTURE
  if (!release) return
  const file = path.join(FOLDER, `${release}.json`)
  fs.writeFileSync(file, `${JSON.stringify(image, null, 2)}\n`, {flag: 'wx'})
})

test('every record in the source is in a fixture', () => {
  const defined = fs
    .readdirSync(SOURCE, {recursive: true})
    .filter(file => /\.tsx?$/.test(file) && !file.includes('__tests__'))
    .flatMap(file => [
      ...fs
        .readFileSync(path.join(SOURCE, file), 'utf8')
        .matchAll(/define(?:Record|Table)(?:<[^(]*>)?\(\s*'([^']+)'/g),
    ])
    .map(([, name]) => name)
  expect(defined).toEqual(expect.arrayContaining([...tables.keys()]))
  const stored = fixtures.flatMap(([, image]) => recordsOf(image))
  expect(defined.filter(name => !stored.some(r => r.name === name))).toEqual([])
})
