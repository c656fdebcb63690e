import type {ReactNode} from 'react'
import {View} from 'react-native'

import {shortPersonCode} from '#/nostr/codes'
import {openProfile} from '#/state/navigation'
import {useProfile} from '#/state/queries/profile'
import {HAIRLINE, space, themed} from '#/theme'

import {Avatar} from './Avatar'
import {NameLine} from './NameLine'
import {ShortCode} from './ShortCode'
import {Text} from './Text'
import {Touchable} from './Touchable'

type Props = {
  pubkey: string
  /** Opens the profile unless given. */
  onPress?(): unknown
  /** Controls at the row's end. */
  children?: ReactNode
  /** Heads what follows, so no line is drawn below it. */
  undivided?: boolean
  testID?: string
}

export function PersonRow({
  pubkey,
  onPress = () => openProfile(pubkey),
  children,
  undivided,
  testID,
}: Props) {
  const styles = useStyles()
  const {label, name} = useProfile(pubkey)
  return (
    <View testID={testID} style={[styles.row, !undivided && styles.divided]}>
      <Touchable
        feedback="fade"
        onPress={() => onPress()}
        style={styles.person}>
        <Avatar pubkey={pubkey} size={42} />
        <View style={styles.names}>
          <NameLine pubkey={pubkey} size={16} />
          {name ? (
            <Text color="secondary" numberOfLines={1}>{`@${name}`}</Text>
          ) : (
            label !== shortPersonCode(pubkey) && (
              <ShortCode color="secondary" pubkey={pubkey} />
            )
          )}
        </View>
      </Touchable>
      {children}
    </View>
  )
}

const useStyles = themed(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  divided: {borderBottomWidth: HAIRLINE, borderColor: colors.divider},
  person: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: 10,
  },
  names: {flex: 1},
}))
