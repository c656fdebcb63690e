import {t} from '@lingui/core/macro'

import {byteLength} from '#/lib/text'
import type {NostrEvent} from '#/nostr/event'
import {Kind} from '#/nostr/kinds'
import type {Verdict} from '#/relay/connection'

import {describeRefusal} from '../refusals'

export function listName(kind: number): string {
  const names: Record<number, string> = {
    [Kind.Profile]: t`プロフィール`,
    [Kind.Follows]: t`フォローリスト`,
    [Kind.Mutes]: t`ミュートリスト`,
    [Kind.RelayList]: t`リレーリスト`,
    [Kind.SearchRelays]: t`検索リレーのリスト`,
    [Kind.ProfileBadges]: t`バッジのリスト`,
    [Kind.EmojiList]: t`絵文字リスト`,
  }
  return names[kind] ?? t`リスト`
}

/** What most relays accept. Some hang up on more without a word. */
const USUAL_LIMIT_KB = 64

const kilobytes = (event: NostrEvent) =>
  Math.ceil(byteLength(JSON.stringify(event)) / 1024)

export const isOversize = (event: NostrEvent): boolean =>
  kilobytes(event) > USUAL_LIMIT_KB

export function describeListRefusal(
  event: NostrEvent,
  verdicts: readonly Verdict[],
): string {
  const cause = describeRefusal(verdicts)
  if (!isOversize(event)) return cause
  const size = kilobytes(event)
  return t`${cause}。全体で${size}KBあり、多くのリレーの上限（${USUAL_LIMIT_KB}KB）を超えています。内容を減らすか、上限の大きいリレーを追加してください`
}
