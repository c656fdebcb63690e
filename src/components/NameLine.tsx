import {StyleSheet} from 'react-native'

import {shortPersonCode} from '#/nostr/codes'
import {useProfile} from '#/state/queries/profile'
import type {FontSize} from '#/theme'

import {PersonName} from './PersonName'
import {ShortCode} from './ShortCode'
import {Text} from './Text'

/** A person's name in bold on one line, which gives way to its neighbours in a row. */
export function NameLine({pubkey, size}: {pubkey: string; size: FontSize}) {
  if (useProfile(pubkey).label === shortPersonCode(pubkey))
    return <ShortCode bold size={size} pubkey={pubkey} />
  return (
    <Text bold size={size} numberOfLines={1} style={styles.name}>
      <PersonName pubkey={pubkey} size={size} />
    </Text>
  )
}

const styles = StyleSheet.create({name: {flexShrink: 1}})
