import {t} from '@lingui/core/macro'
import {useEffect, useMemo} from 'react'

import type {CustomEmoji} from '#/nostr/customEmoji'
import {readEmojiList, readEmojiSet} from '#/nostr/emojiSet'
import {Kind} from '#/nostr/kinds'

import {useOwnList} from '../lists'
import {useSession} from '../session'
import {useEvents} from './eventSet'

/** The account's single emoji and the addresses of the sets it uses. */
export function useEmojiList() {
  const list = useOwnList(Kind.EmojiList)
  return useMemo(() => readEmojiList(list), [list])
}

/** What the pickers offer: the account's single emoji, then each set it uses. No group is empty. */
export function useCustomEmoji(): {name: string; emoji: CustomEmoji[]}[] {
  const {cache} = useSession()
  const {emoji, sets} = useEmojiList()
  const events = useEvents(sets)
  useEffect(() => cache.remember('lists', 'usedEmoji', sets), [cache, sets])
  return useMemo(
    () => [
      ...(emoji.length > 0 ? [{name: t`マイ絵文字`, emoji}] : []),
      ...events.flatMap(event => readEmojiSet(event) ?? []),
    ],
    [emoji, events],
  )
}
