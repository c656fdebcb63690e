import {t} from '@lingui/core/macro'

import type {LiveState} from '#/nostr/live'

export const stateLabel = (state: LiveState): string =>
  ({live: t`配信中`, planned: t`配信予定`, ended: t`終了`})[state]

export function roleLabel(role: string): string {
  switch (role) {
    case 'host':
      return t`ホスト`
    case 'speaker':
      return t`スピーカー`
    case 'moderator':
      return t`モデレーター`
    default:
      return t`参加者`
  }
}
