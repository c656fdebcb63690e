import {t} from '@lingui/core/macro'
import SmilePlus from 'lucide-react-native/icons/smile-plus'
import Undo from 'lucide-react-native/icons/undo-2'

import type {NostrEvent} from '#/nostr/event'
import type {Reaction} from '#/nostr/reaction'
import {tapFeedback} from '#/platform/haptics'
import {type Mark, setMark} from '#/state/marks'
import {attempt, showMenu} from '#/state/overlays'
import type {Purpose} from '#/state/relays'
import type {Session} from '#/state/session'
import {requireAccount} from '#/state/signIn'

import {showEmojiPicker} from './EmojiPicker'
import {reactionLabel} from './ReactionGlyph'

/** What a tap on a like, repost or reaction control does. Readers are asked to sign in. */
export function markActions(
  session: Session,
  event: NostrEvent,
  purpose: Purpose,
) {
  function mark(which: Mark, on: boolean): void {
    if (!requireAccount(session)) return
    tapFeedback()
    void attempt(() => setMark(session, event, which, on, purpose))
  }

  const pick = () => showEmojiPicker(({reaction}) => mark(reaction, true))

  /** Opens the picker; for someone who has reacted, first a menu that can also undo. */
  function react(own: readonly Reaction[]): void {
    if (!requireAccount(session)) return
    if (own.length === 0) return pick()
    showMenu(
      t`リアクション`,
      [{label: t`別のリアクションを追加`, icon: SmilePlus, onPress: pick}],
      own.map(reaction => {
        const name = reactionLabel(reaction)
        return {
          label: t`${name} を取り消す`,
          icon: Undo,
          onPress: () => mark(reaction, false),
        }
      }),
    )
  }

  return {mark, react}
}
