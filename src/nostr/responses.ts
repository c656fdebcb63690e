import {unique} from '#/lib/collections'

import {isHex32, type NostrEvent, type Reference, referenceOf} from './event'
import type {Filter} from './filter'
import {Kind} from './kinds'
import type {Lookup} from './lookups'
import {isReaction} from './reaction'
import {isRepost, REPOST_KINDS} from './repost'
import {readTarget, resolveTarget} from './target'
import {POST_KINDS, readThread} from './thread'

/** The id and, for an event that can be edited, the address: a response may tag either. */
export const namesOf = (event: NostrEvent): Reference[] =>
  unique([event.id, referenceOf(event)])

const tagging = (references: Reference[], filter: Filter): Filter[] => [
  {...filter, '#e': references.filter(isHex32)},
  {...filter, '#a': references.filter(reference => !isHex32(reference))},
]

const MARK_KINDS = [Kind.Reaction, ...REPOST_KINDS]

/** Reactions have their own filters, so that they cannot crowd the rest out of a relay's cap. */
export const findResponses: Lookup = references => [
  ...tagging(references, {kinds: [Kind.Reaction]}),
  ...tagging(references, {kinds: [...REPOST_KINDS, ...POST_KINDS]}),
]

/** Comments at any depth, which name their root only in upper case. */
export const findComments: Lookup = references => [
  {kinds: [Kind.Comment], '#E': references.filter(isHex32)},
  {kinds: [Kind.Comment], '#A': references.filter(name => !isHex32(name))},
]

export const findReplies: Lookup = references => [
  ...tagging(references, {kinds: POST_KINDS}),
  ...findComments(references),
]

export const ownMarksKey = (pubkey: string, reference: Reference): string =>
  pubkey + reference

/** One person's reactions and reposts, which a capped answer might leave out. Keys are `ownMarksKey`s. */
export const findOwnMarks: Lookup = keys =>
  tagging(
    keys.map(key => key.slice(64)),
    {kinds: MARK_KINDS, authors: unique(keys.map(key => key.slice(0, 64)))},
  )

export type Responses = Record<
  'reactions' | 'reposts' | 'replies',
  NostrEvent[]
>

/** Keeps, of events that tag this one, those that are really about it. Replies are the direct ones. */
export function sortResponses(
  event: NostrEvent,
  candidates: Iterable<NostrEvent>,
  find: (id: string) => NostrEvent | undefined,
): Responses {
  const names = namesOf(event)
  const responses: Responses = {reactions: [], reposts: [], replies: []}
  for (const response of candidates) {
    if (isReaction(response) || isRepost(response)) {
      const target = readTarget(response)
      if (target && names.includes(resolveTarget(target, find)))
        responses[isRepost(response) ? 'reposts' : 'reactions'].push(response)
    } else if (names.includes(readThread(response)?.parent.reference ?? '')) {
      responses.replies.push(response)
    }
  }
  return responses
}
