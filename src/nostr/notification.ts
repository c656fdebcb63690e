import {isAwardTo} from './badge'
import {parseContent} from './content'
import {
  expiryOf,
  type NostrEvent,
  parseAddress,
  type Reference,
  referenceOf,
  type Tag,
  tagsNamed,
  tagValues,
} from './event'
import type {Filter} from './filter'
import {Kind} from './kinds'
import type {MuteRule} from './mutes'
import {faceOf, type Reaction, readReaction} from './reaction'
import {readRepost, REPOST_KINDS} from './repost'
import type {Target} from './target'
import {isPost, POST_KINDS, readThread, threadRootOf} from './thread'

export const NOTICE_TYPES = [
  'reaction',
  'repost',
  'reply',
  'mention',
  'quote',
  'comment',
  'channel',
  'badge',
] as const
export type NoticeType = (typeof NOTICE_TYPES)[number]

/** What is needed to count, group and mute an event addressed to the user, without the event. */
export type Notice = {
  id: string
  pubkey: string
  at: number
  type: NoticeType
  /** What a reaction or repost claims to be about. */
  target?: Target
  reaction?: Reaction
  /** The root and the parent of a reply. */
  threads?: Reference[]
  text?: string
  /** Its text was too long to store, so it cannot be judged until the event is at hand again. */
  textless?: boolean
  expires?: number
  /** It turned up in a period that had been fetched before, so its date does not make it history. */
  late?: boolean
  withdrawn?: boolean
}

const SINGLE_KINDS = [...POST_KINDS, Kind.BadgeAward, Kind.ChannelMessage]

/** The notices that get a row of their own. */
export const singleNoticeFilter = (me: string): Filter => ({
  kinds: SINGLE_KINDS,
  '#p': [me],
})

export const noticeFilter = (me: string): Filter => ({
  kinds: [...SINGLE_KINDS, ...REPOST_KINDS, Kind.Reaction],
  '#p': [me],
})

function quotes(event: NostrEvent, me: string): boolean {
  const segments = parseContent(event.content, event.tags)
  const authors = [
    ...tagsNamed(event, 'q').map(
      ([, reference = '', , author]) =>
        parseAddress(reference)?.pubkey ?? author,
    ),
    ...segments.flatMap(s => (s.type === 'event' ? [s.author] : [])),
  ]
  const isNamed = segments.some(s => s.type === 'person' && s.pubkey === me)
  // A bare note id names no author; then the quote is the only reason for the user's `p` tag.
  return (
    authors.includes(me) ||
    (!isNamed && authors.length > 0 && !authors.some(Boolean))
  )
}

function readDetails(
  event: NostrEvent,
  me: string,
): Omit<Notice, 'id' | 'pubkey' | 'at'> | undefined {
  const reacted = readReaction(event)
  if (reacted) return {type: 'reaction', ...reacted}
  const repost = readRepost(event)
  if (repost) return {type: 'repost', target: repost.target}
  if (isAwardTo(event, me)) return {type: 'badge'}
  const text = event.content
  if (event.kind === Kind.ChannelMessage) return {type: 'channel', text}
  if (!isPost(event)) return undefined
  const thread = readThread(event)
  if (!thread) return {type: quotes(event, me) ? 'quote' : 'mention', text}
  const {root, parent} = thread
  const isComment = parent.kind === Kind.Article && parent.author === me
  return {
    type: isComment ? 'comment' : 'reply',
    threads: [root.reference, parent.reference],
    text,
  }
}

/** `undefined` for the user's own events, those that do not tag them, and those with no usable target. */
export function readNotice(event: NostrEvent, me: string): Notice | undefined {
  const {id, pubkey, created_at: at} = event
  if (pubkey === me || !tagValues(event, 'p').includes(me)) return undefined
  const details = readDetails(event, me)
  return details && {id, pubkey, at, expires: expiryOf(event), ...details}
}

/** A post of the user's, and the root of its thread. */
export type OwnPost = {reference: Reference; root: Reference}

/** What a verified target proved, kept so that it need not be fetched again. */
export type TargetFact = OwnPost & {own: boolean}

export const readTargetFact = (event: NostrEvent, me: string): TargetFact => ({
  own: event.pubkey === me,
  reference: referenceOf(event),
  root: threadRootOf(event),
})

/** What a target is looked up by. An id overrules an address, which may have been copied from elsewhere. */
export const nameOfTarget = ({id, reference}: Target): Reference =>
  id ?? reference

/**
 * The user's own post that a reaction or repost belongs to, if any. The
 * verified target decides; without it, the last `p` must be the user.
 */
export function ownTarget(
  target: Target,
  me: string,
  factOf: (name: Reference) => TargetFact | undefined,
): OwnPost | undefined {
  const fact = factOf(nameOfTarget(target))
  if (fact) return fact.own ? fact : undefined
  const owner = parseAddress(target.reference)?.pubkey ?? me
  const reference = owner === me ? target.reference : target.id
  return reference && target.author === me
    ? {reference, root: reference}
    : undefined
}

/** Whether a notice may be shown and counted. A reaction or repost comes with its post. */
export type NoticeRule = (notice: Notice, post?: OwnPost) => boolean

function wordsOf({text = '', reaction}: Notice): string {
  const face = reaction === undefined ? undefined : faceOf(reaction)
  if (face?.type === 'custom') return `:${face.shortcode}:`
  return face?.type === 'text' ? face.text : text
}

/** As much of a channel message as its notice keeps. */
const asMessage = ({id, pubkey, at, text = ''}: Notice): NostrEvent => ({
  id,
  pubkey,
  created_at: at,
  kind: Kind.ChannelMessage,
  content: text,
  tags: [],
  sig: '',
})

/** The mutes, for notices. Given the tags of a follow list, it also leaves out everyone else. */
export function noticeRule(
  mutes: MuteRule,
  follows?: readonly Tag[],
  hidesInChannel?: (message: NostrEvent) => boolean,
): NoticeRule {
  const followed = follows && new Set(tagValues({tags: follows}, 'p'))
  return (notice, post) => {
    const {id, pubkey, threads = []} = notice
    const within = post ? [post.reference, post.root] : [id, ...threads]
    return (
      (followed?.has(pubkey) ?? true) &&
      !mutes.hidesUser(pubkey) &&
      !(notice.type === 'channel' && hidesInChannel?.(asMessage(notice))) &&
      !within.some(mutes.hidesThread) &&
      !mutes.hidesText(wordsOf(notice))
    )
  }
}
