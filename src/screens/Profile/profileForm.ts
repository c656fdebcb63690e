import {t} from '@lingui/core/macro'

import {characterCount} from '#/lib/text'
import {typedLink} from '#/lib/typedLink'
import {typedUrl} from '#/lib/typedUrl'
import {readIdentifier} from '#/nostr/identifier'
import {PROFILE_FIELDS, type ProfileField} from '#/nostr/profile'

export type ProfileValues = Record<ProfileField, string>

/** In characters. */
export const LIMITS = {name: 80, about: 2000, address: 1000}

type Reading = {value: string} | {error: string}

/** Only full-width ASCII is changed: a name may be written in decorative letters on purpose. */
const narrowed = (text: string) =>
  text.replace(/[\uff01-\uff5e]/g, wide => wide.normalize('NFKC'))

function readUrl(typed: string): Reading {
  const url = typedLink(typed)
  return url
    ? {value: url}
    : {error: t`https://example.com のようなURLを入力してください。`}
}

/** What is saved for a field as it was typed, or why it cannot be. */
export function readField(field: ProfileField, typed: string): Reading {
  const text = typed.trim()
  const isName = field === 'name' || field === 'displayName'
  const most = LIMITS[isName ? 'name' : field === 'about' ? 'about' : 'address']
  if (characterCount(text) > most)
    return {error: t`${most}文字以内で入力してください。`}
  if (!text || field === 'about' || field === 'displayName')
    return {value: text}
  if (field === 'name') return {value: narrowed(text).replace(/^@/, '')}
  if (field !== 'nip05' && field !== 'lud16') return readUrl(text)
  const address = readIdentifier(typedUrl(text))
  return address && (field === 'nip05' || address.name !== '_')
    ? {value: `${address.name}@${address.domain}`}
    : {error: t`name@example.com の形で入力してください。`}
}

/** Only what the user touched is checked and sent, so that the rest stays as any other app left it. */
export function readChanges(
  values: Partial<ProfileValues>,
  initial: ProfileValues,
) {
  const changes: Partial<ProfileValues> = {}
  const errors: [ProfileField, string][] = []
  for (const field of PROFILE_FIELDS) {
    const typed = values[field] ?? ''
    if (typed.trim() === initial[field]) continue
    const reading = readField(field, typed)
    if ('error' in reading) errors.push([field, reading.error])
    else changes[field] = reading.value
  }
  return {
    changes,
    errors,
    touched: errors.length + Object.keys(changes).length > 0,
  }
}
