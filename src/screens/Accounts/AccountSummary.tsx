import {t} from '@lingui/core/macro'
import {StyleSheet, View} from 'react-native'

import {Avatar} from '#/components/Avatar'
import {PersonName} from '#/components/PersonName'
import {ShortCode} from '#/components/ShortCode'
import {Text} from '#/components/Text'
import type {Account} from '#/keys/keyStore'
import {shortPersonCode} from '#/nostr/codes'
import {useProfile} from '#/state/queries/profile'

/** An account's avatar, name and label, filling a row. */
export function AccountSummary({account}: {account: Account}) {
  const {pubkey, label, hasSecret} = account
  const hasName = useProfile(pubkey).label !== shortPersonCode(pubkey)
  return (
    <View style={styles.summary}>
      <Avatar pubkey={pubkey} size={42} />
      <View style={styles.names}>
        {hasName ? (
          <Text bold size={16} numberOfLines={1}>
            <PersonName pubkey={pubkey} size={16} />
          </Text>
        ) : (
          <ShortCode pubkey={pubkey} bold size={16} />
        )}
        {label ? (
          <Text color="secondary" numberOfLines={1}>
            {label}
          </Text>
        ) : (
          hasName && <ShortCode pubkey={pubkey} color="secondary" />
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
