import assert from 'node:assert/strict'
import {createHash} from 'node:crypto'
import {mkdirSync, readdirSync, rmSync} from 'node:fs'
import {request} from 'node:http'
import {test} from 'node:test'
import {setTimeout as delay} from 'node:timers/promises'

import sharp from 'sharp'

import {cameraPhoto, examinePhoto} from '#sandbox/photos'

import {
  call,
  download,
  MB,
  noise,
  padded,
  startBackend,
  upload,
} from './support.ts'

const photo = await cameraPhoto(60, 80)
const blank = (width, height) =>
  sharp({create: {width, height, channels: 3, background: 'white'}})

test('a photo with GPS data comes back upright and without it, named by its hash', async t => {
  const {url, media, incoming} = await startBackend(t)
  const {exif} = await sharp(photo).metadata()
  assert.ok(exif.includes(Buffer.from([0x25, 0x88])), 'it has a GPS directory')
  const {body} = await upload(
    url,
    Buffer.concat([photo, Buffer.from('hidden archive')]),
  )
  const bytes = await download(body.url)
  assert.deepEqual(await examinePhoto(bytes), {
    format: 'jpeg',
    width: 60,
    height: 80,
    upright: true,
    hasMetadata: false,
  })
  assert.ok(!bytes.includes('hidden archive'))

  const name = `${createHash('sha256').update(bytes).digest('hex')}.jpg`
  assert.equal(body.url, `${url}/media/${name}`)
  assert.equal((await upload(url, photo)).body.url, body.url)
  assert.deepEqual([readdirSync(media), readdirSync(incoming)], [[name], []])
  const {headers} = await fetch(body.url)
  assert.match(headers.get('cache-control'), /immutable/)
  assert.equal(headers.get('x-content-type-options'), 'nosniff')
})

test('only a whole JPEG of at most 50 megapixels is taken, and refusals leave no file', async t => {
  const {url, media, incoming} = await startBackend(t)
  const whole = await noise(200, 200, 80)
  for (const bytes of [
    '',
    await blank(8, 8).png().toBuffer(),
    '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>',
    Buffer.from('ffd8ffe0000000', 'hex'),
    whole.subarray(0, whole.length / 2),
    await blank(10_000, 5001).jpeg({optimiseCoding: false}).toBuffer(),
  ])
    assert.equal((await upload(url, bytes)).status, 415)
  assert.equal((await upload(url, padded(photo, 11 * MB))).status, 413)
  assert.equal(
    (await call(`${url}/media`, {method: 'POST', body: photo})).status,
    400,
  )
  assert.deepEqual([readdirSync(media), readdirSync(incoming)], [[], []])

  const largest = await blank(10_000, 5000)
    .jpeg({optimiseCoding: false})
    .toBuffer()
  const {body} = await upload(url, largest)
  assert.equal((await sharp(await download(body.url)).metadata()).width, 2048)
})

test('an upload that is cut off leaves no file', {timeout: 30_000}, async t => {
  const {url, incoming} = await startBackend(t)
  const sending = request(`${url}/media`, {
    method: 'POST',
    headers: {'content-type': 'multipart/form-data; boundary=b'},
  }).on('error', () => {})
  sending.write(
    '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
  )
  sending.write(photo)
  while (readdirSync(incoming).length === 0)
    await delay(20, null, {signal: t.signal})
  sending.destroy()
  while (readdirSync(incoming).length > 0)
    await delay(20, null, {signal: t.signal})
  assert.equal((await upload(url, photo)).status, 200)
})

test('only stored images are served', async t => {
  const {url} = await startBackend(t)
  for (const name of [`${'0'.repeat(64)}.jpg`, '..%2Fpackage.json'])
    assert.equal((await call(`${url}/media/${name}`)).status, 404)
  assert.equal((await call(`${url}/media/%ff`)).status, 400)
})

test('the quota holds under concurrent uploads and after a restart', async t => {
  const {url, media} = await startBackend(t, {env: {MEDIA_QUOTA_MB: '1'}})
  const photos = await Promise.all([1, 2, 3].map(() => noise(1100, 1000, 90)))
  const answers = await Promise.all(photos.map(bytes => upload(url, bytes)))
  const statuses = answers.map(({status}) => status)
  assert.deepEqual(statuses.toSorted(), [200, 507, 507])

  const again = await startBackend(t, {
    env: {MEDIA_QUOTA_MB: '1', MEDIA_DIR: media},
  })
  for (const [i, bytes] of photos.entries())
    assert.equal((await upload(again.url, bytes)).status, statuses[i])
})

test('the rate limit is per address, and believes only a trusted proxy', async t => {
  for (const [TRUSTED_PROXIES, second] of [
    ['0', 429],
    ['1', 200],
  ]) {
    const {url} = await startBackend(t, {
      env: {
        UPLOADS_PER_HOUR: '1',
        TRUSTED_PROXIES,
        PUBLIC_URL: 'https://media.example',
      },
    })
    const from = address =>
      upload(url, photo, {headers: {'x-forwarded-for': address}})
    assert.equal((await from('192.0.2.1')).status, 200)
    assert.equal((await from('192.0.2.2')).status, second)
    const {status, headers} = await from('192.0.2.1')
    assert.equal(status, 429)
    assert.ok(Number(headers.get('retry-after')) > 0)
  }
})

test('a failing store answers 500, logs nothing about the sender, and blocks no later upload', async t => {
  const {url, media} = await startBackend(t)
  const log = t.mock.method(console, 'error', () => {})
  rmSync(media, {recursive: true})
  assert.equal((await upload(url, photo)).status, 500)
  assert.deepEqual(
    log.mock.calls.map(({arguments: [line]}) => line),
    ['Failed to answer a request: ENOENT'],
  )
  mkdirSync(media)
  assert.equal((await upload(url, photo)).status, 200)
})
