import {act, configure, render, waitFor} from '@testing-library/react-native'

import {App} from '#/shell/App'
import {go, rootNavigation} from '#/state/navigation'

import {prepareDevice} from './world'

configure({asyncUtilTimeout: 20_000})

/** Renders the whole app on a prepared device, and opens a screen if one is named. */
export async function renderApp(device, ...route) {
  await prepareDevice(device)
  await render(<App />)
  await waitFor(() => expect(rootNavigation.isReady()).toBe(true))
  if (route.length > 0) await act(async () => go(...route))
}
