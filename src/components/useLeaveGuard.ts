import {useNavigation, usePreventRemove} from '@react-navigation/native'
import {useRef} from 'react'

import {confirmDiscard} from '#/state/discard'

/** Asks before unsaved changes are left behind. Returns a way back that does not ask, for after a save. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const navigation = useNavigation()
  const saved = useRef(false)
  usePreventRemove(unsaved, async ({data}) => {
    if (saved.current || (await confirmDiscard()))
      navigation.dispatch(data.action)
  })
  return () => {
    saved.current = true
    navigation.goBack()
  }
}
