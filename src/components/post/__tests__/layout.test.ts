import {referenceCode} from '#/nostr/codes'

import {layOut} from '../layout'

const quote = i => `nostr:${referenceCode(String(i).padStart(64, '0'))}`
const lay = (content, options?) => layOut({content, tags: []}, options)
const texts = ({blocks}) =>
  blocks.map(b => (Array.isArray(b) ? b.map(s => s.text).join('') : 'card'))

test('quotes stay where they were written, and the last go below the pictures', () => {
  const layout = lay(
    `前\n${quote(1)}\n後\nhttps://a.example/p.png\n${quote(2)}\n${quote(3)}`,
  )
  expect(texts(layout)).toEqual(['前', 'card', '後'])
  expect(layout.pictures).toHaveLength(1)
  expect(layout.closingQuotes).toHaveLength(2)
  expect(layout.link).toBeUndefined()
})

test('a post folds by its lines or by its length, and one that just fits does not', () => {
  const lines = count => Array(count).fill('行').join('\n')
  expect(lay(lines(20), {lines: 20}).folded).toBe(false)
  expect(texts(lay(lines(21), {lines: 20}))).toEqual([lines(20)])
  expect(texts(lay('𠮷'.repeat(10_000), {lines: 2}))).toEqual([
    `${'𠮷'.repeat(44)}…`,
  ])
  expect(lay(lines(500)).folded).toBe(false)
  expect(texts(lay(lines(500)))).toEqual([lines(500)])
})

test('a post of a thousand quotes asks for twenty cards, and none inside a card', () => {
  const content = Array.from({length: 1000}, (_, i) => quote(i)).join('\n')
  expect(texts(lay(content)).filter(text => text === 'card')).toHaveLength(20)
  expect(lay(content, {cards: false}).blocks).toHaveLength(1)
})
