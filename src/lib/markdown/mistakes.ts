import {MAX_BODY_BYTES} from './limits'
import {tokenizeBlocks} from './syntax'
import {readDelimiter, splitRow} from './tableRule'

export type TableMistake = {
  /** Counted from 1. */
  line: number
  /** `fullWidth`: `｜`, `ー` or `：` stands for the ASCII mark. `columnCount`: the delimiter row does not match the header. */
  problem: 'fullWidth' | 'columnCount'
}

const inAscii = (line: string) =>
  line
    .replace(/[｜│]/g, '|')
    .replace(/[－ー−―‐─—]/g, '-')
    .replace(/：/g, ':')

/** The places where an author meant a table and will get a paragraph. */
export function findTableMistakes(body: string): TableMistake[] {
  if (body.length > MAX_BODY_BYTES) return []
  return tokenizeBlocks(body).flatMap(({type, content, map}) => {
    if (type !== 'inline' || !map) return []
    const lines = content.split('\n').map(line => line.trim())
    return lines.flatMap((delimiter, i): TableMistake[] => {
      const header = lines[i - 1] ?? ''
      const columns = readDelimiter(inAscii(delimiter))
      if (!columns || !inAscii(header).includes('|')) return []
      const line = map[0] + i + 1
      if (delimiter !== inAscii(delimiter))
        return [{line, problem: 'fullWidth'}]
      return splitRow(inAscii(header)).length === columns.length
        ? [{line: line - 1, problem: 'fullWidth'}]
        : [{line, problem: 'columnCount'}]
    })
  })
}
