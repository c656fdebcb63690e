import {t} from '@lingui/core/macro'
import {Image} from 'expo-image'
import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import {View} from 'react-native'

import {Avatar} from '#/components/Avatar'
import {PersonName} from '#/components/PersonName'
import {PostRow} from '#/components/post/PostRow'
import {RichText} from '#/components/RichText'
import {Screen} from '#/components/Screen'
import {BadLinkState} from '#/components/States'
import {Text} from '#/components/Text'
import {EventList} from '#/components/TimelineList'
import type {ScreenProps} from '#/lib/routes'
import {readPersonCode} from '#/nostr/codes'
import {parseContent} from '#/nostr/content'
import {authorsFeedFilter} from '#/nostr/note'
import {useProfile} from '#/state/queries/profile'
import {useTimeline} from '#/state/queries/timeline'
import {HAIRLINE, radius, space, themed} from '#/theme'

function ProfileHeader({pubkey}: {pubkey: string}) {
  const styles = useStyles()
  const {banner, name, about, tags} = useProfile(pubkey)
  return (
    <View style={styles.header}>
      <Image source={banner} accessibilityLabel="" style={styles.banner} />
      <View style={styles.avatar}>
        <Avatar pubkey={pubkey} size={90} />
      </View>
      <View style={styles.text}>
        <Text bold size={26}>
          <PersonName pubkey={pubkey} size={26} />
        </Text>
        {!!name && <Text size={16} color="secondary">{`@${name}`}</Text>}
        {!!about && <RichText segments={parseContent(about, tags)} />}
      </View>
    </View>
  )
}

function ProfilePosts({pubkey}: {pubkey: string}) {
  return (
    <EventList
      timeline={useTimeline({filters: [authorsFeedFilter([pubkey])]})}
      header={<ProfileHeader pubkey={pubkey} />}
      renderItem={event => <PostRow event={event} />}
      empty={{icon: MessageSquareText, message: t`まだ投稿がありません`}}
    />
  )
}

export function ProfileScreen({route}: ScreenProps<'Profile'>) {
  const pointer = readPersonCode(route.params.code)
  return (
    <Screen title={t`プロフィール`}>
      {pointer ? <ProfilePosts pubkey={pointer.pubkey} /> : <BadLinkState />}
    </Screen>
  )
}

const useStyles = themed(colors => ({
  header: {borderBottomWidth: HAIRLINE, borderColor: colors.divider},
  banner: {height: 150, backgroundColor: colors.accentBorder},
  avatar: {
    alignSelf: 'flex-start',
    marginTop: -40,
    marginLeft: 10,
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
  text: {gap: space.xs, padding: space.lg, paddingTop: space.sm},
}))
