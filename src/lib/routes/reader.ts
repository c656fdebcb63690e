import type {Paths} from './paths'

export type ReaderRoutes = {
  /** `code` is an naddr. */
  Article: {code: string}
}

export const readerPaths: Paths<ReaderRoutes> = {
  Article: 'article/:code',
}
