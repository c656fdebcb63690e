import Svg, {Path} from 'react-native-svg'

import {useColors} from '#/theme'

import {LOGO_PATHS} from './logoPaths'

export function Logo({size}: {size: number}) {
  const colors = useColors()
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Path d={LOGO_PATHS.bubble} fill={colors.accent} />
      <Path
        d={LOGO_PATHS.letter}
        fill="none"
        stroke={colors.onAccent}
        strokeWidth={5}
        strokeLinecap="round"
      />
    </Svg>
  )
}
