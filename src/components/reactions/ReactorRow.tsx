import {t} from '@lingui/core/macro'
import {type StyleProp, StyleSheet, type ViewStyle} from 'react-native'

import type {Reaction} from '#/nostr/reaction'
import {openProfile} from '#/state/navigation'
import {useProfile} from '#/state/queries/profile'
import {space} from '#/theme'

import {Avatar} from '../Avatar'
import {PersonName} from '../PersonName'
import {Text} from '../Text'
import {Touchable} from '../Touchable'
import {ReactionGlyph, reactionLabel} from './ReactionGlyph'

const MOST_GLYPHS = 3

type Props = {
  pubkey: string
  /** Leave out for someone who reposted. */
  reactions?: readonly Reaction[]
  /** Opens the profile unless given. */
  onOpen?(pubkey: string): void
  style?: StyleProp<ViewStyle>
}

/** A person, and what they reacted with. */
export function ReactorRow({
  pubkey,
  reactions = [],
  onOpen = openProfile,
  style,
}: Props) {
  const {label} = useProfile(pubkey)
  const others = reactions.length - MOST_GLYPHS
  return (
    <Touchable
      testID="reactor"
      aria-label={[label, ...reactions.map(reactionLabel)].join(t`、`)}
      onPress={() => onOpen(pubkey)}
      style={[styles.row, style]}>
      <Avatar pubkey={pubkey} size={32} />
      <Text bold size={16} numberOfLines={1} style={styles.name}>
        <PersonName pubkey={pubkey} size={16} />
      </Text>
      {reactions.slice(0, MOST_GLYPHS).map(reaction => (
        <ReactionGlyph key={reaction} reaction={reaction} size={18} />
      ))}
      {others > 0 && <Text color="secondary">+{others}</Text>}
    </Touchable>
  )
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 45,
    paddingHorizontal: space.lg,
  },
  name: {flex: 1, minWidth: 80},
})
