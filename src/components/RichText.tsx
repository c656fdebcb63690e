import {t} from '@lingui/core/macro'

import {truncate} from '#/lib/text'
import {withoutScheme} from '#/lib/url'
import type {Segment} from '#/nostr/content'
import {destinationOf} from '#/nostr/destination'
import {go, openCode, openLink, openProfile} from '#/state/navigation'
import type {FontSize} from '#/theme'

import {InlineEmoji} from './InlineEmoji'
import {Marked} from './Marked'
import {PersonName} from './PersonName'
import {type Props as TextProps, Text, TextLink} from './Text'

type SegmentProps = {segment: Segment; size: FontSize; copyable?: boolean}

function Words({segment, size, copyable}: SegmentProps) {
  switch (segment.type) {
    case 'emoji':
      return <InlineEmoji {...segment} size={size} />
    case 'url':
      return shorten(segment.text)
    case 'person':
      return <PersonName mention pubkey={segment.pubkey} size={size} />
    case 'hashtag':
      return <Marked text={segment.text} copyable={copyable} />
    case 'event':
      return t`［引用］`
    default:
      return segment.text
  }
}

function follow(segment: Segment): void {
  if (segment.type === 'url') openLink(segment.text)
  else if (segment.type === 'hashtag') go('Hashtag', {tag: segment.tag})
  else if (segment.type === 'person') openProfile(segment.pubkey)
  else if (segment.type === 'event') openCode(destinationOf(segment).code)
}

/** One segment, inside a `Text` of this size. */
export function RichSegment({segment, size, copyable = true}: SegmentProps) {
  const words = <Words segment={segment} size={size} copyable={copyable} />
  return segment.type === 'text' || segment.type === 'emoji' ? (
    words
  ) : (
    <TextLink onPress={() => follow(segment)}>{words}</TextLink>
  )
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
  inert,
  ...props
}: TextProps & {
  segments: readonly Segment[]
  /** Nothing in it can be tapped, for an excerpt inside a button. */
  inert?: boolean
}) {
  return (
    <Text size={size} leading="post" {...props}>
      {segments.map((segment, i) =>
        segment.type === 'text' ? (
          segment.text
        ) : inert ? (
          <Words key={i} segment={segment} size={size} />
        ) : (
          <RichSegment
            key={i}
            segment={segment}
            size={size}
            copyable={!!props.selectable}
          />
        ),
      )}
    </Text>
  )
}
