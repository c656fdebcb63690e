import type {Paths} from './paths'

export type PostRoutes = {
  Home: undefined
  /** `code` is a nevent or note. */
  Post: {code: string}
  /** Each is a nevent or naddr. */
  Compose: {replyTo?: string; quote?: string} | undefined
}

export const postPaths: Paths<PostRoutes> = {
  Home: '',
  Post: 'post/:code',
  Compose: 'compose',
}
