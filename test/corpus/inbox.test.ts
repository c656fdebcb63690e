import {tallyOf} from '#/nostr/notificationDigest'
import {useAccounts} from '#/state/accounts'
import {inboxOf} from '#/state/notifications/inbox'
import {relayRecord} from '#/state/relays'
import {openSession} from '#/state/session'

import {loadAll, rowsOf, setZone, summaryOf} from '../inbox'
import {eventually, startRelay} from '../world'
import {readCorpusFile} from './files'

const OWNER = '04c915daefee38317fa734444acee390a8269fe5810b2241e5e6dd343dfbecc9'

test('a real inbox reads right in Japan', async () => {
  setZone('Asia/Tokyo')
  const events = readCorpusFile('events', 'nostrdb-counts.jsonl')
    .trim()
    .split('\n')
    .map(line => JSON.parse(line))
  const {url} = await startRelay({}, events)
  await relayRecord.update(OWNER, ([relay]) => [{...relay, url}])
  useAccounts.setState({accounts: []})
  // Reading an inbox needs no secret key.
  const inbox = inboxOf(await openSession(OWNER))
  inbox.setRule(() => true)
  await loadAll(inbox)

  const post = expect.stringMatching(/^d44ad96c/)
  const once = Array(6).fill([expect.any(String), 1])
  const chips = {'+': 47, '🤙': 6, '😂': 4, '👀': 3, '💯': 3, '❤': 2}
  await eventually(() => {
    const groups = summaryOf(inbox.state.days).filter(row => row.post)
    expect(groups.filter(row => row.type === 'reaction')).toMatchObject([
      {day: '2025-10-28', post, people: 8, chips: [['+', 8]]},
      {
        day: '2025-10-27',
        post,
        people: 71,
        chips: [...Object.entries(chips), ...once],
      },
    ])
    expect(groups.filter(row => row.type === 'repost')).toMatchObject([
      {day: '2025-10-27', post, people: 2},
    ])
  })
  const counted = rowsOf(inbox)
    .filter(row => row.type === 'reaction')
    .flatMap(row => tallyOf(row).people)
  expect(events.filter(e => e.kind === 7).length - counted.length).toBe(15)
})
