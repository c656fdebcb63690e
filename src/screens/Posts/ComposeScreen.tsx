import {t} from '@lingui/core/macro'
import KeyRound from 'lucide-react-native/icons/key-round'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import {useCallback, useEffect, useRef, useState} from 'react'

import {Button} from '#/components/Button'
import {Screen} from '#/components/Screen'
import {BadLinkState, EmptyState} from '#/components/States'
import type {ScreenProps} from '#/lib/routes'
import {readEventCode} from '#/nostr/codes'
import {useSession} from '#/state/session'
import {promptSignIn} from '#/state/signIn'
import {loadUnsent} from '#/state/unsent'

import {Composer, withQuote} from './Composer'
import {type Draft, draftSchema, EMPTY_DRAFT} from './useUnsent'

/** Opens the composer on what was left unsent. A quote joins that, so quotes can be gathered. */
export function ComposeScreen({
  route: {params},
  navigation,
}: ScreenProps<'Compose'>) {
  const session = useSession()
  const replyTo = readEventCode(params?.replyTo ?? '')
  const name = replyTo?.reference ?? 'new'
  const title = replyTo ? t`返信` : t`新しい投稿`
  const [saved, setSaved] = useState<Draft | 'loading' | 'unreadable'>(
    'loading',
  )
  const quote = useRef(params?.quote)
  const open = useCallback((draft: Draft = EMPTY_DRAFT) => {
    setSaved({...draft, quotes: withQuote(draft.quotes, quote.current)})
  }, [])
  useEffect(() => {
    if (saved !== 'loading') return
    loadUnsent(session, name, draftSchema).then(open, () =>
      setSaved('unreadable'),
    )
  }, [session, name, saved, open])

  // A second composer, opened above this one, may have changed or sent the same draft.
  useEffect(() => {
    let away = false
    const stops = [
      navigation.addListener('blur', () => void (away = true)),
      navigation.addListener('focus', () => {
        if (!away) return
        quote.current = undefined
        setSaved('loading')
      }),
    ]
    return () => stops.forEach(stop => stop())
  }, [navigation])

  function obstacle() {
    if (!session.pubkey) {
      return (
        <EmptyState
          icon={KeyRound}
          message={t`投稿には鍵が必要です`}
          action={{label: t`サインイン`, onPress: promptSignIn}}
        />
      )
    }
    if (params?.replyTo && !replyTo) return <BadLinkState />
    if (saved !== 'unreadable') return undefined
    return (
      <EmptyState
        icon={TriangleAlert}
        message={t`書きかけの投稿を開けません`}
        hint={t`内容は消していません。秘密鍵を読み出せないときは、アカウント画面からもう一度インポートしてください。`}
        action={{label: t`再試行`, onPress: () => setSaved('loading')}}>
        <Button
          look="ghost"
          size="small"
          label={t`破棄して新しく書く`}
          onPress={() => open(EMPTY_DRAFT)}
        />
      </EmptyState>
    )
  }

  const inTheWay = obstacle()
  if (inTheWay || typeof saved === 'string')
    return <Screen title={title}>{inTheWay}</Screen>
  return (
    <Composer title={title} name={name} replyTo={replyTo} initial={saved} />
  )
}
