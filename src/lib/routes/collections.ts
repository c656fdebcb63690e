import type {Paths} from './paths'

export type CollectionRoutes = {
  Emoji: undefined
  /** `code` is an naddr. */
  EmojiSet: {code: string}
  /** Without `code`, a new set. */
  EmojiSetEditor: {code?: string} | undefined
  EmojiAdd: undefined
  Badges: undefined
  /** `code` is the naddr of the badge's definition. */
  Badge: {code: string}
  /** Without `code`, a new badge. */
  BadgeEditor: {code?: string} | undefined
  BadgeAward: {code: string}
}

export const collectionPaths: Paths<CollectionRoutes> = {
  Emoji: 'emoji',
  EmojiSet: 'emoji/set/:code',
  EmojiSetEditor: 'emoji/edit',
  EmojiAdd: 'emoji/add',
  Badges: 'badges',
  Badge: 'badge/:code',
  BadgeEditor: 'badges/edit',
  BadgeAward: 'badge/:code/award',
}
