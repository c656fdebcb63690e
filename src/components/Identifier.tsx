import {t} from '@lingui/core/macro'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import {StyleSheet, View} from 'react-native'

import {readIdentifier} from '#/nostr/identifier'
import {useIsVerified} from '#/state/queries/identifier'
import {space} from '#/theme'

import {Icon} from './Icon'
import {Text} from './Text'

/** A profile's identifier, with a check mark only if its domain names this pubkey. */
export function Identifier({pubkey, nip05}: {pubkey: string; nip05: string}) {
  const identifier = readIdentifier(nip05)
  const verified = useIsVerified(pubkey, identifier)
  // Free text is not shown here, where a typed ✓ would pass for the mark.
  if (!identifier) return null
  return (
    <View testID="identifier" style={styles.row}>
      {verified && (
        <View accessible role="img" aria-label={t`確認済み`}>
          <Icon icon={BadgeCheck} size={16} color="link" />
        </View>
      )}
      <Text color={verified ? 'link' : 'secondary'} style={styles.label}>
        {identifier.label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  label: {flexShrink: 1},
})
