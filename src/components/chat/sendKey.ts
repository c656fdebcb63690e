import type {TextInputProps} from 'react-native'

/** On a phone the return key breaks the line, and only the button sends. */
export const sendOnEnter = (_send: () => void): TextInputProps => ({})

/** A phone's multiline input grows with its text by itself. */
export const GROWING: object = {}
