import {t} from '@lingui/core/macro'

import {isUnsent} from '#/state/lists/journal'
import {useJournal} from '#/state/lists/journalStore'
import {discardUnsent, resendList} from '#/state/lists/sync'
import {listName} from '#/state/lists/wording'
import {attempt, confirm} from '#/state/overlays'
import {useSession} from '#/state/session'
import {space} from '#/theme'

import {Button} from './Button'
import {Callout} from './Callout'
import {useAction} from './useAction'

/** Says that a list has edits which could not be sent, and why. Nothing otherwise. */
export function UnsentList({kind}: {kind: number}) {
  const session = useSession()
  const journal = useJournal(session.owner, kind)
  const resend = useAction(() => resendList(session, kind))
  const {failure = '', declined} = journal
  if (!isUnsent(journal) || !(failure || declined)) return null
  const name = listName(kind)

  async function discard() {
    const agreed = await confirm({
      title: t`未送信の変更を破棄しますか？`,
      body: t`${name}は、最後に送信できた内容に戻ります。`,
      label: t`破棄`,
      destructive: true,
    })
    if (agreed) await discardUnsent(session, kind)
  }

  return (
    <Callout
      testID="unsent-list"
      tone={declined ? 'info' : 'warning'}
      style={{margin: space.md}}
      text={
        declined
          ? t`${name}は、この端末だけに保存しています。`
          : t`${name}に未送信の変更があります。\n${failure}`
      }>
      <Button
        size="small"
        label={declined ? t`リレーに保存` : t`再試行`}
        busy={resend.busy}
        onPress={resend.run}
      />
      {!declined && (
        <Button
          size="small"
          look="ghost"
          label={t`破棄`}
          onPress={() => attempt(discard)}
        />
      )}
    </Callout>
  )
}
