import {View} from 'react-native'

import {parseContent, type Segment} from '#/nostr/content'
import type {NostrEvent} from '#/nostr/event'
import {readPictures} from '#/nostr/media'
import {type FontSize, space} from '#/theme'

import {RichText} from '../RichText'
import {PictureGrid} from './PictureGrid'

const MOST_PICTURES = 4

/** Drops the blank space that is left where links were taken out. */
function trimEnds(segments: Segment[]): Segment[] {
  const isBlank = (segment: Segment) => segment.text.trim() === ''
  const kept = segments.slice(
    segments.findIndex(s => !isBlank(s)),
    segments.findLastIndex(s => !isBlank(s)) + 1,
  )
  return kept.map((segment, i) => {
    const text = i === 0 ? segment.text.trimStart() : segment.text
    return {...segment, text: i === kept.length - 1 ? text.trimEnd() : text}
  })
}

/** The text and pictures of a post, comment or chat message. */
export function PostBody({
  event,
  size = 16,
  full,
}: {
  event: NostrEvent
  size?: FontSize
  full?: boolean
}) {
  const all = parseContent(event.content, event.tags)
  const pictures = readPictures(all, event.tags).slice(0, MOST_PICTURES)
  const segments = trimEnds(
    all.filter(s => !pictures.some(picture => picture.url === s.text)),
  )
  return (
    <View style={{gap: space.sm}}>
      {segments.length > 0 && (
        <RichText
          segments={segments}
          size={size}
          selectable={full}
          numberOfLines={full ? undefined : 25}
        />
      )}
      {pictures.length > 0 && <PictureGrid pictures={pictures} />}
    </View>
  )
}
