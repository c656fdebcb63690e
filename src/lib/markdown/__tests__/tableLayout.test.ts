import * as fc from 'fast-check'

import {isNumber, layOutTable} from '../tableLayout'
import {textWidth} from '../textWidth'

const cell = (line, isNumber = false) => ({line, word: 0, isNumber})
const ems = (width, fontSize, padding = 10) => (width - 2 * padding) / fontSize
/** A table of these lines below short headings. */
const headed = (...cells) => [cells.map(() => cell(1)), cells]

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
    '1,000円〜2,000円',
    '¥10,000 - ¥20,000',
    '1兆2,345億6,789万円',
    '１，２３４，５６７円（税込）',
    'USD 1,234,567.89',
    '2027-01-06T10:30:00Z',
    '2027年1月6日（水）12:00',
    '¥1,000',
    '1,234,567 kWh/month',
    '1,200〜1,500キロカロリー',
    '2027年1月6日 12:00',
  ]
  expect(figures.filter(isNumber)).toEqual(figures)
  expect(
    [
      '3つの理由があります',
      '1に体力、2に気力',
      'Version 2 of the guide',
      '豆',
      '',
    ].filter(isNumber),
  ).toEqual([])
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
  const layout = layOutTable(
    headed(cell(3), ...Array(9).fill(cell(60))),
    14,
    356,
  )
  expect(layout).toMatchObject({overflows: true, pinsFirstColumn: true})
  for (const width of layout.widths.slice(1))
    expect(ems(width, 14)).toBeGreaterThanOrEqual(11)
})

test.each([[[36, 36]], [[2, 36, 36]]])(
  'prose in columns of %j ems leaves the next column in view',
  lines => {
    const {widths, width, overflows} = layOutTable(
      headed(...lines.map(line => cell(line))),
      15.75,
      286,
    )
    expect(overflows).toBe(true)
    expect(286 - (width - widths.at(-1))).toBeGreaterThan(30)
  },
)

test('a long identifier wraps within what the pinned column leaves', () => {
  const code = {line: 30, word: 20, isNumber: false}
  const {widths} = layOutTable(headed(cell(2), code, cell(2)), 15.75, 286)
  expect(widths[0] + widths[1]).toBe(286)
  expect(layOutTable(headed(cell(2), code), 15.75, 286).overflows).toBe(false)
})

test('long headings wrap above a chart of marks, but only when it would not fit', () => {
  const rows = [
    [4, 8, 8, 8].map(line => cell(line)),
    [4, 1, 1, 1].map(line => cell(line)),
  ]
  expect(layOutTable(rows, 14, 356).overflows).toBe(false)
  for (const width of layOutTable(rows, 14, 600).widths.slice(1))
    expect(ems(width, 14)).toBeGreaterThanOrEqual(8)
})

test('one long heading among many does not make the header taller', () => {
  const rows = [[...Array(9).fill(cell(4)), cell(8)], Array(10).fill(cell(3))]
  expect(ems(layOutTable(rows, 14, 356).widths[9], 14)).toBeGreaterThanOrEqual(
    8,
  )
})

test('terms beside their long definitions fit the smallest phone at the largest text', () => {
  const {widths, overflows} = layOutTable(headed(cell(14), cell(50)), 16.8, 286)
  expect(overflows).toBe(false)
  expect(ems(widths[1], 16.8)).toBeGreaterThanOrEqual(8)
})

test('a calendar gives up padding instead of scrolling', () => {
  expect(
    layOutTable(headed(...Array(7).fill(cell(1.2))), 16.8, 286),
  ).toMatchObject({overflows: false, padding: 6})
})

test.each([286, 326, 341, 356])(
  'labels that wrap are pinned within %i',
  room => {
    const rows = headed(cell(13), ...Array(8).fill(cell(3)))
    expect(layOutTable(rows, 14, room).pinsFirstColumn).toBe(true)
  },
)

test('a larger font scale widens the columns, and unpins one that takes too much', () => {
  const rows = [Array(6).fill(cell(6))]
  const [usual, large] = [14, 28].map(size => layOutTable(rows, size, 356))
  expect(ems(large.widths[0], 28)).toBeGreaterThanOrEqual(6)
  expect([usual.pinsFirstColumn, large.pinsFirstColumn]).toEqual([true, false])
})

test('any table fills its room, keeps short columns and figures whole, and pins at most 40%', async () => {
  const anyCell = fc.record({
    line: fc.nat(40),
    word: fc.nat(20),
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
        const {widths, width, padding, overflows, pinsFirstColumn} =
          layOutTable(rows, size, room)
        expect(widths.reduce((a, b) => a + b)).toBe(width)
        expect(width).toBeGreaterThanOrEqual(room)
        expect(overflows).toBe(width > room)
        if (pinsFirstColumn) expect(widths[0]).toBeLessThanOrEqual(room * 0.4)
        const isShort = i => rows.slice(1).every(row => row[i].line <= 8)
        rows.forEach((row, r) =>
          row.forEach(({line, isNumber}, i) =>
            expect(ems(widths[i], size, padding)).toBeGreaterThanOrEqual(
              isNumber || (r > 0 && isShort(i))
                ? line
                : Math.min(line, Math.max(5, Math.min(line / 3, 8))),
            ),
          ),
        )
      },
    ),
    {seed: 1, numRuns: 500},
  )
})
