import {cast, type Scene} from './cast'

type Name = keyof typeof cast

const PROFILES: Record<
  Name,
  [displayName: string, about: string, follows: Name[]]
> = {
  hinata: [
    'ひなた',
    '鎌倉で小さな喫茶店をやっています。浅煎りと散歩が好き。',
    ['sota', 'mio', 'ren', 'koharu', 'yuzu'],
  ],
  sota: [
    'そうた',
    '週末は山にいます。平日はアプリを作っています。',
    ['hinata', 'daichi', 'kaede'],
  ],
  mio: [
    'みお',
    '猫二匹と暮らす校正者。積ん読は増える一方です。',
    ['hinata', 'koharu', 'kaede'],
  ],
  ren: ['蓮', '自宅でリレーを動かしています。 #nostr', ['hinata', 'sota']],
  koharu: [
    '小春',
    '京都の和菓子屋で修業中。季節のお菓子を載せます。',
    ['hinata', 'mio', 'yuzu'],
  ],
  daichi: ['大地', '十勝の畑から。じゃがいもと空の写真。', ['sota', 'hinata']],
  yuzu: [
    'ゆず',
    'イラストと絵文字を描いています。',
    ['hinata', 'mio', 'koharu'],
  ],
  kaede: [
    'かえで',
    '夜ふかしラジオの中の人。ときどき短歌。',
    ['hinata', 'sota', 'yuzu'],
  ],
}

/** The sandbox's backend answers for this domain from local files. */
export const SAMPLE_DOMAIN = 'kotozute.example'

export const people: Scene = ({minutesAgo, picture}) =>
  Object.entries(PROFILES).flatMap(([name, [display_name, about, follows]]) => {
    const who = cast[name as Name]
    const created_at = minutesAgo(60 * 24 * 90)
    const profile = {
      name,
      display_name,
      about,
      picture: picture('avatar', name),
      banner: picture('banner', name),
      nip05: `${name}@${SAMPLE_DOMAIN}`,
    }
    return [
      who.sign({kind: 0, created_at, content: JSON.stringify(profile)}),
      who.sign({
        kind: 3,
        created_at,
        tags: follows.map(other => ['p', cast[other].pubkey]),
      }),
    ]
  })
