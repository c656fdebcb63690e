import * as fc from 'fast-check'

import {readOutline} from '../blocks'
import {findTableMistakes} from '../mistakes'
import {cutIntoPieces} from '../source'
import {toMarkdown, toSpreadsheet} from '../tableExport'
import {cellsOf} from '../tableRule'

const blocksOf = body => readOutline(body).blocks
const typesOf = body => blocksOf(body).map(block => block.type)
const tableOf = body => blocksOf(body).find(b => b.type === 'table').table
const rowsOf = body => {
  const table = tableOf(body)
  return table.lines.map((_, row) => cellsOf(table, row))
}
const grid = (rows, columns) =>
  ['a|'.repeat(columns), '-|'.repeat(columns), ...Array(rows).fill('x')].join(
    '\n',
  )

describe('table grammar', () => {
  test('alignment, without outer pipes', () => {
    expect(tableOf('a|b|c|d\n:--|:-:|--:|---').alignments).toEqual([
      'left',
      'center',
      'right',
      undefined,
    ])
  })

  test('an escaped pipe stays in its cell, in code too', () => {
    expect(rowsOf('| a\\|b | `c\\|\\|d` |\n|-|-|\n| e | f\\|')).toEqual([
      ['a|b', '`c||d`'],
      ['e', 'f|'],
    ])
  })

  test('ragged rows are padded or cut', () => {
    expect(rowsOf('|a|b|\n|-|-|\n|1|\n|1|2|3|\n||2|')).toEqual([
      ['a', 'b'],
      ['1', ''],
      ['1', '2'],
      ['', '2'],
    ])
  })

  test.each([
    ['a space after the delimiter row', '|a|b|\n|-|-| \n|1|2|'],
    ['U+3000 after the delimiter row', '|a|b|\n|-|-|\u3000\n|1|2|'],
    ['U+3000 as padding', '|\u3000a|b|\n|\u3000-\u3000|-|\n|1\u3000|2|'],
    ['CRLF', '|a|b|\r\n|-|-|\r\n|1|2|\r\n'],
    ['a BOM', '\ufeff|a|b|\n|-|-|\n|1|2|'],
    ['a quote', '> |a|b|\n> |-|-|\n> |1|2|\n後'],
    ['a list item', '- a | b\n  --|--\n  1 | 2\n- 次'],
    ['a paragraph just above', '説明\n|a|b|\n|-|-|\n|1|2|'],
    ['a <br> just above', '<br>\n|a|b|\n|-|-|\n|1|2|'],
    ['a blank line of U+3000 below', '|a|b|\n|-|-|\n|1|2|\n\u3000\n後'],
  ])('a table with %s', (_, body) => {
    expect(rowsOf(body)).toEqual([
      ['a', 'b'],
      ['1', '2'],
    ])
  })

  test('a table in a comment or in code is none', () => {
    expect(typesOf('<!--\n\n|a|\n|-|\n\n-->\n後')).toEqual(['paragraph'])
    expect(typesOf('```\n|a|\n|-|\n```')).toEqual(['code'])
    expect(typesOf('a | b\n---')).toEqual(['heading'])
  })
})

test('lists are flattened with their numbers and tasks', () => {
  const blocks = blocksOf('9. 一\n\n   続き\n10. [x] 二\n    - [ ] 三\n11.')
  expect(
    blocks.map(b => [
      b.source,
      b.frames.at(-1).opens && b.frames.at(-1).marker,
    ]),
  ).toEqual([
    ['一', {type: 'number', value: 9}],
    ['続き', false],
    ['二', {type: 'task', done: true}],
    ['三', {type: 'task', done: false}],
    ['', {type: 'number', value: 11}],
  ])
})

describe('limits', () => {
  test.each([
    [1, 100, 'table'],
    [1, 101, 'notice'],
    [499, 100, 'table'],
    [500, 100, 'notice'],
    [200_000, 1, 'notice'],
  ])('%i rows of %i columns begin with a %s', (rows, columns, type) => {
    expect(typesOf(grid(rows, columns))[0]).toBe(type)
  })

  test('a table past the limit keeps its text, and the rest its format', () => {
    const blocks = blocksOf(`${grid(600, 100)}\n\n# 後`)
    const plain = blocks.filter(block => block.type === 'plain')
    expect(plain.map(block => block.source).join('\n')).toBe(grid(600, 100))
    expect(blocks.at(-1).type).toBe('heading')
  })

  test('a body is measured in bytes', () => {
    expect(typesOf('あ'.repeat(174_762))[0]).toBe('paragraph')
    expect(blocksOf('あ'.repeat(174_763))[0]).toMatchObject({limit: 'body'})
  })

  test.each(['<!--\n', '> ', '- ', '|-', '\\|', '[', ' ', '- a\n', 'a|b\n'])(
    'half a megabyte of %j is read to its end',
    unit => {
      const body = unit.repeat(500_000 / unit.length)
      expect(blocksOf(`${body}\n\n# 終`).at(-1)).toMatchObject({source: '終'})
    },
  )

  test.each(['> |a|\n> |-|\nb\n', '> # a\nb\n'])(
    'quotes like %j are not read again and again',
    unit => {
      const blocks = blocksOf(unit.repeat(10_000))
      expect(blocks.filter(block => block.source === 'b')).toHaveLength(10_000)
    },
  )

  test('a line without > continues its quote, however many do', () => {
    const blocks = blocksOf('> a\nb\n\n'.repeat(100))
    expect(blocks.map(block => block.source)).toEqual(Array(100).fill('a\nb'))
  })

  test.each(['- ', '> ', '> 1. '])('no depth of %j loses text', unit => {
    expect(blocksOf(`${unit.repeat(120)}底\n\n後`)).toMatchObject([
      {source: expect.stringMatching(/底$/)},
      {source: '後', frames: []},
    ])
  })

  test('cutting long text loses nothing and splits no character', async () => {
    const run = fc.tuple(fc.constantFrom('a', '\n', '𠮷', 'あ\n'), fc.nat(7000))
    await fc.assert(
      fc.property(fc.array(run, {maxLength: 4}), runs => {
        const text = runs.map(([unit, count]) => unit.repeat(count)).join('')
        const pieces = cutIntoPieces(text)
        expect(pieces.join('').replaceAll('\n', '')).toBe(
          text.replaceAll('\n', ''),
        )
        expect(pieces.every(p => p.length <= 6001 && p.isWellFormed())).toBe(
          true,
        )
      }),
      {seed: 1},
    )
  })
})

test.each([
  ['前\n\n｜a｜b｜\n｜---｜---｜', [{line: 4, problem: 'fullWidth'}]],
  ['｜a｜b｜\n|---|---|', [{line: 1, problem: 'fullWidth'}]],
  ['|a|b|\n|ーー|ーー|', [{line: 2, problem: 'fullWidth'}]],
  ['|a|b|c|\n|---|---|', [{line: 2, problem: 'columnCount'}]],
  ['|a|b|\n|---|---|\n|｜|ー|', []],
  ['```\n｜a｜\n｜-｜\n```', []],
  ['｜漢字《かんじ》\nーーー', []],
])('the mistakes in %j', (body, mistakes) => {
  expect(findTableMistakes(body)).toEqual(mistakes)
})

describe('copying', () => {
  test('Markdown reads back as the same table', () => {
    const body = '> a\\|b | **c** | d\n> :-- | :-: | --:\n> `x\\|y`'
    const copy = toMarkdown(tableOf(body))
    expect(rowsOf(copy)).toEqual(rowsOf(body))
    expect(tableOf(copy).alignments).toEqual(['left', 'center', 'right'])
  })

  test.each([
    ['=1+1', "'=1+1"],
    ['＝A1', "'＝A1"],
    ['@SUM(A1)', "'@SUM(A1)"],
    ['-2+3', "'-2+3"],
    ['+81 3', "'+81 3"],
    ['-5', '-5'],
    ['-1,200.5', '-1,200.5'],
    ['−３%', '-3%'],
    ['-10²', "'-10²"],
    ['-①', "'-①"],
    ['-', '-'],
    ['a\t=1', 'a =1'],
    ['a\n=1', `"a\n'=1"`],
    ['"=1"', '"""=1"""'],
  ])('%j goes to a spreadsheet as %j', (cell, copied) => {
    expect(
      toSpreadsheet([
        [cell, 'b'],
        ['c', ''],
      ]),
    ).toBe(`${copied}\tb\nc\t`)
  })
})
