import {t} from '@lingui/core/macro'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import {useRef, useState} from 'react'
import {type TextInputInstance, View} from 'react-native'

import {characterCount} from '#/lib/text'
import {MAX_NOTE_LENGTH} from '#/nostr/note'
import {describeError} from '#/state/errors'
import {radius, space, themed, TOUCH} from '#/theme'

import {IconButton} from '../Button'
import {Input} from '../Field'
import {Text} from '../Text'
import {useLeaveGuard} from '../useLeaveGuard'
import {GROWING, isSendKey, KEY_PROPS} from './sendKey'

/**
 * The box empties at once, so that the next message can be typed and sent
 * while this one is signed. What `onSend` refuses comes back into it.
 */
export function SendBox({onSend}: {onSend(text: string): Promise<void>}) {
  const styles = useStyles()
  const input = useRef<TextInputInstance>(null)
  const typed = useRef('')
  const waiting = useRef<string[]>([])
  const [filled, setFilled] = useState(false)
  const [busy, setBusy] = useState(false)
  const [error, setError] = useState<string>()
  // The input owns its text, so text is put back by making a new one.
  const [returned, setReturned] = useState({key: 0, text: '', placed: true})
  const end = returned.text.length
  useLeaveGuard(filled || busy)

  function remember(text: string) {
    typed.current = text
    setFilled(text.trim() !== '')
  }

  const freeCaret = () =>
    returned.placed || setReturned(now => ({...now, placed: true}))

  function giveBack(cause: unknown) {
    const text = [...waiting.current.splice(0), typed.current]
      .filter(Boolean)
      .join('\n')
    remember(text)
    setReturned(({key}) => ({key: key + 1, text, placed: false}))
    setError(describeError(cause))
  }

  async function sendWaiting() {
    while (waiting.current[0]) {
      await onSend(waiting.current[0])
      waiting.current.shift()
    }
  }

  async function send() {
    const text = typed.current.trim()
    if (!text) return
    if (characterCount(text) > MAX_NOTE_LENGTH)
      return setError(t`10,000文字を超えています。`)
    input.current?.clear()
    remember('')
    setError(undefined)
    if (waiting.current.push(text) > 1) return
    setBusy(true)
    await sendWaiting().catch(giveBack)
    setBusy(false)
  }

  return (
    <View style={styles.box}>
      {!!error && (
        <Text role="alert" color="negative" leading="post">
          {error}
        </Text>
      )}
      <View style={styles.row}>
        <Input
          key={returned.key}
          {...KEY_PROPS}
          ref={input}
          testID="chat-text"
          label={t`メッセージ`}
          placeholder={t`メッセージを入力`}
          multiline
          autoFocus={returned.key > 0}
          defaultValue={returned.text}
          selection={returned.placed ? undefined : {start: end, end}}
          onSelectionChange={freeCaret}
          onChangeText={text => {
            remember(text)
            freeCaret()
          }}
          onKeyPress={event => {
            if (!isSendKey(event)) return
            event.preventDefault()
            void send()
          }}
          style={[styles.input, GROWING]}
        />
        <IconButton
          testID="chat-send"
          icon={SendHorizontal}
          color="link"
          label={t`送信`}
          disabled={!filled}
          onPress={send}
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
