import type {Paths} from './paths'

export type CommunityRoutes = {
  Channels: undefined
  /** `code` is the nevent of the event that created the channel. */
  Channel: {code: string}
  Live: undefined
  /** `code` is an naddr. */
  LiveEvent: {code: string}
  Status: undefined
  Journal: undefined
}

export const communityPaths: Paths<CommunityRoutes> = {
  Channels: 'channels',
  Channel: 'channel/:code',
  Live: 'live',
  LiveEvent: 'live/:code',
  Status: 'status',
  Journal: 'journal',
}
