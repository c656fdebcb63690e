import type {Paths} from './paths'

export type ReaderRoutes = {
  /** `code` is an naddr. */
  Article: {code: string}
  /** `number` counts the article's tables from 1. Without `code`, it is a table in the editor's preview. */
  ArticleTable: {number: string; code?: string}
}

export const readerPaths: Paths<ReaderRoutes> = {
  Article: 'article/:code',
  ArticleTable: 'table/:number',
}
