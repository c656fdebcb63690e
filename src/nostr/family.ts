import {type NostrEvent, tagValue} from './event'
import {Kind} from './kinds'
import {profileFields} from './profile'

const FAMILIES = {
  [Kind.Note]: 'post',
  [Kind.Comment]: 'post',
  [Kind.ChannelMessage]: 'channelMessage',
  [Kind.LiveMessage]: 'liveMessage',
  [Kind.Status]: 'status',
  [Kind.Article]: 'article',
  [Kind.Channel]: 'channel',
  [Kind.LiveEvent]: 'live',
  [Kind.EmojiSet]: 'emojiSet',
  [Kind.BadgeDefinition]: 'badge',
  [Kind.Reaction]: 'reaction',
  [Kind.Repost]: 'repost',
  [Kind.GenericRepost]: 'repost',
  [Kind.Deletion]: 'deletion',
  [Kind.Report]: 'report',
} as const

/** What an event is to a reader, for places that meet events of any kind. */
export type Family = (typeof FAMILIES)[keyof typeof FAMILIES] | 'other'

export function familyOf({kind = Kind.Note}: {kind?: number}): Family {
  const byKind: Partial<Record<number, Family>> = FAMILIES
  return byKind[kind] ?? 'other'
}

/** Whether the content is short text for people, not Markdown, JSON or ciphertext. */
export const isMessage = (event: NostrEvent): boolean =>
  ['post', 'channelMessage', 'liveMessage', 'status'].includes(familyOf(event))

/** The name of an article, channel, broadcast, emoji set or badge; else its author's description of it. */
export function titleOf(event: NostrEvent): string {
  const title =
    event.kind === Kind.Channel
      ? profileFields(event).name
      : ['title', 'name', 'alt'].map(tag => tagValue(event, tag)).find(Boolean)
  return typeof title === 'string' ? title.trim() : ''
}
