import {t} from '@lingui/core/macro'
import Newspaper from 'lucide-react-native/icons/newspaper'
import {memo} from 'react'
import {View} from 'react-native'

import {truncate} from '#/lib/text'
import {readArticle, SUMMARY_TOPIC} from '#/nostr/article'
import {personCode} from '#/nostr/codes'
import {type NostrEvent, referenceOf} from '#/nostr/event'
import {findDeletions} from '#/nostr/lookups'
import {contentWarningOf} from '#/nostr/note'
import {go, openEvent} from '#/state/navigation'
import {useLookup} from '#/state/queries/events'
import {HAIRLINE, radius, space, themed, TOUCH} from '#/theme'

import {Age} from './Age'
import {Avatar, Thumbnail} from './Avatar'
import {PersonName} from './PersonName'
import {Text} from './Text'
import {TopicLink} from './TopicLink'
import {Touchable, TouchableArea} from './Touchable'

const MOST_TOPICS = 3

export const ArticleRow = memo(function ArticleRow({
  event,
}: {
  event: NostrEvent
}) {
  const styles = useStyles()
  useLookup(findDeletions, referenceOf(event), 'article')
  const article = readArticle(event)
  const {title, summary, image} = article
  const warned = contentWarningOf(event) !== undefined
  const topics = [
    ...(article.isSummary ? [SUMMARY_TOPIC] : []),
    ...article.topics,
  ].slice(0, MOST_TOPICS)
  return (
    <TouchableArea
      testID="article-row"
      onPress={() => openEvent(event)}
      style={[styles.row, topics.length === 0 && styles.untagged]}>
      <Touchable
        feedback="fade"
        onPress={() => go('Articles', {author: personCode(event.pubkey)})}
        style={styles.byline}>
        <Avatar pubkey={event.pubkey} size={24} />
        <Text bold numberOfLines={1} style={styles.name}>
          <PersonName pubkey={event.pubkey} size={14} />
        </Text>
        <Age time={article.publishedAt} />
      </Touchable>
      <Touchable
        role="link"
        feedback="fade"
        onPress={() => openEvent(event)}
        style={styles.main}>
        <View style={styles.words}>
          <Text testID="article-row-title" bold size={18} numberOfLines={3}>
            {truncate(title, 200) || t`無題`}
          </Text>
          {(warned || !!summary) && (
            <Text color="secondary" leading="post" numberOfLines={2}>
              {warned ? t`閲覧注意の記事です` : truncate(summary, 200)}
            </Text>
          )}
        </View>
        {!!image && !warned && (
          <Thumbnail
            url={image}
            size={72}
            radius={radius.sm}
            fallback={Newspaper}
          />
        )}
      </Touchable>
      <View style={styles.topics}>
        {topics.map(tag => (
          <TopicLink key={tag} tag={tag} />
        ))}
      </View>
    </TouchableArea>
  )
})

const useStyles = themed(colors => ({
  row: {
    paddingTop: space.xs,
    paddingHorizontal: space.lg,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  untagged: {paddingBottom: space.md},
  byline: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 6,
    minHeight: TOUCH,
    maxWidth: '100%',
  },
  name: {flexShrink: 1},
  main: {flexDirection: 'row', gap: space.md, minHeight: TOUCH},
  words: {flex: 1, gap: space.xs},
  topics: {flexDirection: 'row', gap: space.md},
}))
