import type {TextInputInstance} from 'react-native'

import type {Stop} from '#/lib/signal'

/** Reports when an IME starts and stops composing in the input. */
export function watchComposition(
  input: TextInputInstance,
  listener: (composing: boolean) => void,
): Stop {
  const element = input as unknown as HTMLElement
  const stopping = new AbortController()
  const options = {signal: stopping.signal}
  element.addEventListener('compositionstart', () => listener(true), options)
  element.addEventListener('compositionend', () => listener(false), options)
  return () => stopping.abort()
}
