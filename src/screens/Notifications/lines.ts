import type {NoticeType} from '#/nostr/notification'
import {type Day, type Row, tallyOf} from '#/nostr/notificationDigest'
import type {Reaction} from '#/nostr/reaction'
import {type Reactor, reactorsOf} from '#/nostr/tally'

export type TabId = 'all' | 'talk' | 'reactions'

const TAB_OF: Record<NoticeType, TabId> = {
  reaction: 'reactions',
  repost: 'reactions',
  reply: 'talk',
  mention: 'talk',
  quote: 'talk',
  comment: 'talk',
  channel: 'talk',
  badge: 'all',
}

/** An expanded group: the chip that filters it, and whether it lists everyone. */
export type Expansion = {reaction?: Reaction; whole?: boolean}

/** The people of an expanded group are lines of the same list, so that they are virtualised with it. */
export type Line = {key: string} & (
  | {type: 'day'; start: number}
  | {type: 'item'; row: Row}
  | {type: 'group'; row: Row; expansion?: Expansion}
  | {type: 'reactor'; row: Row; person: Reactor}
  | {type: 'end'; row: Row; expansion: Expansion; others: number}
)

const FIRST_REACTORS = 10
const ROWS_AHEAD = 60

function linesOfRow(row: Row, expansion: Expansion | undefined): Line[] {
  const {key} = row
  if (!row.post) return [{type: 'item', key, row}]
  if (!expansion) return [{type: 'group', key, row}]
  const people = reactorsOf(tallyOf(row), expansion.reaction)
  const listed = expansion.whole ? people : people.slice(0, FIRST_REACTORS)
  const others = people.length - listed.length
  return [
    {type: 'group', key, row, expansion},
    ...listed.map((person): Line => {
      return {type: 'reactor', key: `${key} ${person.pubkey}`, row, person}
    }),
    {type: 'end', key: `${key} end`, row, expansion, others},
  ]
}

/**
 * The tab's rows under their headings, down to the rank that was scrolled to
 * and a few screens beyond. The rest cost nothing, however many they are.
 * Rows above the `ceiling` are only counted, as `held`.
 */
export function linesOf(
  days: readonly Day[],
  tab: TabId,
  {ceiling, reached}: {ceiling: number; reached: number},
  expanded: Readonly<Record<string, Expansion | undefined>>,
): {lines: Line[]; hasMore: boolean; held: number} {
  const parts: Line[][] = []
  let [held, ahead] = [0, 0]
  for (const {start, rows} of days) {
    const before = parts.length
    for (const row of rows) {
      if (tab !== 'all' && TAB_OF[row.type] !== tab) continue
      if (row.rank > ceiling) {
        held++
        continue
      }
      if (row.rank < reached && ahead++ === ROWS_AHEAD)
        return {lines: parts.flat(), hasMore: true, held}
      if (parts.length === before)
        parts.push([{type: 'day', key: String(start), start}])
      parts.push(linesOfRow(row, expanded[row.key]))
    }
  }
  return {lines: parts.flat(), hasMore: false, held}
}
