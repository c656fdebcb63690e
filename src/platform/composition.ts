import type {TextInputInstance} from 'react-native'

import type {Stop} from '#/lib/signal'

/** React Native does not say when an IME is composing; the debounce covers a conversion's keystrokes. */
export const watchComposition =
  (_input: TextInputInstance, _listener: (composing: boolean) => void): Stop =>
  () => {}
