import assert from 'node:assert/strict'
import {spawn} from 'node:child_process'
import {once} from 'node:events'
import {readdirSync, writeFileSync} from 'node:fs'
import {createServer} from 'node:http'
import path from 'node:path'
import {test} from 'node:test'
import {setTimeout as delay} from 'node:timers/promises'

import {S3} from '@aws-sdk/client-s3'

import {listen} from '#sandbox/listen'
import {cameraPhoto, examinePhoto} from '#sandbox/photos'

import {
  call,
  download,
  noise,
  runMain,
  scratch,
  startMain,
  upload,
} from './support.ts'

const keys = {accessKey: 'test', secretKey: 'test-secret'}

/** SeaweedFS on free loopback ports, with an empty bucket. `WEED` is the path of its program. */
async function startSeaweed(t) {
  const directory = scratch()
  const config = path.join(directory, 's3.json')
  const identities = [
    {
      name: 'test',
      credentials: [keys],
      actions: ['Admin', 'Read', 'Write', 'List'],
    },
  ]
  writeFileSync(config, JSON.stringify({identities}))
  const flags = ['s3', 'master', 'volume', 'filer'].flatMap(part => [
    `${part}.port`,
    `${part}.port.grpc`,
  ])
  const free = await Promise.all(flags.map(() => listen(createServer())))
  await Promise.all(free.map(({stop}) => stop()))
  const weed = spawn(
    process.env.WEED ?? 'weed',
    [
      'server',
      ...['-ip=127.0.0.1', '-ip.bind=127.0.0.1', '-master.telemetry=false'],
      ...['-s3', `-s3.config=${config}`, '-s3.port.iceberg=0'],
      ...[
        `-dir=${directory}`,
        '-master.volumeSizeLimitMB=16',
        '-volume.max=32',
      ],
      ...['s3', 'filer'].map(
        part => `-${part}.localSocket=${directory}/${part}.sock`,
      ),
      ...flags.map((flag, i) => `-${flag}=${free[i].port}`),
    ],
    {cwd: directory, env: {TMPDIR: directory}, stdio: 'ignore'},
  )
  t.after(() => weed.kill('SIGKILL'))
  await once(weed, 'spawn')

  const endpoint = `http://127.0.0.1:${free[0].port}`
  const client = new S3({
    endpoint,
    region: 'us-east-1',
    forcePathStyle: true,
    defaultsMode: 'standard',
    credentials: {accessKeyId: keys.accessKey, secretAccessKey: keys.secretKey},
  })
  while (!(await client.createBucket({Bucket: 'images'}).catch(() => false))) {
    assert.equal(weed.exitCode, null, 'SeaweedFS stopped')
    await delay(500, null, {signal: t.signal})
  }
  return endpoint
}

test(
  'copies of the server share one S3 bucket and keep nothing themselves',
  {timeout: 180_000},
  async t => {
    const env = {
      S3_ENDPOINT: await startSeaweed(t),
      S3_BUCKET: 'images',
      S3_ACCESS_KEY: keys.accessKey,
      S3_SECRET_KEY: keys.secretKey,
      MEDIA_DIR: scratch(),
      MEDIA_QUOTA_MB: '1',
    }
    const [first, second] = await Promise.all([
      startMain(t, env),
      startMain(t, env),
    ])
    const {body} = await upload(first.url, await cameraPhoto(60, 80))
    const onSecond = body.url.replace(first.url, second.url)
    const {upright, hasMetadata} = await examinePhoto(await download(onSecond))
    assert.deepEqual(
      {upright, hasMetadata},
      {upright: true, hasMetadata: false},
    )

    assert.equal(
      (await upload(second.url, await noise(1100, 1000, 90))).status,
      200,
    )
    const third = await startMain(t, env)
    assert.equal(
      (await upload(third.url, await noise(1100, 1000, 90))).status,
      507,
    )

    assert.equal((await runMain(t, env, ['remove', body.url]).ended).code, 0)
    assert.equal((await call(onSecond)).status, 404)
    assert.deepEqual(readdirSync(env.MEDIA_DIR), [])

    for (const wrong of [{S3_SECRET_KEY: 'wrong'}, {S3_BUCKET: 'missing'}])
      assert.equal((await runMain(t, {...env, ...wrong}).ended).code, 1)
  },
)
