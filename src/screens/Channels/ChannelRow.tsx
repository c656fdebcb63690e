import {t} from '@lingui/core/macro'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import {View} from 'react-native'

import {Age} from '#/components/Age'
import {Thumbnail} from '#/components/Avatar'
import {Excerpt} from '#/components/chat/Excerpt'
import {Text} from '#/components/Text'
import {Touchable} from '#/components/Touchable'
import {referenceCode} from '#/nostr/codes'
import {useFavouriteChannels} from '#/state/channels'
import {go, openEvent} from '#/state/navigation'
import {useChannel, useLatestMessage} from '#/state/queries/channels'
import {useEvent} from '#/state/queries/events'
import {useMuteRule, useVisibility} from '#/state/visibility'
import {HAIRLINE, radius, space, themed} from '#/theme'

import {FavouriteButton} from './FavouriteButton'

export function ChannelRow({id}: {id: string}) {
  const styles = useStyles()
  const isVisible = useVisibility()
  const {hidesText} = useMuteRule()
  const {event, status} = useEvent(id, 'channel')
  const channel = useChannel(event)
  const latest = useLatestMessage(id)
  const loading = status === 'loading'
  // A favourite stays listed even when it cannot be found, or it could never be unpinned.
  const pinned = useFavouriteChannels().includes(id)
  if (event && !isVisible(event)) return null
  // The name may have changed since the event that created it.
  if (channel && hidesText(`${channel.name}\n${channel.about}`)) return null
  if (!channel && !loading && !pinned) return null
  const name =
    channel?.name ?? (loading ? t`読み込み中…` : t`見つからないチャンネル`)
  return (
    <View testID="channel-row" style={styles.row}>
      <Touchable
        feedback="fade"
        onPress={() =>
          event && channel
            ? openEvent(event)
            : go('Channel', {code: referenceCode(id)})
        }
        style={styles.open}>
        <Thumbnail
          url={channel?.picture}
          size={48}
          radius={radius.md}
          fallback={MessagesSquare}
        />
        <View style={styles.text}>
          <View style={styles.heading}>
            <Text
              bold
              size={16}
              color={channel ? 'text' : 'secondary'}
              numberOfLines={1}
              style={styles.name}>
              {name}
            </Text>
            {latest && <Age time={latest.created_at} />}
          </View>
          {latest ? (
            <Excerpt event={latest} />
          ) : (
            !!channel?.about && (
              <Text color="secondary" numberOfLines={1}>
                {channel.about}
              </Text>
            )
          )}
        </View>
      </Touchable>
      <FavouriteButton id={id} name={name} />
    </View>
  )
}

const useStyles = themed(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
  },
  text: {flex: 1, gap: space.xxs},
  heading: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  name: {flex: 1},
}))
