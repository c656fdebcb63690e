import type {Paths} from './paths'

export type SettingsRoutes = {
  Settings: undefined
  Relays: undefined
}

export const settingsPaths: Paths<SettingsRoutes> = {
  Settings: 'settings',
  Relays: 'settings/relays',
}
