import {addMonths} from 'date-fns/addMonths'
import {format} from 'date-fns/format'
import {startOfDay} from 'date-fns/startOfDay'

import {getOrCreate} from '#/lib/collections'

import type {NostrEvent} from './event'
import type {Filter} from './filter'
import {POST_KINDS} from './thread'

/** YYYY-MM, in the device's time zone. Months compare as text. */
export type Month = string

export const monthOf = (time: number): Month => format(time * 1000, 'yyyy-MM')

/** The first second of the month, or of one some months from it. */
export function monthStart(month: Month, later = 0): number {
  const first = new Date(Number(month.slice(0, 4)), Number(month.slice(5)) - 1)
  return startOfDay(addMonths(first, later)).getTime() / 1000
}

export const journalFilter = (members: string[], month: Month): Filter => ({
  kinds: POST_KINDS,
  authors: members,
  since: monthStart(month),
  until: monthStart(month, 1) - 1,
})

export type JournalRow = NostrEvent | {day: number; count: number}

/** The posts in the order given, with a heading before each local day. */
export function journalRows(posts: readonly NostrEvent[]): JournalRow[] {
  const days = new Map<number, NostrEvent[]>()
  for (const post of posts) {
    const day = startOfDay(post.created_at * 1000).getTime() / 1000
    getOrCreate(days, day, () => []).push(post)
  }
  return [...days].flatMap(([day, ofDay]) => [
    {day, count: ofDay.length},
    ...ofDay,
  ])
}
