import {skipToken, useQuery} from '@tanstack/react-query'

import {fetchIdentifierOwner} from '#/api/lookups'
import {config} from '#/lib/config'
import type {Identifier} from '#/nostr/identifier'

import {useOnline} from '../online'
import {assertNoSecret} from '../secretGuard'

const FRESH_MS = 10 * 60_000

/** True only while the domain's latest answer names this very pubkey. */
export function useIsVerified(
  pubkey: string,
  identifier: Identifier | undefined,
): boolean {
  const online = useOnline()
  const {data, isSuccess} = useQuery({
    queryKey: ['identifier', identifier?.label],
    queryFn: identifier
      ? async () => {
          await assertNoSecret(identifier.label)
          return fetchIdentifierOwner(identifier.name, identifier.domain)
        }
      : skipToken,
    enabled: online && !!identifier && !!config.apiUrl,
    staleTime: FRESH_MS,
  })
  return isSuccess && data === pubkey
}
