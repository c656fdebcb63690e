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
  return [
    note(
      hinata,
      3,
      'おはようございます。今日の豆はエチオピアの浅煎りです。レモンみたいな香りで、目が覚めます。 #喫茶店',
      [['t', '喫茶店']],
    ),
    note(
      sota,
      12,
      `稜線に出たら、雲がぜんぶ足もとにあった。\n${photos('ridge')}`,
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
    note(mio, 330, '校正刷りの上で猫が寝たので、本日の業務は終了です。'),
    note(sota, 520, 'バグの原因は全角スペースでした。二時間かかりました。'),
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
    note(daichi, 60 * 50, '氷点下十八度。息が凍る音がします。'),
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
