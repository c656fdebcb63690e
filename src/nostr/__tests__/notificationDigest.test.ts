import * as fc from 'fast-check'

import {setZone, summaryOf, utc} from '#test/inbox'

import {
  dayAfter,
  dayOf,
  Digest,
  latestPeople,
  tallyOf,
} from '../notificationDigest'

const entry = (id, at, more = {}) => ({
  notice: {id, at, pubkey: id, type: 'reaction', reaction: '+', ...more},
  post: 'post',
  freshness: more.freshness ?? 'unread',
})

function digestOf(entries) {
  const digest = new Digest()
  for (const each of entries) digest.set(each)
  return digest
}

// New York's clocks go back in this week, and Santiago's skip midnight in the other.
const WEEKS = [
  ['Asia/Tokyo', utc('2025-10-30T00:00:00Z')],
  ['America/New_York', utc('2025-10-30T00:00:00Z')],
  ['America/Santiago', utc('2025-09-04T00:00:00Z')],
]

test.each(WEEKS)(
  'in %s, grouping ignores order, repeats and removals, and equals a recount',
  async (timeZone, from) => {
    setZone(timeZone)
    const calendar = new Intl.DateTimeFormat('sv', {timeZone})
    const drawn = fc.record({
      at: fc.integer({min: 0, max: 6 * 48}).map(n => from + n * 1800 - (n % 3)),
      pubkey: fc.constantFrom(...'abcdef'),
      type: fc.constantFrom('reaction', 'reaction', 'repost', 'reply'),
      post: fc.constantFrom('one', 'two'),
      reaction: fc.constantFrom('+', '🎉', '👀'),
      freshness: fc.constantFrom('unread', 'read'),
      removed: fc.boolean(),
    })
    const histories = fc
      .array(drawn, {minLength: 1, maxLength: 80, size: 'max'})
      .map(list =>
        list.map(({post, freshness, removed, reaction, ...notice}, i) => ({
          notice: {
            ...notice,
            id: `id${i}`,
            reaction: notice.type === 'reaction' ? reaction : undefined,
          },
          post: notice.type === 'reply' ? undefined : post,
          freshness,
          removed,
        })),
      )
      .chain(all =>
        fc.tuple(
          fc.constant(all),
          fc.shuffledSubarray([...all, ...all], {minLength: all.length * 2}),
        ),
      )

    await fc.assert(
      fc.property(histories, ([all, arrivals]) => {
        const digest = new Digest()
        arrivals.forEach((each, i) => {
          digest.set(each)
          if (i % 3 === 0) expect(digest.days.length).toBeGreaterThan(0)
        })
        for (const {removed, notice} of all)
          if (removed) digest.delete(notice.id)
        const kept = all.filter(({removed}) => !removed)
        expect(digest.days).toEqual(digestOf(kept).days)

        const groups = Object.values(
          Object.groupBy(kept, ({notice, post}) =>
            [
              calendar.format(notice.at * 1000),
              notice.type,
              post ?? notice.id,
            ].join(),
          ),
        )
        const people = list => new Set(list.map(e => e.notice.pubkey)).size
        const faceOf = e => e.notice.reaction ?? '+'
        const recount = groups.map(group => ({
          day: calendar.format(group[0].notice.at * 1000),
          type: group[0].notice.type,
          post: group[0].post,
          people: people(group),
          chips: Object.entries(Object.groupBy(group, faceOf)).map(
            ([face, list]) => [face, people(list)],
          ),
        }))
        const inAnyOrder = rows =>
          rows
            .map(row => JSON.stringify({...row, chips: row.chips.sort()}))
            .sort()
        expect(inAnyOrder(summaryOf(digest.days))).toEqual(inAnyOrder(recount))

        const act = e => e.notice.pubkey + faceOf(e)
        const unread = groups.filter(group =>
          group.some(e =>
            group.every(o => act(o) !== act(e) || o.freshness === 'unread'),
          ),
        )
        expect(digest.unreadRows.size).toBe(unread.length)
        for (const row of digest.days.flatMap(day => day.rows)) {
          const listed = tallyOf(row).people.map(({pubkey}) => pubkey)
          expect(listed).toHaveLength(row.headcount)
          expect(latestPeople(row, 3)).toEqual(listed.slice(0, 3))
        }
        const times = digest.days.flatMap(day => day.rows.map(row => row.at))
        expect(times).toEqual([...times].sort((a, b) => b - a))
      }),
      {seed: 5, numRuns: 60},
    )
  },
)

test.each([
  ['America/New_York', '2025-03-09T12:00:00Z', 23],
  ['America/New_York', '2025-11-02T12:00:00Z', 25],
  ['America/Santiago', '2025-09-07T12:00:00Z', 23],
  ['Asia/Tokyo', '2025-11-02T12:00:00Z', 24],
])('in %s the day of %s has %i hours', (zone, time, hours) => {
  setZone(zone)
  const start = dayOf(utc(time))
  const end = dayAfter(start)
  expect((end - start) / 3600).toBe(hours)
  const {days} = digestOf(
    [start - 1, start, end - 1, end].map(at => entry(`at${at}`, at)),
  )
  expect(summaryOf(days).map(row => row.people)).toEqual([1, 2, 1])
})

const noon = dayOf(utc('2025-06-10T12:00:00Z')) + 12 * 3600

test('a read group that grows counts only what is new, and not a repeat', () => {
  const digest = digestOf([entry('a', noon, {freshness: 'read'})])
  digest.set(entry('again', noon + 1, {pubkey: 'a'}))
  expect(digest.days[0].rows).toMatchObject([{unread: false, fresh: 0}])
  digest.set(entry('b', noon + 2))
  digest.set(entry('c', noon - 500))
  expect(digest.days[0].rows).toMatchObject([
    {unread: true, fresh: 2, grew: true},
  ])
})

test('while the order is held a growing row keeps its place, and other rows stay the same objects', () => {
  const digest = digestOf([
    entry('a', noon),
    {...entry('b', noon + 1), post: 'other'},
  ])
  const posts = () => digest.days[0].rows.map(row => row.post)
  const [untouched] = digest.days[0].rows
  digest.holdOrder(true)
  digest.set(entry('c', noon + 2))
  expect(posts()).toEqual(['other', 'post'])
  expect(digest.days[0].rows[0]).toBe(untouched)
  digest.holdOrder(false)
  expect(posts()).toEqual(['post', 'other'])
})
