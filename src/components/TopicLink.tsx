import {t} from '@lingui/core/macro'
import {StyleSheet} from 'react-native'

import {SUMMARY_TOPIC} from '#/nostr/article'
import {go} from '#/state/navigation'
import {TOUCH} from '#/theme'

import {type Props as TextProps, Text} from './Text'
import {Touchable} from './Touchable'

/** An article's tag, which opens the articles that carry it. `style` is for its text. */
export function TopicLink({
  tag,
  style,
}: {tag: string} & Pick<TextProps, 'style'>) {
  return (
    <Touchable
      role="link"
      feedback="fade"
      onPress={() => go('Articles', {tag})}
      style={styles.link}>
      <Text color="link" numberOfLines={1} style={style}>
        {tag === SUMMARY_TOPIC ? t`まとめ記事` : `#${tag}`}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
  },
})
