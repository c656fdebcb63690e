import '#/platform/randomness'
import '#/locale/i18n'

import {registerRootComponent} from 'expo'

import {App} from '#/shell/App'

registerRootComponent(App)
