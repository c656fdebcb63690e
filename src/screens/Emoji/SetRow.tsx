import {t} from '@lingui/core/macro'
import {View} from 'react-native'

import {Button} from '#/components/Button'
import {Emblem} from '#/components/Emblem'
import {PersonName} from '#/components/PersonName'
import {Text} from '#/components/Text'
import {Touchable} from '#/components/Touchable'
import {referenceCode} from '#/nostr/codes'
import {readEmojiSet} from '#/nostr/emojiSet'
import {setEmojiSetUsed} from '#/state/lists'
import {go} from '#/state/navigation'
import {attempt} from '#/state/overlays'
import {useEmojiList} from '#/state/queries/emoji'
import {useEvent} from '#/state/queries/events'
import {useSession} from '#/state/session'
import {requireAccount} from '#/state/signIn'
import {HAIRLINE, space, themed, TOUCH} from '#/theme'

const SAMPLE_SIZE = 5

/** Adds a set to the account's list, or takes it out. */
export function SetToggle({address, name}: {address: string; name: string}) {
  const session = useSession()
  const used = useEmojiList().sets.includes(address)
  return (
    <Button
      size="small"
      look={used ? 'plain' : 'accent'}
      label={used ? t`外す` : t`追加`}
      description={used ? t`「${name}」を外す` : t`「${name}」を追加`}
      onPress={() =>
        requireAccount(session) &&
        attempt(() => setEmojiSetUsed(session, address, !used))
      }
    />
  )
}

/** A set that cannot be found keeps its row, so that it can be taken out of the list. */
export function SetRow({address}: {address: string}) {
  const styles = useStyles()
  const {event, status} = useEvent(address)
  const set = readEmojiSet(event)
  const name =
    set?.name ??
    (status === 'loading'
      ? t`読み込み中…`
      : status === 'deleted'
        ? t`削除されたセット`
        : t`見つからないセット`)
  const count = set?.emoji.length ?? 0
  return (
    <View testID="emoji-set" style={styles.row}>
      <Touchable
        feedback="fade"
        onPress={() => go('EmojiSet', {code: referenceCode(address)})}
        style={styles.main}>
        <Text bold size={16} numberOfLines={2}>
          {name}
        </Text>
        {set && (
          <>
            <Text color="secondary" numberOfLines={1}>
              {t`${count}個`}
              {' · '}
              <PersonName pubkey={set.author} size={14} />
            </Text>
            <View style={styles.sample}>
              {set.emoji.slice(0, SAMPLE_SIZE).map(({url}, i) => (
                <Emblem key={i} url={url} size={32} />
              ))}
            </View>
          </>
        )}
      </Touchable>
      <SetToggle address={address} name={name} />
    </View>
  )
}

const useStyles = themed(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  main: {flex: 1, gap: space.xs, minHeight: TOUCH, paddingVertical: space.md},
  sample: {flexDirection: 'row', gap: 6, overflow: 'hidden'},
}))
