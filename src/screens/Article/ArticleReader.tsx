import {t} from '@lingui/core/macro'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import {useEffect, useMemo} from 'react'
import {View} from 'react-native'

import {Button} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {MarkdownView} from '#/components/markdown/MarkdownView'
import {PostControls} from '#/components/post/PostControls'
import {PostRow} from '#/components/post/PostRow'
import {ReactionSummary} from '#/components/reactions/ReactionSummary'
import {Spinner} from '#/components/States'
import {Text} from '#/components/Text'
import {eventCode} from '#/nostr/codes'
import {type NostrEvent, referenceOf} from '#/nostr/event'
import {go} from '#/state/navigation'
import {useThread} from '#/state/queries/thread'
import {useSession} from '#/state/session'
import {requireAccount} from '#/state/signIn'
import {HAIRLINE, space, themed} from '#/theme'

import {ArticleHeader} from './ArticleHeader'
import {useReadingPosition} from './useReadingPosition'

function Responses({event}: {event: NostrEvent}) {
  const styles = useStyles()
  const session = useSession()
  return (
    <View style={styles.responses}>
      <View style={styles.controls}>
        <PostControls event={event} purpose="article" size={22} />
      </View>
      <ReactionSummary event={event} purpose="article" />
      <View style={styles.commentsHeading}>
        <Text role="heading" aria-level={2} bold size={16}>{t`コメント`}</Text>
        <Button
          testID="article-comment"
          look="plain"
          size="small"
          icon={MessageCircle}
          label={t`コメントを書く`}
          onPress={() =>
            requireAccount(session) &&
            go('Compose', {replyTo: eventCode(event)})
          }
        />
      </View>
    </View>
  )
}

function CommentsEnd({status, retry, replies}: ReturnType<typeof useThread>) {
  const styles = useStyles()
  if (status === 'loading') return <Spinner />
  if (status === 'failed') {
    return (
      <Callout
        text={t`リレーから応答がないため、コメントを読み込めません。`}
        style={styles.note}>
        <Button size="small" label={t`再試行`} onPress={retry} />
      </Callout>
    )
  }
  return (
    replies.length === 0 && (
      <Text color="secondary" style={styles.note}>
        {t`まだコメントはありません。`}
      </Text>
    )
  )
}

/** The article, then who reacted, then its comments, in one list. */
export function ArticleReader({event}: {event: NostrEvent}) {
  const {cache} = useSession()
  const address = referenceOf(event)
  useEffect(
    () => cache.remember('articles', address, [address]),
    [cache, address, event.id],
  )
  const thread = useThread(event)
  const after = useMemo(
    () => [
      <Responses key="responses" event={event} />,
      ...thread.replies.map((reply, i, all) => (
        <PostRow
          key={reply.event.id}
          event={reply.event}
          inContext={reply.direct || reply.continues}
          continued={all[i + 1]?.continues}
        />
      )),
    ],
    [event, thread.replies],
  )
  return (
    <MarkdownView
      {...useReadingPosition(address)}
      body={event.content}
      tags={event.tags}
      code={eventCode(event)}
      header={<ArticleHeader event={event} />}
      after={after}
      footer={<CommentsEnd {...thread} />}
    />
  )
}

const useStyles = themed(colors => ({
  responses: {paddingTop: space.xxxl},
  controls: {
    paddingHorizontal: space.lg,
    borderTopWidth: HAIRLINE,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  commentsHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: space.sm,
    paddingHorizontal: space.lg,
    borderTopWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  note: {marginHorizontal: space.lg},
}))
