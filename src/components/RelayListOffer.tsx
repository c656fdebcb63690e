import {t} from '@lingui/core/macro'

import {withoutScheme} from '#/lib/url'
import {
  adoptRelays,
  closeRelayOffer,
  useOfferedRelays,
} from '#/state/lists/relayChoice'
import {attempt, showToast} from '#/state/overlays'
import {useSession} from '#/state/session'
import {space} from '#/theme'

import {Button} from './Button'
import {Callout} from './Callout'

const NAMED = 3

/** Offers an imported account the relays that it used elsewhere. Nothing when there are none to add. */
export function RelayListOffer() {
  const session = useSession()
  const relays = useOfferedRelays()
  if (relays.length === 0) return null
  const count = relays.length
  const hosts = relays
    .slice(0, NAMED)
    .map(({url}) => withoutScheme(url))
    .join('、')
  const names = count > NAMED ? t`${hosts}など` : hosts
  const adopt = async () => {
    await adoptRelays(session, relays)
    showToast(t`フィードのリレーに${count}件を追加しました`)
  }
  return (
    <Callout
      testID="relay-offer"
      style={{margin: space.md}}
      text={t`このアカウントが使っていたリレーが${count}件あります（${names}）。今のリレーに加えますか？`}>
      <Button size="small" label={t`追加する`} onPress={() => attempt(adopt)} />
      <Button
        size="small"
        look="ghost"
        label={t`使わない`}
        onPress={() => attempt(() => closeRelayOffer(session))}
      />
    </Callout>
  )
}
