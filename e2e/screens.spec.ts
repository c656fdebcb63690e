import path from 'node:path'

import {paths} from '#/lib/routes'
import {eventCode} from '#/nostr/codes'
import {mountBackend} from '#sandbox/backend'
import {seedSample} from '#sandbox/sample'
import {cast} from '#sandbox/sample/cast'

import {audit, latinWords} from './support/audit'
import {button, expect, shown, test} from './support/fixtures'
import {expectClosed, openDrawer} from './support/inbox'

const {hinata} = cast

/** The two extremes. `ALL_LOOKS=1` tries all eight, and `SHOTS=<folder>` saves a picture of each stop. */
const LOOKS = [320, 390]
  .flatMap(width =>
    ['l', 'xs'].flatMap(size => ['dark', 'light'].map(s => [width, size, s])),
  )
  .filter((_, i) => process.env.ALL_LOOKS || i === 0 || i === 7)

/** Names that Japanese writes in Latin letters, and the example shortcode. */
const TERMS = `Kotozute Nostr npub nsec nevent naddr note ncryptsec ID URL NG QR
  Markdown CSV TSV Lightning NIP https wss JPEG MB IP neko`

/** What the sample's people wrote themselves. */
const writtenIn = events =>
  events.flatMap(({kind, content, tags}) => [
    ...([0, 40].includes(kind)
      ? Object.values(JSON.parse(content))
      : [content]),
    ...tags.filter(([name]) => ['t', 'emoji'].includes(name)).map(t => t[1]),
  ])

const tab = name => page =>
  page.getByRole('tab', {name, exact: true}).first().click()
const press = name => page => button(page, name).first().click()
const tap = testID => page => shown(page, testID).first().click()

/** For each route: its parameters, what shows once it has loaded, and further states to look at. */
function stopsFor(events) {
  const find = (kind, text = '') =>
    eventCode(
      events.find(e => e.kind === kind && JSON.stringify(e).includes(text)),
    )
  const me = {code: hinata.npub}
  const article = {code: find(30023, 'coffee-beans')}
  const badge = {code: find(30009, 'regular')}
  return {
    Home: {
      ready: 'post',
      sheets: {
        menu: tap('account-menu'),
        post: tap('post-menu'),
        repost: tap('post-repost'),
        emoji: tap('post-react'),
      },
    },
    Post: {
      code: find(1, '校正刷りの上で'),
      ready: 'seen-on',
      sheets: {
        async report(page) {
          await tap('post-menu')(page)
          await press('投稿を報告')(page)
        },
      },
    },
    Compose: {ready: 'compose-text', sheets: {quote: press('引用を追加')}},
    Profile: {...me, ready: 'post', states: {status: tab('ステータス')}},
    Following: {...me, ready: 'following-row'},
    ProfileEdit: {},
    Search: {
      states: {
        async users(page) {
          await tab('ユーザー')(page)
          await shown(page, 'search-input').fill('ひなた')
          await expect(shown(page, 'user-result').first()).toBeVisible()
        },
      },
    },
    Hashtag: {tag: 'nostr'},
    Accounts: {},
    KeyCreate: {},
    KeyImport: {},
    KeyShow: me,
    KeyExport: me,
    Articles: {ready: 'article-row'},
    ArticleEditor: {ready: 'draft-save'},
    Article: {...article, ready: 'article-title'},
    ArticleTable: {...article, number: '1', ready: 'table-viewer'},
    Channels: {ready: 'channel-row'},
    ChannelCreate: {},
    Channel: {
      code: find(40, '今日の一杯'),
      ready: 'chat-message',
      states: {about: tap('room-about')},
    },
    Live: {ready: 'live-row'},
    LiveEvent: {code: find(30311), ready: 'chat-message'},
    Status: {ready: 'status-group'},
    StatusEdit: {},
    JournalMembers: {
      ready: 'person-choice',
      states: {
        async byName(page) {
          await shown(page, 'people-search').fill('かえで')
          await page.getByRole('checkbox', {name: 'かえで'}).click()
        },
      },
    },
    Journal: {ready: 'journal-month'},
    Emoji: {ready: 'emoji-set'},
    EmojiSet: {code: find(30030), ready: 'emoji-row'},
    EmojiSetEditor: {ready: 'emoji-pair'},
    EmojiAdd: {},
    Badges: {ready: 'badge-row'},
    Badge: {...badge, ready: 'badge-holder'},
    BadgeEditor: {},
    BadgeAward: {...badge, ready: 'person-choice'},
    Settings: {},
    FooterItems: {ready: 'footer-item'},
    Mutes: {},
    Relays: {ready: 'relay-row'},
    Terms: {},
    Licences: {inEnglish: true, sheets: {text: press('kotozute')}},
  }
}

function linkTo(route, stop) {
  const link = paths[route].replace(/:(\w+)/g, (_, name) => stop[name])
  const inQuery = stop.code && !paths[route].includes(':code')
  return `/${link}${inQuery ? `?code=${stop.code}` : ''}`
}

for (const [width, textSize, colorScheme] of LOOKS) {
  const look = `${width}-${textSize}-${colorScheme}`
  test(`every screen fits, is in Japanese and is accessible: ${look}`, async ({
    app,
    page,
    site,
  }, info) => {
    test.setTimeout(300_000)
    site.settings.apiUrl = await mountBackend(site, info.outputPath())
    const events = seedSample(site)
    const stops = stopsFor(events)
    expect(Object.keys(stops).sort()).toEqual(Object.keys(paths).sort())
    const known = new Set(latinWords([TERMS, ...writtenIn(events)].join(' ')))

    async function check(name, selector = 'body', words = known) {
      await expect(page.getByRole('progressbar')).toHaveCount(0)
      await page.evaluate(() => document.fonts.ready)
      expect.soft(await audit(page, selector, words), name).toEqual([])
      if (process.env.SHOTS)
        await page.screenshot({
          path: path.join(process.env.SHOTS, look, `${name}.png`),
        })
    }

    await page.setViewportSize({width, height: width === 320 ? 568 : 844})
    await page.emulateMedia({colorScheme})
    await app.open('/', {settings: {textSize, consentAccepted: false}})
    await tap('consent-agree')(page)
    await check('Consent')
    await tap('consent-continue')(page)
    await tap('compose-open')(page)
    await expect(page.getByRole('dialog')).toBeVisible()
    await check('SignIn', '[role=dialog]')
    await app.importKey(hinata)

    await openDrawer(page)
    await expect(shown(page, 'notification-group').first()).toBeVisible()
    await check('Drawer', '[data-testid=notifications]')
    await page.keyboard.press('Escape')
    await expectClosed(page)

    for (const [route, stop] of Object.entries(stops)) {
      const link = linkTo(route, stop)
      // As the browser's Forward button would, which spares a reload.
      await page.evaluate(to => {
        history.pushState(null, '', to)
        dispatchEvent(new PopStateEvent('popstate'))
      }, link)
      if (stop.ready)
        await expect(shown(page, stop.ready).first()).toBeVisible()
      const words = stop.inEnglish ? null : known
      await check(route, 'body', words)
      await expect(page).toHaveURL(site.origin + encodeURI(link))
      for (const [name, reach] of Object.entries(stop.states ?? {})) {
        await reach(page)
        await check(`${route}-${name}`)
      }
      for (const [name, open] of Object.entries(stop.sheets ?? {})) {
        await open(page)
        await expect(page.getByRole('dialog')).toBeVisible()
        await check(`${route}-${name}`, '[role=dialog]', words)
        await page.keyboard.press('Escape')
        await expect(page.getByRole('dialog')).toHaveCount(0)
      }
    }
  })
}

test('a narrow footer shows part of a further tab, and the open one whole', async ({
  app,
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568})
  await app.open('/', {settings: {textSize: 'l'}})
  const item = name => shown(page, 'footer').getByRole('tab', {name})
  await expect(item('ステータス')).toBeInViewport({ratio: 0.4})
  await expect(item('ステータス')).not.toBeInViewport({ratio: 0.6})
  await app.visit('/emoji')
  await expect(item('絵文字')).toBeInViewport({ratio: 0.95})
})

test('tabs tighten to fit, or else show half of one more and bring the chosen one into view', async ({
  app,
  page,
}) => {
  const item = name => page.getByRole('tab', {name, exact: true})
  await app.open('/settings/relays', {as: hinata})
  await expect(item('検索')).toBeInViewport({ratio: 0.98})

  await page.setViewportSize({width: 320, height: 568})
  await app.visit('/settings')
  await page.getByRole('radio', {name: '大', exact: true}).click()
  await button(page, 'リレー').click()
  await expect(item('ライブ')).toBeInViewport({ratio: 0.45})
  await expect(item('ライブ')).not.toBeInViewport({ratio: 0.55})
  await item('ライブ').dispatchEvent('click')
  await expect(item('ステータス')).toBeInViewport({ratio: 0.9})
  await openDrawer(page)
  await expect(item('リアクション')).toBeInViewport({ratio: 0.98})
})

test('a sheet closes when its grip is pulled down, and not when it is nudged', async ({
  app,
  page,
}) => {
  await app.open()
  await tap('account-menu')(page)
  for (const [distance, sheets] of [
    [20, 1],
    [120, 0],
  ]) {
    await shown(page, 'sheet-grip').hover()
    const {x, y} = await shown(page, 'sheet-grip').boundingBox()
    await page.mouse.down()
    await page.mouse.move(x + 100, y + distance, {steps: 4})
    await page.mouse.up()
    await expect(page.getByRole('dialog')).toHaveCount(sheets)
  }
})

test('a reader who opens a form by its link is asked to sign in before typing', async ({
  app,
  page,
}) => {
  for (const route of [
    'ChannelCreate',
    'StatusEdit',
    'EmojiAdd',
    'BadgeEditor',
  ]) {
    await app.open(linkTo(route, {}))
    await expect(button(page, 'サインイン')).toBeVisible()
    await expect(page.getByRole('textbox')).toHaveCount(0)
  }
})
