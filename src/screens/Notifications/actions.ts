import {t} from '@lingui/core/macro'

import {readAward} from '#/nostr/badge'
import {channelOf} from '#/nostr/channel'
import {referenceCode} from '#/nostr/codes'
import type {NostrEvent, Reference} from '#/nostr/event'
import {setMuted} from '#/state/lists'
import {go, openCode, openEvent} from '#/state/navigation'
import {confirm, showToast} from '#/state/overlays'
import type {Session} from '#/state/session'

/** An award leads to its badge, and a channel message to its room. */
export function openSubject(
  reference: Reference,
  event: NostrEvent | undefined,
): void {
  if (!event) return void openCode(referenceCode(reference))
  const [badge, channel] = [readAward(event)?.definition, channelOf(event)]
  if (badge) go('Badge', {code: referenceCode(badge)})
  else if (channel) go('Channel', {code: referenceCode(channel)})
  else openEvent(event)
}

export async function mutePost(session: Session, post: Reference) {
  const agreed = await confirm({
    title: t`この投稿の通知をミュートしますか？`,
    body: t`この投稿へのリアクションや返信を通知しなくなります。投稿はそのまま残りますが、ほかの人の返信はフィードやスレッドにも表示されなくなります。設定の「ミュート」から解除できます。`,
    label: t`ミュート`,
  })
  if (!agreed) return
  await setMuted(session, {type: 'thread', value: post}, true)
  showToast(t`ミュートしました`)
}
