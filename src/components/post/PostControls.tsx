import {t} from '@lingui/core/macro'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Heart from 'lucide-react-native/icons/heart'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Quote from 'lucide-react-native/icons/quote'
import Repeat from 'lucide-react-native/icons/repeat-2'
import SmilePlus from 'lucide-react-native/icons/smile-plus'
import type {ReactNode} from 'react'
import {StyleSheet, View} from 'react-native'

import {channelOf} from '#/nostr/channel'
import {referenceCode} from '#/nostr/codes'
import type {NostrEvent} from '#/nostr/event'
import {LIKE} from '#/nostr/reaction'
import {reactorsOf} from '#/nostr/tally'
import {type Mark, REPOST} from '#/state/marks'
import {go} from '#/state/navigation'
import {showMenu} from '#/state/overlays'
import {purposeOf} from '#/state/purpose'
import {useCounts} from '#/state/queries/responses'
import type {Purpose} from '#/state/relays'
import {useSession} from '#/state/session'
import {requireAccount} from '#/state/signIn'
import {type Colors, TOUCH} from '#/theme'

import {Icon} from '../Icon'
import {markActions} from '../reactions/markActions'
import {ReactionGlyph} from '../reactions/ReactionGlyph'
import {Text} from '../Text'
import {Touchable} from '../Touchable'
import {shareCode, showPostMenu} from './postMenu'

function shortCount(count: number): string {
  const tenThousands = Math.floor(count / 1000) / 10
  return count < 10_000 ? String(count) : t`${tenThousands}万`
}

type ControlProps = {
  testID: string
  label: string
  count: number
  /** There may be more than were counted. */
  capped?: boolean
  color?: keyof Colors
  /** No relay has confirmed the last tap yet. It can still be tapped again. */
  busy?: boolean
  onPress(): unknown
  children: ReactNode
}

function Control({
  label,
  count,
  capped,
  color,
  busy,
  children,
  ...props
}: ControlProps) {
  const shown = shortCount(count) + (capped ? '+' : '')
  return (
    <Touchable
      {...props}
      aria-label={
        count === 0
          ? label
          : capped
            ? t`${label} ${count}件以上`
            : t`${label} ${count}件`
      }
      aria-busy={busy}
      feedback="fade"
      style={[
        styles.control,
        (count > 999 || (capped && count > 99)) && styles.wide,
        busy && styles.busy,
      ]}>
      {children}
      {count > 0 && (
        <Text size={12} color={color ?? 'faint'} numberOfLines={1}>
          {shown}
        </Text>
      )}
    </Touchable>
  )
}

const isEmoji = (mark: Mark) => mark !== LIKE && mark !== REPOST

/** Reply, repost or quote, like, react and the menu, with their counts. */
export function PostControls({
  event,
  purpose: given,
  size = 18,
  inRow = false,
}: {
  event: NostrEvent
  purpose?: Purpose
  size?: number
  /** Nothing else on the screen fetches the exact counts. */
  inRow?: boolean
}) {
  const session = useSession()
  const purpose = given ?? purposeOf(event)
  const {tally, replies, reposts, capped, own, wishes} = useCounts(
    event,
    purpose,
  )
  const {mark, react} = markActions(session, event, purpose)
  const [liked, reposted] = [own.has(LIKE), own.has(REPOST)]
  const ownEmoji = [...own].filter(isEmoji)
  const repostColor = reposted ? 'positive' : 'faint'
  const likeColor = liked ? 'like' : 'faint'

  const compose = (as: 'replyTo' | 'quote') =>
    requireAccount(session) && go('Compose', {[as]: shareCode(session, event)})
  // A channel's message is answered in its room.
  const channel = channelOf(event)
  const reply = () =>
    channel ? go('Channel', {code: referenceCode(channel)}) : compose('replyTo')
  const offerRepost = () =>
    requireAccount(session) &&
    showMenu(t`リポスト`, [
      {
        testID: 'repost-toggle',
        label: reposted ? t`リポストを取り消す` : t`リポスト`,
        icon: Repeat,
        onPress: () => mark(REPOST, !reposted),
      },
      {label: t`引用`, icon: Quote, onPress: () => compose('quote')},
    ])

  return (
    <View style={styles.row}>
      <Control
        testID="post-reply"
        label={t`返信`}
        count={replies}
        capped={inRow && capped.repostsAndReplies}
        onPress={reply}>
        <Icon icon={MessageCircle} size={size} color="faint" />
      </Control>
      <Control
        testID="post-repost"
        label={reposted ? t`リポスト済み` : t`リポストまたは引用`}
        count={reposts}
        capped={inRow && capped.repostsAndReplies}
        color={repostColor}
        busy={wishes.has(REPOST)}
        onPress={offerRepost}>
        <Icon icon={Repeat} size={size} color={repostColor} />
      </Control>
      <Control
        testID="post-like"
        label={liked ? t`いいねを取り消す` : t`いいねする`}
        count={reactorsOf(tally, LIKE).length}
        capped={inRow && capped.reactions}
        color={likeColor}
        busy={wishes.has(LIKE)}
        onPress={() => mark(LIKE, !liked)}>
        <Icon
          icon={Heart}
          size={size}
          color={likeColor}
          fill={liked ? 'like' : undefined}
        />
      </Control>
      <Control
        testID="post-react"
        label={ownEmoji[0] ? t`リアクション済み` : t`絵文字でリアクション`}
        count={tally.people.filter(p => p.reactions.some(isEmoji)).length}
        capped={inRow && capped.reactions}
        color={ownEmoji[0] ? 'link' : undefined}
        busy={[...wishes.keys()].some(isEmoji)}
        onPress={() => react(ownEmoji)}>
        {ownEmoji[0] ? (
          <ReactionGlyph reaction={ownEmoji[0]} />
        ) : (
          <Icon icon={SmilePlus} size={size} color="faint" />
        )}
      </Control>
      <Touchable
        testID="post-menu"
        aria-label={t`その他の操作`}
        feedback="fade"
        onPress={() => showPostMenu(session, event, purpose)}
        style={styles.menu}>
        <Icon icon={Ellipsis} size={size} color="faint" />
      </Touchable>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row'},
  control: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: TOUCH,
    overflow: 'hidden',
  },
  wide: {flexBasis: 60},
  busy: {opacity: 0.7},
  menu: {width: TOUCH, alignItems: 'flex-end', justifyContent: 'center'},
})
