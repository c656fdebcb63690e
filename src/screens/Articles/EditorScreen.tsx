import {t} from '@lingui/core/macro'
import FileX from 'lucide-react-native/icons/file-x'
import {useEffect, useState} from 'react'

import {Screen} from '#/components/Screen'
import {
  BadLinkState,
  EmptyState,
  SignInState,
  Skeleton,
} from '#/components/States'
import type {ScreenProps} from '#/lib/routes'
import {readEventCode} from '#/nostr/codes'
import type {Desk} from '#/state/drafts/desk'
import {openDesk} from '#/state/drafts/open'
import {describeError} from '#/state/errors'
import {useSession} from '#/state/session'

import {Editor} from './Editor'

export function EditorScreen({route}: ScreenProps<'ArticleEditor'>) {
  const session = useSession()
  // The editor rewrites the parameters as it saves, which must not open the text anew.
  const [{code, draft}] = useState(route.params ?? {})
  const address = code && readEventCode(code)?.reference
  const [tries, setTries] = useState(0)
  const [{desk, error}, setResult] = useState<{desk?: Desk; error?: string}>({})
  const isBadLink = !!code && !address
  useEffect(() => {
    if (isBadLink) return
    let wanted = true
    void openDesk(session, {localId: draft, address})
      .then(
        opened => ({desk: opened}),
        (reason: unknown) => ({error: describeError(reason)}),
      )
      .then(result => wanted && setResult(old => (old.desk ? old : result)))
    return () => void (wanted = false)
  }, [session, draft, address, isBadLink, tries])

  if (desk) return <Editor desk={desk} />
  if (!session.pubkey)
    return (
      <Screen title={t`記事を書く`}>
        <SignInState />
      </Screen>
    )
  function retry() {
    session.loader.forget()
    setResult({})
    setTries(tries + 1)
  }
  return (
    <Screen title={t`記事を書く`}>
      {isBadLink && <BadLinkState />}
      {!isBadLink && !error && <Skeleton rows={2} />}
      {!!error && (
        <EmptyState
          icon={FileX}
          message={t`開けませんでした`}
          hint={error}
          action={{label: t`再試行`, onPress: retry}}
        />
      )}
    </Screen>
  )
}
