import {t} from '@lingui/core/macro'
import {setStringAsync} from 'expo-clipboard'
import Copy from 'lucide-react-native/icons/copy'
import Flag from 'lucide-react-native/icons/flag'
import MessageCircleOff from 'lucide-react-native/icons/message-circle-off'
import Trash from 'lucide-react-native/icons/trash-2'
import VolumeX from 'lucide-react-native/icons/volume-x'

import {eventCode} from '#/nostr/codes'
import type {NostrEvent} from '#/nostr/event'
import type {Mute} from '#/nostr/mutes'
import {reportTemplate, type ReportType} from '#/nostr/report'
import {threadRootOf} from '#/nostr/thread'
import {setMuted} from '#/state/lists'
import {ask, attempt, showMenu, showToast} from '#/state/overlays'
import {publish} from '#/state/publish'
import type {Purpose} from '#/state/relays'
import type {Session} from '#/state/session'
import {requireAccount} from '#/state/signIn'

import {deleteOwn} from './deleteOwn'
import {familyName} from './familyName'

/** The event's code, with relays that are known to have it. */
export const shareCode = ({pool}: Session, event: NostrEvent): string =>
  eventCode(event, pool.store.seenOn(event.id))

export function showPostMenu(
  session: Session,
  event: NostrEvent,
  purpose: Purpose,
): void {
  const name = familyName(event)

  async function copy() {
    await setStringAsync(shareCode(session, event))
    showToast(t`IDをコピーしました`)
  }

  async function mute(entry: Mute) {
    await setMuted(session, entry, true)
    showToast({
      message: t`ミュートしました`,
      action: {
        label: t`元に戻す`,
        onPress: () => void attempt(() => setMuted(session, entry, false)),
      },
    })
  }

  async function report() {
    if (!requireAccount(session)) return
    const type = await ask<ReportType>({
      title: t`報告する理由`,
      body: t`報告はあなたの署名付きで公開され、相手を含む誰でも読めます。運営者に自動で届くものではありません。`,
      actions: [
        {id: 'spam', label: t`スパム`},
        {id: 'profanity', label: t`暴言・差別的な表現`},
        {id: 'nudity', label: t`性的な内容`},
        {id: 'illegal', label: t`違法な内容`},
        {id: 'impersonation', label: t`なりすまし`},
        {id: 'malware', label: t`マルウェア`},
        {id: 'other', label: t`その他`},
      ],
    })
    if (!type) return
    const sent = await publish(session, reportTemplate(event, type), {purpose})
    if (await sent.delivered) showToast(t`報告を公開しました`)
  }

  const muteThread = {
    label: t`スレッドをミュート`,
    icon: MessageCircleOff,
    onPress: () => mute({type: 'thread', value: threadRootOf(event)}),
  }
  const muteUser = {
    label: t`ユーザーをミュート`,
    icon: VolumeX,
    onPress: () => mute({type: 'user', value: event.pubkey}),
  }
  const isOwn = event.pubkey === session.pubkey
  showMenu(
    t`${name}のメニュー`,
    [{label: t`IDをコピー`, icon: Copy, onPress: copy}],
    isOwn ? [muteThread] : [muteThread, muteUser],
    [
      isOwn
        ? {
            label: t`${name}を削除`,
            icon: Trash,
            destructive: true,
            onPress: () => deleteOwn(session, event, {purpose}),
          }
        : {
            label: t`${name}を報告`,
            icon: Flag,
            destructive: true,
            onPress: report,
          },
    ],
  )
}
