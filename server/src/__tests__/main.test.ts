import assert from 'node:assert/strict'
import {readdirSync} from 'node:fs'
import path from 'node:path'
import {test} from 'node:test'
import {setTimeout as delay} from 'node:timers/promises'

import {cameraPhoto} from '#sandbox/photos'

import {readSettings} from '../settings.ts'
import {
  call,
  MB,
  noise,
  padded,
  runMain,
  scratch,
  startMain,
  upload,
} from './support.ts'

const photo = await cameraPhoto(60, 80)

test('bad settings stop the start, each by name', async t => {
  const {code, errors} = await runMain(t, {PORT: 'http', PUBLIC_URL: 'ftp://a'})
    .ended
  assert.equal(code, 1)
  assert.match(errors, /^PORT: .*\nPUBLIC_URL: /)
  assert.throws(() => readSettings({HOST: '0.0.0.0'}), /PUBLIC_URL/)
  assert.throws(() => readSettings({S3_BUCKET: 'a'}), /S3_ENDPOINT/)
  assert.equal(readSettings({PORT: ' '}).PORT, 8787)
})

test('the operator removes an image by its URL, and the log names nothing', async t => {
  const env = {MEDIA_DIR: scratch()}
  const {url, stop} = await startMain(t, env)
  assert.deepEqual((await call(`${url}/health`)).body, {ok: true})
  const {body} = await upload(url, photo)
  assert.equal((await runMain(t, env, ['remove', body.url]).ended).code, 0)
  assert.equal((await call(body.url)).status, 404)
  assert.equal((await runMain(t, env, ['remove', body.url]).ended).code, 1)
  assert.deepEqual(await stop(), {
    code: 0,
    output: `Listening on ${url}\n`,
    errors: '',
  })
})

test(
  'an upload in progress is finished before the server stops',
  {timeout: 60_000},
  async t => {
    const TMPDIR = scratch()
    const {url, stop} = await startMain(t, {TMPDIR})
    const incoming = () =>
      readdirSync(TMPDIR).find(name => name.startsWith('kotozute'))
    const stopping = Promise.withResolvers()
    async function* body() {
      yield Buffer.from(
        '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n',
      )
      yield photo
      while (readdirSync(path.join(TMPDIR, incoming())).length === 0)
        await delay(20, null, {signal: t.signal})
      stopping.resolve(stop())
      await delay(300)
      yield Buffer.from('\r\n--b--\r\n')
    }
    const headers = {'content-type': 'multipart/form-data; boundary=b'}
    const answer = await call(`${url}/media`, {
      method: 'POST',
      headers,
      body: body(),
      duplex: 'half',
    })
    assert.equal(answer.status, 200)
    assert.equal((await stopping.promise).code, 0)
    assert.equal(incoming(), undefined)
  },
)

const REPORT_MEMORY = `let peak = 0
  setInterval(() => (peak = Math.max(peak, process.memoryUsage.rss())), 10).unref()
  process.on('exit', () => console.log('peak', peak))`

test(
  'memory stays bounded under 50 concurrent 10 MB uploads',
  {timeout: 180_000},
  async t => {
    const bytes = new Blob([padded(await noise(1600, 1400, 100), 10 * MB)])
    async function peakUnder(count) {
      const {url, stop} = await startMain(t, {}, [
        '--import',
        `data:text/javascript,${encodeURIComponent(REPORT_MEMORY)}`,
      ])
      const answers = await Promise.all(
        Array.from({length: count}, () => upload(url, bytes)),
      )
      assert.deepEqual(
        answers.map(({status}) => status),
        Array(count).fill(200),
      )
      return Math.round(/peak (\d+)/.exec((await stop()).output)[1] / MB)
    }
    const [one, fifty] = [await peakUnder(1), await peakUnder(50)]
    t.diagnostic(`Peak memory: ${one} MB for one upload, ${fifty} MB for 50`)
    // Holding the uploads in memory would add 500 MB.
    assert.ok(fifty - one < 250)
  },
)
