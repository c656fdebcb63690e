import {ScrollView, View} from 'react-native'

import {HAIRLINE, radius, space, themed, TOUCH} from '#/theme'

import {Text} from './Text'
import {Touchable} from './Touchable'

export type Choice<Id> = {id: Id; label: string; disabled?: boolean}

type Props<Id> = {
  items: readonly Choice<Id>[]
  selected: Id
  onSelect(id: NoInfer<Id>): unknown
}

/** Underlined tabs that share the width, and scroll sideways when they need more. */
export function Tabs<Id extends string>({
  items,
  selected,
  onSelect,
}: Props<Id>) {
  const styles = useStyles()
  return (
    <View style={styles.bar}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.grow}>
        <View role="tablist" style={[styles.row, styles.grow]}>
          {items.map(({id, label, disabled}) => (
            <Touchable
              key={id}
              role="tab"
              aria-selected={id === selected}
              disabled={disabled}
              onPress={() => onSelect(id)}
              style={[styles.tab, disabled && styles.faded]}>
              <View
                style={[
                  styles.underline,
                  id === selected && styles.underlined,
                ]}>
                <Text bold size={16} color={id === selected ? 'text' : 'faint'}>
                  {label}
                </Text>
              </View>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  )
}

/** A few exclusive choices side by side. */
export function Segments<Id extends string>({
  label,
  items,
  selected,
  onSelect,
}: Props<Id> & {label: string}) {
  const styles = useStyles()
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, styles.segments]}>
      {items.map(({id, label, disabled}, index) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === selected}
          disabled={disabled}
          feedback="fade"
          onPress={() => onSelect(id)}
          style={[
            styles.segment,
            index > 0 && styles.divided,
            id === selected && styles.chosen,
          ]}>
          <Text
            bold
            center
            color={id === selected ? 'onInverted' : 'secondary'}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  )
}

const useStyles = themed(colors => ({
  bar: {borderBottomWidth: HAIRLINE, borderColor: colors.divider},
  row: {flexDirection: 'row'},
  grow: {flexGrow: 1},
  tab: {flexGrow: 1, alignItems: 'center', paddingHorizontal: space.md},
  faded: {opacity: 0.45},
  underline: {
    minHeight: TOUCH,
    minWidth: 32,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: 3,
    borderBottomWidth: 3,
    borderColor: 'transparent',
  },
  underlined: {borderColor: colors.accent},
  segments: {
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.sm,
    overflow: 'hidden',
  },
  segment: {
    flex: 1,
    minHeight: TOUCH,
    justifyContent: 'center',
    padding: space.xs,
  },
  divided: {borderLeftWidth: 1, borderColor: colors.divider},
  chosen: {backgroundColor: colors.inverted},
}))
