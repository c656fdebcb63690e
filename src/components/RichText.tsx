import {t} from '@lingui/core/macro'

import {truncate} from '#/lib/text'
import {withoutScheme} from '#/lib/url'
import type {Segment} from '#/nostr/content'
import {destinationOf} from '#/nostr/destination'
import {go, openCode, openLink, openProfile} from '#/state/navigation'
import type {FontSize} from '#/theme'

import {InlineEmoji} from './InlineEmoji'
import {PersonName} from './PersonName'
import {type Props as TextProps, Text, TextLink} from './Text'

/** One segment, inside a `Text` of this size. */
export function RichSegment({
  segment,
  size,
}: {
  segment: Segment
  size: FontSize
}) {
  switch (segment.type) {
    case 'text':
      return segment.text
    case 'emoji':
      return <InlineEmoji {...segment} size={size} />
    case 'url':
      return (
        <TextLink onPress={() => openLink(segment.text)}>
          {shorten(segment.text)}
        </TextLink>
      )
    case 'hashtag':
      return (
        <TextLink onPress={() => go('Hashtag', {tag: segment.tag})}>
          {segment.text}
        </TextLink>
      )
    case 'person':
      return (
        <TextLink onPress={() => openProfile(segment.pubkey)}>
          @<PersonName pubkey={segment.pubkey} size={size} />
        </TextLink>
      )
    case 'event':
      return (
        <TextLink
          onPress={() =>
            openCode(destinationOf(segment).code)
          }>{t`［引用］`}</TextLink>
      )
  }
}

/** The host always shows whole, so that a long one cannot pass for another. */
function shorten(url: string): string {
  const [, host = '', rest = ''] =
    /^([^/]*)([^]*)$/.exec(withoutScheme(url)) ?? []
  return host + truncate(rest, 32)
}

/** Someone's text, with its links, hashtags, mentions and custom emoji. */
export function RichText({
  segments,
  size = 16,
  ...props
}: TextProps & {segments: readonly Segment[]}) {
  return (
    <Text size={size} leading="post" {...props}>
      {segments.map((segment, i) =>
        segment.type === 'text' ? (
          segment.text
        ) : (
          <RichSegment key={i} segment={segment} size={size} />
        ),
      )}
    </Text>
  )
}
