import {t} from '@lingui/core/macro'
import {useState} from 'react'
import {StyleSheet, View} from 'react-native'

import {Button} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {LITERAL_INPUT} from '#/components/Field'
import {RelayListOffer} from '#/components/RelayListOffer'
import {Screen, ScrollBody} from '#/components/Screen'
import {Tabs} from '#/components/Tabs'
import {Text} from '#/components/Text'
import {UnsentList} from '#/components/UnsentList'
import {useLeaveGuard} from '#/components/useLeaveGuard'
import {Kind} from '#/nostr/kinds'
import {applyRelays} from '#/state/lists/relayChoice'
import {attempt, showToast} from '#/state/overlays'
import {type Purpose, type RelayConfig, relayRecord} from '#/state/relays'
import {assertNoSecret} from '#/state/secretGuard'
import {useSession} from '#/state/session'
import {space} from '#/theme'

import {AddField} from './AddField'
import {flip, newCandidate} from './relayDraft'
import {RelayRow} from './RelayRow'

export function RelaysScreen() {
  const session = useSession()
  const saved = relayRecord.useValue(session.owner)
  const [draft, setDraft] = useState<RelayConfig[]>()
  const [purpose, setPurpose] = useState<Purpose>('feed')
  const [typed, setTyped] = useState('')
  const relays = draft ?? saved
  const changed = JSON.stringify(relays) !== JSON.stringify(saved)
  useLeaveGuard(changed || typed.trim() !== '')

  async function add(text: string) {
    await assertNoSecret(text)
    const candidate = newCandidate(relays, purpose, text)
    setDraft((all = saved) => [candidate, ...all])
  }

  async function apply() {
    await applyRelays(session, relays)
    setDraft(undefined)
    showToast(t`リレーの設定を適用しました`)
  }

  const ofPurpose = relays.filter(relay => relay.purpose === purpose)
  const lacks = (use: 'read' | 'write') =>
    !ofPurpose.some(relay => relay.enabled && relay[use])
  const warning = lacks('read')
    ? t`読み込むリレーがないため、何も表示されません。`
    : session.pubkey && purpose !== 'search' && lacks('write')
      ? t`書き込むリレーがないため、送信できません。`
      : undefined

  function rows(state: RelayConfig['state']) {
    const listed = ofPurpose.filter(relay => relay.state === state)
    if (listed.length === 0)
      return (
        <Text color="secondary" style={styles.inset}>
          {state === 'inUse'
            ? t`使用中のリレーはありません`
            : t`候補のリレーはありません`}
        </Text>
      )
    return listed.map(relay => (
      <RelayRow
        key={relay.url}
        relay={relay}
        onFlip={(name, on) =>
          setDraft(
            relays.map(one => (one === relay ? flip(one, name, on) : one)),
          )
        }
        onRemove={() => setDraft(relays.filter(one => one !== relay))}
      />
    ))
  }
  const heading = (title: string) => (
    <Text role="heading" aria-level={2} bold size={18} style={styles.heading}>
      {title}
    </Text>
  )

  return (
    <Screen
      title={t`リレー`}
      actions={
        <Button
          size="small"
          label={t`適用`}
          disabled={!changed}
          onPress={() => attempt(apply)}
        />
      }>
      <Tabs
        selected={purpose}
        onSelect={setPurpose}
        items={[
          {id: 'feed', label: t`フィード`},
          {id: 'channel', label: t`チャンネル`},
          {id: 'article', label: t`記事`},
          {id: 'live', label: t`ライブ`},
          {id: 'status', label: t`ステータス`},
          {id: 'search', label: t`検索`},
        ]}
      />
      <ScrollBody>
        {!draft && purpose === 'feed' && <RelayListOffer />}
        <UnsentList
          kind={purpose === 'search' ? Kind.SearchRelays : Kind.RelayList}
        />
        {!!warning && (
          <Callout tone="warning" text={warning} style={styles.notice} />
        )}
        <View testID="relays-in-use">
          {heading(t`使用中`)}
          {rows('inUse')}
        </View>
        <View testID="relay-candidates">
          {heading(t`候補`)}
          <View style={styles.inset}>
            <AddField
              {...LITERAL_INPUT}
              label={t`リレーのURL`}
              inputMode="url"
              placeholder="wss://"
              onChangeText={setTyped}
              onAdd={add}
            />
          </View>
          {rows('candidate')}
        </View>
        {!!session.pubkey && (purpose === 'feed' || purpose === 'search') && (
          <Text
            size={12}
            color="secondary"
            leading="post"
            style={styles.heading}>
            {t`ここでの変更は、ほかのアプリでも使えるようにリレーリストとして公開されます。候補は公開されません。`}
          </Text>
        )}
      </ScrollBody>
    </Screen>
  )
}

const styles = StyleSheet.create({
  heading: {padding: space.lg, paddingBottom: space.sm},
  inset: {paddingHorizontal: space.lg, paddingBottom: space.lg},
  notice: {margin: space.md},
})
