import {t} from '@lingui/core/macro'
import KeyRound from 'lucide-react-native/icons/key-round'
import type {ComponentType} from 'react'
import {StyleSheet, View} from 'react-native'

import {Screen} from '#/components/Screen'
import {EmptyState} from '#/components/States'
import {readPersonCode} from '#/nostr/codes'
import {useAccounts} from '#/state/accounts'
import {go} from '#/state/navigation'

import {AccountSummary} from './AccountSummary'
import {Protected} from './Protected'

type Props = {
  title: string
  /** The account's npub, from the link. */
  code: string
  body: ComponentType<{pubkey: string}>
}

/** The frame of a screen that takes one stored account's secret out. */
export function SecretScreen({title, code, body: Body}: Props) {
  const pubkey = readPersonCode(code)?.pubkey
  const account = useAccounts(({accounts, dormant}) =>
    [...accounts, ...dormant].find(other => other.pubkey === pubkey),
  )
  return (
    <Screen title={title}>
      {account?.hasSecret ? (
        <Protected key={account.pubkey}>
          <View style={styles.row}>
            <AccountSummary account={account} />
          </View>
          <Body pubkey={account.pubkey} />
        </Protected>
      ) : (
        <EmptyState
          icon={KeyRound}
          message={t`この端末に秘密鍵がありません`}
          action={{label: t`鍵をインポート`, onPress: () => go('KeyImport')}}
        />
      )}
    </Screen>
  )
}

const styles = StyleSheet.create({row: {flexDirection: 'row'}})
