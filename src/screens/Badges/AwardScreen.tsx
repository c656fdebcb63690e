import {t} from '@lingui/core/macro'
import {useState} from 'react'

import {CodeScreen} from '#/components/CodeScreen'
import {FormScreen} from '#/components/FormScreen'
import {PeoplePicker} from '#/components/PeoplePicker'
import {useAction} from '#/components/useAction'
import {useLeaveGuard} from '#/components/useLeaveGuard'
import type {ScreenProps} from '#/lib/routes'
import {type Badge, readBadge} from '#/nostr/badge'
import {awardBadge} from '#/state/badges'
import {showToast} from '#/state/overlays'
import {useSession} from '#/state/session'

function AwardForm({badge}: {badge: Badge}) {
  const session = useSession()
  const [people, setPeople] = useState<string[]>([])
  const count = people.length
  const leave = useLeaveGuard(count > 0)
  const award = useAction(async () => {
    if (!(await awardBadge(session, badge.address, people))) return
    showToast(t`バッジを授与しました`)
    leave()
  })
  return (
    <FormScreen
      title={badge.name}
      label={count > 0 ? t`${count}人に授与` : t`授与`}
      action={award}
      disabled={count === 0}
      onSubmit={award.run}>
      <PeoplePicker
        selected={people}
        onToggle={(pubkey, on) =>
          setPeople(chosen => [
            ...chosen.filter(other => other !== pubkey),
            ...(on ? [pubkey] : []),
          ])
        }
      />
    </FormScreen>
  )
}

export function AwardScreen({route}: ScreenProps<'BadgeAward'>) {
  return (
    <CodeScreen
      editing
      title={t`バッジを授与`}
      code={route.params.code}
      read={readBadge}>
      {badge => <AwardForm badge={badge} />}
    </CodeScreen>
  )
}
