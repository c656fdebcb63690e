import {t} from '@lingui/core/macro'
import Link from 'lucide-react-native/icons/link'
import Music from 'lucide-react-native/icons/music'
import {View} from 'react-native'

import {webUrl, withoutScheme} from '#/lib/url'
import {formatDateTime} from '#/locale/dates'
import {parseContent} from '#/nostr/content'
import type {NostrEvent} from '#/nostr/event'
import {readStatus} from '#/nostr/status'
import {openLink} from '#/state/navigation'
import {radius, space, themed, TOUCH} from '#/theme'

import {Age} from './Age'
import {Icon} from './Icon'
import {RichText} from './RichText'
import {Text} from './Text'
import {Touchable} from './Touchable'

/** One status, without its writer or any margin. A cleared one shows nothing. */
export function StatusCard({event}: {event: NostrEvent}) {
  const styles = useStyles()
  const status = readStatus(event)
  if (!status) return null
  const link = webUrl(status.link)
  const until = status.expiration && formatDateTime(status.expiration)
  return (
    <View testID="status" style={styles.card}>
      {status.type === 'music' && (
        <View style={styles.line}>
          <Icon icon={Music} size={14} color="secondary" />
          <Text size={12} color="secondary">{t`聴いている曲`}</Text>
        </View>
      )}
      <RichText
        segments={parseContent(status.content, event.tags)}
        numberOfLines={12}
      />
      {!!link && (
        <Touchable
          role="link"
          feedback="fade"
          onPress={() => openLink(link)}
          style={[styles.line, styles.link]}>
          <Icon icon={Link} size={14} color="link" />
          <Text color="link" numberOfLines={2} style={styles.shrink}>
            {withoutScheme(link)}
          </Text>
        </Touchable>
      )}
      <View style={styles.times}>
        <Age time={event.created_at} />
        {!!until && <Text color="secondary">{t`${until}まで`}</Text>}
      </View>
    </View>
  )
}

const useStyles = themed(colors => ({
  card: {
    gap: space.xs,
    padding: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: 6},
  link: {minHeight: TOUCH, marginVertical: -space.xs},
  shrink: {flexShrink: 1},
  times: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md},
}))
