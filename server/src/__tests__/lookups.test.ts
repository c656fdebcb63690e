import assert from 'node:assert/strict'
import {test} from 'node:test'

import {summarise} from '../pageSummary.ts'
import {identify, preview, startBackend} from './support.ts'

const page = (body, contentType = 'text/html') => ({
  url: 'https://site.test/blog/post',
  contentType,
  body: Buffer.from(body),
})
const read = (...args) => summarise(page(...args))

test('Open Graph comes first, then the title', () => {
  const plain =
    '<title>\n 題 &amp; <b>名\n</title><meta name="Description" content="説明">'
  const graph =
    '<meta property="og:title" content="見出し"><meta property="og:description" content="概要">'
  assert.deepEqual(read(plain + graph), {
    title: '見出し',
    description: '概要',
    image: '',
  })
  assert.deepEqual(read(`<meta property="og:title" content=" ">${plain}`), {
    title: '題 & <b>名',
    description: '説明',
    image: '',
  })
  assert.equal(read('<svg><title>icon</title></svg>'), undefined)
  assert.equal(read('<title>a</title>', 'application/pdf'), undefined)
  assert.equal(
    read(`<title>${'𠮷'.repeat(999)}</title>`).title,
    `${'𠮷'.repeat(200)}…`,
  )
})

test('image addresses are resolved, and only http(s) ones are passed on', () => {
  const image = (url, before = '') =>
    read(`${before}<title>a</title><meta property="og:image" content="${url}">`)
      .image
  assert.equal(
    image('a.png?w=1&amp;h=2'),
    'https://site.test/blog/a.png?w=1&h=2',
  )
  assert.equal(image('//cdn.test/a.png'), 'https://cdn.test/a.png')
  assert.equal(image('a.png', '<base href="/b/">'), 'https://site.test/b/a.png')
  for (const url of ['', 'javascript:alert(1)', 'data:image/png,a'])
    assert.equal(image(url), '')
})

test('Shift_JIS and EUC-JP are read, declared in the header or in the page', () => {
  const SPELLINGS = {
    Shift_JIS: '93fa967b8cea955c',
    'EUC-JP': 'c6fccbdcb8ecc9bd',
    'utf-8': 'e697a5e69cace8aa9ee8a1a8',
  }
  for (const [charset, hex] of Object.entries(SPELLINGS)) {
    const after = head =>
      Buffer.concat([
        Buffer.from(`${head}<title>`),
        Buffer.from(hex, 'hex'),
        Buffer.from('</title>'),
      ])
    const titles = [
      read(after(''), `text/html; charset=${charset}`),
      read(after(`<!--${' '.repeat(3000)}--><meta charset="${charset}">`)),
      read(
        after(
          `<meta http-equiv="Content-Type" content="text/html; charset=${charset}">`,
        ),
      ),
    ].map(({title}) => title)
    assert.deepEqual(titles, ['日本語表', '日本語表', '日本語表'])
  }
})

test('a megabyte of awkward markup does not hold the server up', () => {
  const attributes = Array.from({length: 140_000}, (_, i) => `a${i}`).join(' ')
  for (const markup of [
    '<div>'.repeat(200_000),
    '<svg/>'.repeat(170_000),
    '<b>'.repeat(250) + '</i>'.repeat(250_000),
    '<title>a</title>'.repeat(60_000),
    `<p ${attributes}>`,
  ]) {
    const before = process.cpuUsage()
    assert.equal(read(`<title>題</title>${markup}`).title, '題')
    assert.ok(process.cpuUsage(before).user < 3e6, markup.slice(0, 20))
  }
})

test('a link is fetched once for all readers, and a bad one never', async t => {
  const fetchPage = t.mock.fn(async () => page('<title>題</title>'))
  const {url} = await startBackend(t, {fetchPage})
  const answers = await Promise.all(
    ['', '', '#part'].map(end => preview(url, `https://site.test/${end}`)),
  )
  assert.deepEqual(
    answers.map(({body}) => body.title),
    ['題', '題', '題'],
  )
  for (const link of [
    '',
    'file:///a',
    'data:text/html,a',
    'https://me:pw@site.test/',
  ])
    assert.equal((await preview(url, link)).status, 400)
  assert.equal(fetchPage.mock.callCount(), 1)
})

test('look-ups are rate limited', async t => {
  const {url} = await startBackend(t, {env: {LOOKUPS_PER_MINUTE: '1'}})
  assert.equal((await preview(url, 'https://site.test/')).status, 404)
  assert.equal((await identify(url, 'a', 'site.test')).status, 429)
})

test('an identifier is asked of its own domain without redirects, and gives hex only', async t => {
  const pubkey = 'ab'.repeat(32)
  const names = {Alice: pubkey.toUpperCase(), bob: 'npub1bob', carol: 7}
  const fetchPage = t.mock.fn(async () =>
    page(`\ufeff${JSON.stringify({names})}`),
  )
  const {url} = await startBackend(t, {fetchPage})
  assert.deepEqual((await identify(url, 'ALICE', '例え.test')).body, {pubkey})
  const [asked, {redirect}] = fetchPage.mock.calls[0].arguments
  assert.deepEqual(
    [asked.href, redirect],
    ['https://xn--r8jz45g.test/.well-known/nostr.json?name=alice', 'error'],
  )
  for (const name of ['bob', 'carol', 'dave', '__proto__'])
    assert.equal((await identify(url, name, 'site.test')).status, 404)

  fetchPage.mock.resetCalls()
  for (const domain of [
    'site.test/mine?',
    'a@site.test',
    'site.test:81',
    'localhost',
    '10.0.0.1',
    '',
  ])
    assert.equal((await identify(url, 'alice', domain)).status, 404)
  assert.equal(fetchPage.mock.callCount(), 0)
})
