import {t} from '@lingui/core/macro'
import {endOfDay} from 'date-fns/endOfDay'
import {z} from 'zod'

import {characterCount} from '#/lib/text'
import {typedLink} from '#/lib/typedLink'
import {formatDateTime} from '#/locale/dates'
import {MAX_STATUS_LENGTH} from '#/nostr/status'

const HOUR = 3600
const MOST_LINK_LENGTH = 1000

const expirySchema = z.enum(['kept', 'never', 'hour', 'today', 'day', 'week'])
export type Expiry = z.infer<typeof expirySchema>

export const statusSchema = () =>
  z.object({
    content: z
      .string()
      .trim()
      .min(1, t`ステータスを入力してください。`)
      .refine(
        text => characterCount(text) <= MAX_STATUS_LENGTH,
        t`${MAX_STATUS_LENGTH}文字までです。`,
      ),
    link: z
      .string()
      .overwrite(typed => typedLink(typed) ?? typed.trim())
      .max(MOST_LINK_LENGTH, t`URLが長すぎます。`)
      .refine(
        url => url === '' || typedLink(url) !== undefined,
        t`https:// で始まるURLを入力してください。`,
      ),
    expiry: expirySchema,
  })

export type StatusForm = z.infer<ReturnType<typeof statusSchema>>

/** `kept` is the expiry of the status being edited. */
export function expiryChoices(kept?: number): {id: Expiry; label: string}[] {
  const until = kept && formatDateTime(kept)
  return [
    ...(until ? [{id: 'kept' as const, label: t`${until}まで`}] : []),
    {id: 'never', label: t`期限なし`},
    {id: 'hour', label: t`1時間`},
    {id: 'today', label: t`今日の終わりまで`},
    {id: 'day', label: t`24時間`},
    {id: 'week', label: t`1週間`},
  ]
}

export const expirationOf = (
  expiry: Expiry,
  now: number,
  kept?: number,
): number | undefined =>
  ({
    kept,
    never: undefined,
    hour: now + HOUR,
    today: Math.floor(endOfDay(now * 1000).getTime() / 1000),
    day: now + 24 * HOUR,
    week: now + 7 * 24 * HOUR,
  })[expiry]
