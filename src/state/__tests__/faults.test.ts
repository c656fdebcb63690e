import {createHash} from 'node:crypto'

import {compareEvents} from 'nostr-tools/pure'

import {createSigner} from '#/keys/signer'
import {sleep} from '#/lib/time'
import {TIMING} from '#/relay/timing'
import {person} from '#sandbox/person'
import {beforeEachWrite, diskImage, restoreDisk} from '#test/faultyDisk'
import {eventually, startRelay, startSession} from '#test/world'

import {
  importAccount,
  removeAccount,
  switchAccount,
  useAccounts,
} from '../accounts'
import {openDesk} from '../drafts/open'
import {localDrafts} from '../drafts/tables'
import {setFollowing} from '../lists'
import {showSheet, useOverlays} from '../overlays'
import {pendingTable, publish, resend} from '../publish'
import {closeSession} from '../session'
import {changeSettings} from '../settings'

const [me, second, third, friend, stranger] = [
  'me',
  'second',
  'third',
  'friend',
  'stranger',
].map(person)
const OLD_FOLLOWS = [
  ['p', friend.pubkey, 'wss://hint.example', '友だち'],
  ['unknown', 'kept'],
]
const follows = me.sign({
  kind: 3,
  tags: OLD_FOLLOWS,
  content: '{"old":{}}',
  created_at: 1_700_000_000,
})
const junk = stranger.sign({content: '洪水'})
const PATIENT = {...TIMING}
const HASTY = {page: 60, answer: 120, firstRetry: 10}

const RELAY_FAULTS = {
  healthy: () => ({}),
  dead: () => ({dead: true}),
  stalls: () => ({silent: true}),
  refuses: () => ({refuse: 'blocked: no'}),
  forges: () => ({forge: true}),
  'drops before storing': relay => ({
    intercept: ([type]) => type === 'EVENT' && (relay.disconnect(), true),
  }),
  'drops after storing': relay => ({
    intercept: ([type, event]) =>
      type === 'EVENT' && (relay.seed([event]), relay.disconnect(), true),
  }),
  flaps: relay => ({
    intercept: () =>
      relay.received.length % 3 === 0 && (relay.disconnect(), true),
  }),
  floods: () => ({
    intercept([, id], reply) {
      for (let i = 0; i < 50; i++)
        reply(i % 2 ? ['EVENT', id, junk] : '[broken')
    },
  }),
}

const ACCOUNT_CHANGES = {
  none: async () => {},
  switch: () => switchAccount(second.pubkey),
  import: () => importAccount(third.secret.slice()),
  remove: () => removeAccount(second.pubkey),
}

const scenarios = Array.from({length: 200}, (_, seed) => {
  const dice = [...createHash('sha256').update(`scenario ${seed}`).digest()]
  const pick = choices => choices[dice.pop() % choices.length]
  return {
    relays: [pick(Object.keys(RELAY_FAULTS)), pick(Object.keys(RELAY_FAULTS))],
    device: pick(['killed', 'killed', 'full', 'corrupt']),
    atWrite: dice.pop() % 14,
    accounts: pick(Object.keys(ACCOUNT_CHANGES)),
    changeAfterMs: pick([0, 10, 40]),
  }
})

afterEach(() => Object.assign(TIMING, PATIENT))

/** Posts, follows, drafts and changes account at once, and returns what the app confirmed before the end. */
async function liveThrough(scenario, session, relays) {
  const confirmed = new Set()
  let image
  let writes = 0
  const stop = beforeEachWrite(({adds}) => {
    const due = writes++ - scenario.atWrite
    if (scenario.device === 'full' && adds && due >= 0 && due < 4)
      throw new Error('disk is full')
    if (scenario.device !== 'killed' || due !== 0) return
    image = diskImage()
    for (const relay of relays) {
      relay.switches.dead = true
      relay.disconnect()
    }
  })
  const confirm = what => image || confirmed.add(what)

  // Offered to start a new follow list, this user says no.
  const stopDeclining = useOverlays.subscribe(
    ({sheet}) => sheet && setTimeout(() => showSheet(undefined)),
  )

  // Every action must end, one way or the other: one that did not would leave a spinner turning.
  await Promise.allSettled([
    publish(session, {kind: 1, content: '投稿', tags: []}).then(
      ({delivered}) => (confirm('post'), delivered),
    ),
    setFollowing(session, stranger.pubkey, true).then(async ({sending}) => {
      confirm('follow')
      if ((await sending).status === 'declined' && !image)
        confirmed.delete('follow')
    }),
    openDesk(session).then(async desk => {
      desk.change({...desk.opened, title: '題', body: '下書きの本文'})
      if (await desk.flush()) confirm('draft')
      await desk.saveDraft()
    }),
    sleep(scenario.changeAfterMs)
      .then(ACCOUNT_CHANGES[scenario.accounts])
      .then(() => confirm(scenario.accounts)),
  ])
  await closeSession()
  await sleep(5)
  stop()
  stopDeclining()
  return {confirmed, image: image ?? diskImage()}
}

test.each(scenarios)('nothing is lost or doubled: %j', async scenario => {
  const relays = [
    await startRelay({}, [follows]),
    await startRelay({}, [follows]),
  ]
  Object.assign(TIMING, HASTY)
  const first = await startSession({relays, people: [me, second]})
  relays.forEach((relay, i) =>
    Object.assign(relay.switches, RELAY_FAULTS[scenario.relays[i]](relay)),
  )
  const {confirmed, image} = await liveThrough(scenario, first, relays)

  if (scenario.device === 'corrupt') {
    const disposable = [
      `cache/${me.pubkey}/`,
      `record/${me.pubkey}/list/3`,
      'record/device/settings/',
    ]
    image.rows[`kotozute/${disposable[scenario.atWrite % 3]}`] = '{"v":1,"da'
  }
  restoreDisk(image)
  Object.assign(TIMING, PATIENT)
  for (const {switches} of relays)
    for (const name of Object.keys(switches)) delete switches[name]
  await startSession()

  const {accounts, dormant} = useAccounts.getState()
  const keys = [...accounts, ...dormant].map(account => account.pubkey)
  for (const pubkey of keys) await createSigner(pubkey).encrypt('still here')
  expect(keys).toContain(me.pubkey)
  if (confirmed.has('import')) expect(keys).toContain(third.pubkey)
  if (scenario.accounts !== 'remove') expect(keys).toContain(second.pubkey)
  if (confirmed.has('remove'))
    expect(JSON.stringify(diskImage())).not.toContain(second.pubkey)

  await changeSettings({consentAccepted: true})
  await switchAccount(me.pubkey)
  const session = await startSession()
  for (const pending of pendingTable.all(me.pubkey))
    expect(await resend(session, pending)).toBe(true)
  const onRelays = kind =>
    relays
      .flatMap(relay => relay.events)
      .filter(event => event.kind === kind)
      .sort(compareEvents)

  const posts = new Set(onRelays(1).map(event => event.id))
  expect(confirmed.has('post') ? [1] : [0, 1]).toContain(posts.size)
  expect(
    relays
      .flatMap(relay => relay.published)
      .filter(event => event.pubkey !== me.pubkey),
  ).toEqual([])

  if (confirmed.has('follow'))
    await eventually(() =>
      expect(onRelays(3)[0].tags).toContainEqual(['p', stranger.pubkey]),
    )
  for (const list of onRelays(3))
    expect([list.content, ...list.tags.slice(0, 2)]).toEqual([
      follows.content,
      ...OLD_FOLLOWS,
    ])

  const sealed = [
    ...localDrafts.all(me.pubkey).map(draft => draft.sealed),
    ...onRelays(31234).map(draft => draft.content),
  ]
  const drafts = await Promise.all(sealed.map(session.signer.decrypt))
  if (confirmed.has('draft')) expect(drafts.join()).toContain('下書きの本文')
})
