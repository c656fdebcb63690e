import {t} from '@lingui/core/macro'
import FileText from 'lucide-react-native/icons/file-text'
import {View} from 'react-native'

import {isArticle, readArticle} from '#/nostr/article'
import type {EventPointer} from '#/nostr/codes'
import type {NostrEvent} from '#/nostr/event'
import {isMessage, titleOf} from '#/nostr/family'
import {contentWarningOf} from '#/nostr/note'
import {openEvent} from '#/state/navigation'
import {purposeOfKind} from '#/state/purpose'
import {type EventQuery, useEvent} from '#/state/queries/events'
import {useMuteRule, useVisibility} from '#/state/visibility'
import {HAIRLINE, radius, space, themed} from '#/theme'

import {Thumbnail} from '../Avatar'
import {Button} from '../Button'
import {PersonName} from '../PersonName'
import {Text} from '../Text'
import {Touchable, TouchableArea} from '../Touchable'
import {Byline} from './Byline'
import {familyName} from './familyName'
import {HintButtons} from './HintButtons'
import {type ContentProps, PostContent} from './PostContent'

export type Shown = Omit<EventQuery, 'status'> & {
  status: EventQuery['status'] | 'muted' | 'expired'
}

/** Fetches what a pointer names. An event that fails the visibility rule is withheld. */
export function useShown(pointer: EventPointer | undefined): Shown {
  const query = useEvent(pointer?.reference, purposeOfKind(pointer ?? {}))
  const isVisible = useVisibility()
  const {hidesEvent} = useMuteRule()
  const {event} = query
  if (!event || isVisible(event)) return query
  const status = hidesEvent(event) ? 'muted' : 'expired'
  return {...query, event: undefined, status}
}

/** Stands in for an event that is loading or cannot be shown. */
export function AbsentCard({
  pointer,
  shown: {status, retry},
}: {
  pointer: EventPointer
  shown: Shown
}) {
  const styles = useStyles()
  const name = familyName(pointer)
  const reasons: Partial<Record<Shown['status'], string>> = {
    loading: t`読み込み中…`,
    deleted: t`この${name}は削除されています`,
    muted: t`ミュート中のため、表示していません`,
    expired: t`この${name}は表示期間外です`,
  }
  const message = reasons[status] ?? t`${name}を取得できません`
  return (
    <View testID="absent-card" style={[styles.card, styles.absent]}>
      <Text color="secondary">{message}</Text>
      {status === 'failed' && (
        <Button look="plain" size="small" label={t`再試行`} onPress={retry} />
      )}
      {(status === 'missing' || status === 'failed') && (
        <HintButtons pointer={pointer} />
      )}
    </View>
  )
}

/** An article, or anything else that has a name instead of a message. */
function TitleCard({event}: {event: NostrEvent}) {
  const styles = useStyles()
  const article = isArticle(event) ? readArticle(event) : undefined
  const preview = contentWarningOf(event) === undefined ? article : undefined
  return (
    <Touchable
      testID={article ? 'article-card' : 'event-card'}
      onPress={() => openEvent(event)}
      style={[styles.card, styles.titled]}>
      <View style={styles.words}>
        <Text size={12} color="secondary" numberOfLines={1}>
          {familyName(event)}
          {t`・`}
          <PersonName pubkey={event.pubkey} size={12} />
        </Text>
        <Text bold size={16} numberOfLines={3}>
          {titleOf(event) || t`無題`}
        </Text>
        {!!preview?.summary && (
          <Text color="secondary" numberOfLines={2}>
            {preview.summary}
          </Text>
        )}
      </View>
      {!!article && (
        <Thumbnail
          url={preview?.image}
          size={56}
          radius={radius.sm}
          fallback={FileText}
        />
      )}
    </Touchable>
  )
}

/** The card of an event that is at hand and may be shown. */
export function FoundCard({
  event,
  lines = 8,
  smallPictures,
}: Pick<ContentProps, 'event' | 'lines' | 'smallPictures'>) {
  const styles = useStyles()
  if (!isMessage(event)) return <TitleCard event={event} />
  const open = () => openEvent(event)
  return (
    <TouchableArea testID="quote-card" onPress={open} style={styles.card}>
      <Byline small event={event} onPress={open} />
      <PostContent
        event={event}
        size={14}
        lines={lines}
        smallPictures={smallPictures}
      />
    </TouchableArea>
  )
}

/** A quoted post, article or other event, fetched with those of the other visible rows. */
export function EventCard({pointer}: {pointer: EventPointer}) {
  const shown = useShown(pointer)
  return shown.event ? (
    <FoundCard event={shown.event} />
  ) : (
    <AbsentCard pointer={pointer} shown={shown} />
  )
}

const useStyles = themed(colors => ({
  card: {
    gap: space.xs,
    padding: space.md,
    borderWidth: HAIRLINE,
    borderRadius: radius.md,
    borderColor: colors.divider,
  },
  absent: {alignItems: 'flex-start'},
  titled: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1, gap: space.xxs},
}))
