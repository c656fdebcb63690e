import {parseRelayUrl} from '#/lib/relayUrl'
import {parseJson} from '#/lib/text'

import {tagsNamed} from './event'
import {Kind} from './kinds'
import type {List, ListEdit} from './listEdit'

export type RelayUse = {url: string; read: boolean; write: boolean}

/** Some lists name hundreds of relays; a phone should not dial them all. */
const MOST_RELAYS = 20

function merge(uses: RelayUse[]): RelayUse[] {
  const merged = new Map<string, RelayUse>()
  for (const use of uses) {
    const parsed = parseRelayUrl(use.url)
    if (!('url' in parsed) || !(use.read || use.write)) continue
    const {url} = parsed
    const {read, write} = merged.get(url) ?? use
    merged.set(url, {url, read: read || use.read, write: write || use.write})
  }
  return [...merged.values()].slice(0, MOST_RELAYS)
}

export const readRelayList = (list: List): RelayUse[] =>
  merge(
    tagsNamed(list, 'r').map(([, url = '', marker]) => ({
      url,
      read: marker !== 'write',
      write: marker !== 'read',
    })),
  )

/** Older clients kept the relays as JSON in the follow list's content. */
export const readLegacyRelays = (follows: List): RelayUse[] =>
  merge(
    Object.entries<Partial<RelayUse> | null>(
      Object(parseJson(follows.content)),
    ).map(([url, use]) => ({
      url,
      read: use?.read === true,
      write: use?.write === true,
    })),
  )

/** A relay that is neither read nor written leaves the list. */
export const relayEdit = ({url, read, write}: RelayUse): ListEdit => ({
  kind: Kind.RelayList,
  entry: [read === write ? ['r', url] : ['r', url, read ? 'read' : 'write']],
  on: read || write,
})

export const searchRelayEdit = ({url, read}: RelayUse): ListEdit => ({
  kind: Kind.SearchRelays,
  entry: [['relay', url]],
  on: read,
})
