import {z} from 'zod'
import {useShallow} from 'zustand/react/shallow'

import {unique} from '#/lib/collections'
import {config} from '#/lib/config'

import {defineRecord, type Owner} from './storage/records'
import {useRows} from './storage/rows'

export const PURPOSES = [
  'feed',
  'channel',
  'article',
  'live',
  'status',
  'search',
] as const
export type Purpose = (typeof PURPOSES)[number]

/** Where anything but a search may be found. */
export const CONTENT_PURPOSES = PURPOSES.filter(purpose => purpose !== 'search')

const relaySchema = z.object({
  url: z.string(),
  purpose: z.enum(PURPOSES),
  state: z.enum(['inUse', 'candidate']),
  read: z.boolean(),
  write: z.boolean(),
  enabled: z.boolean(),
})

export type RelayConfig = z.infer<typeof relaySchema>

type Choice = {
  both?: string[]
  readOnly?: string[]
  writeOnly?: string[]
  candidates: string[]
}

const JAPANESE = ['yabu.me', 'r.kojira.io', 'relay-jp.nostr.wirednet.jp']
const MORE_JAPANESE = ['nrelay-jp.c-stellar.net', 'nostr.compile-error.net']
const WORLDWIDE = ['nos.lol', 'relay.damus.io']

// Worldwide relays would swamp a Japanese feed, but some Japanese ones refuse writes from abroad.
const domestic: Choice = {
  both: JAPANESE,
  writeOnly: ['nos.lol'],
  candidates: [...MORE_JAPANESE, 'relay.damus.io'],
}
const worldwide: Choice = {
  both: ['yabu.me', ...WORLDWIDE],
  candidates: ['r.kojira.io', ...MORE_JAPANESE],
}

const CHOICES: Record<Purpose, Choice> = {
  feed: {
    ...domestic,
    candidates: [...domestic.candidates, 'directory.yabu.me', 'purplepag.es'],
  },
  channel: domestic,
  status: domestic,
  article: worldwide,
  live: worldwide,
  search: {
    readOnly: ['search.nos.today', 'nostr.wine'],
    candidates: ['cagliostr.compile-error.net'],
  },
}

export const DEFAULT_RELAYS: RelayConfig[] = PURPOSES.flatMap(purpose => {
  const base = {
    purpose,
    state: 'inUse',
    read: true,
    write: true,
    enabled: true,
  } as const
  if (config.relays.length > 0)
    return config.relays.map(url => ({...base, url}))
  const list = (
    hosts: string[] = [],
    change: Partial<RelayConfig> = {},
  ): RelayConfig[] =>
    hosts.map(host => ({...base, url: `wss://${host}`, ...change}))
  const {both, readOnly, writeOnly, candidates} = CHOICES[purpose]
  return [
    ...list(both),
    ...list(readOnly, {write: false}),
    ...list(writeOnly, {read: false}),
    ...list(candidates, {state: 'candidate', enabled: false}),
  ]
})

export const relayRecord = defineRecord(
  'relays',
  z.array(relaySchema),
  DEFAULT_RELAYS,
)

type Purposes = Purpose | readonly Purpose[]

export function relaysFor(
  owner: Owner,
  purposes: Purposes,
  use: 'read' | 'write',
): string[] {
  const wanted: readonly Purpose[] = [purposes].flat()
  const relays = relayRecord
    .get(owner)
    .filter(
      r =>
        r.state === 'inUse' &&
        r.enabled &&
        r[use] &&
        wanted.includes(r.purpose),
    )
  return unique(relays.map(relay => relay.url))
}

/** The relays that the user reads from or writes to for these purposes. */
export const chosenRelays = (
  owner: Owner,
  purposes: Purposes = PURPOSES,
): string[] =>
  unique([
    ...relaysFor(owner, purposes, 'read'),
    ...relaysFor(owner, purposes, 'write'),
  ])

export const useReadRelays = (owner: Owner, purposes: Purposes): string[] =>
  useRows(useShallow(() => relaysFor(owner, purposes, 'read')))
