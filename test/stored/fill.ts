import {storeAccount} from '#/keys/keyStore'
import {beginNewKey, putNewKeyAside} from '#/keys/newKey'
import {eventCode} from '#/nostr/codes'
import {reactionTemplate} from '#/nostr/reaction'
import {labelAccount, switchAccount} from '#/state/accounts'
import {setFavouriteChannel} from '#/state/channels'
import {openDesk} from '#/state/drafts/open'
import {setJournalMember, setJournalMonth} from '#/state/journal'
import {saveProfile, setFollowing, setMuted} from '#/state/lists'
import {closeRelayOffer} from '#/state/lists/relayChoice'
import {setFollowsOnly} from '#/state/notifications'
import {ReadMarks} from '#/state/notifications/marks'
import {publish} from '#/state/publish'
import {savePosition} from '#/state/reading'
import {rememberEmoji} from '#/state/recentEmoji'
import {relayRecord} from '#/state/relays'
import {closeSession, useSessionStore} from '#/state/session'
import {changeSettings} from '#/state/settings'
import {READER} from '#/state/storage/records'
import {saveUnsent} from '#/state/unsent'
import {person} from '#sandbox/person'
import {diskImage} from '#test/faultyDisk'
import {prepareDevice, startRelay, startSession} from '#test/world'

export const [first, second, friend, pest] = [
  'stored first',
  'stored second',
  'stored friend',
  'stored pest',
].map(person)

const created_at = 1_790_000_000
export const note = first.sign({content: '最初の投稿', created_at})
export const like = friend.sign({...reactionTemplate(note, '+'), created_at})
export const likeNotice = {id: like.id, at: created_at}
export const CHANNEL = 'c'.repeat(64)
export const ARTICLE = `30023:${friend.pubkey}:diary`
export const UNSENT = {
  text: '書きかけ :neko:',
  quotes: [eventCode(note)],
  images: [
    {
      uri: 'file:///photo.jpg',
      uploaded: {url: 'https://media.example/a.jpg', width: 4, height: 3},
    },
  ],
  emoji: [{shortcode: 'neko', url: 'https://media.example/neko.png'}],
}
export const CANDIDATE = {
  url: 'wss://relay.example',
  purpose: 'search',
  state: 'candidate',
  read: true,
  write: false,
  enabled: false,
}

const sent = async saving => (await saving).sending
const word = value => ({type: 'word', value})

async function write(session, title, body) {
  const desk = await openDesk(session)
  desk.change({...desk.opened, title, body})
  await desk.flush()
  return desk
}

/** Uses the app as a reader and as two accounts, until it has stored one of everything. */
export async function fillDevice() {
  const relay = await startRelay({}, [
    first.sign({kind: 3, tags: [['p', pest.pubkey]], created_at}),
    first.sign({kind: 10000, created_at}),
    first.sign({kind: 0, content: '{"name":"first"}', created_at}),
  ])
  await prepareDevice({relays: [relay]})
  await setMuted(await startSession(), word('宣伝'), true)

  await prepareDevice({relays: [relay], people: [first, second]})
  await storeAccount(second.secret, 'created')
  await relayRecord.update(READER, relays => [...relays, CANDIDATE])
  await startSession()
  await labelAccount(second.pubkey, '仕事用')
  await switchAccount(second.pubkey)
  const other = useSessionStore.getState().session
  await sent(saveProfile(other, {displayName: '二番目'}))
  await saveUnsent(other, note.id, {...UNSENT, text: '返信の途中'})

  await switchAccount(first.pubkey)
  const {session} = useSessionStore.getState()
  await sent(setFollowing(session, friend.pubkey, true))
  await sent(setMuted(session, word('ネタバレ'), true))
  await (await write(session, 'リレーの下書き', '一稿')).saveDraft()
  await write(session, '端末の下書き', '| 表 |\n|---|\n| 𠮷 |\n')
  await saveUnsent(session, 'new', UNSENT)

  relay.switches.refuse = 'blocked: not today'
  await (
    await publish(session, {kind: 1, content: '未送信', tags: []})
  ).delivered
  await sent(setMuted(session, {type: 'user', value: pest.pubkey}, true))
  await sent(setFollowing(session, pest.pubkey, false))
  await sent(saveProfile(session, {about: '未送信の自己紹介'}))

  await new ReadMarks(first.pubkey, 0).add([likeNotice])
  await setFollowsOnly(session, true)
  await closeRelayOffer(session)
  await setFavouriteChannel(session, CHANNEL, true)
  await setJournalMember(session, friend.pubkey, true)
  await setJournalMonth(session, '2026-09')
  savePosition(first.pubkey, ARTICLE, {index: 12, offset: 34})
  await rememberEmoji(first.pubkey, '🎉')
  await changeSettings({textSize: 'l', appearance: 'dark', linkPreviews: false})
  await beginNewKey()
  await putNewKeyAside(true)
  session.pool.store.add(note)
  session.cache.remember('lists', 'home', [note.id])
  await closeSession()
  await relay.stop()
  return diskImage()
}
