import {t} from '@lingui/core/macro'

import {truncate} from '#/lib/text'
import {withoutScheme} from '#/lib/url'
import type {Verdict} from '#/relay/connection'
import {reasonPrefix} from '#/relay/frames'

function cause({status, reason}: Verdict): string {
  if (
    status === 'too-large' ||
    /too (large|big|long|many tags)|size/i.test(reason)
  ) {
    return t`データが大きすぎるため受け付けられませんでした`
  }
  if (/created_at|too (late|early|old|far)|future/i.test(reason)) {
    return t`日時が受け付けられませんでした。端末の時計を確かめてください`
  }
  switch (reasonPrefix(reason)) {
    case 'rate-limited':
      return t`送信が続いたため制限されています`
    case 'auth-required':
      return t`認証できませんでした`
    case 'pow':
      return t`計算による証明（PoW）を求められました`
    default: {
      const words = truncate(reason, 80)
      return t`受け付けられませんでした（${words}）`
    }
  }
}

/** Why no relay accepted an event, in a sentence. */
export function describeRefusal(verdicts: readonly Verdict[]): string {
  const refusal = verdicts.find(
    ({status, reason}) => status !== 'unanswered' || reason,
  )
  return refusal
    ? `${withoutScheme(refusal.relay)}: ${cause(refusal)}`
    : t`リレーから応答がありません`
}

/** A relay already holds a newer version, or a deletion, so sending again is pointless. */
export const isSuperseded = (verdicts: readonly Verdict[]): boolean =>
  verdicts.some(({reason}) =>
    ['replaced', 'deleted'].includes(reasonPrefix(reason)),
  )
