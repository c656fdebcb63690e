import {t} from '@lingui/core/macro'
import EyeOff from 'lucide-react-native/icons/eye-off'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import {create} from 'zustand'

import {HintButtons} from '#/components/post/HintButtons'
import {AbsentState, BadLinkState, EmptyState} from '#/components/States'
import {truncate} from '#/lib/text'
import {isArticle} from '#/nostr/article'
import {readEventCode} from '#/nostr/codes'
import {referenceOf} from '#/nostr/event'
import {contentWarningOf} from '#/nostr/note'
import {useEvent} from '#/state/queries/events'
import {useSession} from '#/state/session'
import {useVisibility} from '#/state/visibility'

/** The last article opened past its warning, so that its tables do not ask again. */
const useRevealed = create<string | undefined>(() => undefined)

/** The newest version of a code's article. `event` is set only when it may be shown. */
export function useArticle(code: string | undefined) {
  const pointer = readEventCode(code ?? '')
  const named = useEvent(pointer?.reference, 'article')
  // A nevent names one version, which may have been edited since.
  const newest = useEvent(named.event && referenceOf(named.event), 'article')
  const query = named.event ? newest : named
  const found = query.event
  const isVisible = useVisibility()
  const key = `${useSession().serial} ${found && referenceOf(found)}`
  const revealed = useRevealed(last => last === key)
  const warning = found && !revealed ? contentWarningOf(found) : undefined
  const isShown =
    found && isArticle(found) && isVisible(found) && warning === undefined
  return {
    event: isShown ? found : undefined,
    pointer,
    query,
    warning: found && isVisible(found) ? warning : undefined,
    reveal: () => useRevealed.setState(key, true),
  }
}

/** Says why an article is not on screen. */
export function ArticleGate({
  article: {pointer, query, warning, reveal},
}: {
  article: ReturnType<typeof useArticle>
}) {
  if (!pointer || (query.event && !isArticle(query.event)))
    return <BadLinkState />
  if (!query.event) {
    return (
      <AbsentState query={query}>
        <HintButtons pointer={pointer} />
      </AbsentState>
    )
  }
  return warning === undefined ? (
    <EmptyState
      icon={EyeOff}
      message={t`この記事は非表示になっています`}
      hint={t`ミュートやNGワードに当てはまるか、公開期間外の記事です。`}
    />
  ) : (
    <EmptyState
      icon={TriangleAlert}
      message={t`閲覧注意`}
      hint={truncate(warning, 100)}
      action={{label: t`内容を表示`, onPress: reveal}}
    />
  )
}
