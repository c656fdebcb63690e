import {getOrCreate} from '#/lib/collections'

import {LIKE, type Reaction} from './reaction'

export type Reacted = {pubkey: string; reaction: Reaction}
export type Reactor = {pubkey: string; reactions: Reaction[]}
export type ReactionCount = {reaction: Reaction; count: number}

export type Tally = {
  /** Each person once, in the order of their first item. */
  people: Reactor[]
  /** How many people used each reaction, most frequent first. Ties never depend on the items' order. */
  counts: ReactionCount[]
}

const mostFrequentFirst = (a: ReactionCount, b: ReactionCount): number =>
  b.count - a.count ||
  Number(b.reaction === LIKE) - Number(a.reaction === LIKE) ||
  (a.reaction < b.reaction ? -1 : 1)

/** Counts reactions to one target. A person who repeats a reaction counts once. */
export function tallyReactions(items: Iterable<Reacted>): Tally {
  const byPerson = new Map<string, Set<Reaction>>()
  const counts = new Map<Reaction, ReactionCount>()
  for (const {pubkey, reaction} of items) {
    const used = getOrCreate(byPerson, pubkey, () => new Set<Reaction>())
    if (used.has(reaction)) continue
    used.add(reaction)
    getOrCreate(counts, reaction, () => ({reaction, count: 0})).count++
  }
  return {
    people: [...byPerson].map(([pubkey, used]) => ({
      pubkey,
      reactions: [...used],
    })),
    counts: [...counts.values()].sort(mostFrequentFirst),
  }
}

/** Those who used this reaction, or everyone when none is given. */
export const reactorsOf = ({people}: Tally, reaction?: Reaction): Reactor[] =>
  reaction === undefined
    ? people
    : people.filter(person => person.reactions.includes(reaction))
