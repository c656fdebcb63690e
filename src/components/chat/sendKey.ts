import type {TextInputKeyPressEvent, TextInputProps} from 'react-native'

/** On a phone the return key breaks the line, and only the button sends. */
export const isSendKey = (_event: TextInputKeyPressEvent): boolean => false

export const KEY_PROPS: TextInputProps = {}

/** A phone's multiline input grows with its text by itself. */
export const GROWING: object = {}
