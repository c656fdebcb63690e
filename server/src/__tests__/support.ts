import {spawn} from 'node:child_process'
import {randomBytes} from 'node:crypto'
import {once} from 'node:events'
import {mkdtempSync, rmSync} from 'node:fs'
import {createServer} from 'node:http'
import {tmpdir} from 'node:os'
import path from 'node:path'
import {text} from 'node:stream/consumers'

import sharp from 'sharp'

import {listen} from '#sandbox/listen'

import {createBackend} from '../app.ts'
import {readSettings} from '../settings.ts'

export const MB = 1024 * 1024

const root = mkdtempSync(path.join(tmpdir(), 'kotozute-test-'))
process.on('exit', () => rmSync(root, {recursive: true, force: true}))

export const scratch = () => mkdtempSync(path.join(root, 'files-'))

export async function startHttp(t, handler) {
  const {port, stop} = await listen(createServer(handler))
  t.after(stop)
  return {port, url: `http://127.0.0.1:${port}`}
}

/** The backend in this process. It has no way out unless given a `fetchPage`. */
export async function startBackend(
  t,
  {env = {}, fetchPage = () => Promise.reject(new Error('No network'))} = {},
) {
  const [media, incoming] = [scratch(), scratch()]
  const {url} = await startHttp(t, (...exchange) => backend(...exchange))
  const backend = await createBackend({
    settings: readSettings({MEDIA_DIR: media, ...env}),
    publicUrl: url,
    incomingDirectory: incoming,
    fetchPage,
  })
  return {url, media, incoming}
}

/** Runs the real command. Tests never send it a look-up, which would leave the machine. */
export function runMain(t, env, args = [], nodeArgs = []) {
  const main = path.join(import.meta.dirname, '../main.ts')
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', ...nodeArgs, main, ...args],
    {env: {PORT: '0', MEDIA_DIR: scratch(), ...env}},
  )
  t.after(() => child.kill('SIGKILL'))
  let output = ''
  child.stdout.on('data', chunk => (output += chunk))
  const ended = Promise.all([once(child, 'close'), text(child.stderr)]).then(
    ([[code], errors]) => ({code, output, errors}),
  )
  return {child, ended}
}

export async function startMain(t, env = {}, nodeArgs = []) {
  const {child, ended} = runMain(t, env, [], nodeArgs)
  const line = await Promise.race([once(child.stdout, 'data'), ended])
  if (line.errors) throw new Error(line.errors)
  return {
    url: /http:\S+/.exec(String(line))[0],
    stop: () => (child.kill('SIGTERM'), ended),
  }
}

export async function call(url, options?) {
  const response = await fetch(url, options)
  const {status, headers} = response
  return {status, headers, body: await response.json()}
}

export function upload(url, bytes, {field = 'file', ...options} = {}) {
  const body = new FormData()
  body.append(field, new Blob([bytes], {type: 'image/jpeg'}), 'photo.jpg')
  return call(`${url}/media`, {method: 'POST', body, ...options})
}

export const download = async url =>
  Buffer.from(await (await fetch(url)).arrayBuffer())

export const preview = (url, link) =>
  call(`${url}/preview?${new URLSearchParams({url: link})}`)

export const identify = (url, name, domain) =>
  call(`${url}/nip05?${new URLSearchParams({name, domain})}`)

/** Decoders ignore what follows a JPEG's end. */
export const padded = (jpeg, size) => Buffer.concat([jpeg], size)

export function noise(width, height, quality) {
  return sharp(randomBytes(width * height * 3), {
    raw: {width, height, channels: 3},
  })
    .jpeg({quality, chromaSubsampling: '4:4:4'})
    .toBuffer()
}
