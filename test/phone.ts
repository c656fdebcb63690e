import {act, fireEvent, screen} from '@testing-library/react-native'
import {DeviceEventEmitter, Platform} from 'react-native'

import {sleep} from '#/lib/time'
import {go, rootNavigation} from '#/state/navigation'

export const open = (...route) => act(async () => go(...route))

export const press = async name =>
  fireEvent.press(await screen.findByRole('button', {name}))

export const currentRoute = () => rootNavigation.getCurrentRoute().name

export const isType = type => view => view.type === type

/** Closes a sheet by `action`, and waits the tick after which iOS's Modal reports that it has gone. */
export async function closeSheet(action) {
  await action()
  await act(() => sleep(0))
}

/** Presses a sheet's button. */
export async function choose(name) {
  await screen.findByRole('button', {name})
  await closeSheet(() => press(name))
}

/** Android's Back, which a modal takes before the app hears of it. On iOS, what a swipe does. */
export async function goBack() {
  const modal = screen.container.queryAll(isType('Modal')).at(-1)
  await act(async () => {
    if (modal) modal.props.onRequestClose()
    else if (Platform.OS === 'android')
      DeviceEventEmitter.emit('hardwareBackPress')
    else rootNavigation.goBack()
  })
}
