import {t} from '@lingui/core/macro'
import {useState} from 'react'
import {StyleSheet, View} from 'react-native'

import {unique} from '#/lib/collections'
import {isAwardTo, readBadge} from '#/nostr/badge'
import {openEvent} from '#/state/navigation'
import {useWornBadges} from '#/state/queries/badges'
import {useEvents} from '#/state/queries/eventSet'
import {useVisibleEvents} from '#/state/queries/timeline'
import {TOUCH} from '#/theme'

import {Button} from '../Button'
import {Touchable} from '../Touchable'
import {BadgeImage} from './BadgeImage'

const AT_A_TIME = 24

/** The badges that a person accepted and that their issuers have not revoked. Nothing when there are none. */
export function ProfileBadges({pubkey}: {pubkey: string}) {
  const [count, setCount] = useState(AT_A_TIME)
  const claimed = useWornBadges(pubkey)
  const pairs = claimed.slice(0, count)
  const awards = useVisibleEvents(useEvents(pairs.map(pair => pair.award)))
  const awardsById = new Map(awards.map(award => [award.id, award]))
  const earned = pairs.flatMap(({definition, award}) =>
    isAwardTo(awardsById.get(award), pubkey, definition) ? [definition] : [],
  )
  const definitions = useVisibleEvents(useEvents(unique(earned)))
  const hasMore = claimed.length > count
  if (definitions.length === 0 && !hasMore) return null
  return (
    <View style={styles.badges}>
      {definitions.map(event => {
        const badge = readBadge(event)
        if (!badge) return null
        const {name, thumbnail} = badge
        return (
          <Touchable
            key={badge.address}
            testID="profile-badge"
            aria-label={t`バッジ「${name}」`}
            feedback="fade"
            onPress={() => openEvent(event)}
            style={styles.badge}>
            <BadgeImage url={thumbnail} size={36} />
          </Touchable>
        )
      })}
      {hasMore && (
        <Button
          size="small"
          look="ghost"
          label={t`さらに表示`}
          onPress={() => setCount(count + AT_A_TIME)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', flexWrap: 'wrap'},
  badge: {width: TOUCH, height: TOUCH, justifyContent: 'center'},
})
