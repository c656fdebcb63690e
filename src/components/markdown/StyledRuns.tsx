import {use} from 'react'
import {Platform, type TextStyle} from 'react-native'

import {type FontSize, themed} from '#/theme'

import {RichSegment} from '../RichText'
import {Span, TextLink} from '../Text'
import {ReadingContext} from './context'
import type {Run} from './runs'

export const MONOSPACE = Platform.select({
  ios: 'Menlo',
  android: 'monospace',
  default: 'Menlo, "DejaVu Sans Mono", Consolas, monospace',
})

/** iOS does not slant a font that has no italic, so emphasis is dotted there, as in Japanese print. */
const ITALIC: TextStyle =
  Platform.OS === 'ios'
    ? {textDecorationLine: 'underline', textDecorationStyle: 'dotted'}
    : {fontStyle: 'italic'}

function StyledRun({run, size}: {run: Run; size: FontSize}) {
  const styles = useStyles()
  const {follow} = use(ReadingContext)
  const {segment, bold, href} = run
  const style = [
    run.italic && ITALIC,
    !!href && styles.link,
    run.struck && styles.struck,
    run.code && styles.code,
  ]
  const content = <RichSegment segment={segment} size={size} />
  return href ? (
    <TextLink bold={bold} style={style} onPress={() => follow(href)}>
      {content}
    </TextLink>
  ) : (
    <Span bold={bold} style={style}>
      {content}
    </Span>
  )
}

const isPlain = ({segment, ...look}: Run) =>
  segment.type === 'text' && Object.keys(look).length === 0

/** The children of a `Text` of this size. Plain runs stay strings, which cost no view. */
export const renderRuns = (runs: readonly Run[], size: FontSize) =>
  runs.map((run, i) =>
    isPlain(run) ? (
      run.segment.text
    ) : (
      <StyledRun key={i} run={run} size={size} />
    ),
  )

const useStyles = themed(colors => ({
  link: {color: colors.link, textDecorationLine: 'underline'},
  struck: {textDecorationLine: 'line-through', textDecorationStyle: 'solid'},
  code: {fontFamily: MONOSPACE, backgroundColor: colors.raised},
}))
