import type {ScrollViewProps} from 'react-native'

/** For a list beside a text field: a tap reaches its rows, and a drag puts the keyboard away. */
export const BESIDE_KEYBOARD: Pick<
  ScrollViewProps,
  'keyboardShouldPersistTaps' | 'keyboardDismissMode' | 'onTouchMove'
> = {keyboardShouldPersistTaps: 'handled', keyboardDismissMode: 'on-drag'}
