import {type Block, readOutline} from '#/lib/markdown/blocks'
import {splitRow} from '#/lib/markdown/tableRule'

import {plainText, readParts} from './runs'

const READ_LENGTH = 1000

/** The start of an article's text without its Markdown marks, for a row of a list. */
export function openingOf(body: string): string {
  const {blocks, env} = readOutline(body.slice(0, READ_LENGTH))
  const plain = (source: string) =>
    plainText(readParts(source, {env, tags: []}, {cards: false}))
  function textsOf(block: Block): string[] {
    if (block.type === 'table')
      return block.table.lines.flatMap(splitRow).map(plain)
    if (block.type === 'code') return [block.source]
    return 'source' in block ? [plain(block.source)] : []
  }
  return blocks.flatMap(textsOf).filter(Boolean).join(' ')
}
