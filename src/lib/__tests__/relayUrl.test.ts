import {URL as StandardUrl} from 'node:url'

import {URL as PhoneUrl} from 'expo/src/winter/url'
import * as fc from 'fast-check'

import {parseRelayUrl} from '../relayUrl'

const pieces = fc.oneof(
  fc.constantFrom(
    ...'wss:// ws:// WSS:// https:// ｗｓｓ：／／ relay Yabu .me .example localhost 127.0.0.1 0x7f [::1] :443 :80 :7777 リレー ß İ xn-- %2e %2F %41 %20 %E3%83%BC %EF%BC%A1 %E3%80%82 .. // ?a=b'.split(
      ' ',
    ),
    ...'./\\?#@:%-_。・ー− 　\t\u00ad\u200b\ud800',
  ),
  fc.string({unit: 'binary', maxLength: 2}),
)
const typed = fc
  .tuple(
    fc.constantFrom('', 'wss://', 'wss://relay.example', 'relay.example/'),
    fc.array(pieces, {maxLength: 8}),
  )
  .map(([start, rest]) => start + rest.join(''))

// A phone's URL comes from Expo and, unlike a browser's, knows no international domain names.
describe.each([
  ['a browser', StandardUrl],
  ['a phone', PhoneUrl],
])('with the URL class of %s', (_, Url) => {
  const original = globalThis.URL
  beforeEach(() => void (globalThis.URL = Url))
  afterEach(() => void (globalThis.URL = original))

  test('any text gives a problem, or an address that parses to itself', async () => {
    let accepted = 0
    await fc.assert(
      fc.asyncProperty(typed, fc.boolean(), async (text, allowInsecure) => {
        const parsed = parseRelayUrl(text, {allowInsecure})
        if ('problem' in parsed) return
        accepted++
        expect(parsed.url).toMatch(/^wss?:\/\/[^\s/][^\s#]*$/)
        expect(parseRelayUrl(parsed.url, {allowInsecure})).toEqual(parsed)
      }),
      {seed: 20270106, numRuns: 10_000},
    )
    expect(accepted).toBeGreaterThan(1000)
  })

  test.each([
    ...[...'|[]%'].map(odd => `yabu.me/a${odd}z`),
    ...[...'|^`{}\\'].map(odd => `yabu.me/?a${odd}z`),
    'yabu.me:0',
    `${'a'.repeat(64)}.jp`,
    `${'a.'.repeat(127)}jp`,
  ])("%s, which Android's socket dies of, is malformed", text =>
    expect(parseRelayUrl(text)).toEqual({problem: 'malformed'}),
  )

  test('a path and a query are kept', () => {
    const url = 'wss://filter.example/npub1a/%E3%81%82?broadcast=true&a=b,c'
    expect(parseRelayUrl(url)).toEqual({url})
  })

  test.each(['Yabu.ME', ' WSS://yabu.me:443// ', 'ｗｓｓ：・・ｙａｂｕ。ｍｅ'])(
    '%s is wss://yabu.me',
    text => expect(parseRelayUrl(text)).toEqual({url: 'wss://yabu.me'}),
  )
})
