import {useEffect, useRef, useState} from 'react'
import {ScrollView, type ScrollViewInstance, View} from 'react-native'

import {HAIRLINE, radius, space, themed, TOUCH} from '#/theme'

import {LEAST_PADDING, middleOfTab, tabPadding} from './tabLayout'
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
  const [room, setRoom] = useState(0)
  const [measured, setMeasured] = useState<Partial<Record<Id, number>>>({})
  const labels = items.map(({id}) => measured[id] ?? 0)
  const padding = tabPadding(labels, room)

  const row = useRef<ScrollViewInstance>(null)
  const place = items.findIndex(({id}) => id === selected)
  const x = room && Math.max(0, middleOfTab(labels, place, padding) - room / 2)
  useEffect(() => row.current?.scrollTo({x}), [x])

  return (
    <View
      style={styles.bar}
      // A screen beneath the top one reports no width.
      onLayout={({nativeEvent: {layout}}) =>
        layout.width > 0 && setRoom(layout.width)
      }>
      <ScrollView
        ref={row}
        horizontal
        keyboardShouldPersistTaps="handled"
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
              style={[
                styles.tab,
                {paddingHorizontal: padding},
                disabled && styles.faded,
              ]}>
              <View
                onLayout={({nativeEvent: {layout}}) =>
                  layout.width > 0 &&
                  setMeasured(all => ({...all, [id]: layout.width}))
                }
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
  tab: {flexGrow: 1, alignItems: 'center'},
  faded: {opacity: 0.45},
  underline: {
    minHeight: TOUCH,
    minWidth: TOUCH - LEAST_PADDING * 2,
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
