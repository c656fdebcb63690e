import {t} from '@lingui/core/macro'
import {type ReactNode, useState} from 'react'
import {View} from 'react-native'

import {LIKE, type Reaction} from '#/nostr/reaction'
import type {Tally} from '#/nostr/tally'
import {radius, space, themed, TOUCH} from '#/theme'

import {Text} from '../Text'
import {Touchable} from '../Touchable'
import {ReactionGlyph, reactionLabel} from './ReactionGlyph'

const FIRST_CHIPS = 8
/** Every reaction can be a different text, so the rest unfold a screenful at a time. */
const MORE_CHIPS = 100

function Chip({
  label,
  selected,
  children,
  ...props
}: {
  label?: string
  selected?: boolean
  onPress(): void
  testID?: string
  children: ReactNode
}) {
  const styles = useStyles()
  // The role has no selected state in a browser, where it is a pressed button.
  const state: object = {'aria-pressed': selected}
  return (
    <Touchable
      {...props}
      {...state}
      accessibilityState={{selected}}
      aria-label={label}
      feedback="fade"
      style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>{children}</View>
    </Touchable>
  )
}

type Props = {
  tally: Tally
  selected?: Reaction
  /** Gets `undefined` when the selected chip is tapped again. */
  onSelect(reaction: Reaction | undefined): void
}

/** A chip for each reaction with its count. In a recycled row, give it the item's `key`. */
export function ReactionChips({tally: {counts}, selected, onSelect}: Props) {
  const styles = useStyles()
  const [most, setMost] = useState(FIRST_CHIPS)
  const shown = counts.filter((c, i) => i < most || c.reaction === selected)
  const others = counts.length - shown.length
  return (
    <View style={styles.chips}>
      {shown.map(({reaction, count}) => {
        const name = reactionLabel(reaction)
        const isSelected = reaction === selected
        const color = isSelected ? 'link' : 'secondary'
        return (
          <Chip
            key={reaction}
            testID="reaction-chip"
            label={t`${name} ${count}件`}
            selected={isSelected}
            onPress={() => onSelect(isSelected ? undefined : reaction)}>
            <ReactionGlyph reaction={reaction} />
            {reaction === LIKE && <Text color={color}>{name}</Text>}
            <Text bold color={color}>
              {count}
            </Text>
          </Chip>
        )
      })}
      {others > 0 && (
        <Chip onPress={() => setMost(most + MORE_CHIPS)}>
          <Text color="link">{t`ほか${others}種類`}</Text>
        </Chip>
      )}
    </View>
  )
}

const useStyles = themed(colors => ({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 6},
  target: {minHeight: TOUCH, minWidth: TOUCH, justifyContent: 'center'},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: 34,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radius.full,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentFill},
}))
