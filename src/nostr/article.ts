import {unique} from '#/lib/collections'
import {fold} from '#/lib/text'
import {webUrl} from '#/lib/url'

import {
  type NostrEvent,
  stampAfter,
  type Tag,
  tagValue,
  tagValues,
  type Template,
} from './event'
import type {Filter} from './filter'
import {Kind} from './kinds'
import {citationTags} from './note'

export {MAX_BODY_BYTES} from '#/lib/markdown/limits'

/** The first is written; Japanese clients have used both. */
const SUMMARY_TOPICS = ['matometr', 'nosli'] as const

/** What an author writes. */
export type ArticleFields = {
  title: string
  summary: string
  image?: string
  /** Its `t` tags, without the one that marks a summary article. */
  topics: string[]
  body: string
  isSummary: boolean
}

export type Article = ArticleFields & {d: string; publishedAt: number}

/** A published article, or the unsigned one inside a draft. */
type Version = Pick<NostrEvent, 'tags' | 'content' | 'created_at'>

/** A topic as it is written to a tag, however it was typed. */
export const normalizeTopic = (typed: string): string =>
  fold(typed).trim().replace(/^#+/, '')

const marksSummary = (topic: string) =>
  SUMMARY_TOPICS.some(mark => mark === topic)

const normalizeTopics = (typed: readonly string[]) =>
  unique(typed.map(normalizeTopic).filter(Boolean))

export const isArticle = (event: {kind: number}): boolean =>
  event.kind === Kind.Article

export function readArticle(event: Version): Article {
  const topics = normalizeTopics(tagValues(event, 't'))
  const stated = Number(tagValue(event, 'published_at'))
  return {
    d: tagValue(event, 'd') ?? '',
    title: tagValue(event, 'title')?.trim() ?? '',
    summary: tagValue(event, 'summary')?.trim() ?? '',
    image: webUrl(tagValue(event, 'image')),
    topics: topics.filter(topic => !marksSummary(topic)),
    body: event.content,
    isSummary: topics.some(marksSummary),
    // Some clients write milliseconds, and nothing is published after its last edit.
    publishedAt:
      stated > 0 && stated <= event.created_at
        ? Math.floor(stated)
        : event.created_at,
  }
}

const REWRITTEN = ['d', 'title', 'summary', 'image', 'published_at', 't']
const identity = (tag: Tag) => `${tag[0]} ${tag[1]}`

/** A new article at `d`, or an update of `previous` that keeps its address, date and unknown tags. */
export function articleTemplate(
  fields: ArticleFields,
  {d, now, previous}: {d: string; now: number; previous?: NostrEvent},
): Template & {created_at: number} {
  const before = previous && readArticle(previous)
  const citedBefore = new Set(citationTags(before?.body ?? '').map(identity))
  const kept = (previous?.tags ?? []).filter(
    tag => !REWRITTEN.includes(tag[0] ?? '') && !citedBefore.has(identity(tag)),
  )
  const present = new Set(kept.map(identity))
  const cited = citationTags(fields.body).filter(
    tag => !present.has(identity(tag)) && present.add(identity(tag)),
  )
  const oldMarks = normalizeTopics(previous ? tagValues(previous, 't') : [])
  const marks = before?.isSummary
    ? oldMarks.filter(marksSummary)
    : [SUMMARY_TOPICS[0]]
  const topics = normalizeTopics([
    ...fields.topics,
    ...(fields.isSummary ? marks : []),
  ])
  const optional = [
    ['summary', fields.summary.trim()],
    ['image', fields.image?.trim() ?? ''],
  ]
  return {
    kind: Kind.Article,
    created_at: stampAfter(previous, now),
    content: fields.body,
    tags: [
      ['d', before?.d ?? d],
      ['title', fields.title.trim()],
      ...optional.filter(([, value]) => value),
      ['published_at', String(before?.publishedAt ?? now)],
      ...topics.map(topic => ['t', topic]),
      ...kept,
      ...cited,
    ],
  }
}

/** Published articles, by one author or on one topic if given. */
export function articlesFilter({
  author,
  topic,
}: {author?: string; topic?: string} = {}): Filter {
  const normal = normalizeTopic(topic ?? '')
  const spellings = marksSummary(normal)
    ? [...SUMMARY_TOPICS]
    : unique([normal, topic?.trim().replace(/^[#＃]+/, '') ?? ''])
  return {
    kinds: [Kind.Article],
    ...(author && {authors: [author]}),
    ...(normal && {'#t': spellings}),
  }
}

/** The topic under which summary articles are listed. */
export const SUMMARY_TOPIC: string = SUMMARY_TOPICS[0]
