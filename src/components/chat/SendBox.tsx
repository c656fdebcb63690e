import {t} from '@lingui/core/macro'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import {useRef, useState} from 'react'
import {type TextInputInstance, View} from 'react-native'

import {UserError} from '#/lib/errors'
import {characterCount} from '#/lib/text'
import {MAX_NOTE_LENGTH} from '#/nostr/note'
import {radius, space, themed, TOUCH} from '#/theme'

import {IconButton} from '../Button'
import {Input} from '../Field'
import {Text} from '../Text'
import {useAction} from '../useAction'
import {useLeaveGuard} from '../useLeaveGuard'
import {GROWING, sendOnEnter} from './sendKey'

/** The text stays in the box until `onSend` resolves, by which time it must be saved. */
export function SendBox({onSend}: {onSend(text: string): Promise<void>}) {
  const styles = useStyles()
  const input = useRef<TextInputInstance>(null)
  const typed = useRef('')
  const [filled, setFilled] = useState(false)
  useLeaveGuard(filled)

  function remember(text: string) {
    typed.current = text
    setFilled(text.trim() !== '')
  }
  const send = useAction(async () => {
    const text = typed.current.trim()
    if (!text) return
    if (characterCount(text) > MAX_NOTE_LENGTH)
      throw new UserError(t`10,000文字を超えています。`)
    await onSend(text)
    // What was typed while the message was being signed must not go with it.
    if (typed.current.trim() !== text) return
    input.current?.clear()
    remember('')
  })

  return (
    <View style={styles.box}>
      {!!send.error && (
        <Text role="alert" color="negative" leading="post">
          {send.error}
        </Text>
      )}
      <View style={styles.row}>
        <Input
          {...sendOnEnter(send.run)}
          ref={input}
          testID="chat-text"
          label={t`メッセージ`}
          placeholder={t`メッセージを入力`}
          multiline
          onChangeText={remember}
          style={[styles.input, GROWING]}
        />
        <IconButton
          testID="chat-send"
          icon={SendHorizontal}
          color="link"
          label={t`送信`}
          disabled={!filled || send.busy}
          onPress={send.run}
        />
      </View>
    </View>
  )
}

const useStyles = themed(colors => ({
  box: {gap: space.xs},
  row: {flexDirection: 'row', alignItems: 'flex-end', gap: space.xs},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    maxHeight: 132,
    paddingVertical: 10,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
}))
