import {t} from '@lingui/core/macro'
import {useNavigation, usePreventRemove} from '@react-navigation/native'
import debounce from 'lodash.debounce'
import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react'
import {AppState} from 'react-native'
import {z} from 'zod'

import {savedAttachmentsSchema} from '#/components/media/useAttachments'
import {guardClosing} from '#/platform/closing'
import {ask, attempt} from '#/state/overlays'
import {useSession} from '#/state/session'
import {saveUnsent} from '#/state/unsent'

export const draftSchema = z.object({
  text: z.string(),
  /** A nevent or naddr each. */
  quotes: z.array(z.string()),
  images: savedAttachmentsSchema,
  /** Those picked for this text, newest first. */
  emoji: z.array(z.object({shortcode: z.string(), url: z.string()})),
})

export type Draft = z.infer<typeof draftSchema>

export const EMPTY_DRAFT: Draft = {text: '', quotes: [], images: [], emoji: []}

export const isEmpty = ({text, quotes, images}: Draft): boolean =>
  text.trim() === '' && quotes.length === 0 && images.length === 0

const SAVE_DELAY_MS = 400

/**
 * Keeps the draft on disk as it changes, and asks on the way out whether to
 * keep it. Returns what forgets the draft and leaves, for after it is sent.
 */
export function useUnsent(name: string, draft: Draft): () => Promise<void> {
  const session = useSession()
  const navigation = useNavigation()
  const finished = useRef(false)
  const json = isEmpty(draft) ? '' : JSON.stringify(draft)
  const [stored, setStored] = useState(json)
  const save = useMemo(
    () =>
      debounce(
        (text: string) =>
          attempt(async () => {
            await saveUnsent(session, name, text ? JSON.parse(text) : undefined)
            setStored(text)
          }),
        SAVE_DELAY_MS,
        {maxWait: SAVE_DELAY_MS * 5},
      ),
    [session, name],
  )
  useEffect(() => {
    if (!finished.current) void save(json)
  }, [save, json])
  useEffect(() => {
    const appState = AppState.addEventListener('change', save.flush)
    const stopBlur = navigation.addListener('blur', () => void save.flush())
    return () => {
      stopBlur()
      appState.remove()
      void save.flush()
    }
  }, [save, navigation])
  const wouldLose = useEffectEvent(() => {
    void save.flush()
    return !finished.current && json !== stored
  })
  useEffect(() => guardClosing(() => wouldLose()), [])

  function forget() {
    finished.current = true
    save.cancel()
    return attempt(() => saveUnsent(session, name, undefined))
  }

  usePreventRemove(json !== '', async ({data}) => {
    if (!finished.current) {
      const choice = await ask({
        title: t`書きかけの投稿を残しますか？`,
        body: t`残した内容は暗号化してこの端末に保存され、次に書くときに戻ります。`,
        actions: [
          {id: 'keep', label: t`残す`, look: 'accent'},
          {id: 'discard', label: t`破棄`, look: 'destructive'},
        ],
      })
      if (!choice) return
      await (choice === 'discard' ? forget() : save.flush())
    }
    navigation.dispatch(data.action)
  })

  return async () => {
    await forget()
    navigation.goBack()
  }
}
