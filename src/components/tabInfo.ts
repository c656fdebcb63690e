import {t} from '@lingui/core/macro'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import House from 'lucide-react-native/icons/house'
import MessageCircleMore from 'lucide-react-native/icons/message-circle-more'
import MessagesSquare from 'lucide-react-native/icons/messages-square'
import Newspaper from 'lucide-react-native/icons/newspaper'
import Sticker from 'lucide-react-native/icons/sticker'

import type {Tab} from '#/lib/routes'

import type {LucideIcon} from './Icon'

export const tabInfo = (tab: Tab): {label: string; icon: LucideIcon} =>
  ({
    Home: {label: t`ホーム`, icon: House},
    Journal: {label: t`ジャーナル`, icon: CalendarDays},
    Articles: {label: t`記事`, icon: Newspaper},
    Channels: {label: t`チャンネル`, icon: MessagesSquare},
    Status: {label: t`ステータス`, icon: MessageCircleMore},
    Emoji: {label: t`絵文字`, icon: Sticker},
  })[tab]
