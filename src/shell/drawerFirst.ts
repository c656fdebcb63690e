import {getDrawerStatusFromState} from '@react-navigation/drawer'
import type {
  DrawerNavigationState,
  NavigationAction,
  NavigationState,
  ParamListBase,
  Router,
} from '@react-navigation/native'

import {rootNavigation} from '#/state/navigation'

const isDrawerOpen = () =>
  getDrawerStatusFromState(
    rootNavigation.getRootState() as DrawerNavigationState<ParamListBase>,
  ) === 'open'

/**
 * For the routers inside the drawer. The browser's Back is offered to the
 * innermost first, and would close the screen beneath the open drawer.
 */
export function drawerFirst<
  State extends NavigationState,
  Action extends NavigationAction,
>(original: Router<State, Action>): Partial<Router<State, Action>> {
  return {
    getStateForAction: (state, action, options) =>
      action.type === 'GO_BACK' && !action.source && isDrawerOpen()
        ? null
        : original.getStateForAction(state, action, options),
  }
}
