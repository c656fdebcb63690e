import {parseContent} from '#/nostr/content'
import {useProfile} from '#/state/queries/profile'
import type {FontSize} from '#/theme'

import {InlineEmoji} from './InlineEmoji'
import {Marked} from './Marked'
import {Span} from './Text'

type Props = {
  pubkey: string
  size: FontSize
  /** Written after an @. */
  mention?: boolean
}

/** A person's name, with its custom emoji, inside a `Text` of this size. */
export function PersonName({pubkey, size, mention}: Props) {
  const {label, tags} = useProfile(pubkey)
  const text = mention ? `@${label}` : label
  const parts =
    tags.length === 0
      ? [{type: 'text', text} as const]
      : parseContent(text, tags)
  return (
    <Span>
      {parts.map((part, i) =>
        part.type === 'emoji' ? (
          <InlineEmoji key={i} {...part} size={size} />
        ) : mention && i === 0 ? (
          <Marked key={i} text={part.text} />
        ) : (
          part.text
        ),
      )}
    </Span>
  )
}
