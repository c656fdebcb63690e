import type {Paths} from './paths'

/** `code` is the account's npub. */
export type AccountRoutes = {
  Accounts: undefined
  KeyCreate: undefined
  KeyImport: undefined
  KeyShow: {code: string}
  KeyExport: {code: string}
}

export const accountPaths: Paths<AccountRoutes> = {
  Accounts: 'accounts',
  KeyCreate: 'accounts/create',
  KeyImport: 'accounts/import',
  KeyShow: 'accounts/:code/key',
  KeyExport: 'accounts/:code/export',
}
