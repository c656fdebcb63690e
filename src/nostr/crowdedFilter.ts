import type {NostrEvent} from './event'
import type {Filter} from './filter'

const TARGET_TAGS = ['e', 'a'] as const

/**
 * Cuts a filter about several posts in two, the busiest posts first, so that each
 * part took about half of `answer`. A filter about one post cannot be cut.
 */
export function halveByAnswer(
  filter: Filter,
  answer: readonly NostrEvent[],
): Filter[] {
  const name = TARGET_TAGS.find(tag => (filter[`#${tag}`]?.length ?? 0) > 1)
  if (!name) return []
  const shares = new Map(filter[`#${name}`]?.map(value => [value, 0]))
  for (const [tag, value = ''] of answer.flatMap(event => event.tags)) {
    const share = shares.get(value)
    if (tag === name && share !== undefined) shares.set(value, share + 1)
  }
  const busiestFirst = [...shares].sort((a, b) => b[1] - a[1])
  let taken = 0
  const cut = busiestFirst.findIndex(
    ([, share]) => (taken += share) >= answer.length / 2,
  )
  const rest = busiestFirst.map(([value]) => value)
  const busiest = rest.splice(0, Math.min(cut + 1, rest.length - 1))
  return [busiest, rest].map(values => ({...filter, [`#${name}`]: values}))
}
