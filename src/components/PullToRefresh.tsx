import {RefreshControl, type ViewProps} from 'react-native'

import {useColors} from '#/theme'

/** A scroll view adds `style`, and itself as `children`, where the control must wrap it. */
export type PullProps = Pick<ViewProps, 'style' | 'children'> & {
  refreshing: boolean
  onRefresh(): void
}

/** A list's `refreshControl`. */
export function PullToRefresh(props: PullProps) {
  const {accent} = useColors()
  return <RefreshControl {...props} tintColor={accent} colors={[accent]} />
}
