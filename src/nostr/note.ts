import {unique} from '#/lib/collections'
import {fold} from '#/lib/text'

import {parseContent} from './content'
import type {Template} from './event'
import type {Filter} from './filter'
import {Kind} from './kinds'

export const MAX_NOTE_LENGTH = 10_000

export const globalFeedFilter: Filter = {kinds: [Kind.Note]}

export const authorsFeedFilter = (authors: string[]): Filter => ({
  kinds: [Kind.Note],
  authors,
})

export function noteTemplate(content: string): Template {
  const segments = parseContent(content)
  const people = segments.flatMap(s => (s.type === 'person' ? [s.pubkey] : []))
  const topics = segments.flatMap(s =>
    s.type === 'hashtag' ? [fold(s.tag)] : [],
  )
  return {
    kind: Kind.Note,
    content,
    tags: [
      ...unique(people).map(pubkey => ['p', pubkey]),
      ...unique(topics).map(topic => ['t', topic]),
    ],
  }
}
