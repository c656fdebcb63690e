import {t} from '@lingui/core/macro'
import Check from 'lucide-react-native/icons/check'

import {Button} from '#/components/Button'
import {setFollowing} from '#/state/lists'
import {attempt} from '#/state/overlays'
import {useSession} from '#/state/session'
import {requireAccount} from '#/state/signIn'

type Props = {
  pubkey: string
  following: boolean
  /** In a list of followed people, the button names what it does instead. */
  inList?: boolean
}

export function FollowButton({pubkey, following, inList}: Props) {
  const session = useSession()
  const whileFollowing = inList ? t`フォローを解除` : t`フォロー中`
  return (
    <Button
      testID="follow-toggle"
      size="small"
      look={following ? 'plain' : 'accent'}
      icon={following && !inList ? Check : undefined}
      label={following ? whileFollowing : t`フォロー`}
      onPress={() =>
        requireAccount(session) &&
        attempt(() => setFollowing(session, pubkey, !following))
      }
    />
  )
}
