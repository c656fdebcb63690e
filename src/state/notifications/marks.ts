import {z} from 'zod'

import type {Notice} from '#/nostr/notification'

import {defineRecord} from '../storage/records'

/** 48 bits of an id tell one account's notices apart. */
const PREFIX = 12
const MOST_MARKS = 20_000
const DAY = 86_400

const schema = z.object({
  /** Marks older than this were dropped for room; what they covered counts as read. */
  floor: z.number(),
  /** The prefixes of the ids seen, run together, by the UTC day of each event. */
  days: z.record(z.string(), z.string()),
})
type Stored = z.infer<typeof schema>

const record = defineRecord<Stored>('inboxRead', schema, {floor: 0, days: {}})

function withMarks(stored: Stored, notices: readonly Notice[]): Stored {
  const days = {...stored.days}
  for (const {id, at} of notices) {
    const day = Math.floor(at / DAY)
    days[day] = (days[day] ?? '') + id.slice(0, PREFIX)
  }
  let {floor} = stored
  let kept = 0
  const newestFirst = Object.keys(days)
    .map(Number)
    .sort((a, b) => b - a)
  for (const day of newestFirst) {
    if (kept < MOST_MARKS) kept += (days[day] ?? '').length / PREFIX
    else {
      floor = Math.max(floor, (day + 1) * DAY)
      delete days[day]
    }
  }
  return {floor, days}
}

/** Which of an account's notices have been seen. It goes by id, so that a wrong date changes nothing. */
export class ReadMarks {
  private readonly seen = new Set<string>()
  private stored?: Stored

  constructor(
    private readonly owner: string,
    /** When the key was added: what came before is history, and starts as read. */
    private readonly addedAt: number,
  ) {
    this.reload()
  }

  isRead({id, at, late}: Notice): boolean {
    const floor = Math.max(this.addedAt, this.stored?.floor ?? 0)
    return (at < floor && !late) || this.seen.has(id.slice(0, PREFIX))
  }

  /** Takes effect at once; the promise is the write. */
  add(notices: readonly Notice[]): Promise<void> {
    for (const {id} of notices) this.seen.add(id.slice(0, PREFIX))
    return record.update(this.owner, stored => withMarks(stored, notices))
  }

  /** True if storage holds marks that were not made here, as from another browser tab. */
  reload(): boolean {
    const [before, known] = [this.stored, this.seen.size]
    this.stored = record.get(this.owner)
    if (this.stored === before) return false
    for (const [day, marks] of Object.entries(this.stored.days)) {
      if (marks === before?.days[day]) continue
      for (let i = 0; i < marks.length; i += PREFIX)
        this.seen.add(marks.slice(i, i + PREFIX))
    }
    return this.seen.size > known
  }
}
