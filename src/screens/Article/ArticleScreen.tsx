import {t} from '@lingui/core/macro'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Pencil from 'lucide-react-native/icons/pencil'

import {IconButton} from '#/components/Button'
import {showPostMenu} from '#/components/post/postMenu'
import {Screen} from '#/components/Screen'
import type {ScreenProps} from '#/lib/routes'
import {eventCode} from '#/nostr/codes'
import {type NostrEvent, referenceOf} from '#/nostr/event'
import {go} from '#/state/navigation'
import {useSession} from '#/state/session'

import {ArticleGate, useArticle} from './ArticleGate'
import {ArticleReader} from './ArticleReader'

function Actions({event}: {event: NostrEvent}) {
  const session = useSession()
  return (
    <>
      {event.pubkey === session.pubkey && (
        <IconButton
          testID="article-edit"
          icon={Pencil}
          label={t`記事を編集`}
          onPress={() => go('ArticleEditor', {code: eventCode(event)})}
        />
      )}
      <IconButton
        testID="article-menu"
        icon={Ellipsis}
        label={t`記事のメニュー`}
        onPress={() => showPostMenu(session, event, 'article')}
      />
    </>
  )
}

export function ArticleScreen({route}: ScreenProps<'Article'>) {
  const article = useArticle(route.params.code)
  const {event} = article
  return (
    <Screen title={t`記事`} actions={event && <Actions event={event} />}>
      {event ? (
        <ArticleReader key={referenceOf(event)} event={event} />
      ) : (
        <ArticleGate article={article} />
      )}
    </Screen>
  )
}
