import {truncate} from '#/lib/text'

import {type CustomEmoji, customEmojiTag, readCustomEmoji} from './customEmoji'
import {type NostrEvent, oncePerEvent, type Template} from './event'
import {Kind} from './kinds'
import {readTarget, type Target, targetTags} from './target'

/** A reaction in normal form: two are the same exactly when their strings are. Safe to store. */
export type Reaction = string

export const LIKE: Reaction = '+'

const LONGEST = 64
const SHORTENED = 8

/** The line break keeps these apart from text, which never has one. */
export const customReaction = ({shortcode, url}: CustomEmoji): Reaction =>
  `${shortcode}\n${url}`

export function textReaction(content: string): Reaction {
  const text = content
    .replace(/[\ufe0e\ufe0f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
  if (text === '') return LIKE
  if (text === '-') return '👎'
  return truncate(text, LONGEST) === text ? text : truncate(text, SHORTENED)
}

/** Puts the variation selectors back, without which ❤ is drawn as a black letter. */
const asEmoji = (text: string): string =>
  text.replace(
    /[#*\d](?=\u20e3)|(?!\p{Emoji_Presentation}|[#*\d])\p{Emoji}(?!\p{Emoji_Modifier})/gu,
    '$&\ufe0f',
  )

export type ReactionFace =
  | {type: 'like'}
  /** `text` is for labels, `drawn` for the screen. */
  | {type: 'text'; text: string; drawn: string}
  | ({type: 'custom'} & CustomEmoji)

export function faceOf(reaction: Reaction): ReactionFace {
  if (reaction === LIKE) return {type: 'like'}
  const [text = '', url] = reaction.split('\n')
  return url
    ? {type: 'custom', shortcode: text, url}
    : {type: 'text', text, drawn: asEmoji(text)}
}

export const isReaction = (event: NostrEvent): boolean =>
  event.kind === Kind.Reaction

export const reactionOf = oncePerEvent((event): Reaction => {
  const code = event.content.trim()
  const emoji =
    code.length <= LONGEST &&
    code.startsWith(':') &&
    readCustomEmoji(event).find(({shortcode}) => `:${shortcode}:` === code)
  return emoji ? customReaction(emoji) : textReaction(code)
})

/** `undefined` for another kind of event, or a reaction with no usable target. */
export function readReaction(
  event: NostrEvent,
): {target: Target; reaction: Reaction} | undefined {
  const target = isReaction(event) ? readTarget(event) : undefined
  return target && {target, reaction: reactionOf(event)}
}

export function reactionTemplate(
  target: NostrEvent,
  reaction: Reaction,
  relay?: string,
): Template {
  const face = faceOf(reaction)
  const base = {kind: Kind.Reaction, tags: targetTags(target, relay)}
  if (face.type !== 'custom')
    return {...base, content: face.type === 'like' ? LIKE : face.drawn}
  return {
    ...base,
    content: `:${face.shortcode}:`,
    tags: [...base.tags, customEmojiTag(face)],
  }
}
