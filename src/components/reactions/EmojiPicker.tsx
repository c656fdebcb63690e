import {t} from '@lingui/core/macro'
import {FlashList} from '@shopify/flash-list'
import emojiRegex from 'emoji-regex'
import {useState} from 'react'
import {StyleSheet, View} from 'react-native'

import {chunk, unique} from '#/lib/collections'
import {fold} from '#/lib/text'
import type {CustomEmoji} from '#/nostr/customEmoji'
import {
  customReaction,
  faceOf,
  type Reaction,
  textReaction,
} from '#/nostr/reaction'
import {BESIDE_KEYBOARD} from '#/platform/keyboard'
import {go} from '#/state/navigation'
import {type CloseSheet, showSheet} from '#/state/overlays'
import {useCustomEmoji} from '#/state/queries/emoji'
import {rememberEmoji, useRecentEmoji} from '#/state/recentEmoji'
import {useSession} from '#/state/session'
import {radius, space, TOUCH} from '#/theme'

import {Button} from '../Button'
import {Field, LITERAL_INPUT} from '../Field'
import {Text} from '../Text'
import {Touchable} from '../Touchable'
import {ReactionGlyph, reactionLabel} from './ReactionGlyph'
import {POPULAR, unicodeGroups} from './unicodeEmoji'

export type PickedEmoji = {
  reaction: Reaction
  /** What to put in a text: the emoji, or `:code:`. */
  text: string
  custom?: CustomEmoji
}

type Group = {name: string; emoji: Reaction[]}

/** Seven targets of 44 fit the narrowest phone. */
const COLUMNS = 7

function toPicked(reaction: Reaction): PickedEmoji {
  const face = faceOf(reaction)
  if (face.type !== 'custom')
    return {reaction, text: face.type === 'text' ? face.drawn : reaction}
  const {shortcode, url} = face
  return {reaction, text: `:${shortcode}:`, custom: {shortcode, url}}
}

/** Everything on offer; or, for typed text, the emoji in it and the custom ones that it names. */
function useGroups(typed: string): Group[] {
  const recent = useRecentEmoji(useSession().owner)
  const sets = useCustomEmoji()
  const word = fold(typed).replace(/[:\s]/g, '')
  const custom = sets.map(({name, emoji}) => ({
    name,
    emoji: emoji
      .filter(({shortcode}) => fold(shortcode).includes(word))
      .map(customReaction),
  }))
  if (word) {
    const emoji = unique((typed.match(emojiRegex()) ?? []).map(textReaction))
    return [{name: t`入力した絵文字`, emoji}, ...custom]
  }
  const frequent = unique([...recent, ...POPULAR.map(textReaction)])
  return [
    {name: t`最近使った絵文字・定番`, emoji: frequent.slice(0, COLUMNS * 2)},
    ...custom,
    ...unicodeGroups().map(({name, emoji}) => ({
      name,
      emoji: emoji.map(textReaction),
    })),
  ]
}

function EmojiPicker({
  onPick,
  close,
}: {
  onPick(picked: PickedEmoji): unknown
  close: CloseSheet
}) {
  const {owner} = useSession()
  const [typed, setTyped] = useState('')
  const rows = useGroups(typed).flatMap(({name, emoji}) =>
    emoji.length > 0 ? [name, ...chunk(emoji, COLUMNS)] : [],
  )
  function pick(reaction: Reaction) {
    // Losing a recent emoji is not worth an error.
    rememberEmoji(owner, reaction).catch(() => {})
    close(() => onPick(toPicked(reaction)))
  }
  return (
    <View testID="emoji-picker" style={styles.fill}>
      <View style={styles.top}>
        <View style={styles.heading}>
          <Text role="heading" bold size={18}>{t`絵文字`}</Text>
          <Button
            look="ghost"
            size="small"
            label={t`絵文字セット`}
            onPress={() => close(() => go('Emoji'))}
          />
        </View>
        <Field
          {...LITERAL_INPUT}
          hideLabel
          label={t`絵文字かショートコードを入力`}
          placeholder={t`絵文字かショートコードを入力`}
          onChangeText={setTyped}
        />
      </View>
      <FlashList
        data={rows}
        getItemType={row => typeof row}
        {...BESIDE_KEYBOARD}
        maintainVisibleContentPosition={{disabled: true}}
        ListEmptyComponent={
          <Text color="secondary" leading="post" style={styles.title}>
            {t`見つかりません。「ねこ」を🐱にするように、キーボードで絵文字に変換すると、どの絵文字でも選べます。`}
          </Text>
        }
        renderItem={({item}) =>
          typeof item === 'string' ? (
            <Text bold color="secondary" numberOfLines={1} style={styles.title}>
              {item}
            </Text>
          ) : (
            <View style={styles.row}>
              {item.map((reaction, column) => (
                <Touchable
                  key={column}
                  aria-label={reactionLabel(reaction)}
                  onPress={() => pick(reaction)}
                  style={styles.cell}>
                  <ReactionGlyph reaction={reaction} size={26} />
                </Touchable>
              ))}
            </View>
          )
        }
      />
    </View>
  )
}

/** Opens the picker. `onPick` runs once the sheet has closed. */
export const showEmojiPicker = (
  onPick: (picked: PickedEmoji) => unknown,
): void =>
  showSheet({
    type: 'custom',
    tall: true,
    label: t`絵文字`,
    render: close => <EmojiPicker onPick={onPick} close={close} />,
  })

const styles = StyleSheet.create({
  fill: {flex: 1},
  top: {paddingHorizontal: space.lg, paddingBottom: space.xs},
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: {
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  row: {flexDirection: 'row', paddingHorizontal: 6},
  cell: {
    width: `${100 / COLUMNS}%`,
    minHeight: TOUCH + space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.sm,
  },
})
