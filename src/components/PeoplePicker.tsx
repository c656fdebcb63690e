import {t} from '@lingui/core/macro'
import {FlashList} from '@shopify/flash-list'
import Users from 'lucide-react-native/icons/users'
import {useState} from 'react'
import {StyleSheet, View} from 'react-native'
import {useSafeAreaInsets} from 'react-native-safe-area-context'

import {isDefined, unique} from '#/lib/collections'
import {fold} from '#/lib/text'
import {readPersonCode} from '#/nostr/codes'
import {profileAddress, readProfile} from '#/nostr/profile'
import {BESIDE_KEYBOARD} from '#/platform/keyboard'
import {useFollows} from '#/state/queries/follows'
import {useProfile} from '#/state/queries/profile'
import {useUserSearch} from '#/state/queries/search'
import {useSession} from '#/state/session'
import {space} from '#/theme'

import {PersonRow} from './PersonRow'
import {SearchField} from './SearchField'
import {EmptyState, ErrorState, NoRelaysState, Spinner} from './States'
import {Toggle} from './Toggle'

type Props = {
  selected: readonly string[]
  onToggle(pubkey: string, on: boolean): unknown
}

function Candidate({
  pubkey,
  on,
  onToggle,
}: {pubkey: string; on: boolean} & Pick<Props, 'onToggle'>) {
  const {label} = useProfile(pubkey)
  return (
    <PersonRow
      testID="person-choice"
      pubkey={pubkey}
      onPress={() => onToggle(pubkey, !on)}>
      <Toggle
        type="checkbox"
        label={label}
        hideLabel
        value={on}
        onChange={value => onToggle(pubkey, value)}
        style={styles.check}
      />
    </PersonRow>
  )
}

/** Chooses people from the user's follows, a search or an npub. It fills the space it is given. */
export function PeoplePicker({selected, onToggle}: Props) {
  const {pubkey: self, pool} = useSession()
  const {bottom} = useSafeAreaInsets()
  const follows = useFollows(self)
  // Rows keep their places while they are ticked and unticked.
  const [first] = useState(selected)
  const usual = new Set([...first, self, ...follows.follows].filter(isDefined))
  const known = [...selected.filter(pubkey => !usual.has(pubkey)), ...usual]

  const [{text, near}, setQuery] = useState({text: '', near: [] as string[]})
  function onSearch(typed: string) {
    const wanted = fold(typed).trim()
    const isNamed = (pubkey: string) => {
      const event = pool.store.get(profileAddress(pubkey))
      const {label, name} = readProfile(pubkey, event)
      return fold(`${label} ${name}`).includes(wanted.replace(/^@/, ''))
    }
    setQuery({text: wanted, near: known.filter(isNamed)})
  }
  const isCode = /^(nostr:|@)?n(pub|profile)1/.test(text)
  const named = readPersonCode(text)?.pubkey
  const search = useUserSearch(isCode ? '' : text)
  const people = !text
    ? known
    : named
      ? [named]
      : unique([...near, ...search.pubkeys])
  const error =
    isCode && !named
      ? t`公開鍵を読み取れません。途中で切れていないか確かめてください。`
      : search.message

  function footer() {
    if (text ? search.status === 'loading' : follows.status === 'loading')
      return <Spinner />
    if (people.length > 0 || error) return null
    if (search.status === 'no-relays') return <NoRelaysState />
    if (search.status === 'failed') return <ErrorState onRetry={search.retry} />
    return (
      <EmptyState
        icon={Users}
        message={text ? t`見つかりませんでした` : t`ユーザーを探しましょう`}
        hint={t`名前で検索するか、npub で始まる公開鍵を貼り付けてください。`}
      />
    )
  }

  const chosen = new Set(selected)
  return (
    <View style={styles.fill}>
      <View style={styles.search}>
        <SearchField
          testID="people-search"
          label={t`名前または公開鍵（npub）`}
          error={error}
          onSearch={onSearch}
        />
      </View>
      <FlashList
        data={people}
        keyExtractor={pubkey => pubkey}
        renderItem={({item}) => (
          <Candidate pubkey={item} on={chosen.has(item)} onToggle={onToggle} />
        )}
        ListFooterComponent={
          <View style={{paddingBottom: bottom}}>{footer()}</View>
        }
        maintainVisibleContentPosition={{disabled: true}}
        {...BESIDE_KEYBOARD}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  search: {paddingHorizontal: space.lg, paddingVertical: space.md},
  check: {justifyContent: 'flex-end'},
})
