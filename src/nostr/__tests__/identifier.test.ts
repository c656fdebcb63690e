import {readIdentifier} from '../identifier'

test.each([
  [' Ａlice＠Example.COM ', 'alice', 'example.com', 'alice@example.com'],
  ['_@example.com', '_', 'example.com', 'example.com'],
  ['example.com', '_', 'example.com', 'example.com'],
  ['a@例え.jp', 'a', '例え.jp', 'a@例え.jp'],
])('reads %s', (text, name, domain, label) => {
  expect(readIdentifier(text)).toEqual({name, domain, label})
})

test.each([
  '',
  'alice',
  'a@b@example.com',
  'a@example.com/b',
  '✓ a@example.com',
  'a@\u202emoc.b',
])('%j is no identifier', text => expect(readIdentifier(text)).toBeUndefined())
