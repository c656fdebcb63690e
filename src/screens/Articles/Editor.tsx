import {zodResolver} from '@hookform/resolvers/zod'
import {t} from '@lingui/core/macro'
import {useEffect, useState} from 'react'
import {useForm} from 'react-hook-form'
import {Keyboard, StyleSheet, View} from 'react-native'

import {Button} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {Screen} from '#/components/Screen'
import {Tabs} from '#/components/Tabs'
import {Text} from '#/components/Text'
import {useAction} from '#/components/useAction'
import type {Manuscript} from '#/nostr/draft'
import type {Desk, DeskState} from '#/state/drafts/desk'
import {attempt, showToast} from '#/state/overlays'
import {assertNoSecretIn} from '#/state/secretGuard'
import {space} from '#/theme'

import {articleSchema, toFields, toForm} from './articleForm'
import {EditorFields} from './EditorFields'
import {Preview} from './Preview'
import {useDesk} from './useDesk'

const describeKeeping = (kept: DeskState['kept']) =>
  ({
    untouched: t`入力は自動で保存されます`,
    saving: t`保存中…`,
    device: t`この端末に保存済み`,
    relays: t`リレーに保存済み`,
    nowhere: t`保存できていません`,
  })[kept]

const CALM_MS = 500

/** Stays 「保存中…」 while typing goes on, instead of flickering with each save. */
function useCalmKeeping(kept: DeskState['kept']) {
  const [isTyping, setTyping] = useState(false)
  if (kept === 'saving' && !isTyping) setTyping(true)
  useEffect(() => {
    if (kept === 'saving') return
    const timer = setTimeout(() => setTyping(false), CALM_MS)
    return () => clearTimeout(timer)
  }, [kept])
  return isTyping && kept === 'device' ? 'saving' : kept
}

export function Editor({desk}: {desk: Desk}) {
  const {kept, failure} = useDesk(desk)
  const keeping = useCalmKeeping(kept)
  const {control, handleSubmit, subscribe} = useForm({
    defaultValues: toForm(desk.opened),
    resolver: zodResolver(articleSchema()),
  })
  useEffect(
    () =>
      subscribe({
        formState: {values: true},
        callback: ({values}) => desk.change(toFields(values, desk.opened)),
      }),
    [desk, subscribe],
  )
  const [preview, setPreview] = useState<Manuscript>()
  const [uploading, setUploading] = useState(false)
  const [doing, setDoing] = useState<'save' | 'publish'>()
  const {isUpdate} = desk

  const action = useAction(async (what: 'save' | 'publish') => {
    setDoing(what)
    if (what === 'publish') {
      if (await desk.publish())
        showToast(isUpdate ? t`記事を更新しました` : t`記事を公開しました`)
    } else if (await desk.saveDraft()) {
      showToast({
        message: t`別の下書きとして保存しました`,
        detail: t`ほかの端末でも編集されていたため、両方を残しています。`,
      })
    } else showToast(t`下書きを保存しました`)
  })
  async function openPreview() {
    const manuscript = desk.preview()
    // The preview requests its pictures from their hosts.
    await assertNoSecretIn(manuscript)
    setPreview(manuscript)
  }
  const safety = kept === 'device' ? t`内容はこの端末に保存されています。` : ''
  const error = failure ?? (action.error && action.error + safety)

  return (
    <Screen
      title={isUpdate ? t`記事を編集` : t`記事を書く`}
      actions={
        <Button
          testID="article-publish"
          size="small"
          label={isUpdate ? t`更新` : t`公開`}
          disabled={uploading}
          busy={action.busy && doing === 'publish'}
          onPress={handleSubmit(
            () => action.run('publish'),
            () => setPreview(undefined),
          )}
        />
      }>
      <Tabs
        selected={preview ? 'preview' : 'edit'}
        onSelect={tab => {
          Keyboard.dismiss()
          if (tab === 'preview') void attempt(openPreview)
          else setPreview(undefined)
        }}
        items={[
          {id: 'edit', label: t`編集`},
          {id: 'preview', label: t`プレビュー`},
        ]}
      />
      <View style={styles.keeping}>
        <Text
          testID="draft-state"
          size={12}
          color={kept === 'nowhere' ? 'negative' : 'secondary'}
          style={styles.fill}>
          {describeKeeping(keeping)}
        </Text>
        <Button
          testID="draft-save"
          size="small"
          look="ghost"
          label={t`下書き保存`}
          disabled={uploading}
          busy={action.busy && doing === 'save'}
          onPress={() => action.run('save')}
        />
      </View>
      {!!error && (
        <Callout
          testID="editor-error"
          tone="error"
          text={error}
          style={styles.error}
        />
      )}
      {preview && <Preview manuscript={preview} />}
      {/* The fields stay mounted, to keep the caret and an upload that is under way. */}
      <View style={preview ? styles.hidden : styles.fill}>
        <EditorFields control={control} onUploading={setUploading} />
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  hidden: {display: 'none'},
  keeping: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.xl,
    paddingRight: space.sm,
  },
  error: {marginHorizontal: space.xl, marginBottom: space.sm},
})
