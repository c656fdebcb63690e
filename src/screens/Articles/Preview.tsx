import {t} from '@lingui/core/macro'
import {Image} from 'expo-image'
import {StyleSheet, View} from 'react-native'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {MarkdownView} from '#/components/markdown/MarkdownView'
import {Text} from '#/components/Text'
import {readArticle} from '#/nostr/article'
import type {Manuscript} from '#/nostr/draft'
import {radius, space} from '#/theme'

export function Preview({manuscript}: {manuscript: Manuscript}) {
  const {title, summary, image, topics, body} = readArticle(manuscript)
  const {bottom} = useSafeAreaInsets()
  return (
    <MarkdownView
      body={body}
      tags={manuscript.tags}
      header={
        <View style={styles.header}>
          {!!image && (
            <Image
              source={image}
              alt=""
              accessibilityLabel=""
              style={styles.cover}
            />
          )}
          <Text role="heading" bold size={26}>
            {title || t`無題`}
          </Text>
          {!!summary && (
            <Text size={16} leading="post" color="secondary">
              {summary}
            </Text>
          )}
          {topics.length > 0 && (
            <Text color="secondary">
              {topics.map(topic => `#${topic}`).join(' ')}
            </Text>
          )}
        </View>
      }
      footer={<View style={{height: bottom + space.xl}} />}
    />
  )
}

const styles = StyleSheet.create({
  header: {gap: space.sm, padding: space.lg, paddingTop: 0},
  cover: {aspectRatio: 1.91, borderRadius: radius.md},
})
