import {t} from '@lingui/core/macro'
import RadioTower from 'lucide-react-native/icons/radio-tower'

import {unique} from '#/lib/collections'
import {UserError} from '#/lib/errors'
import {parseRelayUrl} from '#/lib/relayUrl'
import {withoutScheme} from '#/lib/url'
import type {EventPointer} from '#/nostr/codes'
import type {Reference} from '#/nostr/event'
import {findEvents} from '#/nostr/lookups'
import {CONTENT_PURPOSES, useReadRelays} from '#/state/relays'
import {useSession} from '#/state/session'

import {Button} from '../Button'
import {Text} from '../Text'
import {useAction} from '../useAction'

const MOST_HINTS = 2

function HintButton({relay, reference}: {relay: string; reference: Reference}) {
  const {pool} = useSession()
  const host = withoutScheme(relay)
  const search = useAction(async () => {
    const outcome = await pool.ask(relay, findEvents([reference]))
    if (pool.store.peek(reference)) return
    throw new UserError(
      outcome === 'complete'
        ? t`このリレーにもありませんでした。`
        : t`このリレーから応答がありません。`,
    )
  })
  return (
    <>
      <Button
        testID="try-hint"
        look="plain"
        size="small"
        icon={RadioTower}
        label={t`${host} に接続して探す`}
        busy={search.busy}
        onPress={search.run}
      />
      {!!search.error && (
        <Text role="alert" color="secondary">
          {search.error}
        </Text>
      )}
    </>
  )
}

/** Offers the relays that a code suggests. They are strangers' choices, so only a tap dials one. */
export function HintButtons({pointer}: {pointer: EventPointer}) {
  const asked = useReadRelays(useSession().owner, CONTENT_PURPOSES)
  const relays = pointer.hints.flatMap(hint => {
    const parsed = parseRelayUrl(hint)
    return 'url' in parsed && !asked.includes(parsed.url) ? [parsed.url] : []
  })
  return unique(relays)
    .slice(0, MOST_HINTS)
    .map(relay => (
      <HintButton
        key={relay + pointer.reference}
        relay={relay}
        reference={pointer.reference}
      />
    ))
}
