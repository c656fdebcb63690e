import {StyleSheet, View} from 'react-native'

import type {Badge} from '#/nostr/badge'
import {referenceCode} from '#/nostr/codes'
import {go} from '#/state/navigation'
import {space} from '#/theme'

import {Text} from '../Text'
import {Touchable} from '../Touchable'
import {BadgeImage} from './BadgeImage'

/** A badge's picture, name and description. It opens the badge. */
export function BadgeSummary({badge}: {badge: Badge}) {
  return (
    <Touchable
      feedback="fade"
      onPress={() => go('Badge', {code: referenceCode(badge.address)})}
      style={styles.row}>
      <BadgeImage url={badge.thumbnail} size={48} />
      <View style={styles.words}>
        <Text bold size={16} numberOfLines={2}>
          {badge.name}
        </Text>
        {!!badge.description && (
          <Text color="secondary" numberOfLines={2}>
            {badge.description}
          </Text>
        )}
      </View>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.md},
  words: {flex: 1, gap: space.xxs},
})
