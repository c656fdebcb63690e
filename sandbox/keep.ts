import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs'
import path from 'node:path'

import {parseJson} from '#/lib/text'
import {nowSeconds} from '#/lib/time'
import {readEvent} from '#/nostr/event'

import {seedSample} from './sample'
import type {Site} from './site'

/**
 * Seeds the sample and keeps what is posted across restarts. Once something
 * is posted the sample's dates are fixed, so that replies keep their parents.
 */
export function seedAndKeep(site: Site, directory: string): void {
  mkdirSync(directory, {recursive: true})
  const epochFile = path.join(directory, 'epoch')
  const epoch = existsSync(epochFile)
    ? Number(readFileSync(epochFile, 'utf8'))
    : nowSeconds()
  seedSample(site, epoch)
  site.relays.forEach((relay, i) => {
    const log = path.join(directory, `relay-${i}.jsonl`)
    const lines = existsSync(log) ? readFileSync(log, 'utf8').split('\n') : []
    relay.seed(lines.flatMap(line => readEvent(parseJson(line)) ?? []))
    relay.onAccepted = event => {
      writeFileSync(epochFile, String(epoch))
      appendFileSync(log, `\n${JSON.stringify(event)}`)
    }
  })
}
