import {t} from '@lingui/core/macro'

import {Button} from '#/components/Button'
import {PeoplePicker} from '#/components/PeoplePicker'
import {Screen} from '#/components/Screen'
import type {ScreenProps} from '#/lib/routes'
import {setJournalMember, useJournal} from '#/state/journal'
import {attempt} from '#/state/overlays'
import {useSession} from '#/state/session'

export function MembersScreen({navigation}: ScreenProps<'JournalMembers'>) {
  const session = useSession()
  const {memberPubkeys} = useJournal()
  const count = memberPubkeys.length
  return (
    <Screen
      title={t`メンバー ${count}人`}
      actions={
        <Button size="small" label={t`完了`} onPress={navigation.goBack} />
      }>
      <PeoplePicker
        selected={memberPubkeys}
        onToggle={(pubkey, on) =>
          attempt(() => setJournalMember(session, pubkey, on))
        }
      />
    </Screen>
  )
}
