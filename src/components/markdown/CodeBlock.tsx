import {t} from '@lingui/core/macro'
import {useState} from 'react'
import {View} from 'react-native'

import {radius, space, themed} from '#/theme'

import {Text} from '../Text'
import {Sideways, useSidewaysOffset} from './Sideways'
import {MONOSPACE} from './StyledRuns'

type Props = {source: string; language: string; room: number}

/** Code keeps its lines, and scrolls sideways when they are long. */
export function CodeBlock({source, language, room}: Props) {
  const styles = useStyles()
  const offset = useSidewaysOffset()
  const [width, setWidth] = useState(0)
  return (
    <Sideways
      label={t`コード`}
      offset={offset}
      hidden={width - room}
      onContentWidth={setWidth}
      style={styles.box}>
      <View style={styles.content}>
        {!!language && (
          <Text size={12} color="secondary">
            {language}
          </Text>
        )}
        <Text selectable leading="post" style={styles.code}>
          {source.replaceAll('\t', '    ')}
        </Text>
      </View>
    </Sideways>
  )
}

const useStyles = themed(colors => ({
  box: {
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
  content: {gap: space.xs, padding: space.md},
  code: {fontFamily: MONOSPACE},
}))
