import assert from 'node:assert/strict'
import {connect, isIP} from 'node:net'
import {test} from 'node:test'
import {promisify} from 'node:util'
import {gzipSync} from 'node:zlib'

import {MockAgent, setGlobalDispatcher} from 'undici'

import {createPageFetcher, internet} from '../outbound.ts'
import {MB, startHttp} from './support.ts'

// Should the fetcher ever lose its own dispatcher, the default one goes nowhere.
const nowhere = new MockAgent()
nowhere.disableNetConnect()
setGlobalDispatcher(nowhere)

const PUBLIC = '93.184.216.34'

/** A fetcher whose every connection ends at the test's own server, whatever address the guard lets through. */
async function start(t, handler, resolve = _hostname => [PUBLIC]) {
  const {port} = await startHttp(t, handler)
  const dialled = []
  const fetchPage = createPageFetcher({
    resolve: async hostname =>
      resolve(hostname).map(address => ({address, family: isIP(address)})),
    dial(addresses, _target, done) {
      dialled.push(...addresses.map(({address}) => address))
      const socket = connect(port, '127.0.0.1', () => done(null, socket))
    },
  })
  const get = (url, redirect = 'follow') =>
    fetchPage(new URL(url), {accept: '*/*', redirect})
  return {get, dialled}
}

const ok = (_request, response) => response.end('ok')
const refusedAs = reason => error => reason.test(error.cause.message)
const redirecting = (request, response) => {
  const to = new URL(request.url, 'http://site.test').searchParams.get('to')
  response.writeHead(to ? 302 : 200, to ? {location: to} : {}).end('ok')
}

const NOT_PUBLIC = [
  ...['0.0.0.0', '127.0.0.1', '10.0.0.1', '172.16.0.1', '192.168.0.1'],
  ...[
    '169.254.1.1',
    '100.64.0.1',
    '198.18.0.1',
    '224.0.0.1',
    '255.255.255.255',
  ],
  ...['::', '::1', 'fe80::1', 'fd00::1', 'fec0::1', 'ff02::1', '::7f00:1'],
  ...[
    '::ffff:127.0.0.1',
    '::ffff:a00:1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
    '2001::1',
  ],
]

test('public addresses are reached on ports 80 and 443', async t => {
  const {get, dialled} = await start(t, ok, () => [PUBLIC, '2606:2800::1'])
  for (const url of [
    'http://site.test',
    'https://site.test',
    'http://site.test:443',
  ])
    assert.equal(String((await get(url)).body), 'ok')
  assert.deepEqual(new Set(dialled), new Set([PUBLIC, '2606:2800::1']))
})

test('no other address is dialled, whether written out, resolved or mixed with a public one', async t => {
  for (const address of NOT_PUBLIC) {
    const {get, dialled} = await start(t, ok, hostname =>
      hostname === 'mixed.test' ? [PUBLIC, address] : [address],
    )
    const literal = isIP(address) === 6 ? `[${address}]` : address
    for (const host of [literal, 'site.test', 'mixed.test'])
      await assert.rejects(get(`http://${host}/`), refusedAs(/public/), address)
    assert.deepEqual(dialled, [])
  }
})

test('other spellings of an address, and other ports, are refused', async t => {
  const {get, dialled} = await start(t, ok)
  for (const host of [
    '2130706433',
    '0x7f.1',
    '0177.0.0.1',
    '１２７．０．０．１',
  ])
    await assert.rejects(get(`http://${host}/`), refusedAs(/public/))
  await assert.rejects(get('http://site.test:8080/'), refusedAs(/port/))
  assert.deepEqual(dialled, [])
})

test('every redirect is checked again', async t => {
  const {get, dialled} = await start(t, redirecting, hostname => [
    hostname === 'inside.test' ? '10.0.0.1' : PUBLIC,
  ])
  const via = (to, redirect?) => get(`http://site.test/?to=${to}`, redirect)
  assert.equal((await via('http://next.test/a')).url, 'http://next.test/a')
  await assert.rejects(via('http://inside.test/'), refusedAs(/public/))
  await assert.rejects(via('http://[::1]/'), refusedAs(/public/))
  await assert.rejects(via('http://next.test:8080/'), refusedAs(/port/))
  await assert.rejects(via('data:text/html,a'))
  await assert.rejects(
    via('http://next.test/a', 'error'),
    refusedAs(/redirect/),
  )
  assert.deepEqual(new Set(dialled), new Set([PUBLIC]))
})

test('a name that turns private is refused on the next connection', async t => {
  const answers = [PUBLIC, '127.0.0.1']
  const {get, dialled} = await start(
    t,
    (_request, response) => response.setHeader('connection', 'close').end(),
    () => answers.splice(0, 1),
  )
  await get('http://site.test/')
  await assert.rejects(get('http://site.test/'), refusedAs(/public/))
  assert.deepEqual(dialled, [PUBLIC])
})

test('the real socket goes to the address it is given', async t => {
  const {port} = await startHttp(t, ok)
  // A socket that asked DNS itself would leave this entry unread.
  let read = false
  const checked = {
    get address() {
      read = true
      return '127.0.0.1'
    },
    family: 4,
  }
  const target = {hostname: 'localhost', protocol: 'http:', port: String(port)}
  const socket = await promisify(internet.dial)([checked], target)
  assert.deepEqual([read, socket.remotePort], [true, port])
  socket.destroy()
})

test('reading stops at 1 MB, counted after decompression', async t => {
  const packed = gzipSync(Buffer.alloc(20 * MB))
  const {get} = await start(t, (request, response) => {
    if (request.url === '/open') response.write(Buffer.alloc(2 * MB))
    else response.setHeader('content-encoding', 'gzip').end(packed)
  })
  for (const path of ['/open', '/packed'])
    assert.equal((await get(`http://site.test${path}`)).body.length, MB)
})

test(
  'a silent or stalling site is given up, and an error page is no page',
  {timeout: 15_000},
  async t => {
    const {get} = await start(t, ({url}, response) => {
      if (url === '/stalling') response.write('<title>')
      if (url === '/gone') response.writeHead(404).end('<title>404</title>')
    })
    await Promise.all([
      assert.rejects(get('http://site.test/silent'), {name: 'TimeoutError'}),
      assert.rejects(get('http://site.test/stalling'), {name: 'TimeoutError'}),
      assert.rejects(get('http://site.test/gone'), /404/),
    ])
  },
)
