import {t} from '@lingui/core/macro'
import MessagesSquare from 'lucide-react-native/icons/messages-square'

import {Thumbnail} from '#/components/Avatar'
import {Chat} from '#/components/chat/Chat'
import {RoomAbout} from '#/components/chat/RoomAbout'
import {CodeScreen} from '#/components/CodeScreen'
import {PersonRow} from '#/components/PersonRow'
import {Screen} from '#/components/Screen'
import {Text} from '#/components/Text'
import type {ScreenProps} from '#/lib/routes'
import {
  type Channel,
  channelMessagesFilter,
  channelMessageTemplate,
  isMessageIn,
  readChannel,
} from '#/nostr/channel'
import type {NostrEvent} from '#/nostr/event'
import {useChannel, useHiddenMessages} from '#/state/queries/channels'
import {radius} from '#/theme'

import {FavouriteButton} from './FavouriteButton'

function Room({first, creation}: {first: Channel; creation: NostrEvent}) {
  const {id, name, about, picture, creator} = useChannel(creation) ?? first
  const isHidden = useHiddenMessages()
  return (
    <Screen title={name} actions={<FavouriteButton id={id} name={name} />}>
      <Chat
        room={creation}
        filter={channelMessagesFilter(id)}
        holds={message => isMessageIn(message, id) && !isHidden(message)}
        address={(relay, text) => channelMessageTemplate(id, relay, text)}>
        <RoomAbout
          about={about}
          heading={
            <>
              <Thumbnail
                url={picture}
                size={28}
                radius={radius.sm}
                fallback={MessagesSquare}
              />
              <Text color="secondary" numberOfLines={1} style={{flex: 1}}>
                {t`このチャンネルについて`}
              </Text>
            </>
          }>
          <PersonRow pubkey={creator}>
            <Text color="secondary">{t`作成者`}</Text>
          </PersonRow>
        </RoomAbout>
      </Chat>
    </Screen>
  )
}

export function ChannelScreen({route}: ScreenProps<'Channel'>) {
  return (
    <CodeScreen
      title={t`チャンネル`}
      code={route.params.code}
      read={event => event && readChannel(event)}>
      {(first, creation) => <Room first={first} creation={creation} />}
    </CodeScreen>
  )
}
