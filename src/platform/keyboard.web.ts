import {Keyboard} from 'react-native'

/** In a browser `on-drag` takes the focus at any scroll, even one that an arriving message causes. */
export const BESIDE_KEYBOARD = {
  keyboardShouldPersistTaps: 'handled',
  onTouchMove: Keyboard.dismiss,
}
