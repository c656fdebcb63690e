import {type NostrEvent, referenceOf} from '#/nostr/event'

import type {Person} from '../person'
import {cast, type Scene} from './cast'

const {hinata, sota, mio, ren, koharu, yuzu} = cast

const DAY = 60 * 24

export const collections: Scene = ({minutesAgo, picture}) => {
  const sign = (who: Person, kind: number, minutes: number, tags: string[][]) =>
    who.sign({kind, tags, created_at: minutesAgo(minutes)})
  const emoji = (code: string) => ['emoji', code, picture('emoji', code)]
  const pointAt = (event: NostrEvent) => ['a', referenceOf(event)]

  const set = (who: Person, days: number, title: string, codes: string[]) =>
    sign(who, 30030, days * DAY, [
      ['d', codes[0] ?? ''],
      ['title', title],
      ...codes.map(emoji),
    ])
  const animals = set(yuzu, 1, 'ゆずのどうぶつ', [
    'niko',
    'ohayo',
    'oyasumi',
    'arigato',
    'otsukare',
    'yatta',
    'shonbori',
  ])
  const cats = set(mio, 6, '校正室の猫たち', ['mike', 'kuro', 'nemui', 'toru'])
  const cafe = set(hinata, 12, '喫茶ひなたの常連', [
    'okawari',
    'hitoiki',
    'mata',
  ])
  const uses = (who: Person, sets: NostrEvent[], ...singles: string[]) =>
    sign(who, 10030, DAY / 2, [...sets.map(pointAt), ...singles.map(emoji)])

  const badge = (who: Person, d: string, name: string, description: string) =>
    sign(who, 30009, 40 * DAY, [
      ['d', d],
      ['name', name],
      ['description', description],
      ['image', picture('badge', d), '240x240'],
    ])
  const regular = badge(
    hinata,
    'regular',
    '喫茶ひなたの常連さん',
    '雨の日も通ってくださる方へ。いつもの席を空けてお待ちしています。',
  )
  const taster = badge(
    koharu,
    'taster',
    '新作の味見係',
    '試作の和菓子に、いつも正直な感想をくださる方へ。',
  )
  const early = badge(
    ren,
    'early',
    '早起き皆勤賞',
    '三十日つづけて、朝六時までに「おはよう」を届けてくれました。',
  )
  const award = (
    issuer: Person,
    definition: NostrEvent,
    to: Person,
    minutes: number,
  ) => sign(issuer, 8, minutes, [pointAt(definition), ['p', to.pubkey]])
  const worn = (
    issuer: Person,
    definition: NostrEvent,
    by: Person,
    days: number,
  ) => {
    const given = award(issuer, definition, by, days * DAY)
    const list = [pointAt(definition), ['e', given.id]]
    return [given, sign(by, 10008, days * DAY - 30, list)]
  }

  return [
    ...[animals, cats, cafe],
    uses(hinata, [animals, cafe], 'kanban'),
    uses(sota, [animals]),
    uses(mio, [cats, animals]),
    uses(koharu, [animals, cafe]),
    ...[regular, taster, early],
    ...worn(ren, early, hinata, 20),
    ...worn(hinata, regular, mio, 9),
    award(hinata, regular, sota, 3 * DAY),
    award(koharu, taster, hinata, 170),
  ]
}
