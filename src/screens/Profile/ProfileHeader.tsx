import {t} from '@lingui/core/macro'
import {setStringAsync} from 'expo-clipboard'
import {Image} from 'expo-image'
import Copy from 'lucide-react-native/icons/copy'
import Link from 'lucide-react-native/icons/link'
import Users from 'lucide-react-native/icons/users'
import Zap from 'lucide-react-native/icons/zap'
import {View} from 'react-native'

import {Avatar} from '#/components/Avatar'
import {ProfileBadges} from '#/components/badges/ProfileBadges'
import {Button} from '#/components/Button'
import {Icon, type LucideIcon} from '#/components/Icon'
import {Identifier} from '#/components/Identifier'
import {PersonName} from '#/components/PersonName'
import {RichText} from '#/components/RichText'
import {Text} from '#/components/Text'
import {Touchable} from '#/components/Touchable'
import {truncate} from '#/lib/text'
import {withoutScheme} from '#/lib/url'
import {personCode, shortPersonCode} from '#/nostr/codes'
import {parseContent} from '#/nostr/content'
import {setMuted} from '#/state/lists'
import {go, openLink} from '#/state/navigation'
import {attempt, showToast} from '#/state/overlays'
import {useFollows} from '#/state/queries/follows'
import {useProfile} from '#/state/queries/profile'
import {useSession} from '#/state/session'
import {useMuteRule} from '#/state/visibility'
import {radius, space, themed, TOUCH} from '#/theme'

import {FollowButton} from './FollowButton'
import {LIMITS} from './profileForm'

function OwnActions() {
  return (
    <>
      <Button
        size="small"
        look="plain"
        label={t`ステータス`}
        onPress={() => go('Status')}
      />
      <Button
        size="small"
        look="plain"
        label={t`編集`}
        description={t`プロフィールを編集`}
        onPress={() => go('ProfileEdit')}
      />
    </>
  )
}

function OthersActions({pubkey}: {pubkey: string}) {
  const session = useSession()
  const {follows} = useFollows(session.pubkey)
  const muted = useMuteRule().hidesUser(pubkey)
  return (
    <>
      <Button
        size="small"
        look="plain"
        label={muted ? t`ミュートを解除` : t`ミュート`}
        onPress={() =>
          attempt(() =>
            setMuted(session, {type: 'user', value: pubkey}, !muted),
          )
        }
      />
      <FollowButton pubkey={pubkey} following={follows.includes(pubkey)} />
    </>
  )
}

type FactProps = {
  icon: LucideIcon
  text: string
  description?: string
  onPress(): unknown
}

function Fact({icon, text, description, onPress}: FactProps) {
  const styles = useStyles()
  return (
    <Touchable
      aria-label={description}
      feedback="fade"
      onPress={() => attempt(onPress)}
      style={styles.fact}>
      <Icon icon={icon} size={16} color="faint" />
      <Text color="secondary" numberOfLines={1} style={styles.shrink}>
        {text}
      </Text>
    </Touchable>
  )
}

async function copy(text: string): Promise<void> {
  await setStringAsync(text)
  showToast(t`コピーしました`)
}

export function ProfileHeader({pubkey}: {pubkey: string}) {
  const styles = useStyles()
  const isMine = useSession().pubkey === pubkey
  const {banner, name, about, tags, nip05, website, lud16} = useProfile(pubkey)
  const {follows, status} = useFollows(pubkey)
  const mutes = useMuteRule()
  const showsAbout =
    isMine || !(mutes.hidesUser(pubkey) || mutes.hidesText(about))
  const count = follows.length.toLocaleString('ja')
  const shortCode = shortPersonCode(pubkey)
  return (
    <View testID="profile-header">
      <Image source={banner} accessibilityLabel="" style={styles.banner} />
      <View style={styles.top}>
        <View style={styles.avatar}>
          <Avatar pubkey={pubkey} size={90} />
        </View>
        <View style={styles.actions}>
          {isMine ? <OwnActions /> : <OthersActions pubkey={pubkey} />}
        </View>
      </View>
      <View style={styles.text}>
        <Text bold size={26}>
          <PersonName pubkey={pubkey} size={26} />
        </Text>
        {!!name && (
          <Text
            size={16}
            color="secondary"
            numberOfLines={1}>{`@${name}`}</Text>
        )}
        <Identifier pubkey={pubkey} nip05={nip05} />
        {!!about && showsAbout && (
          <RichText
            segments={parseContent(truncate(about, LIMITS.about), tags)}
            style={styles.about}
          />
        )}
        <View style={styles.facts}>
          <Fact
            icon={Users}
            text={
              status === 'found' || status === 'missing'
                ? t`${count}人をフォロー`
                : t`フォロー一覧`
            }
            onPress={() => go('Following', {code: personCode(pubkey)})}
          />
          <Fact
            icon={Copy}
            text={shortCode}
            description={t`公開鍵 ${shortCode} をコピー`}
            onPress={() => copy(personCode(pubkey))}
          />
          {!!website && (
            <Fact
              icon={Link}
              text={withoutScheme(website)}
              onPress={() => openLink(website)}
            />
          )}
          {!!lud16 && (
            <Fact
              icon={Zap}
              text={lud16}
              description={t`ライトニングアドレス ${lud16} をコピー`}
              onPress={() => copy(lud16)}
            />
          )}
        </View>
        <ProfileBadges pubkey={pubkey} />
      </View>
    </View>
  )
}

const useStyles = themed(colors => ({
  banner: {height: 150, backgroundColor: colors.accentBorder},
  top: {flexDirection: 'row', alignItems: 'flex-start'},
  avatar: {
    marginTop: -40,
    marginLeft: 10,
    padding: 2,
    borderRadius: radius.full,
    backgroundColor: colors.background,
  },
  actions: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingTop: space.sm,
    paddingRight: space.md,
  },
  text: {gap: space.xxs, paddingHorizontal: space.lg, paddingTop: space.xs},
  about: {marginTop: space.sm},
  facts: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg},
  fact: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH,
    maxWidth: '100%',
  },
  shrink: {flexShrink: 1},
}))
