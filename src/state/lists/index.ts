import {t} from '@lingui/core/macro'

import {UserError} from '#/lib/errors'
import type {WornBadge} from '#/nostr/badge'
import type {CustomEmoji} from '#/nostr/customEmoji'
import {
  badgeEdit,
  emojiEdit,
  emojiSetEdit,
  followEdit,
  type ListEdit,
  profileEdits,
} from '#/nostr/listEdit'
import {type Mute, muteEdit, normalizeWord} from '#/nostr/mutes'
import type {ProfileField} from '#/nostr/profile'

import {assertOnline} from '../online'
import {assertNoSecret} from '../secretGuard'
import {type Session, signerOf} from '../session'
import {withEdits} from './journal'
import {changeJournal} from './journalStore'
import type {Result} from './rewrite'
import {sendList} from './sync'

export {useMutes, useOwnList} from './view'

export type Saved = {
  /** How the first try at sending ended. The user has been told of a failure. */
  sending: Promise<Result>
}

/** Resolves once the edits, all of one list, are on disk and in effect. Sending goes on afterwards. */
export async function editList(
  session: Session,
  edits: readonly ListEdit[],
): Promise<Saved> {
  const kind = edits[0]?.kind
  const done: Saved = {sending: Promise.resolve({status: 'sent'})}
  if (kind === undefined) return done
  const typed = edits.flatMap(edit =>
    'field' in edit ? [edit.value] : edit.on ? edit.entry.flat() : [],
  )
  await assertNoSecret(typed.join('\0'))
  await changeJournal(session.owner, kind, journal => {
    const after = withEdits(journal, edits)
    if (session.pubkey) return after
    // A reader has no list to remove anything from.
    return {
      ...after,
      edits: after.edits.filter(e => 'on' in e.edit && e.edit.on),
    }
  })
  return session.pubkey ? {sending: sendList(session, kind)} : done
}

async function editPublicList(
  session: Session,
  ...edits: ListEdit[]
): Promise<Saved> {
  signerOf(session)
  assertOnline()
  return editList(session, edits)
}

export const setFollowing = (
  session: Session,
  people: string | readonly string[],
  on: boolean,
) =>
  editPublicList(
    session,
    ...[people].flat().map(pubkey => followEdit(pubkey, on)),
  )

export const setEmojiSetUsed = (
  session: Session,
  address: string,
  on: boolean,
) => editPublicList(session, emojiSetEdit(address, on))

export const setOwnEmoji = (
  session: Session,
  emoji: CustomEmoji,
  on: boolean,
) => editPublicList(session, emojiEdit(emoji, on))

export const setBadgeWorn = (session: Session, badge: WornBadge, on: boolean) =>
  editPublicList(session, badgeEdit(badge, on))

/** Works offline, and for a reader, whose mutes stay on the device. */
export async function setMuted(
  session: Session,
  mute: Mute,
  on: boolean,
): Promise<Saved> {
  if (!normalizeWord(mute.value))
    throw new UserError(t`NGワードを入力してください。`)
  return editList(session, [muteEdit(mute, on)])
}

/** Pass only the fields that changed; an empty one is cleared. Offline, it is sent later. */
export async function saveProfile(
  session: Session,
  fields: Partial<Record<ProfileField, string>>,
): Promise<Saved> {
  signerOf(session)
  return editList(session, profileEdits(fields))
}
