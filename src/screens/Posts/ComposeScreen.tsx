import {t} from '@lingui/core/macro'
import {useState} from 'react'

import {Button} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {Input} from '#/components/Field'
import {Screen, ScrollBody} from '#/components/Screen'
import {useAction} from '#/components/useAction'
import {useLeaveGuard} from '#/components/useLeaveGuard'
import {characterCount} from '#/lib/text'
import {MAX_NOTE_LENGTH, noteTemplate} from '#/nostr/note'
import {publish} from '#/state/publish'
import {useSession} from '#/state/session'

export function ComposeScreen() {
  const session = useSession()
  const [text, setText] = useState('')
  const content = text.trim()
  const tooLong = characterCount(content) > MAX_NOTE_LENGTH
  const leave = useLeaveGuard(content !== '')
  const send = useAction(async () => {
    await publish(session, noteTemplate(content))
    leave()
  })
  const error = tooLong ? t`10,000文字を超えています。` : send.error
  return (
    <Screen
      title={t`新しい投稿`}
      actions={
        <Button
          testID="compose-send"
          size="small"
          label={t`投稿`}
          disabled={!content || tooLong}
          busy={send.busy}
          onPress={send.run}
        />
      }>
      <ScrollBody padded>
        {!!error && <Callout tone="error" text={error} />}
        <Input
          testID="compose-text"
          label={t`本文`}
          placeholder={t`いまどうしてる？`}
          size={20}
          multiline
          autoFocus
          onChangeText={setText}
          style={{minHeight: 240}}
        />
      </ScrollBody>
    </Screen>
  )
}
