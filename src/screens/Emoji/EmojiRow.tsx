import type {ReactNode} from 'react'
import {StyleSheet, View} from 'react-native'

import {Emblem} from '#/components/Emblem'
import {Text} from '#/components/Text'
import type {CustomEmoji} from '#/nostr/customEmoji'
import {space} from '#/theme'

/** One emoji with its shortcode, and any buttons at the row's end. */
export function EmojiRow({
  emoji,
  children,
}: {
  emoji: CustomEmoji
  children?: ReactNode
}) {
  return (
    <View testID="emoji-row" style={styles.row}>
      <Emblem url={emoji.url} size={36} />
      <Text selectable size={16} style={styles.code}>
        {`:${emoji.shortcode}:`}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', minHeight: 52},
  code: {flex: 1, marginLeft: space.md},
})
