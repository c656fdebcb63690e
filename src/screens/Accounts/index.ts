import type {Screens} from '#/lib/routes'

import {AccountsScreen} from './AccountsScreen'
import {CreateScreen} from './CreateScreen'
import {ExportScreen} from './ExportScreen'
import {ImportScreen} from './ImportScreen'
import {ShowScreen} from './ShowScreen'

export const accountScreens = {
  Accounts: {component: AccountsScreen},
  KeyCreate: {component: CreateScreen, fullScreen: true},
  KeyImport: {component: ImportScreen, fullScreen: true},
  KeyShow: {component: ShowScreen, fullScreen: true},
  KeyExport: {component: ExportScreen, fullScreen: true},
} satisfies Screens
