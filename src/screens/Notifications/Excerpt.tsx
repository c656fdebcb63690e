import {t} from '@lingui/core/macro'

import {RichText} from '#/components/RichText'
import {Text} from '#/components/Text'
import {isArticle, readArticle} from '#/nostr/article'
import {parseContent, type Segment} from '#/nostr/content'
import type {NostrEvent} from '#/nostr/event'
import {isMessage} from '#/nostr/family'
import {readPictures} from '#/nostr/media'
import {contentWarningOf} from '#/nostr/note'
import type {EventQuery} from '#/state/queries/events'

/** More than two lines hold, even with a long link in them. */
const ENOUGH = 1000

function wordsOf(event: NostrEvent): Segment[] {
  const plain = (text: string): Segment => ({type: 'text', text})
  if (contentWarningOf(event) !== undefined) return [plain(t`閲覧注意の投稿`)]
  if (isArticle(event)) {
    const {title} = readArticle(event)
    return [plain(title ? t`記事「${title}」` : t`無題の記事`)]
  }
  const text = event.content.slice(0, ENOUGH).replace(/\s+/g, ' ').trim()
  if (!isMessage(event) || !text) return [plain(t`あなたの投稿`)]
  const segments = parseContent(text, event.tags)
  const pictures = readPictures(segments, event.tags).map(({url}) => url)
  return segments.map(segment =>
    pictures.includes(segment.text) ? plain(t`［画像］`) : segment,
  )
}

/** The start of a post, or why there is none. */
export function Excerpt({query: {event, status}}: {query: EventQuery}) {
  if (event) {
    return (
      <RichText
        inert
        segments={wordsOf(event)}
        size={14}
        color="secondary"
        numberOfLines={2}
      />
    )
  }
  return (
    <Text color="faint" leading="post">
      {status === 'loading'
        ? t`投稿を読み込み中…`
        : status === 'deleted'
          ? t`この投稿は削除されています`
          : t`投稿を取得できません`}
    </Text>
  )
}
