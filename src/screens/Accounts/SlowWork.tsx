import {t} from '@lingui/core/macro'
import {useEffect, useRef, useState} from 'react'
import {View} from 'react-native'

import {Button} from '#/components/Button'
import {Text} from '#/components/Text'
import type {Work} from '#/keys/lockedKey'
import {atLowPriority} from '#/platform/lowPriority'
import {radius, space, themed} from '#/theme'

/** Runs password stretching with progress, until it is cancelled or its screen is left. */
export function useSlowWork() {
  const [percent, setPercent] = useState<number>()
  const running = useRef<AbortController>(undefined)
  useEffect(() => () => running.current?.abort(), [])

  /** Resolves with nothing when cancelled. */
  function run<T>(
    task: (work: Work) => Promise<T>,
  ): Promise<{result: T} | undefined> {
    running.current = new AbortController()
    const {signal} = running.current
    setPercent(0)
    return atLowPriority(() => task({signal, onProgress: setPercent}))
      .then(
        result => (signal.aborted ? undefined : {result}),
        error => (signal.aborted ? undefined : Promise.reject(error)),
      )
      .finally(() => setPercent(undefined))
  }
  return {
    percent,
    run,
    cancel: () => running.current?.abort(),
  }
}

export function SlowWork({
  label,
  percent,
  onCancel,
}: {
  label: string
  percent: number
  onCancel(): void
}) {
  const styles = useStyles()
  return (
    <View style={styles.work}>
      <Text bold color="secondary">{`${label} ${percent}%`}</Text>
      <View
        accessible
        testID="key-progress"
        role="progressbar"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}>
        <View style={[styles.done, {width: `${percent}%`}]} />
      </View>
      <Button look="plain" label={t`キャンセル`} onPress={onCancel} />
    </View>
  )
}

const useStyles = themed(colors => ({
  work: {gap: space.md},
  track: {
    height: 4,
    overflow: 'hidden',
    borderRadius: radius.full,
    backgroundColor: colors.divider,
  },
  done: {flex: 1, backgroundColor: colors.accent},
}))
