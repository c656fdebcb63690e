import {t} from '@lingui/core/macro'
import {FlashList} from '@shopify/flash-list'
import Plus from 'lucide-react-native/icons/plus'
import Sticker from 'lucide-react-native/icons/sticker'
import X from 'lucide-react-native/icons/x'
import {StyleSheet, View} from 'react-native'

import {Button, IconButton} from '#/components/Button'
import {FLOATING_BUTTON_ROOM} from '#/components/FloatingButton'
import {EmptyState, ErrorState, Skeleton} from '#/components/States'
import {Text} from '#/components/Text'
import type {CustomEmoji} from '#/nostr/customEmoji'
import {emojiListAddress} from '#/nostr/emojiSet'
import {setOwnEmoji} from '#/state/lists'
import {go} from '#/state/navigation'
import {attempt, confirm} from '#/state/overlays'
import {useEmojiList} from '#/state/queries/emoji'
import {useEvent} from '#/state/queries/events'
import {useSession} from '#/state/session'
import {space, TOUCH} from '#/theme'

import {EmojiRow} from './EmojiRow'
import {SetRow} from './SetRow'

function OwnEmojiRow({emoji}: {emoji: CustomEmoji}) {
  const session = useSession()
  const code = `:${emoji.shortcode}:`
  async function remove() {
    const title = t`${code} を削除しますか？`
    if (await confirm({title, label: t`削除`, destructive: true}))
      await setOwnEmoji(session, emoji, false)
  }
  return (
    <View style={styles.inset}>
      <EmojiRow emoji={emoji}>
        <IconButton
          icon={X}
          size={20}
          label={t`${code} を削除`}
          onPress={() => attempt(remove)}
        />
      </EmojiRow>
    </View>
  )
}

function Heading({of}: {of: 'emoji' | 'sets'}) {
  return (
    <View style={[styles.inset, styles.heading]}>
      <Text role="heading" aria-level={2} bold color="secondary">
        {of === 'emoji' ? t`マイ絵文字` : t`使用中のセット`}
      </Text>
      {of === 'emoji' && (
        <Button
          size="small"
          look="ghost"
          icon={Plus}
          label={t`絵文字を登録`}
          onPress={() => go('EmojiAdd')}
        />
      )}
    </View>
  )
}

type Item =
  {hint: string} | {heading: 'emoji' | 'sets'} | CustomEmoji | {address: string}

function renderItem({item}: {item: Item}) {
  if ('heading' in item) return <Heading of={item.heading} />
  if ('hint' in item)
    return (
      <Text color="secondary" leading="post" style={styles.hint}>
        {item.hint}
      </Text>
    )
  if ('address' in item) return <SetRow address={item.address} />
  return <OwnEmojiRow emoji={item} />
}

/** The account's single emoji, then the sets it uses. */
export function OwnList({onBrowse}: {onBrowse(): void}) {
  const {emoji, sets} = useEmojiList()
  const {status, retry} = useEvent(emojiListAddress(useSession().owner))
  const items: Item[] = [
    {heading: 'emoji'},
    ...(emoji.length > 0
      ? emoji
      : [{hint: t`好きな画像を、1つずつ登録できます。`}]),
    {heading: 'sets'},
    ...sets.map(address => ({address})),
  ]
  function absence() {
    if (status === 'loading') return <Skeleton rows={3} />
    if (status === 'failed') return <ErrorState onRetry={retry} />
    return (
      <EmptyState
        icon={Sticker}
        message={t`使用中のセットはありません`}
        hint={t`セットを追加すると、投稿やリアクションで使えます。`}
        action={{label: t`セットをさがす`, onPress: onBrowse}}
      />
    )
  }
  return (
    <FlashList
      data={items}
      keyExtractor={item => Object.values(item).join(' ')}
      getItemType={item => Object.keys(item)[0]}
      renderItem={renderItem}
      maintainVisibleContentPosition={{disabled: true}}
      ListFooterComponent={
        <View style={styles.footer}>{sets.length === 0 && absence()}</View>
      }
    />
  )
}

const styles = StyleSheet.create({
  inset: {paddingLeft: space.lg, paddingRight: space.sm},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: TOUCH,
  },
  hint: {paddingHorizontal: space.lg, paddingBottom: space.md},
  footer: {paddingBottom: FLOATING_BUTTON_ROOM},
})
