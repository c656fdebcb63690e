import {t} from '@lingui/core/macro'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import {memo} from 'react'
import {View} from 'react-native'

import {answeredBy} from '#/nostr/channel'
import type {NostrEvent} from '#/nostr/event'
import {isMessage} from '#/nostr/family'
import {findDeletions} from '#/nostr/lookups'
import {purposeOf} from '#/state/purpose'
import {useEvent, useLookup} from '#/state/queries/events'
import {useProfile} from '#/state/queries/profile'
import {useSession} from '#/state/session'
import {useVisibility} from '#/state/visibility'
import {space, themed} from '#/theme'

import {Age} from '../Age'
import {IconButton} from '../Button'
import {NameLine} from '../NameLine'
import {PostBody} from '../post/PostBody'
import {showPostMenu} from '../post/postMenu'
import {ProfileButton} from '../ProfileButton'
import {Excerpt} from './Excerpt'

export const MessageRow = memo(function MessageRow({
  event,
}: {
  event: NostrEvent
}) {
  const styles = useStyles()
  const session = useSession()
  const isVisible = useVisibility()
  const purpose = purposeOf(event)
  const {label: name} = useProfile(event.pubkey)
  const {event: parent} = useEvent(answeredBy(event), purpose)
  useLookup(findDeletions, event.id, purpose)
  return (
    <View testID="chat-message" style={styles.row}>
      <ProfileButton pubkey={event.pubkey} size={35} style={styles.avatar} />
      <View style={styles.main}>
        <View style={styles.byline}>
          <NameLine pubkey={event.pubkey} size={14} />
          <Age time={event.created_at} />
        </View>
        {parent && isMessage(parent) && isVisible(parent) && (
          <View style={styles.parent}>
            <Excerpt event={parent} />
          </View>
        )}
        <PostBody event={event} />
      </View>
      <IconButton
        icon={Ellipsis}
        size={18}
        color="faint"
        label={t`${name}さんのメッセージのメニュー`}
        onPress={() => showPostMenu(session, event, purpose)}
      />
    </View>
  )
})

const useStyles = themed(colors => ({
  row: {flexDirection: 'row', paddingVertical: 6, paddingLeft: space.lg},
  avatar: {paddingTop: space.xxs},
  main: {flex: 1, gap: space.xxs},
  byline: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  parent: {
    paddingLeft: space.sm,
    borderLeftWidth: 2,
    borderColor: colors.divider,
  },
}))
