import {noteTemplate} from '#/nostr/note'

import {expect, shown} from './fixtures'

export const ago = minutes => Math.floor(Date.now() / 1000) - minutes * 60

export const sign = (who, text, minutesAgo, parts?) =>
  who.sign({...noteTemplate(text, parts), created_at: ago(minutesAgo)})

export const named = (who, name) =>
  who.sign({kind: 0, content: JSON.stringify({name})})

export const row = (page, text) => shown(page, 'post').filter({hasText: text})

/** The last event of this kind that the app sent, once there is one. */
export async function published(site, kind) {
  const last = () => site.relays[0].published.findLast(e => e.kind === kind)
  await expect.poll(last).toBeDefined()
  return last()
}
