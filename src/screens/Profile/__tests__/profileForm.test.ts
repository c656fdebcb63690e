import {profileTexts} from '#/nostr/profile'

import {readChanges, readField} from '../profileForm'

test.each([
  ['website', 'example.com', 'https://example.com'],
  ['website', 'ｈｔｔｐｓ：／／ｅｘａｍｐｌｅ．ｃｏｍ', 'https://example.com'],
  [
    'picture',
    'https://example.com/写真（１）.png',
    'https://example.com/写真（１）.png',
  ],
  ['nip05', ' Ｍｅ＠Ｅｘａｍｐｌｅ．ｃｏｍ', 'me@example.com'],
  ['nip05', 'example.com', '_@example.com'],
  ['name', '＠ｍｅ＿１ ', 'me_1'],
  ['name', '𝓢さくら', '𝓢さくら'],
  ['website', 'javascript:alert(1)', undefined],
  ['website', 'ホームページ', undefined],
  ['lud16', 'example.com', undefined],
  ['about', 'あ'.repeat(2001), undefined],
])('%s typed as %j', (field, typed, value) => {
  expect(readField(field, typed)).toEqual(
    value ? {value} : {error: expect.any(String)},
  )
})

test('a field that another app filled with something else does not block a save', () => {
  const initial = {...profileTexts(undefined), website: 'なし'}
  expect(readChanges({...initial, name: 'me'}, initial)).toEqual({
    changes: {name: 'me'},
    errors: [],
    touched: true,
  })
})
