import {webUrl} from '#/lib/url'

import {type Tag, tagsNamed} from './event'

export type CustomEmoji = {shortcode: string; url: string}

export const SHORTCODE = /^[\w-]+$/

/** The usable `emoji` tags of an event or list. The first of a repeated code wins. */
export function readCustomEmoji(event: {tags: readonly Tag[]}): CustomEmoji[] {
  const found = new Map<string, CustomEmoji>()
  for (const [, shortcode = '', image] of tagsNamed(event, 'emoji')) {
    const url = webUrl(image)
    if (url && SHORTCODE.test(shortcode) && !found.has(shortcode)) {
      found.set(shortcode, {shortcode, url})
    }
  }
  return [...found.values()]
}

export const customEmojiTag = ({shortcode, url}: CustomEmoji): Tag => [
  'emoji',
  shortcode,
  url,
]

/** The tags for those of these emoji that the text uses. The first of a repeated code wins. */
export const customEmojiTagsFor = (
  text: string,
  emoji: readonly CustomEmoji[],
): Tag[] =>
  readCustomEmoji({tags: emoji.map(customEmojiTag)})
    .filter(({shortcode}) => text.includes(`:${shortcode}:`))
    .map(customEmojiTag)
