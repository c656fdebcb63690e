import type {Paths} from './paths'

export type SearchRoutes = {
  Search: undefined
  Hashtag: {tag: string}
}

export const searchPaths: Paths<SearchRoutes> = {
  Search: 'search',
  Hashtag: 'hashtag/:tag',
}
