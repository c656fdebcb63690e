import type {EventPointer} from '#/nostr/codes'

import {EventCard} from './EventCard'
import {type ContentProps, PostContent} from './PostContent'

const renderQuote = (pointer: EventPointer) => <EventCard pointer={pointer} />

/** The text, pictures, link card and quotes of a post, comment or chat message. */
export function PostBody(props: ContentProps) {
  return <PostContent {...props} renderQuote={renderQuote} />
}
