import {StyleSheet, View} from 'react-native'

import {shortPersonCode} from '#/nostr/codes'

import {type Props as TextProps, Text} from './Text'

/** A shortened npub on one line. A narrow row takes more from its middle, so its end stays. */
export function ShortCode({pubkey, ...look}: TextProps & {pubkey: string}) {
  const code = shortPersonCode(pubkey)
  const cut = code.indexOf('…') + 1
  return (
    <View style={styles.row}>
      <Text {...look} numberOfLines={1} style={styles.head}>
        {code.slice(0, cut)}
      </Text>
      <Text {...look}>{code.slice(cut)}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexShrink: 1},
  head: {flexShrink: 1},
})
