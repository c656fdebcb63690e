import type {Paths} from './paths'

export type CollectionRoutes = {
  Emoji: undefined
  /** `code` is an naddr. */
  EmojiSet: {code: string}
  Badges: undefined
  /** `code` is the naddr of the badge's definition. */
  Badge: {code: string}
}

export const collectionPaths: Paths<CollectionRoutes> = {
  Emoji: 'emoji',
  EmojiSet: 'emoji/set/:code',
  Badges: 'badges',
  Badge: 'badge/:code',
}
