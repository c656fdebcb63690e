import {t} from '@lingui/core/macro'
import History from 'lucide-react-native/icons/history'

import {IconButton} from '#/components/Button'
import {formatDateTime} from '#/locale/dates'
import {readFollows} from '#/nostr/follows'
import {Kind} from '#/nostr/kinds'
import {setFollowing} from '#/state/lists'
import {ask, attempt} from '#/state/overlays'
import {earlierTable} from '#/state/ownLists'
import {useFollows} from '#/state/queries/follows'
import {useSession} from '#/state/session'

/** Brings back the people that an earlier list had, as after another app has wiped it. */
export function EarlierFollowsButton() {
  const session = useSession()
  const current = new Set(useFollows(session.pubkey).follows)
  const versions = (
    earlierTable.useOne(session.owner, String(Kind.Follows)) ?? []
  )
    .map(event => ({
      event,
      lost: readFollows(event).filter(p => !current.has(p)),
    }))
    .filter(({lost}) => lost.length > 0)
  if (versions.length === 0) return null

  async function restore() {
    const chosen = await ask({
      title: t`以前のフォローを戻す`,
      body: t`この端末に残っている以前のリストから、今はフォローしていない人を追加します。今のフォローはそのままです。`,
      actions: versions.map(({event, lost}) => {
        const [date, count] = [formatDateTime(event.created_at), lost.length]
        return {id: event.id, look: 'plain', label: t`${date}の${count}人`}
      }),
    })
    const version = versions.find(({event}) => event.id === chosen)
    if (version) await setFollowing(session, version.lost, true)
  }

  return (
    <IconButton
      icon={History}
      label={t`以前のフォローを戻す`}
      onPress={() => attempt(restore)}
    />
  )
}
