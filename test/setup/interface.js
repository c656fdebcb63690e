jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
)
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
)
jest.mock(
  'react-native-gesture-handler/lib/module/handlers/gestures/installUIRuntimeBindings',
  () => ({
    installUIRuntimeBindings() {},
  }),
)

// The preset's Modal never reports that it has gone, which iOS does and sheets wait for.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const {createElement, useEffect, useEffectEvent} = require('react')
  const {Platform} = require('react-native')
  function Modal({visible = true, ...props}) {
    const dismissed = useEffectEvent(() => {
      if (Platform.OS === 'ios') props.onDismiss?.()
    })
    useEffect(
      () => (visible ? () => void setTimeout(dismissed) : undefined),
      [visible],
    )
    return visible ? createElement('Modal', props) : null
  }
  return {__esModule: true, default: Modal}
})

// Metro gives a phone the source, where Jest would load a build with outdated worklets.
jest.mock('react-native-draggable-flatlist', () =>
  jest.requireActual('react-native-draggable-flatlist/src'),
)
