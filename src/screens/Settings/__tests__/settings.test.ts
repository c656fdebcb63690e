import manifest from '../../../../package.json'
import licences from '../licences.json'
import {newCandidate} from '../relayDraft'

test.each([
  'wss://my-relay.example',
  ' WSS://MY-RELAY.EXAMPLE/ ',
  'my-relay.example',
  'ｗｓｓ：／／ｍｙ－ｒｅｌａｙ．ｅｘａｍｐｌｅ／',
  'ｍｙーｒｅｌａｙ。ｅｘａｍｐｌｅ',
  'wss://my-relay.example:443',
])('%j is the same relay', typed => {
  const first = newCandidate([], 'feed', typed)
  expect(first.url).toBe('wss://my-relay.example')
  expect(() => newCandidate([first], 'feed', 'my-relay.example')).toThrow(
    'すでに',
  )
})

test.each([
  ['', '入力してください'],
  ['https://relay.example', 'wss:// で始まります'],
  ['ws://relay.example', '暗号化されない'],
  ['a.example b.example', '空白'],
  ['リレー', 'ドメイン名'],
  ['wss://me:pass@relay.example', '使えない文字'],
])('%j is refused with its cause', (typed, cause) => {
  expect(() => newCandidate([], 'feed', typed)).toThrow(cause)
})

test('every dependency has a notice (run scripts/listLicences.ts after adding one)', () => {
  expect(Object.keys(licences.packages)).toEqual([
    manifest.name,
    ...Object.keys(manifest.dependencies),
  ])
})
