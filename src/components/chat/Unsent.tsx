import {t} from '@lingui/core/macro'
import RotateCw from 'lucide-react-native/icons/rotate-cw'
import Trash from 'lucide-react-native/icons/trash-2'
import {ScrollView, View} from 'react-native'

import {newestFirst, type NostrEvent} from '#/nostr/event'
import {attempt, confirm} from '#/state/overlays'
import {type Pending, pendingTable, resend} from '#/state/publish'
import {useSeenOn} from '#/state/queries/events'
import {useSession} from '#/state/session'
import {space, themed} from '#/theme'

import {IconButton} from '../Button'
import {Text} from '../Text'

function UnsentRow({pending}: {pending: Pending}) {
  const styles = useStyles()
  const session = useSession()
  const {event, failure} = pending
  if (useSeenOn(event.id).length > 0) return null

  async function discard() {
    const title = t`未送信のメッセージを破棄しますか？`
    if (await confirm({title, label: t`破棄`, destructive: true}))
      await pendingTable.remove(event.pubkey, event.id)
  }
  return (
    <View testID="chat-unsent" style={styles.row}>
      <View style={styles.text}>
        <Text size={12} color={failure ? 'negative' : 'secondary'}>
          {failure ? t`未送信：${failure}` : t`リレーの応答を待っています`}
        </Text>
        <Text selectable leading="post">
          {event.content}
        </Text>
      </View>
      <IconButton
        icon={RotateCw}
        size={18}
        color="link"
        label={t`再送信`}
        onPress={() => attempt(() => resend(session, pending))}
      />
      <IconButton
        icon={Trash}
        size={18}
        label={t`破棄`}
        onPress={() => attempt(discard)}
      />
    </View>
  )
}

/** The room's messages that no relay has accepted, from the moment they leave the send box. */
export function Unsent({holds}: {holds(message: NostrEvent): boolean}) {
  const styles = useStyles()
  const rows = pendingTable
    .useAll(useSession().owner)
    .filter(({event}) => holds(event))
    .sort((a, b) => newestFirst(b.event, a.event))
  return (
    <ScrollView keyboardShouldPersistTaps="handled" style={styles.list}>
      {rows.map(row => (
        <UnsentRow key={row.event.id} pending={row} />
      ))}
    </ScrollView>
  )
}

const useStyles = themed(colors => ({
  list: {flexGrow: 0, maxHeight: '30%', backgroundColor: colors.raised},
  row: {flexDirection: 'row', paddingVertical: space.xs, paddingLeft: space.lg},
  text: {flex: 1},
}))
