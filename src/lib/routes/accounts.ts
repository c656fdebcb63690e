import type {Paths} from './paths'

export type AccountRoutes = {
  Accounts: undefined
  KeyCreate: undefined
  KeyImport: undefined
}

export const accountPaths: Paths<AccountRoutes> = {
  Accounts: 'accounts',
  KeyCreate: 'accounts/create',
  KeyImport: 'accounts/import',
}
