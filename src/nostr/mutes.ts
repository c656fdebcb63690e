import {z} from 'zod'

import {unique} from '#/lib/collections'
import {fold, parseJson} from '#/lib/text'

import {parseContent} from './content'
import {
  isHex32,
  type NostrEvent,
  parseAddress,
  type Reference,
  referenceOf,
  type Tag,
  tagValues,
} from './event'
import {Kind} from './kinds'
import {editKey, editTags, entryKey, type ListEdit} from './listEdit'
import {profileFields} from './profile'
import {isReaction} from './reaction'
import {isRepost, readRepost} from './repost'
import {readTarget} from './target'
import {isPost, threadRootOf} from './thread'

/** A thread's value is the reference of its root. */
export type Mute = {type: 'user' | 'word' | 'thread'; value: string}

export type Mutes = {
  users: string[]
  words: string[]
  threads: Reference[]
  /** Muted by another client. The NG word `#topic` takes one off the list. */
  hashtags?: string[]
}

/** A mute list's public tags, and those in its encrypted content. */
export type MuteTags = {open: readonly Tag[]; secret: readonly Tag[]}

export const normalizeWord = (typed: string): string => fold(typed).trim()

export function muteEdit({type, value}: Mute, on: boolean): ListEdit {
  const tag = {
    user: ['p', value],
    word: ['word', normalizeWord(value)],
    thread: [isHex32(value) ? 'e' : 'a', value],
  }[type]
  return {kind: Kind.Mutes, entry: [tag], on}
}

const tagsSchema = z.array(z.array(z.string()))

/** The tags in decrypted content, or `undefined` if it holds anything else. */
export const readSecretTags = (text: string): Tag[] | undefined =>
  tagsSchema.safeParse(parseJson(text)).data

/** New entries are private. Existing ones stay in the half where they were. */
export function editMutes(
  {open, secret}: MuteTags,
  edits: readonly ListEdit[],
): {open: Tag[]; secret: Tag[]} {
  const inOpen = new Set(open.map(tag => entryKey([tag])))
  const removes = (edit: ListEdit) => 'on' in edit && !edit.on
  return {
    open: editTags(open, edits.filter(removes)),
    secret: editTags(
      secret,
      edits.filter(edit => removes(edit) || !inOpen.has(editKey(edit))),
    ),
  }
}

export function readMutes({open, secret}: MuteTags): Mutes {
  const values = (name: string) => tagValues({tags: [...open, ...secret]}, name)
  const words = (name: string) =>
    unique(values(name).map(normalizeWord).filter(Boolean))
  return {
    users: unique(values('p').filter(isHex32)),
    words: words('word'),
    hashtags: words('t'),
    threads: unique([
      ...values('e').filter(isHex32),
      ...values('a').filter(parseAddress),
    ]),
  }
}

/** The NG words as settings lists them, muted hashtags included. */
export const listedWords = ({words, hashtags = []}: Mutes): string[] =>
  unique([...hashtags.map(tag => `#${tag}`), ...words])

export type MuteRule = {
  hidesUser(pubkey: string): boolean
  hidesThread(root: Reference): boolean
  hidesText(text: string): boolean
  hidesEvent(event: NostrEvent): boolean
}

const JSON_KINDS: number[] = [Kind.Profile, Kind.Channel, Kind.ChannelUpdate]
const CHAT_KINDS: number[] = [Kind.ChannelMessage, Kind.LiveMessage]
const NAMING_TAGS = ['title', 'name', 'summary', 'description']
const NAMING_FIELDS = ['name', 'display_name', 'about']

/** What a reader would see of an event, without the syntax around it. */
function wordsOf(event: NostrEvent): string {
  if (JSON_KINDS.includes(event.kind)) {
    const fields = profileFields(event)
    return NAMING_FIELDS.map(name => fields[name])
      .filter(value => typeof value === 'string')
      .join('\n')
  }
  return [
    ...NAMING_TAGS.flatMap(name => tagValues(event, name)),
    event.content,
  ].join('\n')
}

/** A mention or a quote is shown as a name or a card, so the letters of its code are no words. */
const withoutCodes = (text: string): string =>
  parseContent(text)
    .map(part =>
      part.type === 'person' || part.type === 'event' ? '\n' : part.text,
    )
    .join('')

export function compileMutes(
  mutes: Mutes,
  {me, find}: {me?: string; find(id: Reference): NostrEvent | undefined},
): MuteRule {
  const users = new Set(mutes.users.filter(pubkey => pubkey !== me))
  const threads = new Set(mutes.threads)
  const holdsWord = (text: string) => {
    const folded = fold(text)
    return mutes.words.some(word => folded.includes(word))
  }
  const hashtags = new Set(mutes.hashtags)
  const isMutedTag = (tag: string) => hashtags.has(fold(tag))
  const holdsHashtag = (text: string) =>
    /[#＃]/.test(text) &&
    parseContent(text).some(s => s.type === 'hashtag' && isMutedTag(s.tag))
  const hidesText = (text: string) =>
    (hashtags.size > 0 && holdsHashtag(text)) ||
    (mutes.words.length > 0 && holdsWord(text) && holdsWord(withoutCodes(text)))
  const inMutedThread = (event: NostrEvent) =>
    threads.size > 0 &&
    (threads.has(threadRootOf(event)) || threads.has(referenceOf(event)))

  const verdicts = new WeakMap<NostrEvent, boolean>()
  function hidesItself(event: NostrEvent): boolean {
    let verdict = verdicts.get(event)
    if (verdict === undefined) {
      verdict =
        users.has(event.pubkey) ||
        inMutedThread(event) ||
        (hashtags.size > 0 && tagValues(event, 't').some(isMutedTag)) ||
        (!isRepost(event) && hidesText(wordsOf(event)))
      verdicts.set(event, verdict)
    }
    return verdict
  }

  function hidesEvent(event: NostrEvent): boolean {
    // The user's own drafts, articles, sets and reactions must stay within reach to be changed.
    const isTalk = isPost(event) || CHAT_KINDS.includes(event.kind)
    if (event.pubkey === me && !isTalk) return false
    if (hidesItself(event)) return true
    const target = (isRepost(event) || isReaction(event)) && readTarget(event)
    if (!target) return false
    if (threads.has(target.reference)) return true
    const original = find(target.reference)
    if (isReaction(event)) return !!original && inMutedThread(original)
    // The embedded copy is unverified, but a forged one can only hide its own repost.
    const shown = original ?? readRepost(event)?.embedded
    return shown ? hidesItself(shown) : users.has(target.author ?? '')
  }

  const isEmpty =
    users.size + threads.size + hashtags.size + mutes.words.length === 0
  return {
    hidesUser: pubkey => users.has(pubkey),
    hidesThread: root => threads.has(root),
    hidesText,
    hidesEvent: event => !isEmpty && hidesEvent(event),
  }
}
