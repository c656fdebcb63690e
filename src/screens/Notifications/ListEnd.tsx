import {t} from '@lingui/core/macro'
import Bell from 'lucide-react-native/icons/bell'
import {useEffect, useRef} from 'react'

import {Button} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {
  EmptyState,
  ErrorState,
  NoRelaysState,
  Skeleton,
  Spinner,
} from '#/components/States'
import {useInbox, useInboxState} from '#/state/notifications'
import {space} from '#/theme'

/** How often older days are fetched unasked while they add nothing to this tab. */
const MOST_FRUITLESS = 5

type Props = {count: number; inView: boolean; hint: string}

/** What follows the last row. While it is in view, older days are fetched. */
export function ListEnd({count, inView, hint}: Props) {
  const {collector} = useInbox()
  const relays = useInboxState(state => state.relays)
  const working = relays?.some(({state}) => state === 'working') ?? true
  const answering = relays?.filter(({state}) => state === 'idle') ?? []
  const hasOlder = answering.some(({since}) => since > 0)

  const tries = useRef({count, made: 0})
  useEffect(() => {
    if (tries.current.count !== count) tries.current = {count, made: 0}
    if (inView && hasOlder && tries.current.made++ < MOST_FRUITLESS)
      collector.loadOlder()
  }, [collector, count, inView, hasOlder, relays])
  // No heading stands for the time before the oldest row.
  useEffect(() => {
    if (inView && !working) collector.recheck(0)
  }, [collector, inView, working])

  if (relays?.length === 0) return <NoRelaysState />
  // One slow relay does not keep an answered, empty inbox loading.
  if (working && (count > 0 || hasOlder || answering.length === 0))
    return count === 0 ? <Skeleton rows={4} /> : <Spinner />
  if (hasOlder) {
    return (
      <Button
        look="ghost"
        label={t`さらに表示`}
        onPress={() => collector.loadOlder()}
      />
    )
  }
  if (answering.length > 0) {
    return count > 0 ? null : (
      <EmptyState icon={Bell} message={t`通知はありません`} hint={hint} />
    )
  }
  return count === 0 ? (
    <ErrorState onRetry={() => collector.retry()} />
  ) : (
    <Callout
      text={t`リレーから応答がないため、保存済みの通知を表示しています。`}
      style={{margin: space.lg}}>
      <Button
        size="small"
        label={t`再試行`}
        onPress={() => collector.retry()}
      />
    </Callout>
  )
}
