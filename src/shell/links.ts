import {
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  type LinkingOptions,
  type NavigationState,
  type PartialState,
} from '@react-navigation/native'
import {Linking} from 'react-native'

import {paths, type RouteName, type Routes, type Tab, TABS} from '#/lib/routes'
import {readCode} from '#/nostr/codes'
import {destinationOf} from '#/nostr/destination'
import {closeLightbox} from '#/state/lightbox'
import {go} from '#/state/navigation'
import {showSheet} from '#/state/overlays'

type State = PartialState<NavigationState>
type Leaf = {name: string; params?: object}

export const MAIN = 'Main'
export const tabRouteName = (tab: Tab): string => `${tab}Tab`

const table = {screens: paths}

/** A tab's own screen opens as that tab; any other opens above Home. */
export function stateFor(leaf: Leaf): State {
  const tab = TABS.find(name => name === leaf.name)
  const routes = tab ? [leaf] : [{name: 'Home'}, leaf]
  const stack = {
    name: tabRouteName(tab ?? 'Home'),
    state: {index: routes.length - 1, routes},
  }
  return {routes: [{name: MAIN, state: {routes: [stack]}}]}
}

/** The screen for a path such as `/post/nevent1…`, or for the code of a `nostr:` link. */
export function leafFor(path: string): Leaf {
  const pointer = readCode(path.replace(/^\/+/, ''))
  if (pointer) {
    const {name, code} = destinationOf(pointer)
    return {name, params: {code}}
  }
  try {
    const {name = 'Home', params} =
      getStateFromPath(path, table)?.routes[0] ?? {}
    return {name, params}
  } catch {
    // Broken percent-encoding.
    return {name: 'Home'}
  }
}

const PREFIX = 'kotozute://'

/** A QR code may spell the scheme in capitals. */
const pathOf = (url: string) => url.replace(/^[a-z.]+:\/*/i, '')

export const linking: LinkingOptions<Routes> = {
  prefixes: [PREFIX],
  // The default gives up after 150 ms, which a busy start can take.
  async getInitialURL() {
    const url = await Linking.getInitialURL().catch(() => null)
    return url ? PREFIX + pathOf(url) : null
  },
  getStateFromPath: path => stateFor(leafFor(path)),
  getPathFromState(state) {
    const {name = 'Home', params} = findFocusedRoute(state) ?? {}
    const leaf =
      name in paths
        ? {name, params}
        : {name: TABS.find(tab => tabRouteName(tab) === name) ?? 'Home'}
    return getPathFromState({routes: [leaf]}, table)
  },
  // Without an action the browser's history sets the whole state, which is what these states are.
  getActionFromState: () => undefined,
  // A link that arrives while the app runs opens above what is there, so that no form is lost.
  subscribe() {
    const subscription = Linking.addEventListener('url', ({url}) => {
      const {name, params} = leafFor(pathOf(url))
      showSheet(undefined)
      closeLightbox()
      go(name as RouteName, params as never)
    })
    return () => subscription?.remove()
  },
}
