import {t} from '@lingui/core/macro'
import Trash from 'lucide-react-native/icons/trash-2'
import {useSyncExternalStore} from 'react'
import {View} from 'react-native'

import {IconButton} from '#/components/Button'
import {Text} from '#/components/Text'
import {Toggle} from '#/components/Toggle'
import {withoutScheme} from '#/lib/url'
import type {RelayConfig} from '#/state/relays'
import {useSession} from '#/state/session'
import {HAIRLINE, radius, space, themed, useColors} from '#/theme'

import type {Switch} from './relayDraft'

function ConnectionState({url}: {url: string}) {
  const styles = useStyles()
  const colors = useColors()
  const {pool} = useSession()
  const state = useSyncExternalStore(pool.stateChanged.listen, () =>
    pool.stateOf(url),
  )
  const {label, color} = (
    {
      open: {label: t`接続済み`, color: 'positive'},
      connecting: {label: t`接続しています`, color: 'warning'},
      waiting: {label: t`接続できません`, color: 'negative'},
      idle: {label: t`必要なときに接続します`, color: 'faint'},
    } as const
  )[state]
  return (
    <View style={styles.state}>
      <View style={[styles.dot, {backgroundColor: colors[color]}]} />
      <Text size={12} color={color} style={styles.fill}>
        {label}
      </Text>
    </View>
  )
}

type Props = {
  relay: RelayConfig
  onFlip(name: Switch, on: boolean): void
  onRemove(): void
}

export function RelayRow({relay, onFlip, onRemove}: Props) {
  const styles = useStyles()
  const name = withoutScheme(relay.url)
  const inUse = relay.state === 'inUse'
  const use = (which: 'read' | 'write', label: string) => (
    <Toggle
      type="checkbox"
      label={label}
      description={t`${name}の${label}`}
      value={relay[which]}
      onChange={on => onFlip(which, on)}
    />
  )
  const remove = (
    <IconButton
      icon={Trash}
      size={20}
      label={t`${name}を削除`}
      onPress={onRemove}
    />
  )
  return (
    <View testID="relay-row" style={styles.relay}>
      <View style={styles.line}>
        <View style={styles.fill}>
          <Text testID="relay-name" bold size={16}>
            {name}
          </Text>
          {inUse !== relay.enabled ? (
            <Text size={12} color="link">
              {inUse
                ? t`適用すると候補に移ります`
                : t`適用すると使用中になります`}
            </Text>
          ) : (
            inUse && <ConnectionState url={relay.url} />
          )}
        </View>
        <Toggle
          type="switch"
          hideLabel
          label={t`${name}を使う`}
          value={relay.enabled}
          onChange={on => onFlip('enabled', on)}
        />
        {remove}
      </View>
      {relay.purpose !== 'search' && (
        <View style={styles.uses}>
          {use('read', t`読み込み`)}
          {use('write', t`書き込み`)}
        </View>
      )}
    </View>
  )
}

const useStyles = themed(colors => ({
  relay: {
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderTopWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  line: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
  fill: {flex: 1},
  uses: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xl},
  state: {flexDirection: 'row', alignItems: 'center', gap: 6},
  dot: {width: 8, height: 8, borderRadius: radius.full},
}))
