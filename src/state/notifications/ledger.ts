import AsyncStorage from '@react-native-async-storage/async-storage'
import {z} from 'zod'

import {getOrCreate} from '#/lib/collections'
import {byteLength, parseJson} from '#/lib/text'
import {nowSeconds} from '#/lib/time'
import {CLOCK_TOLERANCE, type Reference} from '#/nostr/event'
import {
  nameOfTarget,
  type Notice,
  NOTICE_TYPES,
  type TargetFact,
} from '#/nostr/notification'

import {cacheKey} from '../storage/rows'

/** The period for which one relay has given everything. `since` is 0 once it has nothing older. */
export type Coverage = {
  since: number
  until: number
  /** When it stopped answering, if it has not answered since. */
  failedAt?: number
}

/** What was counted. Like the cache it can be fetched again, so it gives way when storage is full. */
export type Ledger = {
  notices: Notice[]
  facts: Map<Reference, TargetFact>
  coverage: Map<string, Coverage>
}

const MOST_BYTES = 1_000_000
const LONGEST_TEXT = 1000
/** A row's id, date and punctuation. */
const ROW_BYTES = 96

const keyFor = (owner: string) => `${cacheKey(owner)}inbox`

/** All but who and when. A thousand likes of one post share a single copy. */
const detailsSchema = z.object({
  type: z.enum(NOTICE_TYPES),
  target: z
    .object({
      reference: z.string(),
      id: z.string().optional(),
      author: z.string().optional(),
    })
    .optional(),
  reaction: z.string().optional(),
  threads: z.array(z.string()).optional(),
  text: z.string().optional(),
  textless: z.boolean().optional(),
  expires: z.number().optional(),
  late: z.boolean().optional(),
  withdrawn: z.boolean().optional(),
})

const schema = z.object({
  v: z.literal(1),
  people: z.array(z.string()),
  details: z.array(detailsSchema),
  rows: z.array(z.tuple([z.string(), z.number(), z.number(), z.number()])),
  facts: z.record(
    z.string(),
    z.object({own: z.boolean(), reference: z.string(), root: z.string()}),
  ),
  coverage: z.record(
    z.string(),
    z.object({
      since: z.number(),
      until: z.number(),
      failedAt: z.number().optional(),
    }),
  ),
})

export async function loadLedger(owner: string): Promise<Ledger> {
  const text = await AsyncStorage.getItem(keyFor(owner)).catch(() => null)
  const stored = schema.safeParse(parseJson(text ?? '')).data
  const notices = stored?.rows.flatMap(([id, at, person, shared]) => {
    const [pubkey, details] = [stored.people[person], stored.details[shared]]
    return pubkey && details ? [{id, pubkey, at, ...details}] : []
  })
  return {
    notices: notices ?? [],
    facts: new Map(Object.entries(stored?.facts ?? {})),
    coverage: new Map(Object.entries(stored?.coverage ?? {})),
  }
}

/** Keeps the newest notices that fit, and claims no coverage for the rest. */
export function saveLedger(owner: string, ledger: Ledger): Promise<void> {
  const people = new Map<string, number>()
  const details = new Map<string, number>()
  const rows: z.infer<typeof schema>['rows'] = []
  const facts = new Map<Reference, TargetFact>()
  const latest = nowSeconds() + CLOCK_TOLERANCE
  let room = MOST_BYTES
  let keptSince = 0
  const indexIn = (table: Map<string, number>, value: string) =>
    getOrCreate(table, value, () => {
      room -= byteLength(value) + 3
      return table.size
    })

  for (const notice of [...ledger.notices].sort((a, b) => b.at - a.at)) {
    const {id, pubkey, at, text, ...rest} = notice
    if (at > latest) continue
    if (room <= 0) {
      keptSince = at + 1
      break
    }
    const fits = (text?.length ?? 0) <= LONGEST_TEXT
    const json = JSON.stringify({
      ...rest,
      ...(fits ? {text} : {textless: true}),
    })
    rows.push([id, at, indexIn(people, pubkey), indexIn(details, json)])
    room -= ROW_BYTES
    const name = notice.target ? nameOfTarget(notice.target) : ''
    const fact = ledger.facts.get(name)
    if (fact && !facts.has(name)) {
      facts.set(name, fact)
      room -= byteLength(JSON.stringify([name, fact]))
    }
  }
  const coverage = [...ledger.coverage].map(([relay, covered]) => [
    relay,
    {...covered, since: Math.max(covered.since, keptSince)},
  ])
  const text = JSON.stringify({
    v: 1,
    people: [...people.keys()],
    details: [...details.keys()].map(parseJson),
    rows,
    facts: Object.fromEntries(facts),
    coverage: Object.fromEntries(coverage),
  })
  // If it does not fit, the ledger before it stays, and the next start fetches a longer gap.
  return AsyncStorage.setItem(keyFor(owner), text).catch(() => {})
}
