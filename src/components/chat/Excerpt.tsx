import {t} from '@lingui/core/macro'

import {looksLikeImage, withoutScheme} from '#/lib/url'
import {parseContent} from '#/nostr/content'
import type {NostrEvent} from '#/nostr/event'
import {contentWarningOf} from '#/nostr/note'

import {InlineEmoji} from '../InlineEmoji'
import {PersonName} from '../PersonName'
import {Span, Text} from '../Text'

const MOST_SEGMENTS = 12

/** A message on one line, after its writer's name, with nothing in it to tap. */
export function Excerpt({event}: {event: NostrEvent}) {
  const segments = parseContent(event.content.trim(), event.tags)
  const body = segments.slice(0, MOST_SEGMENTS).map((segment, i) => {
    switch (segment.type) {
      case 'emoji':
        return <InlineEmoji key={i} {...segment} size={14} />
      case 'person':
        return (
          <Span key={i}>
            @<PersonName pubkey={segment.pubkey} size={14} />
          </Span>
        )
      case 'event':
        return t`［引用］`
      case 'url':
        return looksLikeImage(segment.text)
          ? t`［画像］`
          : withoutScheme(segment.text)
      default:
        return segment.text.replace(/\s+/g, ' ')
    }
  })
  return (
    <Text color="secondary" numberOfLines={1}>
      <PersonName pubkey={event.pubkey} size={14} />
      {': '}
      {contentWarningOf(event) === undefined ? body : t`閲覧注意`}
    </Text>
  )
}
