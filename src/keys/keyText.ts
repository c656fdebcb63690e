import {nsecEncode} from 'nostr-tools/nip19'

import {fold} from '#/lib/text'

export const NSEC_LENGTH = 63

/** With five, `nsec1` is a group of its own and the rest are easy to count off. */
export const GROUP_LENGTH = 5

/** Spaces, dashes and the invisible marks that notes apps and mail add when they wrap a line. */
const SEPARATORS =
  /[\s\-\u00ad\u200b-\u2015\u202a-\u202e\u2060-\u2069\u2212\u30fc]/g

/** An nsec written down with its group numbers, as the backup screen shows it, with or without the first. */
const NUMBERED = new RegExp(
  Array.from({length: Math.ceil(NSEC_LENGTH / GROUP_LENGTH)}, (_, i) => {
    const length = Math.min(GROUP_LENGTH, NSEC_LENGTH - i * GROUP_LENGTH)
    const number = `${i + 1}[.:)番]{0,2}`
    return i === 0 ? `(?:${number}(nsec1))?` : `[,、]?${number}(\\w{${length}})`
  }).join(''),
  'g',
)

/** A key as it was meant, however it was typed. */
export const compact = (typed: string): string =>
  fold(typed)
    .replace(SEPARATORS, '')
    .replace(NUMBERED, (_, ...found) => found.slice(0, -2).join(''))

export const writeNsec = (secret: Uint8Array): string => nsecEncode(secret)

export const groupsOf = (nsec: string): string[] =>
  nsec.match(new RegExp(`.{1,${GROUP_LENGTH}}`, 'g')) ?? []
