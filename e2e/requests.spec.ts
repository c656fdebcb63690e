import {cast} from '#sandbox/sample/cast'

import {expect, shown, test} from './support/fixtures'
import {quickFan} from './support/inbox'

const now = Math.floor(Date.now() / 1000)

/** Posts by as many people, each with a profile and a like. */
const feed = Array.from({length: 60}, (_, i) => {
  const base = {tags: [], created_at: now - 600 - i}
  const author = quickFan(i)
  const post = author.sign({...base, kind: 1, content: `第${i}話`})
  return [
    post,
    author.sign({...base, kind: 0, content: `{"name":"住人${i}"}`}),
    cast.mio.sign({kind: 7, content: '+', tags: [['e', post.id]]}),
  ]
}).flat()

/** The account's own lists and profile, and its notifications, which no screen's size changes. */
const isAboutAccount = ([, , ...filters]) =>
  filters.every(
    filter => String(filter['#p'] ?? filter.authors) === cast.hinata.pubkey,
  )

for (const [who, as, forAccount] of [
  ['a reader', undefined, 0],
  ['an account holder', cast.hinata, 6],
]) {
  test(`the first 20 posts of ${who} take at most 6 requests a relay`, async ({
    app,
    page,
    site,
  }) => {
    await app.open('/settings', {as})
    await app.visit('/sample/emoji/niko.png')
    site.seed(feed)
    for (const relay of site.relays) relay.received.length = 0
    await app.visit('/')
    await expect(shown(page, 'post').filter({hasText: '第0話'})).toContainText(
      '住人0',
    )
    await expect(page.getByLabel(/いいね.*1件/).first()).toBeVisible()
    await page.waitForTimeout(2000)
    for (const {received} of site.relays) {
      const requests = received.filter(([type]) => type === 'REQ')
      const asked = JSON.stringify(requests)
      for (const {kind, id, pubkey} of feed.slice(0, 20 * 3))
        if (kind !== 7) expect(asked).toContain(kind === 0 ? pubkey : id)
      const own = requests.filter(isAboutAccount).length
      expect(own).toBeLessThanOrEqual(forAccount)
      expect(requests.length - own).toBeLessThanOrEqual(6)
    }
  })
}
