import type {Paths} from './paths'

export type CommunityRoutes = {
  Channels: undefined
  ChannelCreate: undefined
  /** `code` is the nevent of the event that created the channel. */
  Channel: {code: string}
  Live: undefined
  /** `code` is an naddr. */
  LiveEvent: {code: string}
  Status: undefined
  StatusEdit: undefined
  Journal: undefined
  JournalMembers: undefined
}

export const communityPaths: Paths<CommunityRoutes> = {
  Channels: 'channels',
  ChannelCreate: 'channels/create',
  Channel: 'channel/:code',
  Live: 'live',
  LiveEvent: 'live/:code',
  Status: 'status',
  StatusEdit: 'status/edit',
  Journal: 'journal',
  JournalMembers: 'journal/members',
}
