import {
  appendFileSync,
  existsSync,
  mkdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs'
import path from 'node:path'

import type {Filter} from 'nostr-tools/filter'

import {parseJson} from '#/lib/text'
import {nowSeconds} from '#/lib/time'
import {type NostrEvent, readEvent} from '#/nostr/event'

import {seedSample} from './sample'
import {cast} from './sample/cast'
import {news} from './sample/inbox'
import type {Site} from './site'

const NEWS_AFTER_MS = 5000

/** Soon after Hinata first listens for notifications some arrive, so that the bell and the banner show. */
function sendNewsOnce({relays: [relay]}: Site, sample: NostrEvent[]): void {
  if (!relay) return
  relay.switches.intercept = ([type, , filter]) => {
    const {limit, '#p': people} = (filter ?? {}) as Filter
    if (type !== 'REQ' || limit !== 0 || !people?.includes(cast.hinata.pubkey))
      return
    relay.switches.intercept = undefined
    setTimeout(() => relay.seed(news(sample)), NEWS_AFTER_MS).unref()
  }
}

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
  sendNewsOnce(site, seedSample(site, epoch))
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
