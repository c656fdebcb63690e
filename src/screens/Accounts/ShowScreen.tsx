import {t} from '@lingui/core/macro'
import Copy from 'lucide-react-native/icons/copy'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'

import {Button} from '#/components/Button'
import {Callout} from '#/components/Callout'
import {useAction} from '#/components/useAction'
import type {ScreenProps} from '#/lib/routes'
import {personCode} from '#/nostr/codes'
import {go} from '#/state/navigation'
import {attempt} from '#/state/overlays'

import {useRevealed} from './MaskedField'
import {KeyGroups} from './parts'
import {
  confirmOwner,
  copyAccountSecret,
  copyNsec,
  readNsec,
} from './secretAccess'
import {SecretScreen} from './SecretScreen'

function Backup({pubkey}: {pubkey: string}) {
  const [nsec, setNsec] = useRevealed<string>()
  const reveal = useAction(async () => {
    if (await confirmOwner()) setNsec(await readNsec(pubkey))
  })
  const copy = () => (nsec ? copyNsec(nsec) : copyAccountSecret(pubkey))
  return (
    <>
      <Callout
        tone="warning"
        text={t`秘密鍵を知った人は、あなたとして投稿できます。秘密鍵はあとから変えられません。まわりに人がいないことを確かめてください。`}
      />
      {!!nsec && <KeyGroups nsec={nsec} />}
      {!!reveal.error && <Callout tone="error" text={reveal.error} />}
      <Button
        look={nsec ? 'plain' : 'accent'}
        icon={nsec ? EyeOff : Eye}
        label={nsec ? t`秘密鍵を隠す` : t`秘密鍵を表示`}
        busy={reveal.busy}
        onPress={() => (nsec ? setNsec(undefined) : reveal.run())}
      />
      <Button
        look="plain"
        icon={Copy}
        label={t`秘密鍵をコピー`}
        onPress={() => attempt(copy)}
      />
      <Button
        look="plain"
        icon={LockKeyhole}
        label={t`パスワード付きで書き出す`}
        onPress={() => go('KeyExport', {code: personCode(pubkey)})}
      />
    </>
  )
}

export function ShowScreen({route}: ScreenProps<'KeyShow'>) {
  return (
    <SecretScreen
      title={t`鍵のバックアップ`}
      code={route.params.code}
      body={Backup}
    />
  )
}
