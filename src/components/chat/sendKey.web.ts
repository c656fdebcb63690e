import type {TextInputKeyPressEvent, TextInputProps} from 'react-native'

/** Safari ends the composition before the key arrives, and marks the key only with this code. */
const HANDLED_BY_IME = 229

/** Enter sends, unless it confirms a conversion or comes with Shift. */
export function isSendKey(event: TextInputKeyPressEvent): boolean {
  const {key, shiftKey, isComposing, keyCode} =
    event.nativeEvent as unknown as KeyboardEvent
  return (
    key === 'Enter' && !shiftKey && !isComposing && keyCode !== HANDLED_BY_IME
  )
}

export const KEY_PROPS: TextInputProps = {
  numberOfLines: 1,
  enterKeyHint: 'send',
}

export const GROWING: object = {fieldSizing: 'content'}
