import type {TextInputProps} from 'react-native'

/** Safari ends the composition before the key arrives, and marks the key only with this code. */
const HANDLED_BY_IME = 229

/** Enter sends, unless it confirms a conversion or comes with Shift. */
export const sendOnEnter = (send: () => void): TextInputProps => ({
  numberOfLines: 1,
  enterKeyHint: 'send',
  onKeyPress(event) {
    const {key, shiftKey, isComposing, keyCode} =
      event.nativeEvent as unknown as KeyboardEvent
    if (key !== 'Enter' || shiftKey) return
    if (isComposing || keyCode === HANDLED_BY_IME) return
    event.preventDefault()
    send()
  },
})

export const GROWING: object = {fieldSizing: 'content'}
