import {t} from '@lingui/core/macro'

import {readAward} from '#/nostr/badge'
import type {NostrEvent} from '#/nostr/event'
import {setBadgeWorn} from '#/state/lists'
import {attempt} from '#/state/overlays'
import {useWornBadges} from '#/state/queries/badges'
import {useSession} from '#/state/session'

import {Button} from '../Button'

/** Puts a badge on the profile or takes it off. Nothing unless the award names the active account. */
export function WearButton({award}: {award: NostrEvent}) {
  const session = useSession()
  const worn = useWornBadges(session.pubkey).some(
    pair => pair.award === award.id,
  )
  const {definition, recipients} = readAward(award) ?? {}
  if (!definition || !recipients?.includes(session.owner)) return null
  return (
    <Button
      testID="badge-wear"
      size="small"
      look={worn ? 'plain' : 'accent'}
      label={worn ? t`プロフィールから外す` : t`プロフィールに表示`}
      style={{alignSelf: 'flex-start'}}
      onPress={() =>
        attempt(() =>
          setBadgeWorn(session, {definition, award: award.id}, !worn),
        )
      }
    />
  )
}
