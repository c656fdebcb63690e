import {z} from 'zod'

import {parseRelayUrl} from '#/lib/relayUrl'
import {fold} from '#/lib/text'

import type {WornBadge} from './badge'
import {type CustomEmoji, customEmojiTag} from './customEmoji'
import type {Tag, Template} from './event'
import {Kind} from './kinds'
import {editProfile, PROFILE_FIELDS, type ProfileField} from './profile'

const entryEdit = z.object({
  kind: z.number(),
  /** One tag, or a badge's pair. */
  entry: z.array(z.array(z.string())),
  on: z.boolean(),
  /** Applies only when the account has no such list yet. */
  ifNew: z.boolean().optional(),
})
const fieldEdit = z.object({
  kind: z.number(),
  field: z.enum(PROFILE_FIELDS),
  value: z.string(),
})
export const listEditSchema = z.union([entryEdit, fieldEdit])

/** One change to a list or the profile, as data, so that it can be made again on any version. */
export type ListEdit = z.infer<typeof listEditSchema>
type EntryEdit = z.infer<typeof entryEdit>

/** A list as it reads, signed or not. */
export type List = Pick<Template, 'tags' | 'content'>

export const followEdit = (pubkey: string, on: boolean): ListEdit => ({
  kind: Kind.Follows,
  entry: [['p', pubkey]],
  on,
})

export const emojiSetEdit = (address: string, on: boolean): ListEdit => ({
  kind: Kind.EmojiList,
  entry: [['a', address]],
  on,
})

export const emojiEdit = (emoji: CustomEmoji, on: boolean): ListEdit => ({
  kind: Kind.EmojiList,
  entry: [customEmojiTag(emoji)],
  on,
})

export const badgeEdit = (badge: WornBadge, on: boolean): ListEdit => ({
  kind: Kind.ProfileBadges,
  entry: [
    ['a', badge.definition],
    ['e', badge.award],
  ],
  on,
})

export const profileEdits = (
  fields: Partial<Record<ProfileField, string>>,
): ListEdit[] =>
  PROFILE_FIELDS.flatMap(field => {
    const value = fields[field]?.trim()
    return value === undefined ? [] : [{kind: Kind.Profile, field, value}]
  })

/** The same for every spelling of one entry. */
export function entryKey(entry: readonly Tag[]): string {
  const [name, value = ''] = entry.at(-1) ?? []
  if (name === 'word') return `word ${fold(value).trim()}`
  // A muted hashtag is listed, and so removed, as an NG word.
  if (name === 't') return `word #${fold(value).trim()}`
  const relay = (name === 'r' || name === 'relay') && parseRelayUrl(value)
  return `${name} ${relay && 'url' in relay ? relay.url : value}`
}

/** A later edit with the same key replaces an earlier one. */
export const editKey = (edit: ListEdit): string =>
  'field' in edit ? edit.field : entryKey(edit.entry)

export const isFiller = (edit: ListEdit): boolean =>
  'entry' in edit && !!edit.ifNew

function entriesOf(kind: number, tags: readonly Tag[]): Tag[][] {
  const entries: Tag[][] = []
  tags.forEach((tag, i) => {
    const pairs =
      kind === Kind.ProfileBadges && tag[0] === 'e' && tags[i - 1]?.[0] === 'a'
    if (pairs) entries.at(-1)?.push(tag)
    else entries.push([tag])
  })
  return entries
}

/** A relay's marker and an emoji's image are the edit's to set. Hints and petnames are not. */
const replaces = ({entry: [tag = []]}: EntryEdit, [old = []]: Tag[]) =>
  (tag[0] === 'r' || tag[0] === 'emoji') && tag[2] !== old[2]

/** Adds and removes entries. Every other tag keeps its place. */
export function editTags(
  tags: readonly Tag[],
  edits: readonly ListEdit[],
): Tag[] {
  const byKey = new Map(
    edits.flatMap(edit => ('entry' in edit ? [[editKey(edit), edit]] : [])),
  )
  const present = new Set<string>()
  const kept = entriesOf(edits[0]?.kind ?? 0, tags).flatMap(entry => {
    const key = entryKey(entry)
    const edit = byKey.get(key)
    if (!edit) return entry
    const repeated = present.has(key)
    present.add(key)
    if (!edit.on) return []
    return !replaces(edit, entry) ? entry : repeated ? [] : edit.entry
  })
  const added = [...byKey].flatMap(([key, {on, entry}]) =>
    on && !present.has(key) ? entry : [],
  )
  return [...kept, ...added]
}

/** The list with the edits made. Mute lists have `editMutes`, for their private half. */
export function applyEdits(
  base: (List & {kind: number}) | undefined,
  edits: readonly ListEdit[],
): List {
  const {tags = [], content = '', kind} = base ?? {}
  const fields = edits.filter(edit => 'field' in edit)
  return {
    content: fields.length > 0 ? editProfile(content, fields) : content,
    tags: editTags(
      kind === Kind.LegacyProfileBadges
        ? tags.filter(([name]) => name !== 'd')
        : tags,
      edits.filter(edit => !(base && isFiller(edit))),
    ),
  }
}

export const sameTags = (a: readonly Tag[], b: readonly Tag[]): boolean =>
  JSON.stringify(a) === JSON.stringify(b)
