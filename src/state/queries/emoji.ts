import {t} from '@lingui/core/macro'
import {useEffect, useMemo} from 'react'

import type {CustomEmoji} from '#/nostr/customEmoji'
import {emojiListAddress, readEmojiList, readEmojiSet} from '#/nostr/emojiSet'

import {useSession} from '../session'
import {useEvent} from './events'
import {useEvents} from './eventSet'

/** The account's single emoji and the addresses of the sets it uses. */
export function useEmojiList() {
  const {pubkey} = useSession()
  const {event} = useEvent(pubkey && emojiListAddress(pubkey))
  return useMemo(() => readEmojiList(event), [event])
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
