import type {Paths} from './paths'

export type PeopleRoutes = {
  /** `code` is an npub or nprofile. */
  Profile: {code: string}
  Following: {code: string}
  ProfileEdit: undefined
}

export const peoplePaths: Paths<PeopleRoutes> = {
  Profile: 'profile/:code',
  Following: 'profile/:code/following',
  ProfileEdit: 'settings/profile',
}
