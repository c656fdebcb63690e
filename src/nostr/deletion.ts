import {unique} from '#/lib/collections'

import {addressOf, type NostrEvent, type Template} from './event'
import {Kind} from './kinds'

export const isDeletion = (event: NostrEvent): boolean =>
  event.kind === Kind.Deletion

export function deletionTemplate(
  events: readonly NostrEvent[],
  now: number,
): Template {
  return {
    kind: Kind.Deletion,
    content: '',
    // An address is deleted only up to the request's own date.
    created_at: Math.max(now, ...events.map(event => event.created_at)),
    tags: [
      ...events.map(event => ['e', event.id]),
      ...unique(events.flatMap(event => addressOf(event) ?? [])).map(a => [
        'a',
        a,
      ]),
      ...unique(events.map(event => event.kind)).map(k => ['k', String(k)]),
    ],
  }
}

/** Whether a request that names the event's id or address takes effect on it. */
export function deletes(request: NostrEvent, event: NostrEvent): boolean {
  if (request.pubkey !== event.pubkey || isDeletion(event)) return false
  const address = addressOf(event)
  return request.tags.some(([name, value]) =>
    name === 'e'
      ? value === event.id
      : name === 'a' &&
        address !== undefined &&
        value === address &&
        event.created_at <= request.created_at,
  )
}
