import {t} from '@lingui/core/macro'
import {StyleSheet, View} from 'react-native'

import {Avatar} from '#/components/Avatar'
import {PersonName} from '#/components/PersonName'
import {Text} from '#/components/Text'
import type {Account} from '#/keys/keyStore'
import {personCode, shortPersonCode} from '#/nostr/codes'
import {useProfile} from '#/state/queries/profile'

/** An account's avatar, name and label, filling a row. */
export function AccountSummary({account}: {account: Account}) {
  const {pubkey, label, hasSecret} = account
  // Whole, because the short form would be shortened again on a narrow screen.
  const code = personCode(pubkey)
  const hasName = useProfile(pubkey).label !== shortPersonCode(pubkey)
  return (
    <View style={styles.summary}>
      <Avatar pubkey={pubkey} size={42} />
      <View style={styles.names}>
        <Text bold size={16} numberOfLines={1}>
          {hasName ? <PersonName pubkey={pubkey} size={16} /> : code}
        </Text>
        {(!!label || hasName) && (
          <Text color="secondary" numberOfLines={1}>
            {label || code}
          </Text>
        )}
        {!hasSecret && (
          <Text size={12} color="negative">{t`再インポートが必要です`}</Text>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  summary: {flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10},
  names: {flex: 1},
})
