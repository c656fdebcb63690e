import {parseContent} from '#/nostr/content'
import {useProfile} from '#/state/queries/profile'
import type {FontSize} from '#/theme'

import {InlineEmoji} from './InlineEmoji'
import {Span} from './Text'

/** A person's name, with its custom emoji, inside a `Text` of this size. */
export function PersonName({pubkey, size}: {pubkey: string; size: FontSize}) {
  const {label, tags} = useProfile(pubkey)
  return (
    <Span>
      {tags.length === 0
        ? label
        : parseContent(label, tags).map((part, i) =>
            part.type === 'emoji' ? (
              <InlineEmoji key={i} {...part} size={size} />
            ) : (
              part.text
            ),
          )}
    </Span>
  )
}
