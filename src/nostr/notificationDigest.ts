import {startOfDay} from 'date-fns/startOfDay'

import {getOrCreate} from '#/lib/collections'

import type {Reference} from './event'
import type {Notice, NoticeType} from './notification'
import {LIKE} from './reaction'
import {
  type Reacted,
  type ReactionCount,
  type Reactor,
  RunningTally,
  type Tally,
  tallyReactions,
} from './tally'

const MOST_READ_FIRST = ['read', 'seen', 'unread'] as const

/** `seen` is read, but only since the drawer was opened. */
export type Freshness = (typeof MOST_READ_FIRST)[number]

/** A notice that is to be shown. Reactions and reposts have the post that they are grouped under. */
export type Entry = {notice: Notice; post?: Reference; freshness: Freshness}

/** One line of the drawer: a single item, or a post's reactions or reposts of one day. */
export type Row = {
  key: string
  type: NoticeType
  post?: Reference
  /** Newest first, and never empty. */
  entries: readonly Entry[]
  headcount: number
  counts: ReactionCount[]
  at: number
  /** Where it is sorted: `at`, unless the order is being held. */
  rank: number
  unread: boolean
  /** How many of its entries are tinted as new. */
  fresh: number
  /** It had been read before those came. */
  grew: boolean
}

/** `start` is the day's first second in the device's time zone. */
export type Day = {start: number; rows: readonly Row[]}

export const dayOf = (time: number): number =>
  startOfDay(time * 1000).getTime() / 1000

/** A day can be 23 to 25 hours long, so this aims at the middle of the next. */
export const dayAfter = (start: number): number => dayOf(start + 36 * 3600)

const compareEntries = ({notice: a}: Entry, {notice: b}: Entry) =>
  b.at - a.at || (a.id < b.id ? -1 : a.id > b.id ? 1 : 0)

const compareRows = (a: Row, b: Row) =>
  b.rank - a.rank || (a.key < b.key ? -1 : a.key > b.key ? 1 : 0)

/** Where the item is in a sorted list, or belongs. */
function placeOf<T>(list: T[], item: T, compare: (a: T, b: T) => number) {
  let [low, high] = [0, list.length]
  while (low < high) {
    const middle = (low + high) >> 1
    if (compare(list[middle] as T, item) < 0) low = middle + 1
    else high = middle
  }
  return low
}

const actOf = ({notice: {pubkey, reaction = LIKE}}: Entry): Reacted => ({
  pubkey,
  reaction,
})

/** A row in the making. Its totals run, so that one more entry costs the same however many it holds. */
class Bucket {
  row?: Row
  readonly entries: Entry[] = []
  readonly tally = new RunningTally()
  /** Distinct acts. One that was repeated is as old as its most read copy. */
  readonly acts: Record<Freshness, number> = {unread: 0, seen: 0, read: 0}
  private readonly copies = new Map<string, Record<Freshness, number>>()

  constructor(
    readonly key: string,
    readonly day: number,
  ) {}

  count(entry: Entry, by: 1 | -1): void {
    const place = placeOf(this.entries, entry, compareEntries)
    if (by > 0) this.entries.splice(place, 0, entry)
    else this.entries.splice(place, 1)
    const act = actOf(entry)
    this.tally.count(act, by)
    const copies = getOrCreate(this.copies, act.pubkey + act.reaction, () => ({
      unread: 0,
      seen: 0,
      read: 0,
    }))
    const before = MOST_READ_FIRST.find(each => copies[each] > 0)
    copies[entry.freshness] += by
    const after = MOST_READ_FIRST.find(each => copies[each] > 0)
    if (before) this.acts[before]--
    if (after) this.acts[after]++
  }
}

/** Entries grouped into rows and days. A change rebuilds only its own row, when next read. */
export class Digest {
  private readonly placed = new Map<string, {entry: Entry; bucket: Bucket}>()
  private readonly buckets = new Map<string, Bucket>()
  private readonly dirty = new Set<Bucket>()
  private readonly byDay = new Map<number, Day>()
  private readonly unread = new Set<Row>()
  private sorted: readonly Day[] = []
  /** Rows kept below their place while the order is held. */
  private held?: Set<Bucket>

  /** Newest first. Days and rows that did not change stay the same objects. */
  get days(): readonly Day[] {
    this.rebuild()
    return this.sorted
  }

  get unreadRows(): ReadonlySet<Row> {
    this.rebuild()
    return this.unread
  }

  get(id: string): Entry | undefined {
    return this.placed.get(id)?.entry
  }

  set(entry: Entry): void {
    const {notice, post, freshness} = entry
    const day = dayOf(notice.at)
    const key = `${day} ${post ? `${notice.type} ${post}` : notice.id}`
    const known = this.placed.get(notice.id)
    if (known?.bucket.key === key && known.entry.freshness === freshness) return
    this.delete(notice.id)
    const bucket = getOrCreate(this.buckets, key, () => new Bucket(key, day))
    bucket.count(entry, 1)
    this.placed.set(notice.id, {entry, bucket})
    this.dirty.add(bucket)
  }

  delete(id: string): void {
    const known = this.placed.get(id)
    if (!known) return
    known.bucket.count(known.entry, -1)
    this.placed.delete(id)
    this.dirty.add(known.bucket)
  }

  /** While the order is held, a row that grows does not jump to the top of its day. */
  holdOrder(hold: boolean): void {
    this.rebuild()
    for (const bucket of this.held ?? []) this.dirty.add(bucket)
    this.held = hold ? new Set() : undefined
  }

  private rebuild(): void {
    if (this.dirty.size === 0) return
    const changed = new Map<number, Row[]>()
    for (const bucket of this.dirty) {
      const rows = getOrCreate(changed, bucket.day, () => [
        ...(this.byDay.get(bucket.day)?.rows ?? []),
      ])
      if (bucket.row) {
        rows.splice(placeOf(rows, bucket.row, compareRows), 1)
        this.unread.delete(bucket.row)
      }
      const row = (bucket.row = this.rowOf(bucket))
      if (row) {
        rows.splice(placeOf(rows, row, compareRows), 0, row)
        if (row.unread) this.unread.add(row)
      } else {
        this.buckets.delete(bucket.key)
        this.held?.delete(bucket)
      }
    }
    this.dirty.clear()
    for (const [start, rows] of changed) {
      if (rows.length > 0) this.byDay.set(start, {start, rows})
      else this.byDay.delete(start)
    }
    this.sorted = [...this.byDay.values()].sort((a, b) => b.start - a.start)
  }

  private rowOf(bucket: Bucket): Row | undefined {
    const {key, entries, tally, acts, row: before} = bucket
    if (!entries[0]) return undefined
    const {notice, post} = entries[0]
    const {type, at} = notice
    const rank = this.held && before ? before.rank : at
    if (rank !== at) this.held?.add(bucket)
    const fresh = acts.unread + acts.seen
    return {
      key,
      type,
      post,
      entries: entries.slice(),
      headcount: tally.headcount,
      counts: tally.counts,
      at,
      rank,
      unread: acts.unread > 0,
      fresh,
      grew: fresh > 0 && acts.read > 0,
    }
  }
}

/** The people who acted last. */
export function latestPeople({entries}: Row, most: number): string[] {
  const people = new Set<string>()
  for (const {notice} of entries) {
    if (people.size >= most) break
    people.add(notice.pubkey)
  }
  return [...people]
}

const reactors = new WeakMap<Row, Reactor[]>()

/** A row's reactions, and its people, newest first. They are listed only when asked for. */
export const tallyOf = (row: Row): Tally => ({
  counts: row.counts,
  get people() {
    const people =
      reactors.get(row) ?? tallyReactions(row.entries.map(actOf)).people
    reactors.set(row, people)
    return people
  },
})
