import {t} from '@lingui/core/macro'
import Repeat from 'lucide-react-native/icons/repeat-2'
import Reply from 'lucide-react-native/icons/reply'
import {memo, type ReactNode} from 'react'
import {View} from 'react-native'

import type {EventPointer} from '#/nostr/codes'
import type {NostrEvent} from '#/nostr/event'
import {familyOf, isMessage} from '#/nostr/family'
import {findDeletions} from '#/nostr/lookups'
import {isRepost} from '#/nostr/repost'
import {readThread} from '#/nostr/thread'
import {openEvent} from '#/state/navigation'
import {purposeOf, purposeOfKind} from '#/state/purpose'
import {useEvent, useLookup} from '#/state/queries/events'
import {useRepostTarget} from '#/state/queries/thread'
import {HAIRLINE, space, themed} from '#/theme'

import {Icon, type LucideIcon} from '../Icon'
import {PersonName} from '../PersonName'
import {ProfileButton} from '../ProfileButton'
import {Text} from '../Text'
import {TouchableArea} from '../Touchable'
import {Byline} from './Byline'
import {AbsentCard, FoundCard, useShown} from './EventCard'
import {PostBody} from './PostBody'
import {PostControls} from './PostControls'

function Note({icon, children}: {icon: LucideIcon; children: ReactNode}) {
  const styles = useStyles()
  return (
    <View style={styles.note}>
      <Icon icon={icon} size={13} color="secondary" />
      <Text size={12} color="secondary" numberOfLines={1} style={styles.shrink}>
        {children}
      </Text>
    </View>
  )
}

function ReplyNote({parent}: {parent: EventPointer}) {
  const {event} = useEvent(parent.reference, purposeOfKind(parent))
  const author = event?.pubkey ?? parent.author
  const toArticle = familyOf(event ?? parent) === 'article'
  return (
    <Note icon={Reply}>
      {!!author && <PersonName pubkey={author} size={12} />}
      {!author
        ? t`返信`
        : toArticle
          ? t`さんの記事へのコメント`
          : t`さんへの返信`}
    </Note>
  )
}

type Props = {
  event: NostrEvent
  /** Leaves out whom it answers, where the screen shows that already. */
  inContext?: boolean
  /** Joins it to the row below by the thread's line, in place of a divider. */
  continued?: boolean
}

function Post({
  event,
  inContext,
  continued,
  credit,
}: Props & {credit?: ReactNode}) {
  const styles = useStyles()
  const parent = inContext ? undefined : readThread(event)?.parent
  const open = () => openEvent(event)
  return (
    <TouchableArea
      testID="post"
      onPress={open}
      style={[styles.row, !continued && styles.divided]}>
      {credit}
      <View style={styles.columns}>
        <View>
          <ProfileButton pubkey={event.pubkey} size={42} />
          {continued && <View style={styles.line} />}
        </View>
        <View style={styles.main}>
          <Byline event={event} onPress={open} />
          {parent && <ReplyNote parent={parent} />}
          {isMessage(event) ? (
            <PostBody event={event} />
          ) : (
            <FoundCard event={event} />
          )}
          <PostControls inRow event={event} />
        </View>
      </View>
    </TouchableArea>
  )
}

function Repost({event}: {event: NostrEvent}) {
  const styles = useStyles()
  const pointer = useRepostTarget(event)
  const shown = useShown(pointer)
  if (!pointer || ['muted', 'expired', 'deleted'].includes(shown.status))
    return null
  const credit = (
    <View testID="repost-credit" style={styles.credit}>
      <Note icon={Repeat}>
        <PersonName pubkey={event.pubkey} size={12} />
        {t`さんがリポスト`}
      </Note>
    </View>
  )
  return shown.event ? (
    <Post event={shown.event} credit={credit} />
  ) : (
    <View style={[styles.row, styles.divided, styles.waiting]}>
      {credit}
      <AbsentCard pointer={pointer} shown={shown} />
    </View>
  )
}

/** A note, a comment or a repost in a list. */
export const PostRow = memo(function PostRow(props: Props) {
  const {event} = props
  // One relay may go on serving what another was asked to delete.
  useLookup(findDeletions, event.id, purposeOf(event))
  return isRepost(event) ? <Repost event={event} /> : <Post {...props} />
})

const useStyles = themed(colors => ({
  row: {paddingTop: space.md, paddingLeft: 18, paddingRight: 15},
  divided: {borderBottomWidth: HAIRLINE, borderColor: colors.divider},
  waiting: {paddingBottom: space.md},
  columns: {flexDirection: 'row', gap: space.sm},
  line: {
    flex: 1,
    width: 2,
    marginLeft: 20,
    marginTop: space.xxs,
    marginBottom: -space.sm,
    backgroundColor: colors.divider,
  },
  main: {flex: 1, gap: space.xxs},
  credit: {marginLeft: 35, marginTop: -space.xs, marginBottom: space.xs},
  note: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  shrink: {flexShrink: 1},
}))
