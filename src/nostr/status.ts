import {getOrCreate} from '#/lib/collections'

import {
  expiryOf,
  makeAddress,
  type NostrEvent,
  tagValue,
  type Template,
} from './event'
import type {Filter} from './filter'
import {Kind} from './kinds'

export const MAX_STATUS_LENGTH = 200

const CENTURY = 100 * 365 * 24 * 3600
const TYPES = ['general', 'music'] as const
export type StatusType = (typeof TYPES)[number]

export type Status = {
  pubkey: string
  type: StatusType
  content: string
  /** Any URI, such as `spotify:…`; not all of them can be opened. */
  link?: string
  expiration?: number
}

export const statusAddress = (
  pubkey: string,
  type: StatusType = 'general',
): string => makeAddress(Kind.Status, pubkey, type)

export const statusFilter = (authors?: string[]): Filter => ({
  kinds: [Kind.Status],
  '#d': [...TYPES],
  ...(authors && {authors}),
})

/** `undefined` for a cleared status too. Expiry is left to the visibility rule. */
export function readStatus(event: NostrEvent): Status | undefined {
  const type = TYPES.find(name => name === tagValue(event, 'd'))
  const content = event.content.trim()
  if (event.kind !== Kind.Status || !type || !content) return undefined
  const expiry = expiryOf(event)
  return {
    pubkey: event.pubkey,
    type,
    content,
    link: tagValue(event, 'r')?.trim() || undefined,
    // Some clients write milliseconds, which is as good as never and no date to show.
    expiration:
      expiry && expiry < event.created_at + CENTURY ? expiry : undefined,
  }
}

export type StatusGroup = {pubkey: string; events: NostrEvent[]}

/** A group for each person with a status, in the order given; `general` comes before `music`. */
export function groupStatuses(events: readonly NostrEvent[]): StatusGroup[] {
  const people = new Map<string, Map<StatusType, NostrEvent>>()
  for (const event of events) {
    const type = readStatus(event)?.type
    if (type)
      getOrCreate(people, event.pubkey, () => new Map()).set(type, event)
  }
  return [...people].map(([pubkey, byType]) => ({
    pubkey,
    events: TYPES.flatMap(type => byType.get(type) ?? []),
  }))
}

export type StatusInput = Pick<Status, 'content' | 'link' | 'expiration'>

/** Empty content clears the status. */
export const statusTemplate = ({
  content,
  link,
  expiration,
}: StatusInput): Template => ({
  kind: Kind.Status,
  content,
  tags: [
    ['d', 'general'],
    ...(link ? [['r', link]] : []),
    ...(expiration ? [['expiration', String(expiration)]] : []),
  ],
})
