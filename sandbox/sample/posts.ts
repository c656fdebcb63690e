import {eventCode} from '#/nostr/codes'
import type {NostrEvent, Template} from '#/nostr/event'
import {noteTemplate} from '#/nostr/note'
import {customReaction, LIKE, reactionTemplate} from '#/nostr/reaction'
import {repostTemplate} from '#/nostr/repost'

import type {Person} from '../person'
import {cast, type Scene} from './cast'

const {hinata, sota, mio, ren, koharu, daichi, yuzu, kaede} = cast

export const posts: Scene = ({minutesAgo, picture}) => {
  const note = (
    who: Person,
    minutes: number,
    content: string,
    tags: string[][] = [],
  ) => who.sign({content, tags, created_at: minutesAgo(minutes)})
  const photos = (...names: string[]) =>
    names.map(name => picture('photo', name)).join('\n')
  const write = (who: Person, minutes: number, template: Template) =>
    who.sign({...template, created_at: minutesAgo(minutes)})
  const reply = (
    who: Person,
    minutes: number,
    parent: NostrEvent,
    text: string,
  ) => write(who, minutes, noteTemplate(text, {parent}))
  const reactions = (target: NostrEvent, ...given: [Person, string][]) =>
    given.map(([who, reaction], i) =>
      who.sign({
        ...reactionTemplate(target, reaction),
        created_at: target.created_at + 40 * (i + 1),
      }),
    )
  const niko = customReaction({
    shortcode: 'niko',
    url: picture('emoji', 'niko'),
  })

  const ridge = note(
    sota,
    12,
    `稜線に出たら、雲がぜんぶ足もとにあった。\n${photos('ridge')}`,
  )
  const cat = note(
    mio,
    330,
    '校正刷りの上で猫が寝たので、本日の業務は終了です。',
  )
  const bug = note(
    sota,
    520,
    'バグの原因は全角スペースでした。二時間かかりました。',
  )
  const frost = note(daichi, 60 * 50, '氷点下十八度。息が凍る音がします。')

  const zoni = note(
    kaede,
    58,
    'みなさんの家のお雑煮、お餅は丸ですか、四角ですか。今夜の放送で紹介させてください。',
  )
  const round = reply(
    koharu,
    54,
    zoni,
    '丸餅に白味噌です。焼かずに、とろとろになるまで煮ます。',
  )
  const sweet = reply(
    daichi,
    50,
    round,
    '白味噌のお雑煮、食べたことがないんです。甘いんですか。',
  )

  return [
    ridge,
    cat,
    bug,
    frost,
    zoni,
    round,
    sweet,
    reply(
      koharu,
      47,
      sweet,
      'ほんのり甘いです。かつお節を山ほどのせると、ちょうどよくなりますよ。',
    ),
    reply(
      ren,
      45,
      zoni,
      '四角を焼いて、すまし汁に。具は鶏肉と小松菜だけです。',
    ),
    reply(mio, 9, ridge, '朝からいいものを見ました。下りも気をつけて。'),
    write(
      ren,
      18,
      noteTemplate(
        '私は見えない文字に半日とられたことがあります。二時間なら早いほうです。',
        {quotes: [eventCode(bug)]},
      ),
    ),
    write(
      kaede,
      110,
      noteTemplate('今週、声に出して読みたくなった投稿をふたつ。', {
        quotes: [eventCode(frost), eventCode(cat)],
      }),
    ),
    write(yuzu, 33, repostTemplate(cat)),
    note(
      mio,
      80,
      '週末は鎌倉を歩くことにしました。この道順がよさそうです。\nhttps://kotozute.example/kamakura',
    ),
    note(
      yuzu,
      125,
      '最終回、灯台の手紙を書いていたのがお父さんだったなんて。もう一度はじめから見ます。',
      [['content-warning', 'ドラマの結末にふれます']],
    ),
    ...reactions(
      ridge,
      [hinata, LIKE],
      [mio, LIKE],
      [ren, LIKE],
      [koharu, '✨'],
      [kaede, '✨'],
      [yuzu, niko],
    ),
    ...reactions(cat, [sota, '😂'], [yuzu, '🐈'], [kaede, LIKE], [ren, '😂']),
    ...reactions(zoni, [mio, LIKE], [daichi, LIKE], [yuzu, '👀']),
    ...reactions(round, [kaede, LIKE]),
    note(
      hinata,
      3,
      'おはようございます。今日の豆はエチオピアの浅煎りです。レモンみたいな香りで、目が覚めます。 #喫茶店',
      [['t', '喫茶店']],
    ),
    note(yuzu, 25, '新しい絵文字ができました :niko: 好きに使ってください', [
      ['emoji', 'niko', picture('emoji', 'niko')],
    ]),
    note(
      mio,
      41,
      `nostr:${hinata.npub} さんのお店で読む本を選んでいたら、出かける時間を過ぎていました。`,
      [['p', hinata.pubkey]],
    ),
    note(
      ren,
      68,
      'リレーのディスクを入れ替えました。止まっていたのは三分ほどです。 #nostr',
      [['t', 'nostr']],
    ),
    note(
      koharu,
      95,
      '練り切りの花びら、五十個目でやっと親方がうなずいてくれました。 #和菓子',
      [['t', '和菓子']],
    ),
    note(daichi, 140, `朝の畑と、夕方の畑。\n${photos('morning', 'evening')}`),
    note(
      kaede,
      200,
      '終電の窓にうつった私ごと\n街の灯りを運んでいった\n#短歌',
      [['t', '短歌']],
    ),
    note(
      koharu,
      60 * 26,
      `お休みの日に歩いた道。\n${photos('river', 'hill', 'garden')}`,
    ),
    note(
      ren,
      60 * 30,
      '秘密鍵のバックアップは、紙にも書いておくと安心です。写真には撮らないこと。',
    ),
    note(
      yuzu,
      60 * 75,
      '締め切りの前だけ、部屋がきれいになるのはなぜでしょう。',
    ),
    note(
      kaede,
      60 * 100,
      '今夜のテーマは「忘れられない給食」です。おたよりお待ちしています。',
    ),
  ]
}
