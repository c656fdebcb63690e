import {t} from '@lingui/core/macro'
import {View} from 'react-native'

import {Text} from '#/components/Text'
import {formatDateTime} from '#/locale/dates'
import type {LiveEvent, LiveState} from '#/nostr/live'
import {radius, space, themed} from '#/theme'

import {stateLabel} from './wording'

/** A broadcast's title, state and start. */
export function LiveHeading({
  live: {title, starts},
  state,
}: {
  live: LiveEvent
  state: LiveState
}) {
  const styles = useStyles()
  const onAir = state === 'live'
  return (
    <View style={styles.heading}>
      <Text bold size={16} numberOfLines={2}>
        {title || t`タイトルのないライブ`}
      </Text>
      <View style={styles.line}>
        <View style={[styles.pill, onAir && styles.onAir]}>
          <Text bold size={12} color={onAir ? 'onAccent' : 'secondary'}>
            {stateLabel(state)}
          </Text>
        </View>
        {!!starts && (
          <Text size={12} color="secondary">
            {formatDateTime(starts)}
          </Text>
        )}
      </View>
    </View>
  )
}

const useStyles = themed(colors => ({
  heading: {gap: space.xs},
  line: {flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6},
  pill: {
    paddingVertical: 1,
    paddingHorizontal: 6,
    borderRadius: radius.xs,
    backgroundColor: colors.pressed,
  },
  onAir: {backgroundColor: colors.negativeSolid},
}))
