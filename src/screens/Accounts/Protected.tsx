import {t} from '@lingui/core/macro'
import {useIsFocused} from '@react-navigation/native'
import {type ReactNode, useEffect, useState} from 'react'

import {Callout} from '#/components/Callout'
import {ScrollBody} from '#/components/Screen'
import {protectScreen} from '#/platform/screenProtection'

type Props = {
  /** A new step starts at the top, without a gap in the protection. */
  step?: string
  children: ReactNode
}

function WhileProtected({step, children}: Props) {
  const [outcome, setOutcome] = useState<'protected' | 'exposed'>()
  useEffect(() => {
    const {ready, release} = protectScreen()
    ready.then(
      () => setOutcome('protected'),
      () => setOutcome('exposed'),
    )
    return release
  }, [])
  return (
    <ScrollBody key={step} padded>
      {outcome === 'exposed' && (
        <Callout
          tone="warning"
          text={t`スクリーンショットと画面録画を止められませんでした。録画や画面共有をしていないか確かめてください。`}
        />
      )}
      {outcome && children}
    </ScrollBody>
  )
}

/**
 * The body of a screen that may show a secret. It is drawn only once capture
 * is blocked, and is unmounted, with all it holds, when another screen covers it.
 */
export function Protected(props: Props) {
  return useIsFocused() && <WhileProtected {...props} />
}
