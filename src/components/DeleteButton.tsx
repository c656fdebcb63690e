import {t} from '@lingui/core/macro'
import {useNavigation} from '@react-navigation/native'
import Trash from 'lucide-react-native/icons/trash-2'

import type {NostrEvent} from '#/nostr/event'
import {attempt} from '#/state/overlays'
import {useSession} from '#/state/session'

import {IconButton} from './Button'
import {deleteOwn} from './post/deleteOwn'
import {familyName} from './post/familyName'

type Props = {
  event: NostrEvent
  /** A sentence on what else goes, for the question. */
  effect: string
  /** Removes whatever pointed at the event. */
  onDeleted(): Promise<unknown>
}

/** For the header of an event's screen: its author deletes it, and the screen closes. */
export function DeleteButton({event, effect, onDeleted}: Props) {
  const session = useSession()
  const navigation = useNavigation()
  if (event.pubkey !== session.pubkey) return null
  const name = familyName(event)
  async function remove() {
    if (!(await deleteOwn(session, event, {effect}))) return
    if (navigation.isFocused()) navigation.goBack()
    await onDeleted()
  }
  return (
    <IconButton
      icon={Trash}
      label={t`${name}を削除`}
      onPress={() => attempt(remove)}
    />
  )
}
