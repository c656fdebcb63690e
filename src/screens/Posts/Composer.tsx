import {t} from '@lingui/core/macro'
import Quote from 'lucide-react-native/icons/quote'
import Smile from 'lucide-react-native/icons/smile'
import X from 'lucide-react-native/icons/x'
import {useEffect, useRef, useState} from 'react'
import {type TextInputInstance, View} from 'react-native'
import {KeyboardStickyView} from 'react-native-keyboard-controller'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {Avatar} from '#/components/Avatar'
import {Button, IconButton} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {Input} from '#/components/Field'
import {AttachButton, AttachmentStrip} from '#/components/media/AttachmentStrip'
import {useAttachments} from '#/components/media/useAttachments'
import {
  AbsentCard,
  EventCard,
  FoundCard,
  useShown,
} from '#/components/post/EventCard'
import {
  type PickedEmoji,
  showEmojiPicker,
} from '#/components/reactions/EmojiPicker'
import {Screen, ScrollBody} from '#/components/Screen'
import {Text} from '#/components/Text'
import {useAction} from '#/components/useAction'
import {characterCount} from '#/lib/text'
import {type EventPointer, readEventCode} from '#/nostr/codes'
import {MAX_NOTE_LENGTH, noteTemplate} from '#/nostr/note'
import {showToast} from '#/state/overlays'
import {publish} from '#/state/publish'
import {purposeOf} from '#/state/purpose'
import {useCustomEmoji} from '#/state/queries/emoji'
import {useSession} from '#/state/session'
import {HAIRLINE, space, themed} from '#/theme'

import {showQuotePicker} from './QuotePicker'
import {type Draft, isEmpty, useUnsent} from './useUnsent'

/** The codes with this one added, unless its event is quoted already. */
export function withQuote(codes: string[], code = ''): string[] {
  const added = readEventCode(code)?.reference
  return !added || codes.some(c => readEventCode(c)?.reference === added)
    ? codes
    : [...codes, code]
}

/** A browser's text area does not grow with its text unless told to. The style types lack this. */
const GROWS: object = {fieldSizing: 'content'}

/** The closing picker hands the focus back to its button first. */
const REFOCUS_MS = 100

type Props = {
  title: string
  /** Under which the draft is kept. */
  name: string
  initial: Draft
  replyTo?: EventPointer
}

export function Composer({title, name, initial, replyTo}: Props) {
  const styles = useStyles()
  const {bottom} = useSafeAreaInsets()
  const session = useSession()
  const parent = useShown(replyTo)
  const ownEmoji = useCustomEmoji().flatMap(set => set.emoji)
  const [text, setText] = useState(initial.text)
  const [quotes, setQuotes] = useState(initial.quotes)
  const [emoji, setEmoji] = useState(initial.emoji)
  const attachments = useAttachments(initial.images)
  const draft = {text, quotes, emoji, images: attachments.saved}
  const finish = useUnsent(name, draft)

  // The input owns its text, so that an IME is never disturbed. An emoji goes in by making a new one.
  const end = {start: initial.text.length, end: initial.text.length}
  const caret = useRef(end)
  const [input, setInput] = useState<{key: number; selection?: typeof end}>({
    key: 0,
    selection: end,
  })
  const freeCaret = () => input.selection && setInput({key: input.key})
  const field = useRef<TextInputInstance>(null)
  useEffect(() => {
    if (input.key === 0) return
    const timer = setTimeout(() => field.current?.focus(), REFOCUS_MS)
    return () => clearTimeout(timer)
  }, [input.key])
  function insert({text: added, custom}: PickedEmoji) {
    const {start, end: stop} = caret.current
    const at = start + added.length
    caret.current = {start: at, end: at}
    setText(now => now.slice(0, start) + added + now.slice(stop))
    setInput(({key}) => ({key: key + 1, selection: {start: at, end: at}}))
    if (custom) setEmoji(picked => [custom, ...picked])
  }

  const send = useAction(async () => {
    const {event} = parent
    const template = noteTemplate(text.trim(), {
      parent: event,
      parentRelay: event && session.pool.store.seenOn(event.id)[0],
      quotes,
      images: attachments.collect(),
      emoji: [...emoji, ...ownEmoji],
    })
    const {delivered} = await publish(session, template, {
      purpose: event && purposeOf(event),
    })
    await finish()
    // The list may be scrolled far from where the new post is.
    if ((await delivered) && !session.ended.aborted)
      showToast(replyTo ? t`返信しました` : t`投稿しました`)
  })

  const left = MAX_NOTE_LENGTH - characterCount(text.trim())
  const count = Math.abs(left).toLocaleString('ja')
  const error =
    left < 0 ? t`10,000文字を${count}文字超えています。` : send.error
  const blocked =
    isEmpty(draft) ||
    left < 0 ||
    !attachments.ready ||
    (replyTo && !parent.event)
  return (
    <Screen
      title={title}
      actions={
        <Button
          testID="compose-send"
          size="small"
          label={replyTo ? t`返信` : t`投稿`}
          disabled={!!blocked}
          busy={send.busy}
          onPress={send.run}
        />
      }>
      {!!error && <Callout tone="error" text={error} style={styles.error} />}
      <ScrollBody style={styles.body}>
        {replyTo && (
          <View testID="compose-parent">
            {parent.event ? (
              <FoundCard event={parent.event} lines={6} smallPictures />
            ) : (
              <AbsentCard pointer={replyTo} shown={parent} />
            )}
          </View>
        )}
        <View style={styles.row}>
          <Avatar pubkey={session.owner} size={42} />
          <Input
            key={input.key}
            ref={field}
            testID="compose-text"
            label={t`本文`}
            placeholder={replyTo ? t`返信を書く` : t`いまどうしてる？`}
            size={18}
            multiline
            autoFocus
            scrollEnabled={false}
            defaultValue={text}
            selection={input.selection}
            onSelectionChange={({nativeEvent}) => {
              caret.current = nativeEvent.selection
              freeCaret()
            }}
            onChangeText={typed => {
              setText(typed)
              freeCaret()
            }}
            style={[styles.input, GROWS]}
          />
        </View>
        <AttachmentStrip attachments={attachments} />
        {quotes.map(code => {
          const pointer = readEventCode(code)
          return (
            <View key={code} testID="compose-quote" style={styles.quote}>
              <View style={styles.fill}>
                {pointer && <EventCard pointer={pointer} />}
              </View>
              <IconButton
                icon={X}
                label={t`引用を外す`}
                onPress={() => setQuotes(quotes.filter(c => c !== code))}
              />
            </View>
          )
        })}
      </ScrollBody>
      <KeyboardStickyView offset={{opened: bottom}}>
        <View style={[styles.toolbar, {paddingBottom: bottom}]}>
          <AttachButton attachments={attachments} />
          <IconButton
            icon={Smile}
            color="link"
            label={t`絵文字を挿入`}
            onPress={() => showEmojiPicker(insert)}
          />
          <IconButton
            icon={Quote}
            color="link"
            label={t`引用を追加`}
            onPress={() =>
              showQuotePicker(code => setQuotes(now => withQuote(now, code)))
            }
          />
          <Text
            testID="compose-count"
            color={left < 0 ? 'negative' : 'secondary'}
            style={styles.count}>
            {left < 0 ? t`${count}文字超過` : t`残り${count}文字`}
          </Text>
        </View>
      </KeyboardStickyView>
    </Screen>
  )
}

const useStyles = themed(colors => ({
  error: {marginTop: space.md, marginHorizontal: space.lg},
  body: {gap: space.md, padding: space.lg},
  row: {flexDirection: 'row', gap: 10},
  fill: {flex: 1},
  input: {flex: 1, minWidth: 0, minHeight: 120, paddingTop: space.sm},
  quote: {flexDirection: 'row', marginRight: -space.md},
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    borderTopWidth: HAIRLINE,
    borderColor: colors.divider,
    backgroundColor: colors.background,
  },
  count: {flex: 1, textAlign: 'right', marginRight: space.sm},
}))
