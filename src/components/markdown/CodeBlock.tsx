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
    <View style={styles.box}>
      {!!language && (
        <Text size={12} color="secondary" style={styles.language}>
          {language}
        </Text>
      )}
      <Sideways
        label={t`コード`}
        offset={offset}
        hidden={width - room}
        onContentWidth={setWidth}>
        <Text selectable leading="post" style={styles.code}>
          {source.replaceAll('\t', '    ')}
        </Text>
      </Sideways>
    </View>
  )
}

const useStyles = themed(colors => ({
  box: {
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.raised,
  },
  language: {paddingTop: space.sm, paddingHorizontal: space.md},
  code: {padding: space.md, fontFamily: MONOSPACE},
}))
