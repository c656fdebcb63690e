import {t} from '@lingui/core/macro'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Plus from 'lucide-react-native/icons/plus'

import {FloatingButton} from '#/components/FloatingButton'
import {Screen} from '#/components/Screen'
import {TimelineList} from '#/components/TimelineList'
import {go} from '#/state/navigation'
import {useChannelList} from '#/state/queries/channels'
import {useSession} from '#/state/session'
import {requireAccount} from '#/state/signIn'

import {ChannelRow} from './ChannelRow'

export function ChannelsScreen() {
  const session = useSession()
  const {ids, timeline} = useChannelList()
  return (
    <Screen title={t`チャンネル`}>
      <TimelineList
        timeline={timeline}
        items={ids}
        keyOf={id => id}
        renderItem={id => <ChannelRow id={id} />}
        empty={{
          icon: MessagesSquare,
          message: t`まだチャンネルがありません`,
          hint: t`話題を決めて、最初のチャンネルを作ってみましょう。`,
        }}
      />
      <FloatingButton
        icon={Plus}
        label={t`チャンネルを作成`}
        onPress={() => requireAccount(session) && go('ChannelCreate')}
      />
    </Screen>
  )
}
