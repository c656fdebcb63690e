import {unique} from '#/lib/collections'

import type {EventPointer} from './codes'
import {parseContent} from './content'
import {
  addressOf,
  isHex32,
  type NostrEvent,
  oncePerEvent,
  parseAddress,
  type Reference,
  referenceOf,
  type Tag,
  tagsNamed,
  tagValue,
  tagValues,
} from './event'
import {Kind} from './kinds'

export const POST_KINDS = [Kind.Note, Kind.Comment]

export const isPost = ({kind}: NostrEvent): boolean =>
  kind === Kind.Note || kind === Kind.Comment

/** Where a reply stands. An article is named by its address, so its comments outlast edits. */
export type Thread = {root: EventPointer; parent: EventPointer}

/** Relays refuse events with very many tags, and nobody reads a reply to more people. */
const MOST_PEOPLE = 100

const MARKERS = ['root', 'reply', 'mention']

function pointerOf(tag: Tag | undefined): EventPointer | undefined {
  const [name = '', reference = '', hint, ...rest] = tag ?? []
  const address = /^a$/i.test(name) ? parseAddress(reference) : undefined
  if (!address && !(/^e$/i.test(name) && isHex32(reference))) return undefined
  return {
    type: 'event',
    reference,
    kind: address?.kind,
    author: address?.pubkey ?? rest.find(isHex32),
    hints: hint ? [hint] : [],
  }
}

function readComment(event: NostrEvent): Partial<Thread> {
  const first = (name: string) => pointerOf(tagsNamed(event, name)[0])
  const byRootId = first('E')
  const rootKind = Number(tagValue(event, 'K')) || undefined
  const root = first('A') ?? (byRootId && {...byRootId, kind: rootKind})
  const [byId, byAddress] = [first('e'), first('a')]
  const k = tagValue(event, 'k')
  const isAddressed = k === undefined || k === String(byAddress?.kind)
  return {root, parent: (isAddressed ? byAddress : undefined) ?? byId}
}

/** The `e` and `a` tags with no marker, whose position says what they are. Quotes are left out. */
export function positionalTags(event: NostrEvent): Tag[] {
  const unmarked = event.tags.filter(
    tag =>
      (tag[0] === 'e' || tag[0] === 'a') &&
      !MARKERS.includes(tag[3] ?? '') &&
      pointerOf(tag),
  )
  if (unmarked.length === 0) return unmarked
  const quoted = new Set([
    ...tagValues(event, 'q'),
    ...parseContent(event.content, event.tags).flatMap(segment =>
      segment.type === 'event' ? segment.reference : [],
    ),
  ])
  return unmarked.filter(([, reference = '']) => !quoted.has(reference))
}

function readNote(event: NostrEvent): Partial<Thread> {
  const marked = (marker: string) => {
    const tags = event.tags.filter(tag => tag[3] === marker && pointerOf(tag))
    const named = (name: string) => tags.find(tag => tag[0] === name)
    return pointerOf(named('a') ?? named('e'))
  }
  const [root, parent] = [marked('root'), marked('reply')]
  if (root) return {root, parent}

  // Old clients marked nothing, or only the parent: the first is the root and the last the parent.
  const unmarked = positionalTags(event)
  const ids = unmarked.filter(([name]) => name === 'e')
  // A web link to an article holds its naddr too.
  const article = event.content.includes('naddr1')
    ? undefined
    : unmarked.find(([, a]) => a?.startsWith(`${Kind.Article}:`))
  return {
    root: pointerOf(article ?? ids[0]),
    parent: parent ?? pointerOf(ids.at(-1)),
  }
}

/** The root and parent of a note or comment; `undefined` if it answers nothing. */
export const readThread = oncePerEvent((event): Thread | undefined => {
  if (!isPost(event)) return undefined
  const found = (event.kind === Kind.Note ? readNote : readComment)(event)
  const root = found.root ?? found.parent
  return root && {root, parent: found.parent ?? root}
})

/** What muting the event's thread names: its root, or the event itself if it starts one. */
export const threadRootOf = (event: NostrEvent): Reference =>
  readThread(event)?.root.reference ?? referenceOf(event)

/** The kind and tags of an answer: a note to a note, a comment to anything else. */
export function replyTo(
  parent: NostrEvent,
  relay = '',
): {kind: number; tags: Tag[]} {
  if (parent.kind !== Kind.Note)
    return {kind: Kind.Comment, tags: commentTags(parent, relay)}
  const root = readThread(parent)?.root
  const people = unique([
    parent.pubkey,
    root?.author,
    ...tagValues(parent, 'p'),
  ])
  const rootTags = root
    ? [
        [
          isHex32(root.reference) ? 'e' : 'a',
          root.reference,
          root.hints.find(hint => /^wss?:\/\/\S{1,200}$/.test(hint)) ?? '',
          'root',
          ...(root.author ? [root.author] : []),
        ],
      ]
    : []
  return {
    kind: Kind.Note,
    tags: [
      ...rootTags,
      ['e', parent.id, relay, root ? 'reply' : 'root', parent.pubkey],
      ...people
        .filter(isHex32)
        .slice(0, MOST_PEOPLE)
        .map(pubkey => ['p', pubkey]),
    ],
  }
}

function commentTags(parent: NostrEvent, relay: string): Tag[] {
  const address = addressOf(parent)
  const inherited =
    parent.kind === Kind.Comment
      ? parent.tags.filter(([name = '']) => /^[AEIKP]$/.test(name))
      : []
  const scope =
    inherited.length > 0
      ? inherited
      : [
          address
            ? ['A', address, relay]
            : ['E', parent.id, relay, parent.pubkey],
          ['K', String(parent.kind)],
          ['P', parent.pubkey],
        ]
  return [
    ...scope,
    ...(address ? [['a', address, relay]] : []),
    ['e', parent.id, relay, parent.pubkey],
    ['k', String(parent.kind)],
    ['p', parent.pubkey],
  ]
}
