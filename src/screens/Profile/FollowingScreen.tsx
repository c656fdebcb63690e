import {t} from '@lingui/core/macro'
import {FlashList} from '@shopify/flash-list'
import Users from 'lucide-react-native/icons/users'
import {useState} from 'react'

import {PersonRow} from '#/components/PersonRow'
import {Screen} from '#/components/Screen'
import {
  BadLinkState,
  EmptyState,
  ErrorState,
  Skeleton,
} from '#/components/States'
import {UnsentList} from '#/components/UnsentList'
import {unique} from '#/lib/collections'
import type {ScreenProps} from '#/lib/routes'
import {readPersonCode} from '#/nostr/codes'
import {Kind} from '#/nostr/kinds'
import {useFollows} from '#/state/queries/follows'
import {useSession} from '#/state/session'
import {useMuteRule} from '#/state/visibility'

import {EarlierFollowsButton} from './EarlierFollows'
import {FollowButton} from './FollowButton'

function People({pubkey}: {pubkey: string}) {
  const me = useSession().pubkey
  const isMine = pubkey === me
  const {follows, status, retry} = useFollows(pubkey)
  const mine = new Set(useFollows(me).follows)
  const {hidesUser} = useMuteRule()
  // An unfollowed person stays until the screen closes, so that a slip can be undone.
  const [seen, setSeen] = useState(follows)
  const listed = unique([...seen, ...follows])
  if (listed.length > seen.length) setSeen(listed)
  const people = isMine ? listed : follows.filter(person => !hidesUser(person))
  return (
    <FlashList
      data={[...people].reverse()}
      keyExtractor={person => person}
      maintainVisibleContentPosition={{disabled: true}}
      renderItem={({item}) => (
        <PersonRow testID="following-row" pubkey={item}>
          {item !== me && (
            <FollowButton inList pubkey={item} following={mine.has(item)} />
          )}
        </PersonRow>
      )}
      ListHeaderComponent={<UnsentList kind={Kind.Follows} />}
      ListFooterComponent={
        follows.length > 0 ? null : status === 'loading' ? (
          <Skeleton />
        ) : status === 'failed' ? (
          <ErrorState onRetry={retry} />
        ) : (
          <EmptyState
            icon={Users}
            message={t`フォローしている人がいません`}
            hint={
              isMine
                ? t`気になる人のプロフィールからフォローできます。`
                : undefined
            }
          />
        )
      }
    />
  )
}

export function FollowingScreen({route}: ScreenProps<'Following'>) {
  const pubkey = readPersonCode(route.params.code)?.pubkey
  const me = useSession().pubkey
  return (
    <Screen
      title={t`フォロー中`}
      actions={!!me && pubkey === me && <EarlierFollowsButton />}>
      {pubkey ? <People pubkey={pubkey} /> : <BadLinkState />}
    </Screen>
  )
}
