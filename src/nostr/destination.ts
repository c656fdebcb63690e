import {personCode, type Pointer, referenceCode} from './codes'
import {Kind} from './kinds'

const SCREENS = {
  [Kind.Article]: 'Article',
  [Kind.Channel]: 'Channel',
  [Kind.LiveEvent]: 'LiveEvent',
  [Kind.EmojiSet]: 'EmojiSet',
  [Kind.BadgeDefinition]: 'Badge',
} as const

type Screen = (typeof SCREENS)[keyof typeof SCREENS] | 'Profile' | 'Post'

/** The screen that shows what a code points at. */
export function destinationOf(pointer: Pointer): {name: Screen; code: string} {
  if (pointer.type === 'person')
    return {name: 'Profile', code: personCode(pointer.pubkey)}
  const byKind: Partial<Record<number, Screen>> = SCREENS
  return {
    name: byKind[pointer.kind ?? Kind.Note] ?? 'Post',
    code: referenceCode(pointer.reference, pointer),
  }
}
