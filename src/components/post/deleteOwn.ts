import {t} from '@lingui/core/macro'

import type {NostrEvent} from '#/nostr/event'
import {confirm, showToast} from '#/state/overlays'
import {requestDeletion} from '#/state/publish'
import type {Purpose} from '#/state/relays'
import type {Session} from '#/state/session'

import {familyName} from './familyName'

/** Asks the user, then the relays. True once a relay has taken the request. */
export async function deleteOwn(
  session: Session,
  event: NostrEvent,
  {purpose, effect = ''}: {purpose?: Purpose; effect?: string},
): Promise<boolean> {
  const name = familyName(event)
  const agreed = await confirm({
    title: t`この${name}を削除しますか？`,
    body:
      effect +
      t`リレーに削除をリクエストします。応じないリレーや、すでに受け取った人の手元には残ることがあります。`,
    label: t`削除`,
    destructive: true,
  })
  if (!agreed) return false
  const taken = await (
    await requestDeletion(session, [event], purpose)
  ).delivered
  if (taken) showToast(t`削除をリクエストしました`)
  return taken
}
