import {t} from '@lingui/core/macro'
import {useFocusEffect} from '@react-navigation/native'
import Check from 'lucide-react-native/icons/check'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import Import from 'lucide-react-native/icons/import'
import Plus from 'lucide-react-native/icons/plus'
import {Fragment, type ReactNode, useCallback, useState} from 'react'
import {View} from 'react-native'

import {Button, IconButton} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {Icon} from '#/components/Icon'
import {RelayListOffer} from '#/components/RelayListOffer'
import {Divider, Row} from '#/components/Row'
import {Screen, ScrollBody} from '#/components/Screen'
import {Text} from '#/components/Text'
import {Touchable} from '#/components/Touchable'
import {useAction} from '#/components/useAction'
import type {Account} from '#/keys/keyStore'
import {findNewKey} from '#/keys/newKey'
import {secretStore} from '#/platform/secretStore'
import {retryAccounts, switchAccount, useAccounts} from '#/state/accounts'
import {go} from '#/state/navigation'
import {attempt, showToast} from '#/state/overlays'
import {useProfile} from '#/state/queries/profile'
import {useSession} from '#/state/session'
import {HAIRLINE, radius, space, themed} from '#/theme'

import {
  removalAction,
  secretActions,
  showAccountActions,
} from './accountActions'
import {AccountSummary} from './AccountSummary'
import {BrowserWarning, Paragraph, PublicKey} from './parts'

function useName({pubkey, label}: Account): string {
  const profile = useProfile(pubkey)
  return label || profile.label
}

/** An outlined list with a line between its rows. */
function Group({rows}: {rows: ReactNode[]}) {
  return (
    <View style={useStyles().group}>
      {rows.map((row, i) => (
        <Fragment key={i}>
          {i > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  )
}

function Heading({children}: {children: string}) {
  return (
    <Text role="heading" aria-level={2} bold size={16}>
      {children}
    </Text>
  )
}

function AccountRow({account}: {account: Account}) {
  const styles = useStyles()
  const name = useName(account)
  const active = useSession().pubkey === account.pubkey
  async function select() {
    if (active) return showAccountActions(account, name)
    await switchAccount(account.pubkey)
    showToast(t`「${name}」に切り替えました`)
  }
  return (
    <View
      testID={account.dormant ? 'dormant-key' : 'account-row'}
      style={styles.row}>
      <Touchable
        accessibilityHint={active ? undefined : t`このアカウントに切り替えます`}
        onPress={() => attempt(select)}
        style={styles.account}>
        <AccountSummary account={account} />
        {active && (
          <View role="img" aria-label={t`使用中`}>
            <Icon icon={Check} size={20} color="positive" />
          </View>
        )}
      </Touchable>
      <IconButton
        testID="account-actions"
        icon={Ellipsis}
        label={t`${name}の操作`}
        onPress={() => showAccountActions(account, name)}
      />
    </View>
  )
}

function ActiveKeys({account}: {account: Account}) {
  const items = [
    ...secretActions(account),
    removalAction(account, useName(account)),
  ]
  return (
    <>
      <Heading>{t`使用中のアカウント`}</Heading>
      <PublicKey pubkey={account.pubkey} />
      <Group
        rows={items.map(item => (
          <Row
            {...item}
            key={item.label}
            chevron={false}
            onPress={() => attempt(item.onPress)}
          />
        ))}
      />
    </>
  )
}

function useHasNewKey(): boolean {
  const [waiting, setWaiting] = useState(false)
  useFocusEffect(
    useCallback(() => {
      void attempt(async () => setWaiting(!!(await findNewKey())))
    }, []),
  )
  return waiting
}

function StorageShut() {
  const retry = useAction(async () => {
    if (!(await retryAccounts()))
      showToast({message: t`まだ開けません`, tone: 'error'})
  })
  const remedy = secretStore.isKeychain
    ? t`端末のロックを解除するか、端末を再起動してからお試しください。`
    : t`ブラウザでサイトデータの保存を許可してからお試しください。`
  return (
    <Callout
      tone="error"
      text={t`鍵の保管場所を開けないため、読むだけのモードになっています。鍵やデータは消していません。${remedy}`}>
      <Button
        size="small"
        label={t`再試行`}
        busy={retry.busy}
        onPress={retry.run}
      />
    </Callout>
  )
}

const rowsOf = (accounts: Account[]) =>
  accounts.map(account => <AccountRow key={account.pubkey} account={account} />)

export function AccountsScreen() {
  const styles = useStyles()
  const {pubkey} = useSession()
  const {accounts, dormant, unreadable} = useAccounts()
  const active = accounts.find(account => account.pubkey === pubkey)
  const hasNewKey = useHasNewKey()
  return (
    <Screen title={t`アカウント`}>
      <ScrollBody>
        <RelayListOffer />
        <View style={styles.body}>
          {dormant.length > 0 && (
            <>
              <Heading>{t`この端末に残っている鍵`}</Heading>
              <Paragraph>{t`アプリを入れ直す前に使っていた鍵です。選ぶと、もう一度使えます。`}</Paragraph>
              <Group rows={rowsOf(dormant)} />
            </>
          )}
          {unreadable && <StorageShut />}
          {accounts.length === 0 && !unreadable && (
            <Paragraph>{t`いまは読むだけのモードです。鍵を作成するかインポートすると、投稿やフォローができます。メールアドレスや電話番号は要りません。`}</Paragraph>
          )}
          <Group
            rows={[
              ...rowsOf(accounts),
              <Row
                key="create"
                icon={Plus}
                label={hasNewKey ? t`鍵の作成を続ける` : t`鍵を作成`}
                onPress={() => go('KeyCreate')}
              />,
              <Row
                key="import"
                icon={Import}
                label={t`鍵をインポート`}
                onPress={() => go('KeyImport')}
              />,
            ]}
          />
          {active && <ActiveKeys account={active} />}
          <BrowserWarning />
        </View>
      </ScrollBody>
    </Screen>
  )
}

const useStyles = themed(colors => ({
  body: {gap: space.lg, padding: space.xl},
  group: {
    overflow: 'hidden',
    borderWidth: HAIRLINE,
    borderRadius: radius.md,
    borderColor: colors.divider,
  },
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: space.sm},
  account: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.md,
    paddingRight: space.xs,
  },
}))
