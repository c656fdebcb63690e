import {t} from '@lingui/core/macro'
import {useState} from 'react'
import {StyleSheet} from 'react-native'

import {Button} from '#/components/Button'
import {Field, LITERAL_INPUT} from '#/components/Field'
import {PersonName} from '#/components/PersonName'
import {shareCode} from '#/components/post/postMenu'
import {RichText} from '#/components/RichText'
import {Text} from '#/components/Text'
import {Touchable} from '#/components/Touchable'
import {readEventCode, referenceCode} from '#/nostr/codes'
import {parseContent} from '#/nostr/content'
import {contentWarningOf, globalFeedFilter} from '#/nostr/note'
import {isPost} from '#/nostr/thread'
import {type SheetField, showFieldSheet} from '#/state/discard'
import {useTimeline} from '#/state/queries/timeline'
import {useSession} from '#/state/session'
import {space, TOUCH} from '#/theme'

const RECENT = 20

function QuotePicker({
  field,
  onPick,
}: {
  field: SheetField
  onPick(code: string): void
}) {
  const session = useSession()
  const [error, setError] = useState<string>()
  const recent = useTimeline({filters: [globalFeedFilter], live: false})
    .events.filter(e => isPost(e) && contentWarningOf(e) === undefined)
    .slice(0, RECENT)
  function submit() {
    // A link to a post ends in its code.
    const pointer = readEventCode(field.read().split('/').at(-1) ?? '')
    if (pointer) onPick(referenceCode(pointer.reference, pointer))
    else
      setError(
        t`nevent、note、naddr で始まるIDを入力してください。投稿のメニューの「IDをコピー」で取得できます。`,
      )
  }
  return (
    <>
      <Text role="heading" bold size={18}>{t`引用を追加`}</Text>
      <Field
        {...LITERAL_INPUT}
        testID="quote-id"
        label={t`投稿や記事のID`}
        placeholder="nevent1…"
        error={error}
        defaultValue={field.read()}
        onChangeText={field.write}
        onSubmitEditing={submit}
        after={
          <Button look="ghost" size="small" label={t`追加`} onPress={submit} />
        }
      />
      {recent.length > 0 && (
        <Text bold color="secondary">{t`最近の投稿から選ぶ`}</Text>
      )}
      {recent.map(event => (
        <Touchable
          key={event.id}
          testID="quote-choice"
          feedback="fade"
          onPress={() => onPick(shareCode(session, event))}
          style={styles.choice}>
          <Text bold numberOfLines={1}>
            <PersonName pubkey={event.pubkey} size={14} />
          </Text>
          <RichText
            inert
            segments={parseContent(event.content.slice(0, 500), event.tags)}
            size={14}
            numberOfLines={2}
          />
        </Touchable>
      ))}
    </>
  )
}

export const showQuotePicker = (onPick: (code: string) => void): void =>
  showFieldSheet(t`引用を追加`, '', (field, close) => (
    <QuotePicker field={field} onPick={code => close(() => onPick(code))} />
  ))

const styles = StyleSheet.create({
  choice: {minHeight: TOUCH, gap: space.xxs, paddingVertical: space.xs},
})
