import {formatAge} from '#/locale/dates'
import {useClock} from '#/state/clock'

import {Text} from './Text'

/** 5分前, kept current. */
export function Age({time}: {time: number}) {
  return (
    <Text color="secondary" numberOfLines={1} style={{flexShrink: 0}}>
      {useClock(now => formatAge(time, now))}
    </Text>
  )
}
