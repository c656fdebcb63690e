import * as nip10 from 'nostr-tools/nip10'
import * as nip18 from 'nostr-tools/nip18'
import * as nip25 from 'nostr-tools/nip25'
import * as nip27 from 'nostr-tools/nip27'
import * as nip44 from 'nostr-tools/nip44'

import {seedSample} from '#sandbox/sample'
import {cast} from '#sandbox/sample/cast'

import {
  button,
  expect,
  shown,
  shownText,
  test as base,
} from './support/fixtures'
import {startOutsideRelay} from './support/outsideRelay'
import {row} from './support/posts'

const {hinata, mio, sota} = cast

const test = base.extend({
  relay: async ({site}, use) => {
    const relay = await startOutsideRelay()
    site.settings.relays = [relay.url]
    await use(relay)
    await relay.stop()
    expect(relay.rejected).toEqual([])
  },
})

async function newest(relay, kind, holds = _event => true) {
  const find = () =>
    relay.find({kinds: [kind], authors: [hinata.pubkey]}).find(holds)
  await expect.poll(find).toBeDefined()
  return JSON.parse(JSON.stringify(find()))
}

test("on @nostr-relay/core, what we publish reads back through nostr-tools' parsers", async ({
  app,
  otherApp,
  page,
  relay,
}) => {
  const post = mio.sign({
    content: '外のリレーから',
    created_at: Math.floor(Date.now() / 1000) - 60,
  })
  const lists = [3, 10000].map(kind =>
    hinata.sign({kind, tags: [['t', 'kept']]}),
  )
  await relay.seed([post, ...lists])
  await app.open('/', {as: hinata})
  await otherApp.open('/', {as: mio})

  const target = row(page, '外のリレーから').last()
  await target.getByTestId('post-like').click()
  expect(nip25.getReactedEventPointer(await newest(relay, 7))).toMatchObject({
    id: post.id,
    author: mio.pubkey,
  })

  await target.getByTestId('post-reply').click()
  await shown(page, 'compose-text').fill(`nostr:${sota.npub} も見て`)
  await shown(page, 'compose-send').click()
  const reply = await newest(relay, 1)
  expect(nip10.parse(reply).root).toMatchObject({
    id: post.id,
    author: mio.pubkey,
  })
  expect(
    nip10
      .parse(reply)
      .profiles.map(({pubkey}) => pubkey)
      .sort(),
  ).toEqual([mio.pubkey, sota.pubkey].sort())
  expect([...nip27.parse(reply.content)][0]).toMatchObject({
    type: 'reference',
    pointer: {pubkey: sota.pubkey},
  })

  await target.getByTestId('post-repost').click()
  await shown(page, 'repost-toggle').click()
  expect(nip18.getRepostedEvent(await newest(relay, 6))).toMatchObject({
    id: post.id,
  })

  await shown(otherApp.page, 'notifications-open').click()
  await expect(shown(otherApp.page, 'notification-group')).toHaveCount(2)
  await expect(shown(otherApp.page, 'notification-item')).toContainText(
    'も見て',
  )

  await target.getByTestId('post-like').click()
  await expect.poll(() => relay.find({kinds: [7]})).toEqual([])

  await app.visit(`/profile/${mio.npub}`)
  await shown(page, 'follow-toggle').click()
  expect((await newest(relay, 3, list => list.tags.length > 1)).tags).toEqual([
    ['t', 'kept'],
    ['p', mio.pubkey],
  ])
  await button(page, 'ミュート').click()
  const {content} = await newest(relay, 10000, list => list.content)
  expect(
    JSON.parse(
      nip44.decrypt(
        content,
        nip44.getConversationKey(hinata.secret, hinata.pubkey),
      ),
    ),
  ).toEqual([['p', mio.pubkey]])
})

test('on @nostr-relay/core, drafts and articles are saved, and every tab reads the sample', async ({
  app,
  page,
  site,
  relay,
}) => {
  await relay.seed(seedSample(site))
  await app.open('/articles', {as: hinata})
  await shown(page, 'article-write').click()
  await page
    .getByRole('textbox', {name: 'タイトル', exact: true})
    .fill('外の記事')
  await page
    .getByRole('textbox', {name: '本文', exact: true})
    .fill('| 品 |\n|---|\n| 茶 |')
  await shown(page, 'draft-save').click()
  await newest(relay, 31234, draft => draft.content)
  await shown(page, 'article-publish').click()
  await expect(page.getByRole('cell')).toHaveText(['茶'])
  await newest(relay, 31234, draft => !draft.content)

  const named = (kind, tag) =>
    relay
      .find({kinds: [kind]})
      .flatMap(event =>
        event.tags.filter(([name]) => name === tag).map(([, value]) => value),
      )
  const expected = {
    '/channels': relay
      .find({kinds: [40]})
      .map(event => JSON.parse(event.content).name),
    '/live': named(30311, 'title'),
    '/status': relay
      .find({kinds: [30315]})
      .map(event => event.content)
      .filter(Boolean),
    '/emoji': named(30030, 'title'),
  }
  for (const [path, texts] of Object.entries(expected)) {
    await app.visit(path)
    await expect(
      shownText(page, new RegExp(texts.join('|'))).first(),
    ).toBeVisible()
  }
  await app.visit('/search')
  await shown(page, 'search-input').fill('全角スペース')
  await expect(row(page, '全角スペース').first()).toBeVisible()
})
