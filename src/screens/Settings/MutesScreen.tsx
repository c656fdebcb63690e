import {t} from '@lingui/core/macro'
import {FlashList} from '@shopify/flash-list'
import VolumeOff from 'lucide-react-native/icons/volume-off'
import {useState} from 'react'
import {View} from 'react-native'

import {Button} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {PersonName} from '#/components/PersonName'
import {PersonRow} from '#/components/PersonRow'
import {Screen} from '#/components/Screen'
import {EmptyState} from '#/components/States'
import {Tabs} from '#/components/Tabs'
import {Text} from '#/components/Text'
import {UnsentList} from '#/components/UnsentList'
import {useLeaveGuard} from '#/components/useLeaveGuard'
import {UserError} from '#/lib/errors'
import {characterCount, truncate} from '#/lib/text'
import {titleOf} from '#/nostr/family'
import {Kind} from '#/nostr/kinds'
import {listedWords, type Mute, normalizeWord} from '#/nostr/mutes'
import {contentWarningOf} from '#/nostr/note'
import {BESIDE_KEYBOARD} from '#/platform/keyboard'
import {setMuted, useMutes} from '#/state/lists'
import {attempt} from '#/state/overlays'
import {useEvent} from '#/state/queries/events'
import {useSession} from '#/state/session'
import {HAIRLINE, space, themed} from '#/theme'

import {AddField} from './AddField'

const LONGEST_WORD = 100

function ThreadExcerpt({root}: {root: string}) {
  const {event, status} = useEvent(root)
  if (!event) {
    return (
      <Text color="secondary">
        {status === 'loading' ? t`読み込み中…` : t`取得できないスレッド`}
      </Text>
    )
  }
  return (
    <>
      <Text bold numberOfLines={1}>
        <PersonName pubkey={event.pubkey} size={14} />
      </Text>
      <Text color="secondary" numberOfLines={2}>
        {contentWarningOf(event) === undefined
          ? truncate(titleOf(event) || event.content, 200)
          : t`閲覧注意の投稿`}
      </Text>
    </>
  )
}

function MuteRow(mute: Mute) {
  const styles = useStyles()
  const session = useSession()
  const {type, value} = mute
  const unmute = (
    <Button
      size="small"
      look="plain"
      label={t`解除`}
      description={type === 'word' ? t`「${value}」を解除` : t`ミュートを解除`}
      onPress={() => attempt(() => setMuted(session, mute, false))}
    />
  )
  if (type === 'user')
    return (
      <PersonRow testID="mute-row" pubkey={value}>
        {unmute}
      </PersonRow>
    )
  return (
    <View testID="mute-row" style={styles.row}>
      <View style={styles.fill}>
        {type === 'word' ? (
          <Text size={16}>{value}</Text>
        ) : (
          <ThreadExcerpt root={value} />
        )}
      </View>
      {unmute}
    </View>
  )
}

export function MutesScreen() {
  const styles = useStyles()
  const session = useSession()
  const mutes = useMutes()
  const {users, threads, unreadable} = mutes
  const words = listedWords(mutes)
  const [type, setType] = useState<Mute['type']>('word')
  const [typed, setTyped] = useState('')
  useLeaveGuard(typed.trim() !== '')
  const {values, ...empty} = {
    word: {
      values: words,
      message: t`NGワードはありません`,
      hint: t`追加した言葉を含む投稿を、表示しなくなります。`,
    },
    user: {
      values: users,
      message: t`ミュートしている人はいません`,
      hint: t`プロフィールや投稿のメニューからミュートできます。`,
    },
    thread: {
      values: threads,
      message: t`ミュートしているスレッドはありません`,
      hint: t`投稿のメニューからミュートできます。`,
    },
  }[type]

  async function addWord(value: string) {
    if (characterCount(value.trim()) > LONGEST_WORD)
      throw new UserError(t`${LONGEST_WORD}文字以内で入力してください。`)
    if (words.includes(normalizeWord(value)))
      throw new UserError(t`このNGワードは追加済みです。`)
    await setMuted(session, {type: 'word', value}, true)
  }

  return (
    <Screen title={t`ミュート`}>
      <Tabs
        selected={type}
        onSelect={setType}
        items={[
          {id: 'word', label: t`NGワード`},
          {id: 'user', label: t`ユーザー`},
          {id: 'thread', label: t`スレッド`},
        ]}
      />
      <View style={[styles.form, type !== 'word' && styles.hidden]}>
        <AddField
          label={t`NGワードを追加`}
          hint={t`大文字と小文字、全角と半角は区別しません。`}
          autoCapitalize="none"
          onChangeText={setTyped}
          onAdd={addWord}
        />
      </View>
      <FlashList
        key={type}
        tabIndex={0}
        data={[...values].reverse()}
        keyExtractor={value => value}
        renderItem={({item}) => <MuteRow type={type} value={item} />}
        maintainVisibleContentPosition={{disabled: true}}
        {...BESIDE_KEYBOARD}
        ListHeaderComponent={
          <>
            {unreadable && (
              <Callout
                tone="warning"
                style={styles.notice}
                text={t`ミュートリストの非公開の部分を復号できません。リストは書き換えず、ここでの変更はこの端末だけに保存します。`}
              />
            )}
            {!unreadable && <UnsentList kind={Kind.Mutes} />}
          </>
        }
        ListEmptyComponent={<EmptyState icon={VolumeOff} {...empty} />}
        ListFooterComponent={
          <Text
            center
            size={12}
            color="secondary"
            leading="post"
            style={styles.form}>
            {session.pubkey
              ? t`ここで追加したミュートは暗号化され、ほかの人には見えません。`
              : t`サインインしていないため、この端末だけに保存します。`}
          </Text>
        }
      />
    </Screen>
  )
}

const useStyles = themed(colors => ({
  form: {padding: space.lg},
  hidden: {display: 'none'},
  notice: {margin: space.md},
  fill: {flex: 1},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: 6,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
  },
}))
