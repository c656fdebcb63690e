import {t} from '@lingui/core/macro'
import {useNavigation, usePreventRemove} from '@react-navigation/native'
import {useRef} from 'react'

import {confirm} from '#/state/overlays'

/** Asks before unsaved changes are left behind. Returns a way back that does not ask, for after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation()
  const saved = useRef(false)
  usePreventRemove(unsaved, async ({data}) => {
    const question = {
      title: t`変更を破棄しますか？`,
      body: t`入力した内容は保存されません。`,
      label: t`破棄`,
      destructive: true,
    }
    if (saved.current || (await confirm(question)))
      navigation.dispatch(data.action)
  })
  return () => {
    saved.current = true
    navigation.goBack()
  }
}
