import {eventCode} from '#/nostr/codes'
import {deletionTemplate} from '#/nostr/deletion'
import {noteTemplate} from '#/nostr/note'
import {repostTemplate} from '#/nostr/repost'
import {startRelay} from '#sandbox/relay/server'
import {cast} from '#sandbox/sample/cast'

import {button, expect, shown, shownText, test} from './support/fixtures'
import {ago, named, published, row, sign} from './support/posts'

const {hinata, mio, ren, sota} = cast

test('a thread shows ancestors and replies of both kinds, and takes a reply', async ({
  app,
  page,
  site,
}) => {
  const root = sign(mio, '根の投稿', 60)
  const middle = sign(ren, '途中の返信', 50, {parent: root})
  const comment = sota.sign({
    kind: 1111,
    content: 'コメント形式の返信',
    created_at: ago(40),
    tags: [
      ['E', root.id],
      ['K', '1'],
      ['e', middle.id, '', ren.pubkey],
      ['k', '1'],
    ],
  })
  site.seed([
    root,
    middle,
    comment,
    named(ren, 'れん'),
    sign(mio, 'さらに返信', 30, {parent: comment}),
  ])
  await app.open('/', {as: hinata})
  await expect(row(page, '根の投稿').getByTestId('post-reply')).toHaveText('1')

  // As a screen reader or a keyboard would.
  await page.getByRole('button', {name: /^れん .*の投稿を開く/}).press('Enter')
  await expect(shown(page, 'post-detail')).toContainText('途中の返信')
  await expect(shown(page, 'post')).toHaveCount(3)
  const top = async text => (await shownText(page, text).boundingBox()).y
  const order = await Promise.all(
    ['根の投稿', '途中の返信', 'コメント形式の返信', 'さらに返信'].map(top),
  )
  expect(order).toEqual([...order].sort((a, b) => a - b))

  await shown(page, 'post-detail').getByTestId('post-reply').click()
  await expect(shown(page, 'compose-parent')).toContainText('途中の返信')
  await shown(page, 'compose-text').fill('わたしの返信')
  await shown(page, 'compose-send').click()
  await expect(row(page, 'わたしの返信')).toBeVisible()
  expect(
    (await published(site, 1)).tags
      .filter(([name]) => name === 'e')
      .map(tag => [tag[1], tag[3]]),
  ).toEqual([
    [root.id, 'root'],
    [middle.id, 'reply'],
  ])
})

test('the end of a long thread opens in view, and earlier posts load on request', async ({
  app,
  page,
  site,
}) => {
  const chain = [sign(mio, '第0段', 100)]
  for (let i = 1; i <= 20; i++)
    chain.push(sign(ren, `第${i}段`, 100 - i, {parent: chain.at(-1)}))
  site.seed(chain)
  await app.open(`/post/${eventCode(chain.at(-1))}`)
  await expect(row(page, '第19段')).toBeInViewport()
  await expect(shownText(page, '第20段')).toBeInViewport()
  await page.mouse.move(150, 300)
  await expect(async () => {
    await page.mouse.wheel(0, -3000)
    await expect(button(page, '前の投稿を表示')).toBeInViewport({timeout: 300})
  }).toPass()
  await button(page, '前の投稿を表示').click()
  await expect(async () => {
    await page.mouse.wheel(0, -3000)
    await expect(row(page, '第0段')).toBeInViewport({timeout: 300})
  }).toPass()
})

test('a comment stands under its article and is answered with a comment', async ({
  app,
  page,
  site,
}) => {
  const article = mio.sign({
    kind: 30023,
    tags: [
      ['d', 'tea'],
      ['title', 'お茶の話'],
    ],
  })
  const comment = sign(ren, 'よい記事でした', 5, {parent: article})
  site.seed([article, comment])
  await app.open(`/post/${eventCode(comment)}`, {as: hinata})
  await expect(shown(page, 'article-card')).toContainText('お茶の話')
  await shown(page, 'post-detail').getByTestId('post-reply').click()
  await shown(page, 'compose-text').fill('同感です')
  await shown(page, 'compose-send').click()
  await expect(row(page, '同感です')).toBeVisible()
  expect((await published(site, 1111)).tags[0].slice(0, 2)).toEqual([
    'A',
    `30023:${mio.pubkey}:tea`,
  ])
})

test('one post quotes two posts and an article, with a custom emoji at the caret', async ({
  app,
  page,
  site,
}) => {
  const article = mio.sign({
    kind: 30023,
    tags: [
      ['d', 'tea'],
      ['title', 'お茶の話'],
    ],
  })
  const emoji = ['emoji', 'niko', `${site.origin}/sample/emoji/niko.png`]
  site.seed([
    article,
    sign(mio, '一つ目', 20),
    sign(ren, '二つ目', 10),
    hinata.sign({kind: 10030, tags: [emoji]}),
  ])
  await app.open('/', {as: hinata})
  await row(page, '一つ目').getByTestId('post-repost').click()
  await button(page, '引用').click()
  await button(page, '引用を追加').click()
  await shown(page, 'quote-choice').filter({hasText: '二つ目'}).click()
  await button(page, '引用を追加').click()
  await shown(page, 'quote-id').fill(mio.npub)
  await button(page, '追加').click()
  await expect(page.getByRole('alert')).toContainText('nevent')
  await shown(page, 'quote-id').fill(
    ` nostr:${eventCode(article).toUpperCase()} `,
  )
  await button(page, '追加').click()
  await expect(shown(page, 'compose-quote')).toHaveCount(3)

  await shown(page, 'compose-text').fill('まとめ')
  await shown(page, 'compose-text').press('ArrowLeft')
  await button(page, '絵文字を挿入').click()
  await button(page, ':niko:').click()
  await expect(shown(page, 'compose-text')).toBeFocused()
  await page.keyboard.type('!')
  await expect(shown(page, 'compose-text')).toHaveValue('まと:niko:!め')
  await shown(page, 'compose-send').click()

  const post = row(page, 'まと')
  await expect(post.getByTestId('quote-card')).toContainText([
    '一つ目',
    '二つ目',
  ])
  await expect(post.getByTestId('article-card')).toContainText('お茶の話')
  await expect(post.getByRole('img', {name: ':niko:'}).first()).toBeVisible()
  const {tags} = await published(site, 1)
  expect(tags.filter(([name]) => name === 'q')).toHaveLength(3)
  expect(tags).toContainEqual(emoji)
})

test('near the limit an IME is left alone, Enter does not send, and the counter refuses the excess', async ({
  app,
  page,
  site,
  context,
}) => {
  await app.open('/compose', {as: hinata})
  const input = shown(page, 'compose-text')
  const full = '𠮷'.repeat(9998)
  await input.fill(full)
  await expect(shown(page, 'compose-count')).toHaveText('残り2文字')
  const ime = await context.newCDPSession(page)
  for (const text of ['と', 'とうきょ', 'とうきょう'])
    await ime.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    })
  await expect(input).toHaveValue(`${full}とうきょう`)
  await expect(shown(page, 'compose-count')).toHaveText('3文字超過')
  await expect(shown(page, 'compose-send')).toBeDisabled()
  await ime.send('Input.insertText', {text: '東京'})
  await input.press('Enter')
  await expect(input).toHaveValue(`${full}東京\n`)
  expect(site.relays[0].published).toEqual([])
  await shown(page, 'compose-send').click()
  expect((await published(site, 1)).content).toBe(`${full}東京`)
})

test('unsent text survives a restart, encrypted, until it is discarded', async ({
  app,
  page,
}) => {
  const stored = () => page.evaluate(() => JSON.stringify({...localStorage}))
  await app.open('/compose', {as: hinata})
  await shown(page, 'compose-text').fill('書きかけの内緒話')
  await expect.poll(stored).toContain('/unsent/')
  expect(await stored()).not.toContain('内緒話')
  // A tab that closes right after a key asks first, and not once that key is saved.
  const asksOnClosing = (key = '') =>
    page.evaluate(async text => {
      if (text) document.execCommand('insertText', false, text)
      await Promise.resolve()
      return !dispatchEvent(new Event('beforeunload', {cancelable: true}))
    }, key)
  expect(await asksOnClosing('。')).toBe(true)
  await expect.poll(() => asksOnClosing()).toBe(false)
  await page.reload()
  await expect(shown(page, 'compose-text')).toHaveValue('書きかけの内緒話。')
  await button(page, '戻る').click()
  await button(page, '残す').click()
  await shown(page, 'compose-open').click()
  await expect(shown(page, 'compose-text')).toHaveValue('書きかけの内緒話。')
  await button(page, '戻る').click()
  await button(page, '破棄').click()
  await shown(page, 'compose-open').click()
  await expect(shown(page, 'compose-text')).toHaveValue('')
  expect(await stored()).not.toContain('/unsent/')
})

test('a quote made while composing joins the draft, and the first composer does not send it again', async ({
  app,
  page,
  site,
}) => {
  const quoted = sign(mio, '一つ目', 5)
  site.seed([quoted, sign(ren, 'つなぎ', 1, {parent: quoted})])
  await app.open(`/compose?quote=${eventCode(quoted)}`, {as: hinata})
  await shown(page, 'compose-text').fill('まとめます')
  await shown(page, 'compose-quote').getByTestId('post-open').click()
  await row(page, 'つなぎ').getByTestId('post-repost').click()
  await button(page, '引用').click()
  await expect(shown(page, 'compose-text')).toHaveValue('まとめます')
  await expect(shown(page, 'compose-quote')).toHaveCount(2)
  await shown(page, 'compose-send').click()
  await expect(shown(page, 'post-detail')).toBeVisible()
  await button(page, '戻る').click()
  await expect(shown(page, 'compose-text')).toHaveValue('')
  await expect(shown(page, 'compose-quote')).toHaveCount(0)
})

test('refused posts wait across a restart, to be sent again or discarded', async ({
  app,
  page,
  site,
}) => {
  await app.open('/', {as: hinata})
  for (const relay of site.relays) relay.switches.refuse = 'blocked: closed'
  const pending = text => shown(page, 'pending-post').filter({hasText: text})
  for (const text of ['送る投稿', '捨てる投稿']) {
    await app.post(text)
    await expect(pending(text)).toContainText('blocked: closed')
  }
  await page.reload()
  for (const relay of site.relays) relay.switches.refuse = undefined
  await pending('捨てる投稿').getByRole('button', {name: '破棄'}).click()
  await page.getByRole('dialog').getByRole('button', {name: '破棄'}).click()
  await pending('送る投稿').getByRole('button', {name: '投稿を再送信'}).click()
  await expect(shown(page, 'post')).toContainText(['送る投稿'])
  await expect(shown(page, 'pending-post')).toHaveCount(0)
  expect(site.relays[0].events.map(event => event.content)).not.toContain(
    '捨てる投稿',
  )
})

test('the menu copies, reports, mutes and deletes, and what is muted leaves quotes and reposts too', async ({
  app,
  page,
  site,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write'])
  const noisy = sign(mio, 'うるさい投稿', 50)
  const thread = sign(ren, '長引くスレッド', 40)
  const own = sign(hinata, '消したい投稿', 5)
  site.seed([
    noisy,
    thread,
    own,
    hinata.sign({kind: 10000}),
    sign(sota, 'スレッドの続き', 30, {parent: thread}),
    sign(sota, '引用します', 70, {quotes: [eventCode(noisy)]}),
    sota.sign({...repostTemplate(noisy), created_at: ago(60)}),
  ])
  await page.setViewportSize({width: 390, height: 1200})
  await app.open('/', {as: hinata})
  const choose = async (text, item) => {
    await row(page, text).first().getByTestId('post-menu').click()
    await button(page, item).click()
  }

  await choose('長引くスレッド', 'IDをコピー')
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toMatch(/^nevent1/)

  await choose('長引くスレッド', '投稿を報告')
  await expect(page.getByRole('dialog')).toContainText('公開され')
  await button(page, 'スパム').click()
  expect((await published(site, 1984)).tags).toEqual([
    ['e', thread.id, 'spam'],
    ['p', ren.pubkey, 'spam'],
  ])

  await choose('スレッドの続き', 'スレッドをミュート')
  await expect(row(page, 'スレッド')).toHaveCount(0)

  await expect(row(page, 'うるさい投稿')).toHaveCount(3)
  await choose(/^(?!.*(引用|リポスト)).*うるさい投稿/, 'ユーザーをミュート')
  await expect(shownText(page, 'うるさい投稿')).toHaveCount(0)
  await expect(shown(page, 'repost-credit')).toHaveCount(0)
  await expect(shown(page, 'absent-card')).toContainText('ミュート中のため')

  await choose('消したい投稿', '投稿を削除')
  await button(page, '削除').click()
  await expect(row(page, '消したい投稿')).toHaveCount(0)
  expect((await published(site, 5)).tags).toContainEqual(['e', own.id])
})

test('a repost shows only a verified original, and a deleted quote says so', async ({
  app,
  page,
  site,
}) => {
  const [real, victim, gone] = ['本物の投稿', '元の文', '消えた投稿'].map(
    text => sign(mio, text, 60),
  )
  site.seed([
    named(ren, 'れん'),
    ren.sign(repostTemplate(real)),
    sota.sign(repostTemplate({...victim, content: '偽の投稿'})),
    sota.sign(noteTemplate('引用', {quotes: [eventCode(gone)]})),
  ])
  site.relays[0].seed([gone])
  site.relays[1].seed([mio.sign(deletionTemplate([gone], ago(0)))])
  await app.open()
  await expect(row(page, '本物の投稿')).toContainText('れんさんがリポスト')
  await expect(shownText(page, '投稿を取得できません')).toBeVisible()
  await expect(shownText(page, 'この投稿は削除されています')).toBeVisible()
  await expect(shownText(page, /偽の投稿|消えた投稿/)).toHaveCount(0)
})

test('a warning hides text and pictures, pictures open in the lightbox, and a long post unfolds', async ({
  app,
  page,
  site,
}) => {
  const photos = ['one', 'two'].map(n => `${site.origin}/sample/photo/${n}.png`)
  const fetched = []
  page.on('request', request => fetched.push(request.url()))
  site.seed([
    mio.sign({
      content: `犯人は執事\n${photos.join('\n')}`,
      tags: [['content-warning', 'ネタバレ']],
    }),
    sign(ren, `${'長い話\n'.repeat(40)}おしまい`, 5),
  ])
  await app.open()
  await expect(shown(page, 'content-warning')).toContainText('ネタバレ')
  await expect(page.getByText(/犯人は執事|おしまい/)).toHaveCount(0)
  expect(fetched.filter(url => photos.includes(url))).toEqual([])
  await button(page, '内容を表示').click()
  await expect(shownText(page, '犯人は執事')).toBeVisible()

  const lightbox = shown(page, 'lightbox')
  await shown(page, 'post-picture').last().click()
  await expect(lightbox.locator('img')).toHaveAttribute('src', photos[1])
  await button(page, '前の画像').click()
  await expect(lightbox).toContainText('1 / 2')
  await page.mouse.move(320, 400)
  await page.mouse.down()
  await page.mouse.move(60, 400, {steps: 10})
  await page.mouse.up()
  await expect(lightbox).toContainText('2 / 2')
  await page.mouse.dblclick(190, 400)
  await expect
    .poll(async () => (await lightbox.locator('img').boundingBox()).width)
    .toBeGreaterThan(900)
  await page.keyboard.press('Escape')
  await expect(lightbox).toHaveCount(0)

  await shown(page, 'post-unfold').click()
  await expect(shownText(page, 'おしまい')).toBeVisible()
})

test('a relay hint is dialled only when its button is tapped', async ({
  app,
  page,
}) => {
  const elsewhere = await startRelay()
  try {
    const post = sign(mio, '遠くの投稿', 5)
    elsewhere.seed([post])
    await app.open(`/post/${eventCode(post, [elsewhere.url])}`)
    await expect(shown(page, 'try-hint')).toBeVisible()
    expect(elsewhere.connectionCount).toBe(0)
    await shown(page, 'try-hint').click()
    await expect(shown(page, 'post-detail')).toContainText('遠くの投稿')
    await expect(shown(page, 'seen-on')).toHaveText(elsewhere.url)
  } finally {
    await elsewhere.stop()
  }
})

test('a reply has room beside a tall picture, is confirmed, and leaves the hint to follow someone', async ({
  app,
  page,
  site,
}) => {
  const url = `${site.origin}/sample/photo/tall.png`
  site.seed([
    mio.sign({
      content: `縦の写真 ${url}`,
      tags: [['imeta', `url ${url}`, 'dim 600x1200']],
    }),
  ])
  await app.open('/', {as: hinata})
  await shown(page, 'post-reply').click()
  await expect(shown(page, 'compose-parent')).toContainText('縦の写真')
  // A keyboard takes about the lower half.
  const {y} = await shown(page, 'compose-text').boundingBox()
  expect(y).toBeLessThan(page.viewportSize().height / 2)
  await shown(page, 'compose-text').fill('いい写真')
  await shown(page, 'compose-send').click()
  await expect(shown(page, 'toast')).toHaveText('返信しました')

  await page.getByRole('tab', {name: 'フォロー中'}).click()
  await expect(row(page, 'いい写真')).toBeVisible()
  await expect(shownText(page, 'フォローしている人がいません')).toBeVisible()
})

test('no line ends in the mark of a hashtag or a mention', async ({
  app,
  page,
  site,
}) => {
  // One of these lengths puts each mark last on its line.
  const lines = Array.from({length: 8}, (_, n) => 'あ'.repeat(12 + n))
  const text = end => lines.map(line => line + end).join('\n')
  site.seed([
    named(ren, 'れんげ'),
    sign(mio, text('＃喫茶店'), 1),
    sign(mio, text(`nostr:${ren.npub}`), 2),
  ])
  await page.setViewportSize({width: 330, height: 1200})
  await app.open()
  const links = page.getByRole('link', {name: /^(＃喫茶店|@れんげ)$/})
  await expect(links).toHaveCount(16)
  const firstLines = await links.evaluateAll(all =>
    all.map(
      link =>
        link.getClientRects()[0].width /
        parseFloat(getComputedStyle(link).fontSize),
    ),
  )
  expect(Math.min(...firstLines)).toBeGreaterThan(1.5)
})

test('people without a picture or a name differ in colour and in the end of their key', async ({
  app,
  page,
  site,
}) => {
  site.seed([sign(mio, '一人目', 1), sign(ren, '二人目', 2)])
  await page.setViewportSize({width: 320, height: 568})
  await app.open('/', {settings: {textSize: 'l'}})
  await expect(
    row(page, '一人目').getByText(mio.npub.slice(-4), {exact: true}),
  ).toBeInViewport({ratio: 0.98})
  const colorOf = avatar =>
    avatar
      .locator('div[aria-hidden]')
      .first()
      .evaluate(disc => getComputedStyle(disc).backgroundColor)
  const avatars = [
    row(page, '一人目'),
    row(page, '二人目'),
    shown(page, 'account-menu'),
  ]
  await expect
    .poll(async () => [...new Set(await Promise.all(avatars.map(colorOf)))])
    .toHaveLength(3)
})

test('after posting from far down the feed, the Home tab goes all the way up to the post', async ({
  app,
  page,
  site,
}) => {
  const posts = Array.from({length: 25}, (_, i) =>
    sign(mio, `第${i}話${'\n続き'.repeat(i % 4)}`, i + 1),
  )
  site.seed(posts)
  await app.open('/', {as: hinata})
  await expect(row(page, '第0話')).toBeVisible()
  await page.mouse.move(150, 400)
  await expect(async () => {
    await page.mouse.wheel(0, 400)
    await expect(row(page, '第15話')).toBeInViewport({timeout: 300})
  }).toPass()
  await app.post(`新しい投稿 nostr:${eventCode(posts[3])}`)
  await expect(shown(page, 'toast')).toHaveText('投稿しました')
  await shown(page, 'footer').getByRole('tab', {name: 'ホーム'}).click()
  await expect(row(page, '新しい投稿')).toBeInViewport({ratio: 0.98})
})
