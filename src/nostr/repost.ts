import {byteLength, parseJson} from '#/lib/text'

import type {EventPointer} from './codes'
import {
  type NostrEvent,
  parseAddress,
  readEvent,
  referenceOf,
  tagsNamed,
  type Template,
} from './event'
import {Kind} from './kinds'
import {readTarget, type Target, targetTags} from './target'

export const REPOST_KINDS = [Kind.Repost, Kind.GenericRepost]

/** Escaped as content, a larger original could pass the 64 KB that relays accept. */
const LARGEST_EMBED = 30_000

export const isRepost = ({kind}: NostrEvent): boolean =>
  kind === Kind.Repost || kind === Kind.GenericRepost

export type Repost = {
  target: Target
  pointer: EventPointer
  /** The copy in the content, if it claims to be the target. Unverified: pass it to `pool.admit`. */
  embedded?: NostrEvent
}

/** `undefined` for another kind of event, or a repost with no usable target. */
export function readRepost(event: NostrEvent): Repost | undefined {
  const target = isRepost(event) ? readTarget(event) : undefined
  if (!target) return undefined
  const copy = readEvent(parseJson(event.content))
  const isTarget =
    copy &&
    (target.id ? copy.id === target.id : referenceOf(copy) === target.reference)
  const {reference, author} = target
  const hint = event.tags.find(tag => tag[1] === reference)?.[2]
  const pointer: EventPointer = {
    type: 'event',
    reference,
    author,
    kind: parseAddress(reference)?.kind,
    hints: hint ? [hint] : [],
  }
  return {target, pointer, embedded: isTarget ? copy : undefined}
}

/** Keeps only the first repost of each post. */
export function withoutRepeatedReposts(
  events: readonly NostrEvent[],
): NostrEvent[] {
  const reposted = new Set<string>()
  return events.filter(event => {
    const target = isRepost(event) && readTarget(event)?.reference
    return !target || (!reposted.has(target) && reposted.add(target))
  })
}

export function repostTemplate(target: NostrEvent, relay?: string): Template {
  const json = JSON.stringify(readEvent(target))
  const isProtected = tagsNamed(target, '-').length > 0
  return {
    kind: target.kind === Kind.Note ? Kind.Repost : Kind.GenericRepost,
    content: isProtected || byteLength(json) > LARGEST_EMBED ? '' : json,
    tags: targetTags(target, relay),
  }
}
