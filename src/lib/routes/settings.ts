import type {Paths} from './paths'

export type SettingsRoutes = {
  Settings: undefined
  FooterItems: undefined
  Mutes: undefined
  Relays: undefined
  Terms: undefined
  Licences: undefined
}

export const settingsPaths: Paths<SettingsRoutes> = {
  Settings: 'settings',
  FooterItems: 'settings/footer',
  Mutes: 'settings/mutes',
  Relays: 'settings/relays',
  Terms: 'settings/terms',
  Licences: 'settings/licences',
}
