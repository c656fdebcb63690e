import {t} from '@lingui/core/macro'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import KeyRound from 'lucide-react-native/icons/key-round'
import RadioTower from 'lucide-react-native/icons/radio-tower'
import SearchX from 'lucide-react-native/icons/search-x'
import type {ReactNode} from 'react'
import {ActivityIndicator, View} from 'react-native'

import {go} from '#/state/navigation'
import {useOnline} from '#/state/online'
import type {EventQuery} from '#/state/queries/events'
import {promptSignIn} from '#/state/signIn'
import {HAIRLINE, radius, space, themed, useColors} from '#/theme'

import {Button} from './Button'
import {Icon, type LucideIcon} from './Icon'
import {Text} from './Text'

export type EmptyProps = {
  icon: LucideIcon
  message: string
  /** What to do next. */
  hint?: string
  action?: {label: string; onPress(): unknown}
  children?: ReactNode
}

export function EmptyState({
  icon,
  message,
  hint,
  action,
  children,
}: EmptyProps) {
  const styles = useStyles()
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon icon={icon} size={40} color="faint" />
      </View>
      <Text bold center size={16} leading="post">
        {message}
      </Text>
      {!!hint && (
        <Text center color="secondary" leading="post">
          {hint}
        </Text>
      )}
      {action && <Button size="small" {...action} />}
      {children}
    </View>
  )
}

/** No relay answered. */
export function ErrorState({onRetry}: {onRetry(): unknown}) {
  return (
    <EmptyState
      icon={CloudOff}
      message={t`読み込めませんでした`}
      hint={
        useOnline()
          ? t`リレーから応答がありません。少し待ってからお試しください。`
          : t`接続が戻ると、自動で読み込みます。`
      }
      action={{label: t`再試行`, onPress: onRetry}}
    />
  )
}

export function NoRelaysState() {
  return (
    <EmptyState
      icon={RadioTower}
      message={t`読み込み先のリレーがありません`}
      hint={t`リレーの設定で、読み込みに使うリレーをオンにしてください。`}
      action={{label: t`リレーの設定を開く`, onPress: () => go('Relays')}}
    />
  )
}

export function SignInState() {
  return (
    <EmptyState
      icon={KeyRound}
      message={t`サインインが必要です`}
      action={{label: t`サインイン`, onPress: promptSignIn}}
    />
  )
}

export function BadLinkState() {
  return (
    <EmptyState
      icon={SearchX}
      message={t`このリンクは読み取れません`}
      hint={t`途中で切れていないか確かめてください。`}
    />
  )
}

/** Stands in for a screen's event while it is loading or cannot be shown. */
export function AbsentState({
  query,
  children,
}: {
  query: EventQuery
  children?: ReactNode
}) {
  if (query.status === 'loading') return <Skeleton rows={2} />
  if (query.status === 'deleted')
    return <EmptyState icon={SearchX} message={t`削除されています`} />
  if (query.status === 'failed') return <ErrorState onRetry={query.retry} />
  return (
    <EmptyState
      icon={SearchX}
      message={t`見つかりませんでした`}
      hint={t`使用中のリレーには届いていないようです。`}
      action={{label: t`再試行`, onPress: query.retry}}>
      {children}
    </EmptyState>
  )
}

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label={t`読み込み中`}
      color={useColors().accent}
      style={useStyles().spinner}
    />
  )
}

const BARS = [100, '95%', '95%', '80%'] as const

export function Skeleton({rows = 8, testID}: {rows?: number; testID?: string}) {
  const styles = useStyles()
  return (
    <View
      testID={testID}
      accessible
      role="progressbar"
      aria-label={t`読み込み中`}>
      {Array.from({length: rows}, (_, row) => (
        <View key={row} style={styles.skeleton}>
          <View style={styles.circle} />
          <View style={styles.bars}>
            {BARS.map((width, bar) => (
              <View key={bar} style={[styles.bar, {width}]} />
            ))}
          </View>
        </View>
      ))}
    </View>
  )
}

const useStyles = themed(colors => ({
  empty: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 40,
    paddingHorizontal: space.xxl,
  },
  disc: {
    width: 80,
    height: 80,
    marginBottom: space.md,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
  spinner: {padding: space.xl},
  skeleton: {
    flexDirection: 'row',
    gap: 10,
    padding: space.lg,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  circle: {
    width: 42,
    height: 42,
    borderRadius: radius.full,
    backgroundColor: colors.pressed,
  },
  bars: {flex: 1, gap: space.md, paddingVertical: space.xs},
  bar: {height: 6, borderRadius: radius.full, backgroundColor: colors.pressed},
}))
