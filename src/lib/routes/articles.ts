import type {Paths} from './paths'

export type ArticleRoutes = {
  /** `author` is an npub. */
  Articles: {tag?: string; author?: string} | undefined
  /** `code` is the naddr of the article to update or of a draft on relays; `draft` is a local draft's id. */
  ArticleEditor: {code?: string; draft?: string} | undefined
}

export const articlePaths: Paths<ArticleRoutes> = {
  Articles: 'articles',
  ArticleEditor: 'articles/edit',
}
