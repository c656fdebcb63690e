import * as fc from 'fast-check'

import {CELL_PADDING, isNumber, layOutTable} from '../tableLayout'
import {textWidth} from '../textWidth'

const cell = (line, isNumber = false) => ({line, word: 0, isNumber})
const ems = (width, fontSize) => (width - 2 * CELL_PADDING) / fontSize

test.each(['△', '×', '○', 'あ', '𠮷', '😀', '👨‍👩‍👧', '👍🏽', '🇯🇵', '❤️', '1️⃣'])(
  '%s is one wide character',
  text => {
    expect(textWidth(text)).toBeGreaterThanOrEqual(1)
    expect(textWidth(text)).toBeLessThan(2)
  },
)

test('Latin text has its own widths', () => {
  expect(textWidth('ｱｲ')).toBeLessThan(textWidth('アイ'))
  expect(textWidth('ill')).toBeLessThan(textWidth('WWW') / 2)
  expect(textWidth('100', 'bold')).toBeGreaterThan(textWidth('100'))
})

test('figures are told from prose', () => {
  const figures = [
    '1,234,567,890,123円',
    '-0.5%',
    '¥1,000',
    '2027年1月6日 12:00',
  ]
  expect(figures.filter(isNumber)).toEqual(figures)
  expect(['3つの理由があります', '豆', ''].filter(isNumber)).toEqual([])
})

test('a narrow table fills the room', () => {
  const {widths, overflows} = layOutTable([[cell(2), cell(3)]], 14, 356)
  expect(widths[0] + widths[1]).toBe(356)
  expect(overflows).toBe(false)
})

test('one long cell wraps instead of widening the table', () => {
  const rows = [
    [cell(2), cell(2)],
    [cell(2), cell(900)],
  ]
  expect(layOutTable(rows, 14, 356)).toMatchObject({
    width: 356,
    overflows: false,
  })
})

test('ten columns of prose stay readable, and scroll', () => {
  const layout = layOutTable([[cell(3), ...Array(9).fill(cell(60))]], 14, 356)
  expect(layout).toMatchObject({overflows: true, pinsFirstColumn: true})
  for (const width of layout.widths.slice(1))
    expect(ems(width, 14)).toBeGreaterThanOrEqual(11)
})

test('a larger font scale widens the columns, and unpins one that takes too much', () => {
  const rows = [Array(6).fill(cell(6))]
  const [usual, large] = [14, 28].map(size => layOutTable(rows, size, 356))
  expect(ems(large.widths[0], 28)).toBeGreaterThanOrEqual(6)
  expect([usual.pinsFirstColumn, large.pinsFirstColumn]).toEqual([true, false])
})

test('any table fills its room, keeps short text and figures whole, and pins at most 40%', async () => {
  const anyCell = fc.record({
    line: fc.nat(40),
    word: fc.constant(0),
    isNumber: fc.boolean(),
  })
  const anyRows = fc.integer({min: 1, max: 12}).chain(length =>
    fc.array(fc.array(anyCell, {minLength: length, maxLength: length}), {
      minLength: 1,
      maxLength: 4,
    }),
  )
  await fc.assert(
    fc.property(
      anyRows,
      fc.integer({min: 11, max: 48}),
      fc.integer({min: 150, max: 1400}),
      (rows, size, room) => {
        const {widths, width, overflows, pinsFirstColumn} = layOutTable(
          rows,
          size,
          room,
        )
        expect(widths.reduce((a, b) => a + b)).toBe(width)
        expect(width).toBeGreaterThanOrEqual(room)
        expect(overflows).toBe(width > room)
        if (pinsFirstColumn) expect(widths[0]).toBeLessThanOrEqual(room * 0.4)
        for (const row of rows)
          row.forEach(({line, isNumber}, i) =>
            expect(ems(widths[i], size)).toBeGreaterThanOrEqual(
              isNumber ? line : Math.min(line, 8),
            ),
          )
      },
    ),
    {numRuns: 500},
  )
})
