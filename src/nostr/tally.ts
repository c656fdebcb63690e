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

/** Adds to a key's count, which is dropped at zero. Gives 1 if the key appeared, -1 if it went, else 0. */
function adjust<Key>(counts: Map<Key, number>, key: Key, by: number): number {
  const before = counts.get(key) ?? 0
  if (before + by > 0) counts.set(key, before + by)
  else counts.delete(key)
  return Math.sign(before + by) - Math.sign(before)
}

/** Counts reactions to one target as they come and go. A person who repeats a reaction counts once. */
export class RunningTally {
  private readonly byPerson = new Map<string, Map<Reaction, number>>()
  private readonly byReaction = new Map<Reaction, number>()

  count({pubkey, reaction}: Reacted, by: 1 | -1): void {
    const used = getOrCreate(this.byPerson, pubkey, () => new Map())
    adjust(this.byReaction, reaction, adjust(used, reaction, by))
    if (used.size === 0) this.byPerson.delete(pubkey)
  }

  get headcount(): number {
    return this.byPerson.size
  }

  get people(): Reactor[] {
    return [...this.byPerson].map(([pubkey, used]) => ({
      pubkey,
      reactions: [...used.keys()],
    }))
  }

  get counts(): ReactionCount[] {
    return [...this.byReaction]
      .map(([reaction, count]) => ({reaction, count}))
      .sort(mostFrequentFirst)
  }
}

export function tallyReactions(items: Iterable<Reacted>): Tally {
  const tally = new RunningTally()
  for (const item of items) tally.count(item, 1)
  return {people: tally.people, counts: tally.counts}
}

/** Those who used this reaction, or everyone when none is given. */
export const reactorsOf = ({people}: Tally, reaction?: Reaction): Reactor[] =>
  reaction === undefined
    ? people
    : people.filter(person => person.reactions.includes(reaction))
