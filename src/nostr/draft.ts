import {z} from 'zod'

import {unique} from '#/lib/collections'
import {parseJson} from '#/lib/text'

import {type ArticleFields, articleTemplate, readArticle} from './article'
import {
  isNewer,
  makeAddress,
  type NostrEvent,
  parseAddress,
  stampAfter,
  tagValue,
  type Template,
} from './event'
import type {Filter} from './filter'
import {Kind} from './kinds'

/** An unsigned article. It is dated like the published version it revises, or when it was begun. */
export type Manuscript = Omit<NostrEvent, 'id' | 'sig'>

const manuscriptSchema = z.object({
  kind: z.literal([Kind.Article, Kind.LegacyDraft]),
  content: z.string(),
  tags: z.array(z.array(z.string())).default([]),
  created_at: z.number().int().nonnegative().optional(),
})

const YEAR = 365 * 24 * 60 * 60

export const newManuscript = (
  pubkey: string,
  d: string,
  now: number,
): Manuscript => ({
  kind: Kind.Article,
  pubkey,
  created_at: now,
  tags: [['d', d]],
  content: '',
})

export function manuscriptOf({id, sig, ...article}: NostrEvent): Manuscript {
  const date = ['published_at', String(readArticle(article).publishedAt)]
  return wasPublished(article)
    ? article
    : {...article, tags: [...article.tags, date]}
}

/** The article inside a draft's decrypted text. What it leaves out is taken from `wrapper`. */
export function parseManuscript(
  text: string,
  wrapper: Omit<Manuscript, 'content'>,
): Manuscript | undefined {
  const inner = manuscriptSchema.safeParse(parseJson(text)).data
  // The deprecated kind was the article itself.
  const found =
    inner ??
    (wrapper.kind === Kind.LegacyDraft
      ? {...wrapper, content: text}
      : undefined)
  if (!found) return undefined
  const d = tagValue(found, 'd') ?? tagValue(wrapper, 'd') ?? ''
  return {
    kind: Kind.Article,
    pubkey: wrapper.pubkey,
    created_at: found.created_at ?? wrapper.created_at,
    tags: [['d', d], ...found.tags.filter(([name]) => name !== 'd')],
    content: found.content,
  }
}

/** Unlike a reader, the author gets a half-typed image address back. */
export function fieldsOf(manuscript: Manuscript): ArticleFields {
  const {d, publishedAt, ...fields} = readArticle(manuscript)
  return {...fields, image: tagValue(manuscript, 'image')}
}

/** All that was typed, a field to a line. */
export const plainText = ({
  title,
  summary,
  image,
  topics,
  body,
}: ArticleFields): string =>
  [title, summary, image, topics.join(' '), body].join('\n')

export const isBlank = (fields: ArticleFields): boolean =>
  plainText(fields).trim() === ''

/** The address that the article has, or will have once published. */
export const articleAddressOf = (manuscript: Manuscript): string =>
  makeAddress(Kind.Article, manuscript.pubkey, tagValue(manuscript, 'd'))

export const wasPublished = (manuscript: Manuscript): boolean =>
  tagValue(manuscript, 'published_at') !== undefined

const rewrite = (base: Manuscript, fields: ArticleFields, now: number) =>
  articleTemplate(fields, {d: '', now, previous: {...base, id: '', sig: ''}})

export function revise(base: Manuscript, fields: ArticleFields): Manuscript {
  const {tags, content} = rewrite(base, fields, base.created_at)
  return {
    ...base,
    content,
    tags: wasPublished(base)
      ? tags
      : tags.filter(([name]) => name !== 'published_at'),
  }
}

/** The article to publish. Unknown tags of both the manuscript and the `published` version stay. */
export function publicationTemplate(
  manuscript: Manuscript,
  published: NostrEvent | undefined,
  now: number,
): Template {
  const present = new Set(published?.tags.map(tag => JSON.stringify(tag)))
  const base = published
    ? {
        ...published,
        tags: [
          ...published.tags,
          ...manuscript.tags.filter(tag => !present.has(JSON.stringify(tag))),
        ],
      }
    : {...manuscript, created_at: now}
  return {
    ...rewrite(base, fieldsOf(manuscript), now),
    created_at: stampAfter(published, now),
  }
}

export const draftAddress = (pubkey: string, d: string): string =>
  makeAddress(Kind.Draft, pubkey, d)

export const isLegacyDraft = ({kind}: {kind: number}): boolean =>
  kind === Kind.LegacyDraft

/** False for a blanked draft, and for the draft of a note or anything else. */
export const holdsArticle = (event: NostrEvent): boolean =>
  event.content !== '' &&
  (isLegacyDraft(event) ||
    (event.kind === Kind.Draft &&
      tagValue(event, 'k') === String(Kind.Article)))

export const isSealed = (draft: NostrEvent): boolean =>
  !isLegacyDraft(draft) || /^[\w+/=]+\?iv=[\w+/=]{24}$/.test(draft.content)

/** Lists the versions that a draft was written after reading, by the starts of their ids. */
const SEEN = 'seen'
/** Relays allow a tag 1,024 bytes. */
const MOST_SEEN = 100
const markOf = (id: string) => id.slice(0, 8)
const marksIn = (draft: NostrEvent | undefined): string[] =>
  (draft && tagValue(draft, SEEN)?.match(/\b[\da-f]{8}\b/g)) ?? []

/**
 * True if `version`, saved by this app, was replaced by someone who may never have read it.
 * Other clients do not say what they read, so only their deletions are trusted.
 */
export function replacedUnseen(version: NostrEvent, by: NostrEvent): boolean {
  const isOurs = (draft: NostrEvent) => tagValue(draft, SEEN) !== undefined
  return (
    isNewer(by, version) &&
    holdsArticle(version) &&
    isOurs(version) &&
    (isOurs(by) || holdsArticle(by)) &&
    !marksIn(by).includes(markOf(version.id))
  )
}

/**
 * `sealed` is the encrypted manuscript, which follows `previous` and the `known` versions.
 * There is no `expiration`: it would destroy the draft.
 */
export const draftTemplate = (
  address: string,
  sealed: string,
  now: number,
  {previous, known}: {previous?: NostrEvent; known: readonly string[]},
): Template => ({
  kind: Kind.Draft,
  created_at: stampAfter(previous, now),
  content: sealed,
  tags: [
    ['d', parseAddress(address)?.d ?? ''],
    ['k', String(Kind.Article)],
    [
      SEEN,
      unique([...marksIn(previous), ...known.map(markOf)])
        .slice(-MOST_SEEN)
        .join(' '),
    ],
  ],
})

/**
 * Deletes a draft. It is dated just after that version, so that it never beats
 * a later one from another device, though not so early that relays refuse it.
 */
export const blankDraftTemplate = (draft: NostrEvent, now: number): Template =>
  draftTemplate(
    draftAddress(draft.pubkey, tagValue(draft, 'd') ?? ''),
    '',
    now - YEAR,
    {previous: draft, known: [draft.id]},
  )

export const draftsFilter = (pubkey: string): Filter => ({
  kinds: [Kind.Draft, Kind.LegacyDraft],
  authors: [pubkey],
})
