import {emojiSchema, setSchema} from '../emojiForm'

const url = 'https://example.com/a.png'
const unused = {shortcode: ' ', url: ''}
const parse = (...emoji) => setSchema().safeParse({name: '猫', emoji})

test('full-width typing, colons, spaces and empty rows give the clean set', () => {
  const typed = {
    shortcode: '　：ｎｅｋｏー１：',
    url: ' ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ。ｃｏｍ／ａ．ｐｎｇ',
  }
  expect(parse(unused, typed, unused).data.emoji).toEqual([
    {shortcode: 'neko-1', url},
  ])
})

test.each([
  [{shortcode: 'ねこ', url}, 'shortcode', /英数字/],
  [{shortcode: 'a b', url}, 'shortcode', /英数字/],
  [{shortcode: '', url}, 'shortcode', /入力してください/],
  [{shortcode: 'a'.repeat(101), url}, 'shortcode', /100文字/],
  [{shortcode: ':ｎｅｋｏ:', url}, 'shortcode', /すでにあります/],
  [{shortcode: 'inu', url: ''}, 'url', /写真を選んで/],
  [{shortcode: 'inu', url: 'a.png'}, 'url', /https/],
])('%j is refused at its %s', (row, field, message) => {
  const first = {shortcode: 'neko', url}
  const issue = path => [{path, message: expect.stringMatching(message)}]
  expect(parse(first, row).error.issues).toMatchObject(
    issue(['emoji', 1, field]),
  )
  expect(emojiSchema([first]).safeParse(row).error.issues).toMatchObject(
    issue([field]),
  )
})

test('a set needs one emoji', () => {
  expect(parse(unused, unused).error.issues[0].path).toEqual([
    'emoji',
    0,
    'shortcode',
  ])
})
