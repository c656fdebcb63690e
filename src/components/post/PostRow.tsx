import {t} from '@lingui/core/macro'
import {memo} from 'react'
import {View} from 'react-native'

import type {NostrEvent} from '#/nostr/event'
import {openEvent, openProfile} from '#/state/navigation'
import {HAIRLINE, space, themed, TOUCH} from '#/theme'

import {Age} from '../Age'
import {Avatar} from '../Avatar'
import {PersonName} from '../PersonName'
import {Text} from '../Text'
import {Touchable, TouchableArea} from '../Touchable'
import {PostBody} from './PostBody'

export const PostRow = memo(function PostRow({event}: {event: NostrEvent}) {
  const styles = useStyles()
  const {pubkey} = event
  return (
    <TouchableArea
      testID="post"
      onPress={() => openEvent(event)}
      style={styles.row}>
      <Touchable
        aria-label={t`プロフィールを開く`}
        feedback="fade"
        onPress={() => openProfile(pubkey)}
        style={styles.avatar}>
        <Avatar pubkey={pubkey} size={42} />
      </Touchable>
      <View style={styles.main}>
        <View style={styles.byline}>
          <Text bold size={16} numberOfLines={1} style={styles.name}>
            <PersonName pubkey={pubkey} size={16} />
          </Text>
          <Age time={event.created_at} />
        </View>
        <PostBody event={event} />
      </View>
    </TouchableArea>
  )
})

const useStyles = themed(colors => ({
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: space.md,
    paddingLeft: 18,
    paddingRight: 15,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  avatar: {width: TOUCH, height: TOUCH},
  main: {flex: 1, gap: space.xxs},
  byline: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  name: {flexShrink: 1},
}))
