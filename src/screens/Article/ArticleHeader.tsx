import {t} from '@lingui/core/macro'
import {View} from 'react-native'

import {Avatar} from '#/components/Avatar'
import {Figure} from '#/components/markdown/Figure'
import {PersonName} from '#/components/PersonName'
import {Text} from '#/components/Text'
import {TopicLink} from '#/components/TopicLink'
import {Touchable} from '#/components/Touchable'
import {truncate} from '#/lib/text'
import {formatDate} from '#/locale/dates'
import {readArticle, SUMMARY_TOPIC} from '#/nostr/article'
import {personCode} from '#/nostr/codes'
import type {NostrEvent} from '#/nostr/event'
import {useClock} from '#/state/clock'
import {go} from '#/state/navigation'
import {HAIRLINE, radius, space, themed} from '#/theme'

/** The header is not virtualised, so what a stranger can put in it is bounded. */
const MOST = {title: 300, summary: 1000, topics: 20}

export function ArticleHeader({event}: {event: NostrEvent}) {
  const styles = useStyles()
  const {title, summary, image, publishedAt, ...article} = readArticle(event)
  const published = useClock(now => formatDate(publishedAt, now))
  const updated = useClock(now => formatDate(event.created_at, now))
  const topics = [
    ...(article.isSummary ? [SUMMARY_TOPIC] : []),
    ...article.topics,
  ].slice(0, MOST.topics)
  return (
    <View style={styles.header}>
      {!!image && (
        <Figure key={image} picture={{url: image, alt: t`カバー画像`}} />
      )}
      <Text testID="article-title" role="heading" selectable bold size={26}>
        {truncate(title, MOST.title) || t`無題`}
      </Text>
      {!!summary && (
        <Text selectable color="secondary" leading="article">
          {truncate(summary, MOST.summary)}
        </Text>
      )}
      <View>
        <Touchable
          testID="article-author"
          role="link"
          accessibilityHint={t`この人の記事を開きます`}
          feedback="fade"
          onPress={() => go('Articles', {author: personCode(event.pubkey)})}
          style={styles.author}>
          <Avatar pubkey={event.pubkey} size={42} />
          <View style={styles.names}>
            <Text bold size={16} numberOfLines={1}>
              <PersonName pubkey={event.pubkey} size={16} />
            </Text>
            <Text color="secondary">
              {published === updated
                ? published
                : t`${published}（${updated}に更新）`}
            </Text>
          </View>
        </Touchable>
        <View style={styles.topics}>
          {topics.map(tag => (
            <TopicLink key={tag} tag={tag} style={styles.pill} />
          ))}
        </View>
      </View>
    </View>
  )
}

const useStyles = themed(colors => ({
  header: {
    gap: space.md,
    marginHorizontal: space.lg,
    paddingTop: space.lg,
    paddingBottom: space.sm,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  author: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: space.xs,
  },
  names: {flex: 1},
  topics: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm},
  pill: {
    overflow: 'hidden',
    paddingVertical: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
    backgroundColor: colors.raised,
  },
}))
