import {t} from '@lingui/core/macro'
import {Fragment, type ReactNode, useState} from 'react'
import {StyleSheet, View} from 'react-native'

import {truncate} from '#/lib/text'
import type {EventPointer} from '#/nostr/codes'
import type {NostrEvent} from '#/nostr/event'
import {contentWarningOf} from '#/nostr/note'
import {type FontSize, space} from '#/theme'

import {Button} from '../Button'
import {Callout} from '../Callout'
import {LinkCard} from '../media/LinkCard'
import {RichText} from '../RichText'
import {layOut} from './layout'
import {PictureGrid} from './PictureGrid'

export type ContentProps = {
  event: NostrEvent
  size?: FontSize
  /** Never folded, and selectable. */
  full?: boolean
  /** About how many lines show before さらに表示. */
  lines?: number
  /** For where the post must leave room for something else. */
  smallPictures?: boolean
}

type Props = ContentProps & {
  /** Left out inside a card, where quotes and links stay text so that nesting ends. */
  renderQuote?(pointer: EventPointer): ReactNode
}

function Revealed({
  event,
  size = 16,
  full,
  lines = 20,
  smallPictures,
  renderQuote,
}: Props) {
  // The id, not a flag: the list may hand this row to another post.
  const [unfolded, setUnfolded] = useState<string>()
  const {blocks, pictures, closingQuotes, link, folded} = layOut(event, {
    lines: full || unfolded === event.id ? Infinity : lines,
    cards: !!renderQuote,
  })
  return (
    <View style={styles.body}>
      {blocks.map((block, i) =>
        Array.isArray(block) ? (
          <RichText key={i} segments={block} size={size} selectable={full} />
        ) : (
          <Fragment key={i}>{renderQuote?.(block)}</Fragment>
        ),
      )}
      {folded && (
        <Button
          testID="post-unfold"
          look="ghost"
          size="small"
          label={t`さらに表示`}
          onPress={() => setUnfolded(event.id)}
          style={styles.unfold}
        />
      )}
      {pictures.length > 0 && (
        <View style={smallPictures && styles.small}>
          <PictureGrid pictures={pictures} />
        </View>
      )}
      {!!renderQuote && !!link && pictures.length === 0 && (
        <LinkCard url={link} />
      )}
      {closingQuotes.map((pointer, i) => (
        <Fragment key={i}>{renderQuote?.(pointer)}</Fragment>
      ))}
    </View>
  )
}

/** A post's text and pictures. Behind a content warning, nothing is drawn or fetched until tapped. */
export function PostContent(props: Props) {
  const {event} = props
  const [revealed, setRevealed] = useState<string>()
  const warning = contentWarningOf(event)
  if (warning === undefined || revealed === event.id)
    return <Revealed {...props} />
  const reason = truncate(warning, 100)
  return (
    <Callout
      testID="content-warning"
      tone="warning"
      text={reason ? t`閲覧注意：${reason}` : t`閲覧注意`}>
      <Button
        look="plain"
        size="small"
        label={t`内容を表示`}
        onPress={() => setRevealed(event.id)}
      />
    </Callout>
  )
}

const styles = StyleSheet.create({
  body: {gap: space.sm},
  small: {width: 140},
  unfold: {alignSelf: 'flex-start', marginLeft: -14, marginVertical: -space.xs},
})
