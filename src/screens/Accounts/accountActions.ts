import {t} from '@lingui/core/macro'
import Copy from 'lucide-react-native/icons/copy'
import Import from 'lucide-react-native/icons/import'
import KeyRound from 'lucide-react-native/icons/key-round'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Tag from 'lucide-react-native/icons/tag'
import Trash from 'lucide-react-native/icons/trash'

import type {Account} from '#/keys/keyStore'
import {personCode} from '#/nostr/codes'
import {countUnsent, removeAccount} from '#/state/accounts'
import {go} from '#/state/navigation'
import {
  ask,
  type MenuItem,
  type PromptAction,
  showMenu,
  showToast,
} from '#/state/overlays'

import {showLabelSheet} from './LabelSheet'
import {copyPublicKey} from './parts'
import {confirmOwner, copyAccountSecret} from './secretAccess'

const openBackup = (pubkey: string) => go('KeyShow', {code: personCode(pubkey)})

async function askToRemove({pubkey, hasSecret}: Account, name: string) {
  const {posts, drafts, lists} = await countUnsent(pubkey)
  const actions: PromptAction<'backup' | 'remove'>[] = [
    {id: 'remove', label: t`削除`, look: 'destructive'},
  ]
  if (hasSecret)
    actions.unshift({id: 'backup', label: t`先にバックアップ`, look: 'accent'})
  const choice = await ask({
    title: t`「${name}」をこの端末から削除しますか？`,
    body: [
      t`秘密鍵と、このアカウントの設定を端末から消します。バックアップがなければ鍵は失われ、このアカウントは二度と使えません。公開済みの投稿は残ります。`,
      posts > 0 && t`未送信の投稿${posts}件も消えます。`,
      drafts > 0 && t`この端末に保存した下書き${drafts}件も消えます。`,
      lists > 0 &&
        t`フォローやミュート、プロフィールなどの未送信の変更も消えます。`,
    ]
      .filter(Boolean)
      .join('\n'),
    actions,
  })
  if (choice === 'backup') openBackup(pubkey)
  if (choice !== 'remove') return
  if (!(await confirmOwner(t`鍵を削除するため、本人であることを確認します`)))
    return
  await removeAccount(pubkey)
  showToast(t`この端末から削除しました`)
}

export function secretActions({pubkey, hasSecret}: Account): MenuItem[] {
  if (!hasSecret) {
    const label = t`秘密鍵を再インポート`
    return [{label, icon: Import, onPress: () => go('KeyImport')}]
  }
  return [
    {
      label: t`秘密鍵をバックアップ`,
      icon: ShieldCheck,
      onPress: () => openBackup(pubkey),
    },
    {
      label: t`秘密鍵をコピー`,
      icon: KeyRound,
      onPress: () => copyAccountSecret(pubkey),
    },
  ]
}

export const removalAction = (account: Account, name: string): MenuItem => ({
  label: t`この端末から削除`,
  icon: Trash,
  destructive: true,
  onPress: () => askToRemove(account, name),
})

export const showAccountActions = (account: Account, name: string): void =>
  showMenu(
    name,
    [
      {
        label: t`ラベルを編集`,
        icon: Tag,
        onPress: () => showLabelSheet(account),
      },
      {
        label: t`公開鍵をコピー`,
        icon: Copy,
        onPress: () => copyPublicKey(account.pubkey),
      },
    ],
    secretActions(account),
    [removalAction(account, name)],
  )
