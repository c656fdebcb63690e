import {t} from '@lingui/core/macro'
import {StyleSheet} from 'react-native'

import {formatAge} from '#/locale/dates'
import type {NostrEvent} from '#/nostr/event'
import {useClock} from '#/state/clock'
import {useProfile} from '#/state/queries/profile'
import {TOUCH} from '#/theme'

import {Age} from '../Age'
import {Avatar} from '../Avatar'
import {NameLine} from '../NameLine'
import {Touchable} from '../Touchable'

/** Who wrote a post and when. It is also how a screen reader or keyboard opens the post. */
export function Byline({
  event: {pubkey, created_at},
  onPress,
  small,
}: {
  event: NostrEvent
  onPress(): void
  /** With an avatar of its own, for cards. */
  small?: boolean
}) {
  const {label: name} = useProfile(pubkey)
  const age = useClock(now => formatAge(created_at, now))
  const size = small ? 14 : 16
  return (
    <Touchable
      testID="post-open"
      aria-label={t`${name} ${age} の投稿を開く`}
      feedback="fade"
      onPress={onPress}
      style={styles.byline}>
      {small && <Avatar pubkey={pubkey} size={18} />}
      <NameLine pubkey={pubkey} size={size} />
      <Age time={created_at} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  // A full target that takes up only its line.
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH,
    marginVertical: -10,
    paddingVertical: 10,
  },
})
