import type {NostrEvent} from '#/nostr/event'

import {cast, type Scene} from './cast'

type Name = keyof typeof cast
type Line = [who: Name, minutesAgo: number, text: string]

const HOUR = 60
const DAY = 24 * HOUR

const CHANNELS: [owner: Name, name: string, about: string, lines: Line[]][] = [
  [
    'hinata',
    '今日の一杯',
    'コーヒーでも紅茶でも白湯でも。いま飲んでいるものを教えてください。',
    [
      ['hinata', 190, '今朝はエチオピアの浅煎り。桃みたいな香りがします'],
      ['mio', 170, 'ほうじ茶です。淹れたそばから猫が湯のみを狙っています'],
      [
        'sota',
        95,
        '山頂で飲むインスタントに勝てる一杯、まだ見つかっていません',
      ],
      ['hinata', 90, 'それは喫茶店では出せない味ですね…'],
      ['koharu', 24, 'お薄と、形をくずしてしまった練り切り。味は同じです'],
      ['ren', 8, '三杯目のカフェオレ。そろそろ止めてください'],
    ],
  ],
  [
    'mio',
    '積ん読くずし部',
    '一日一ページでも前進です。読み終えた本の報告、お待ちしています。',
    [
      ['mio', 2 * DAY, '今月は「一冊読むまで買わない」でいきます'],
      ['kaede', DAY, 'その宣言、先月も聞いた気がします'],
      ['mio', 5 * HOUR, '一冊読み終えました。三冊買いました'],
    ],
  ],
  [
    'ren',
    'リレー運用の相談室',
    'リレーを立てている人、これから立てたい人の情報交換の場です。',
    [
      ['sota', 3 * DAY, '家で動かすなら、メモリはどのくらい要りますか？'],
      ['ren', 3 * DAY - 20, '身内で使うだけなら1GBでも足りていますよ'],
    ],
  ],
  ['daichi', '空の写真', '見上げた空を一枚どうぞ。くもりの日も歓迎です。', []],
]

const channels: Scene = ({minutesAgo, picture, relay}) =>
  CHANNELS.flatMap(([owner, name, about, lines], i) => {
    const creation = cast[owner].sign({
      kind: 40,
      created_at: minutesAgo((40 + i) * DAY),
      content: JSON.stringify({
        name,
        about,
        picture: picture('photo', `channel-${owner}`),
      }),
    })
    const messages = lines.map(([who, ago, content]) =>
      cast[who].sign({
        kind: 42,
        created_at: minutesAgo(ago),
        content,
        tags: [['e', creation.id, relay, 'root']],
      }),
    )
    return [creation, ...messages]
  })

const RADIO_CHAT: Line[] = [
  ['yuzu', 14, 'こんばんは。色を塗りながら聞いています'],
  ['daichi', 11, '十勝は氷点下です。ストーブの前から'],
  ['kaede', 9, 'みなさんようこそ。今夜のお題は「最近の小さな発見」です'],
  ['mio', 3, '猫は二匹いると、毛布も二枚いるという発見'],
]

const live: Scene = ({now, minutesAgo, picture, origin, relay}) => {
  const stream = `${origin}/sample/stream/radio.m3u8`
  const broadcast = (host: Name, d: string, tags: string[][]): NostrEvent =>
    cast[host].sign({
      kind: 30311,
      created_at: now,
      tags: [
        ['d', d],
        ['image', picture('photo', d)],
        ['p', cast[host].pubkey, relay, 'Host'],
        ...tags,
      ],
    })
  return [
    broadcast('kaede', 'radio', [
      ['title', '夜ふかしラジオ 第42夜'],
      ['summary', 'お便りを読みながら、眠くなるまでゆるく話します。'],
      ['status', 'live'],
      ['starts', String(now - 20 * 60)],
      ['streaming', stream],
      ['p', cast.hinata.pubkey, relay, 'Speaker'],
      ['p', cast.ren.pubkey, relay, 'Moderator'],
    ]),
    broadcast('yuzu', 'drawing', [
      ['title', 'リクエストで絵文字を描く会'],
      ['summary', 'チャットでもらったお題を、その場で絵文字にします。'],
      ['status', 'planned'],
      ['starts', String(now - (now % 3600) + 2 * 86400)],
    ]),
    broadcast('koharu', 'wagashi', [
      ['title', 'はじめての練り切り'],
      ['summary', '家にある道具だけで、季節の花をひとつ作りました。'],
      ['status', 'ended'],
      ['starts', String(now - (now % 3600) - 3 * 86400)],
      ['recording', stream],
    ]),
    ...RADIO_CHAT.map(([who, ago, content]) =>
      cast[who].sign({
        kind: 1311,
        created_at: minutesAgo(ago),
        content,
        tags: [['a', `30311:${cast.kaede.pubkey}:radio`, relay, 'root']],
      }),
    ),
  ]
}

const statuses: Scene = ({now, minutesAgo}) => {
  const status = (
    [who, ago, content]: Line,
    type = 'general',
    ...tags: string[][]
  ) =>
    cast[who].sign({
      kind: 30315,
      created_at: minutesAgo(ago),
      content,
      tags: [['d', type], ...tags],
    })
  return [
    status(['hinata', 4 * HOUR, '営業中。今日のケーキはりんごのタルトです']),
    status(['kaede', 20, 'ラジオの生放送中 🎙️'], 'general', [
      'expiration',
      String(now + 3 * 3600),
    ]),
    status(['yuzu', 45, '締め切り前につき、返信はゆっくりです']),
    status(['yuzu', 12, 'ジムノペディ 第1番 / サティ'], 'music'),
    status(['sota', 7 * HOUR, '週末の登山計画を立てています'], 'general', [
      'r',
      'https://kotozute.example/yama',
    ]),
  ]
}

const DIARY: Line[] = [
  ['hinata', 9 * DAY, '定休日。海まで歩いて、何もせずに帰ってきた。'],
  ['koharu', 16 * DAY, 'あんこの炊き上がりを、はじめて親方にほめられました。'],
  ['sota', 23 * DAY, '登山靴の底を張り替えた。あと五年はいっしょに歩ける。'],
  ['mio', 33 * DAY, '校了。帰り道の本屋に寄らなかった自分をほめたい。'],
  ['hinata', 33 * DAY + HOUR, '常連さんにいただいた柚子をジャムにしました。'],
  ['koharu', 41 * DAY, '朝四時の鴨川は、音まで冷たい。'],
  ['sota', 52 * DAY, '稜線で雲海。早起きの元は取れた。'],
  ['hinata', 64 * DAY, '焙煎機の掃除で一日が終わった。ぴかぴかです。'],
]

/** Posts from earlier months, for the journal to page back through. */
const diary: Scene = ({minutesAgo}) =>
  DIARY.map(([who, ago, content]) =>
    cast[who].sign({created_at: minutesAgo(ago), content}),
  )

export const community: Scene = stage =>
  [channels, live, statuses, diary].flatMap(scene => scene(stage))
