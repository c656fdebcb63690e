import {t} from '@lingui/core/macro'
import {View} from 'react-native'

import {readAward, readBadge} from '#/nostr/badge'
import type {NostrEvent} from '#/nostr/event'
import {findDeletions} from '#/nostr/lookups'
import {useEvent, useLookup} from '#/state/queries/events'
import {useVisibility} from '#/state/visibility'
import {HAIRLINE, radius, space, themed} from '#/theme'

import {Text} from '../Text'
import {BadgeSummary} from './BadgeSummary'
import {WearButton} from './WearButton'

/** The badge that an award gives. Nothing for an award that is malformed or revoked. */
export function BadgeAwardCard({event}: {event: NostrEvent}) {
  const styles = useStyles()
  const isVisible = useVisibility()
  const award = readAward(event)
  const {event: definition, status} = useEvent(award?.definition)
  useLookup(findDeletions, event.id)
  if (!award || !isVisible(event)) return null
  const badge = readBadge(definition)
  const absence =
    status === 'loading' ? t`読み込み中…` : t`このバッジは表示できません`
  return (
    <View testID="badge-award" style={styles.card}>
      {badge && definition && isVisible(definition) ? (
        <>
          <BadgeSummary badge={badge} />
          <WearButton award={event} />
        </>
      ) : (
        <Text color="secondary">{absence}</Text>
      )}
    </View>
  )
}

const useStyles = themed(colors => ({
  card: {
    gap: space.xs,
    padding: space.md,
    borderWidth: HAIRLINE,
    borderRadius: radius.md,
    borderColor: colors.divider,
  },
}))
