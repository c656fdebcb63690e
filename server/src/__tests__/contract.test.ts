import assert from 'node:assert/strict'
import {describe, test} from 'node:test'

import {mountBackend} from '#sandbox/backend'
import {cameraPhoto} from '#sandbox/photos'
import {cast} from '#sandbox/sample/cast'
import {startSite} from '#sandbox/site'
import {mountStandIn} from '#sandbox/standIn'

import {identify, MB, padded, preview, scratch, upload} from './support.ts'

const BACKENDS = {
  'the real server': site => mountBackend(site, scratch()),
  'the stand-in': site => mountStandIn(site).url,
}

for (const [name, mount] of Object.entries(BACKENDS)) {
  describe(name, () => {
    async function start(t) {
      const site = await startSite()
      t.after(site.stop)
      return {origin: site.origin, url: await mount(site)}
    }

    test('takes a JPEG of up to 10 MB and serves it', async t => {
      const {url} = await start(t)
      const photo = await cameraPhoto(60, 80)
      const {status, headers, body} = await upload(url, padded(photo, 10 * MB))
      assert.equal(status, 200)
      assert.equal(headers.get('access-control-allow-origin'), '*')
      assert.deepEqual(Object.keys(body), ['url'])
      assert.match(body.url, /\.jpg$/)
      const image = await fetch(body.url)
      assert.equal(image.headers.get('content-type'), 'image/jpeg')
      assert.equal((await upload(url, padded(photo, 10 * MB + 1))).status, 413)
    })

    test('refuses what is no JPEG, and another field', async t => {
      const {url} = await start(t)
      assert.equal((await upload(url, '<html>')).status, 415)
      const photo = await cameraPhoto(60, 80)
      assert.equal((await upload(url, photo, {field: 'image'})).status, 400)
    })

    test('previews a page, or answers 404', async t => {
      const {url, origin} = await start(t)
      assert.deepEqual(
        (await preview(url, 'https://kotozute.example/kamakura')).body,
        {
          title: '鎌倉、朝の散歩道',
          description:
            '人の少ない早朝に、切通しから海まで歩く一時間のコースです。',
          image: `${origin}/sample/photo/kamakura.png`,
        },
      )
      for (const link of [
        'https://kotozute.example/none',
        'https://other.example/kamakura',
      ])
        assert.equal((await preview(url, link)).status, 404)
    })

    test('gives the pubkey of a name, or 404', async t => {
      const {url} = await start(t)
      assert.deepEqual((await identify(url, 'mio', 'kotozute.example')).body, {
        pubkey: cast.mio.pubkey,
      })
      for (const name of ['nobody', 'constructor'])
        assert.equal(
          (await identify(url, name, 'kotozute.example')).status,
          404,
        )
      assert.equal((await identify(url, 'mio', 'other.example')).status, 404)
    })
  })
}
