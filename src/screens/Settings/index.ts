import type {Screens} from '#/lib/routes'

import {FooterScreen} from './FooterScreen'
import {LicencesScreen, TermsScreen} from './LegalScreens'
import {MutesScreen} from './MutesScreen'
import {RelaysScreen} from './RelaysScreen'
import {SettingsScreen} from './SettingsScreen'

export const settingsScreens = {
  Settings: {component: SettingsScreen},
  FooterItems: {component: FooterScreen},
  Mutes: {component: MutesScreen},
  // Without the footer, no tab can lead away from unapplied changes.
  Relays: {component: RelaysScreen, fullScreen: true},
  Terms: {component: TermsScreen},
  Licences: {component: LicencesScreen},
} satisfies Screens
