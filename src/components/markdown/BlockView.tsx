import {t} from '@lingui/core/macro'
import {memo, use} from 'react'

import type {Block} from '#/lib/markdown/blocks'
import {MAX_BODY_BYTES, MAX_CELLS, MAX_COLUMNS} from '#/lib/markdown/limits'
import {type FontSize, space} from '#/theme'

import {Callout} from '../Callout'
import {EventCard} from '../post/EventCard'
import {Divider} from '../Row'
import {type Props as TextProps, Text} from '../Text'
import {CodeBlock} from './CodeBlock'
import {ReadingContext} from './context'
import {Figure} from './Figure'
import {Frames} from './Frames'
import {readParts} from './runs'
import {renderRuns} from './StyledRuns'
import {InlineTable} from './table/InlineTable'

const HEADING_SIZES: FontSize[] = [22, 20, 18]

/** Inline Markdown, with its pictures and cards between the lines. */
function Prose({source, size = 16, ...props}: TextProps & {source: string}) {
  const {scope} = use(ReadingContext)
  const parts = readParts(source, scope, {cards: true})
  return parts.map((part, i) => {
    if (part.type === 'picture')
      return <Figure key={`${i} ${part.url}`} picture={part} />
    if (part.type === 'card')
      return <EventCard key={i} pointer={part.pointer} />
    return (
      <Text key={i} selectable size={size} leading="article" {...props}>
        {renderRuns(part.runs, size)}
      </Text>
    )
  })
}

function describeLimit(limit: 'body' | 'table'): string {
  const kilobytes = MAX_BODY_BYTES / 1024
  const columns = MAX_COLUMNS
  const cells = MAX_CELLS.toLocaleString('ja')
  return limit === 'body'
    ? t`本文が${kilobytes}KBを超えているため、書式なしで表示しています。`
    : t`この表は${columns}列または${cells}セルを超えているため、書式なしで表示しています。`
}

function gapAbove({type, frames, continues}: Block): number {
  if (continues) return 0
  if (type === 'heading') return frames.length > 0 ? space.md : 28
  if (type === 'rule') return space.xxl
  const startsItem = frames.some(frame => frame.type === 'item' && frame.opens)
  // A table's own row of buttons is its gap.
  if (type === 'table') return frames.some(frame => frame.opens) ? space.sm : 0
  return startsItem ? 6 : 14
}

type Props = {
  block: Block
  index: number
  room: number
  onExpand(index: number): void
}

function Content({block, index, room, onExpand}: Props) {
  switch (block.type) {
    case 'paragraph': {
      const isQuoted = block.frames.some(frame => frame.type === 'quote')
      return (
        <Prose source={block.source} color={isQuoted ? 'secondary' : 'text'} />
      )
    }
    case 'heading':
      return (
        <Prose
          source={block.source}
          role="heading"
          // The article's title is the first level.
          aria-level={Math.max(2, block.level)}
          bold
          leading="post"
          size={HEADING_SIZES[block.level - 1] ?? 16}
        />
      )
    case 'plain':
      return (
        <Text selectable leading="post">
          {block.source}
        </Text>
      )
    case 'code':
      return (
        <CodeBlock
          source={block.source}
          language={block.continues ? '' : block.language}
          room={room}
        />
      )
    case 'table':
      return (
        <InlineTable
          table={block.table}
          room={room}
          onExpand={() => onExpand(index)}
        />
      )
    case 'rule':
      return <Divider />
    case 'notice':
      return <Callout tone="warning" text={describeLimit(block.limit)} />
  }
}

export const BlockView = memo(function BlockView(props: Props) {
  const {block, room} = props
  return (
    <Frames frames={block.frames} gap={gapAbove(block)} room={room}>
      {left => <Content {...props} room={left} />}
    </Frames>
  )
})
