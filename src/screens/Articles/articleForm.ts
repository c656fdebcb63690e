import {t} from '@lingui/core/macro'
import {z} from 'zod'

import {imageRule} from '#/components/FormImageField'
import {byteLength} from '#/lib/text'
import {typedUrl} from '#/lib/typedUrl'
import {type ArticleFields, MAX_BODY_BYTES} from '#/nostr/article'

/** Relays refuse a longer tag. */
const MOST_TOPIC_BYTES = 1024

const splitTopics = (typed: string) =>
  typed.split(/[\s,、，､#＃]+/).filter(Boolean)

/** What publishing requires. A draft may be in any state. */
export const articleSchema = () =>
  z.object({
    title: z.string().regex(/\S/, t`タイトルを入力してください。`),
    summary: z.string(),
    image: imageRule(),
    topics: z
      .string()
      .refine(
        typed =>
          splitTopics(typed).every(one => byteLength(one) <= MOST_TOPIC_BYTES),
        t`タグが長すぎます。スペースで区切ってください。`,
      ),
    body: z
      .string()
      .regex(/\S/, t`本文を入力してください。`)
      .refine(
        body => byteLength(body) <= MAX_BODY_BYTES,
        t`本文が512KBを超えています。記事を分けてください。`,
      ),
    isSummary: z.boolean(),
  })

export type ArticleForm = z.infer<ReturnType<typeof articleSchema>>

export const toForm = (fields: ArticleFields): ArticleForm => ({
  ...fields,
  image: fields.image ?? '',
  topics: fields.topics.join(' '),
})

/** Tags that were not retyped stay as they are: another client's may hold a space. */
export const toFields = (
  form: ArticleForm,
  opened: ArticleFields,
): ArticleFields => ({
  ...form,
  image: typedUrl(form.image),
  topics:
    form.topics === toForm(opened).topics
      ? opened.topics
      : splitTopics(form.topics),
})
