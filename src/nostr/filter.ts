import type {Filter} from 'nostr-tools/filter'

import {chunk} from '#/lib/collections'
import {byteLength} from '#/lib/text'

import type {NostrEvent} from './event'

export type {Filter}

/** The largest request that common relays accept. */
const VALUES_PER_REQUEST = 500
const TAG_VALUES_PER_FILTER = 200
const FILTERS_PER_REQUEST = 10

/** strfry refuses a whole request for one longer tag value, so such a value travels alone. */
const LONGEST_VALUE_BYTES = 255

const isOverlong = (value: string | number) =>
  typeof value === 'string' &&
  value.length * 3 > LONGEST_VALUE_BYTES &&
  byteLength(value) > LONGEST_VALUE_BYTES

const listsOf = (filter: Filter) =>
  Object.entries<unknown>(filter).filter(
    (entry): entry is [string, (string | number)[]] => Array.isArray(entry[1]),
  )

/** Like nostr-tools' `matchFilters`, but as quick for 500 authors as for one. */
export function compileFilters(
  filters: readonly Filter[],
): (event: NostrEvent) => boolean {
  const tests = filters.map(filter => {
    const {since = 0, until = Infinity} = filter
    const conditions = listsOf(filter).map(([field, list]) => {
      const values = new Set<unknown>(list)
      const name = field.slice(1)
      if (field === 'ids') return (e: NostrEvent) => values.has(e.id)
      if (field === 'kinds') return (e: NostrEvent) => values.has(e.kind)
      if (field === 'authors') return (e: NostrEvent) => values.has(e.pubkey)
      return (e: NostrEvent) =>
        e.tags.some(tag => tag[0] === name && values.has(tag[1]))
    })
    return (event: NostrEvent) =>
      event.created_at >= since &&
      event.created_at <= until &&
      conditions.every(holds => holds(event))
  })
  return event => tests.some(test => test(event))
}

/**
 * Cuts a filter into ones that relays accept. A filter with an empty list
 * gives none: it matches nothing, yet some relays would answer with everything.
 */
export function splitFilter(filter: Filter): Filter[] {
  return listsOf(filter).reduce<Filter[]>(
    (parts, [field, list]) => {
      const size = field[0] === '#' ? TAG_VALUES_PER_FILTER : VALUES_PER_REQUEST
      const usual = list.filter(value => !isOverlong(value))
      const lists = [
        ...chunk(usual, size),
        ...chunk(list.filter(isOverlong), 1),
      ]
      return parts.flatMap(part =>
        lists.map(values => ({...part, [field]: values})),
      )
    },
    [filter],
  )
}

/** Packs filters into as few requests as relays accept. */
export function packRequests(filters: readonly Filter[]): Filter[][] {
  const requests: Filter[][] = []
  const alone: Filter[][] = []
  let room = 0
  for (const filter of filters.flatMap(splitFilter)) {
    if (listsOf(filter).some(([, list]) => list.some(isOverlong))) {
      alone.push([filter])
      continue
    }
    const size = listsOf(filter).reduce(
      (sum, [field, list]) => (field === 'kinds' ? sum : sum + list.length),
      0,
    )
    const last = requests.at(-1)
    if (last && last.length < FILTERS_PER_REQUEST && size <= room) {
      last.push(filter)
      room -= size
    } else {
      requests.push([filter])
      room = VALUES_PER_REQUEST - size
    }
  }
  return [...requests, ...alone]
}
