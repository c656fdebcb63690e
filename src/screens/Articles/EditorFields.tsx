import {t} from '@lingui/core/macro'
import {useEffect, useState} from 'react'
import {type Control, Controller, useWatch} from 'react-hook-form'

import {Callout} from '#/components/Callout'
import {FormField} from '#/components/Field'
import {FormImageField} from '#/components/FormImageField'
import {ScrollBody} from '#/components/Screen'
import {Toggle} from '#/components/Toggle'
import {findTableMistakes} from '#/lib/markdown/mistakes'

import type {ArticleForm} from './articleForm'

const HINT_PAUSE_MS = 600

/** Points at the first table that will not show as one, once typing pauses. */
function TableHint({control}: {control: Control<ArticleForm>}) {
  const body = useWatch({control, name: 'body'})
  const [mistake, setMistake] =
    useState<ReturnType<typeof findTableMistakes>[number]>()
  useEffect(() => {
    const timer = setTimeout(
      () => setMistake(findTableMistakes(body)[0]),
      HINT_PAUSE_MS,
    )
    return () => clearTimeout(timer)
  }, [body])
  if (!mistake) return null
  const {line, problem} = mistake
  return (
    <Callout
      testID="table-hint"
      tone="warning"
      text={
        problem === 'fullWidth'
          ? t`${line}行目の表に全角の記号があります。表の区切りは、半角の「|」と「-」で入力してください。`
          : t`${line}行目の表は、見出しの行と「---」の行で列の数が違います。数をそろえると表になります。`
      }
    />
  )
}

export function EditorFields({
  control,
  onUploading,
}: {
  control: Control<ArticleForm>
  onUploading(busy: boolean): void
}) {
  return (
    <ScrollBody padded style={{paddingTop: 0}}>
      <FormField control={control} name="title" label={t`タイトル`} />
      <FormField
        control={control}
        name="body"
        label={t`本文`}
        placeholder={t`Markdownで書けます。表も使えます。`}
        multiline
        style={{height: 280}}
      />
      <TableHint control={control} />
      <FormField control={control} name="summary" label={t`概要`} multiline />
      <FormImageField
        control={control}
        name="image"
        label={t`カバー画像`}
        onBusyChange={onUploading}
      />
      <FormField
        control={control}
        name="topics"
        label={t`タグ`}
        hint={t`スペースか読点で区切ります。`}
        autoCapitalize="none"
      />
      <Controller
        control={control}
        name="isSummary"
        render={({field}) => (
          <Toggle
            type="switch"
            label={t`まとめ記事にする`}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
    </ScrollBody>
  )
}
