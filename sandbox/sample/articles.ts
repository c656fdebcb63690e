import {type ArticleFields, articleTemplate} from '#/nostr/article'
import {eventCode} from '#/nostr/codes'
import {referenceOf} from '#/nostr/event'
import {noteTemplate} from '#/nostr/note'

import type {Person} from '../person'
import {coffeeBeans, fieldDiary, mountainKit, relayNotes} from './articleBodies'
import {cast, type Scene} from './cast'

const {hinata, sota, mio, ren, koharu, daichi} = cast
const DAY = 24 * 60

export const articles: Scene = ({minutesAgo, picture}) => {
  function article(
    author: Person,
    d: string,
    minutes: number,
    fields: Partial<ArticleFields>,
  ) {
    const blank = {title: '', summary: '', body: '', topics: []}
    const template = articleTemplate(
      {...blank, isSummary: false, ...fields},
      {d, now: minutesAgo(minutes)},
    )
    if (template.content.includes(':niko:'))
      template.tags.push(['emoji', 'niko', picture('emoji', 'niko')])
    return author.sign(template)
  }

  const coffee = article(hinata, 'coffee-beans', 4 * DAY, {
    title: '喫茶店の豆、ぜんぶ並べて比べてみました',
    summary: '「どれがおすすめ？」と聞かれるたびに迷うので、表にしました。',
    image: picture('banner', 'coffee'),
    topics: ['コーヒー', '喫茶店'],
    body: coffeeBeans,
  })
  const remark = koharu.sign({
    content: '羊羹には深煎り、練り切りには浅煎り。これだけは譲れません。',
    created_at: minutesAgo(3 * DAY),
  })
  const comment = (author: Person, minutes: number, content: string) =>
    author.sign({
      kind: 1111,
      content,
      created_at: minutesAgo(minutes),
      tags: [
        ['A', referenceOf(coffee)],
        ['K', '30023'],
        ['P', coffee.pubkey],
        ['a', referenceOf(coffee)],
        ['e', coffee.id],
        ['k', '30023'],
        ['p', coffee.pubkey],
      ],
    })

  const kit = article(sota, 'mountain-kit', 2 * DAY, {
    title: '一泊二日の縦走、荷物を6キロにするまで',
    summary: '減らしたもの、減らさなかったもの。',
    image: picture('banner', 'ridge'),
    topics: ['登山'],
    body: mountainKit(picture),
  })

  return [
    coffee,
    remark,
    comment(
      mio,
      3.5 * DAY,
      '表を見ながら選べるの、助かります。次はケニアにします。',
    ),
    comment(daichi, 2 * DAY, '冬の畑にはマンデリンを水筒で持っていきます。'),
    kit,
    sota.sign({
      ...noteTemplate('荷物の中身を記事にしました。', {
        quotes: [eventCode(kit)],
      }),
      created_at: minutesAgo(2 * DAY - 5),
    }),
    article(ren, 'relay-notes', 6 * DAY, {
      title: '小さなリレーを一年動かして分かったこと',
      summary: '設定、費用、止まった日の記録です。',
      topics: ['nostr', '技術'],
      body: relayNotes,
    }),
    article(daichi, 'field-diary', 9 * DAY, {
      title: '畑の温度計、365日の記録',
      summary: '毎朝つけた手帳を、そのまま表にしました。',
      topics: ['農業'],
      body: fieldDiary,
    }),
    article(mio, 'coffee-and-sweets', DAY, {
      title: 'コーヒーとお菓子の話まとめ',
      summary: '流れてしまうのが惜しかったので。',
      topics: ['コーヒー'],
      isSummary: true,
      body: [
        'はじまりは、ひなたさんのこの記事でした。',
        `nostr:${eventCode(coffee)}`,
        'そこへ和菓子屋さんから、ひとこと。',
        `nostr:${eventCode(remark)}`,
        '今度の休みに、両方ためしてきます。',
      ].join('\n\n'),
    }),
  ]
}
