import {t} from '@lingui/core/macro'

import {config} from '#/lib/config'
import {UserError} from '#/lib/errors'
import {parseRelayUrl, type RelayUrlProblem} from '#/lib/relayUrl'
import type {Purpose, RelayConfig} from '#/state/relays'

const describe = (problem: RelayUrlProblem): string =>
  ({
    empty: t`リレーのURLを入力してください。`,
    scheme: t`リレーのURLは wss:// で始まります。`,
    insecure: t`ws:// は暗号化されないため使えません。wss:// にしてください。`,
    space: t`URLの途中に空白があります。1つずつ入力してください。`,
    host: t`ドメイン名が正しくありません。wss://relay.example.com の形で入力してください。`,
    malformed: t`URLに使えない文字があります。wss://relay.example.com の形で入力してください。`,
  })[problem]

/** The typed relay as a candidate that is switched on, and so comes into use at the next Apply. */
export function newCandidate(
  relays: readonly RelayConfig[],
  purpose: Purpose,
  typed: string,
): RelayConfig {
  const lenient = parseRelayUrl(typed, {allowInsecure: true})
  const isBuiltIn = 'url' in lenient && config.relays.includes(lenient.url)
  const parsed = isBuiltIn ? lenient : parseRelayUrl(typed)
  if ('problem' in parsed) throw new UserError(describe(parsed.problem))
  const {url} = parsed
  if (relays.some(relay => relay.purpose === purpose && relay.url === url))
    throw new UserError(t`このリレーは、すでに一覧にあります。`)
  return {
    url,
    purpose,
    state: 'candidate',
    enabled: true,
    read: true,
    write: purpose !== 'search',
  }
}

export type Switch = 'enabled' | 'read' | 'write'

/** A relay is on only while it is read or written, and choosing either says that it is wanted. */
export function flip(
  relay: RelayConfig,
  name: Switch,
  on: boolean,
): RelayConfig {
  const next = {...relay, [name]: on}
  const hasUse = next.read || next.write
  if (name !== 'enabled')
    return {...next, enabled: hasUse && (on || relay.enabled)}
  return on && !hasUse ? {...next, read: true, write: true} : next
}
