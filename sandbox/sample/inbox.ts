import {noteEncode} from 'nostr-tools/nip19'

import type {NostrEvent} from '#/nostr/event'

import {type Person, person} from '../person'
import {cast, type Scene} from './cast'

const {hinata, sota, mio, ren, koharu, daichi, yuzu, kaede} = cast

/** Customers of Hinata's café, whom she does not follow. */
const GUESTS = {
  aoi: 'あおい',
  haru: 'はる',
  riku: '陸',
  nagi: 'なぎ',
  tsumugi: 'つむぎ',
  minato: '湊',
  ito: 'いと',
  saku: '朔',
}

const PUDDING =
  '固めのプリン、試作七回目でようやく納得のいく味になりました。土曜日から出します。'

const HOUR = 60
const DAY = 24 * HOUR

/** A week of what other people did with Hinata's posts. */
export const inbox: Scene = ({minutesAgo, picture, relay}) => {
  const events: NostrEvent[] = []
  const add = (
    who: Person,
    minutes: number,
    kind: number,
    content: string,
    tags: string[][] = [],
  ) => {
    const created_at = minutesAgo(minutes)
    const event = who.sign({kind, content, tags, created_at})
    events.push(event)
    return event
  }
  const guests = Object.entries(GUESTS).map(([name, display_name]) => {
    const guest = person(name)
    const profile = {name, display_name, picture: picture('avatar', name)}
    add(guest, 60 * DAY, 0, JSON.stringify(profile))
    return guest
  })
  const crowd = [mio, sota, koharu, yuzu, ren, kaede, daichi, ...guests]
  const toHer = ['p', hinata.pubkey]
  const about = (post: NostrEvent) => [['e', post.id, relay], toHer, ['k', '1']]
  const under = (post: NostrEvent) => [['e', post.id, relay, 'root'], toHer]

  /** One reaction from each of the crowd in turn, going back from `minutes`. */
  function react(tags: string[][], minutes: number, faces: string, from = 0) {
    faces.split(' ').forEach((face, i) => {
      const code = /^:(\w+):$/.exec(face)?.[1]
      const emoji = code ? [['emoji', code, picture('emoji', code)]] : []
      const who = crowd[(from + i) % crowd.length] ?? mio
      add(who, minutes + i * 2, 7, face, [...tags, ...emoji])
    })
  }
  const repost = (who: Person, minutes: number, post: NostrEvent) =>
    add(who, minutes, 6, JSON.stringify(post), about(post))

  const pudding = add(hinata, 55, 1, PUDDING)
  react(about(pudding), 6, '+ 🍮 + :niko: 🍮 + 🎉 + 🍮 :niko: + 😋 +')
  repost(koharu, 21, pudding)
  repost(yuzu, 33, pudding)
  add(mio, 14, 1, '土曜日、開店と同時に伺います。', under(pudding))

  const anniversary = add(
    hinata,
    DAY + 5 * HOUR,
    1,
    'おかげさまで、お店は今日で三周年です。いつもありがとうございます。',
  )
  react(about(anniversary), 2 * HOUR, '🎉 + +', 8)
  react(
    about(anniversary),
    DAY + 2 * HOUR,
    '🎉 + 🎉 ❤️ + ☕ 👏 🎉 + 🎂 💐 :niko: ✨ 🥳 🙌',
    3,
  )
  for (const [i, who] of [kaede, sota, ren].entries())
    repost(who, DAY + HOUR + i * 9, anniversary)
  add(
    daichi,
    DAY + 20,
    1,
    `三周年おめでとうございます。うちのじゃがいもも、ここでお世話になっています。\nnostr:${noteEncode(anniversary.id)}`,
    [['q', anniversary.id, relay, hinata.pubkey], toHer],
  )

  const article = `30023:${hinata.pubkey}:coffee-beans`
  const onArticle = [['a', article, relay], toHer, ['k', '30023']]
  react(onArticle, 2 * DAY, '+ ☕ 📝 + ☕', 1)
  add(ren, 2 * DAY + HOUR, 1111, '焙煎度の表、印刷して台所に貼りました。', [
    ['A', article, relay],
    ['K', '30023'],
    ['P', hinata.pubkey],
    ...onArticle,
  ])

  const room = add(
    hinata,
    30 * DAY,
    40,
    JSON.stringify({
      name: '鎌倉さんぽ',
      about: '鎌倉の道と、寄り道の話。',
      picture: picture('avatar', 'kamakura'),
    }),
  )
  const inRoom = ['e', room.id, relay, 'root']
  const question = add(hinata, 3 * DAY + HOUR, 42, '水仙はもう咲きましたか？', [
    inRoom,
  ])
  add(sota, 3 * DAY, 42, '今朝、お寺の石段の脇で咲いていましたよ。', [
    inRoom,
    ['e', question.id, relay, 'reply'],
    toHer,
  ])

  const sea = add(
    hinata,
    5 * DAY,
    1,
    `開店前の海。\n${picture('photo', 'seaside')}`,
  )
  react(about(sea), 4 * DAY + 20 * HOUR, '+ 🌊 + +', 5)
  react(about(sea), 3 * DAY + 4 * HOUR, '+', 12)
  return events
}

/** Reactions and a reply dated now. The rest of the sample is history, which starts as read. */
export function news(sample: readonly NostrEvent[]): NostrEvent[] {
  const {id = ''} = sample.find(({content}) => content === PUDDING) ?? {}
  const toHer = ['p', hinata.pubkey]
  const tags = [['e', id], toHer]
  return [
    person('minato').sign({
      content: '持ち帰りもできますか？',
      tags: [['e', id, '', 'root'], toHer],
    }),
    person('ito').sign({kind: 7, content: '🍮', tags}),
    person('saku').sign({kind: 7, content: '+', tags}),
  ]
}
