import {t} from '@lingui/core/macro'
import {z} from 'zod'

import {imageRule} from '#/components/FormImageField'
import {type CustomEmoji, SHORTCODE} from '#/nostr/customEmoji'

const LONGEST_SHORTCODE = 100

/** A Japanese keyboard types full-width letters, and ー for a hyphen. */
const tidyShortcode = (typed: string) =>
  typed
    .normalize('NFKC')
    .trim()
    .replace(/^:|:$/g, '')
    .replace(/([\w-])[ー−‐]/g, '$1-')

const pair = () =>
  z.object({shortcode: z.string().overwrite(tidyShortcode), url: imageRule()})

function shortcodeProblem(shortcode: string, taken: ReadonlySet<string>) {
  if (!shortcode) return t`ショートコードを入力してください。`
  if (!SHORTCODE.test(shortcode))
    return t`使えるのは、英数字と「_」「-」だけです。`
  if (shortcode.length > LONGEST_SHORTCODE)
    return t`${LONGEST_SHORTCODE}文字までにしてください。`
  if (taken.has(shortcode)) return t`同じショートコードがすでにあります。`
  return undefined
}

function checkPair(
  {shortcode, url}: CustomEmoji,
  taken: ReadonlySet<string>,
  context: z.RefinementCtx,
  at: number[] = [],
) {
  const problems = {
    shortcode: shortcodeProblem(shortcode, taken),
    url: url ? undefined : t`URLを入力するか、写真を選んでください。`,
  }
  for (const [field, message] of Object.entries(problems))
    if (message)
      context.addIssue({code: 'custom', message, path: [...at, field]})
}

/** One emoji for a list that already has these. */
export const emojiSchema = (listed: readonly CustomEmoji[]) =>
  pair().superRefine((emoji, context) =>
    checkPair(emoji, new Set(listed.map(one => one.shortcode)), context),
  )

const isUnused = ({shortcode, url}: CustomEmoji) => !shortcode && !url

/** Rows left empty are dropped, but a set needs one emoji. */
export const setSchema = () =>
  z.object({
    name: z
      .string()
      .trim()
      .min(1, t`名前を入力してください。`),
    emoji: z
      .array(pair())
      .superRefine((rows, context) => {
        const taken = new Set<string>()
        rows.forEach((row, i) => {
          if (isUnused(row) && (i > 0 || !rows.every(isUnused))) return
          checkPair(row, taken, context, [i])
          taken.add(row.shortcode)
        })
      })
      .transform(rows => rows.filter(row => !isUnused(row))),
  })
