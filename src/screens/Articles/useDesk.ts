import {t} from '@lingui/core/macro'
import {
  StackActions,
  useIsFocused,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native'
import {useEffect, useSyncExternalStore} from 'react'
import {AppState} from 'react-native'

import type {ScreenProps} from '#/lib/routes'
import {eventCode, referenceCode} from '#/nostr/codes'
import {guardClosing} from '#/platform/closing'
import type {Desk, DeskState} from '#/state/drafts/desk'
import {retireDraftOf} from '#/state/drafts/relayDrafts'
import {confirm} from '#/state/overlays'
import {useStored} from '#/state/queries/events'
import {useSession} from '#/state/session'

const isUnsaved = ({kept}: DeskState) => kept === 'saving' || kept === 'nowhere'

/** Ties an open article to its screen: saving on the way out, and moving on once it is published. */
export function useDesk(desk: Desk): DeskState {
  const session = useSession()
  const navigation = useNavigation<ScreenProps<'ArticleEditor'>['navigation']>()
  const state = useSyncExternalStore(desk.changed.listen, () => desk.state)
  const isOnTop = useIsFocused()
  const {localId, address, publishedAs} = state

  useEffect(() => {
    const appState = AppState.addEventListener('change', () => desk.flush())
    const stopGuarding = guardClosing(() => {
      void desk.flush()
      return isUnsaved(desk.state)
    })
    return () => {
      appState.remove()
      stopGuarding()
      void desk.flush()
    }
  }, [desk])

  const article = useStored(publishedAs, store =>
    publishedAs ? store.get(publishedAs) : undefined,
  )
  usePreventRemove(!article && isUnsaved(state), async ({data}) => {
    const question = {
      title: t`保存せずに閉じますか？`,
      body: t`この端末に保存できなかったため、変更は失われます。`,
      label: t`破棄`,
      destructive: true,
    }
    if ((await desk.flush()) || (await confirm(question)))
      navigation.dispatch(data.action)
  })

  // So that reloading a browser's page comes back to this text.
  useEffect(() => {
    if (localId) navigation.setParams({draft: localId, code: undefined})
    else if (address)
      navigation.setParams({draft: undefined, code: referenceCode(address)})
  }, [navigation, localId, address])

  useEffect(() => {
    if (!article) return
    void retireDraftOf(session, article)
    if (!isOnTop) return
    const {routes} = navigation.getState()
    navigation.dispatch(
      routes.at(-2)?.name === 'Article'
        ? StackActions.pop()
        : StackActions.replace('Article', {code: eventCode(article)}),
    )
  }, [session, navigation, article, isOnTop])

  return state
}
