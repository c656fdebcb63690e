import type {Screens} from '#/lib/routes'

import {ChannelScreen} from './ChannelScreen'
import {ChannelsScreen} from './ChannelsScreen'
import {CreateScreen} from './CreateScreen'

export const channelScreens = {
  Channels: {component: ChannelsScreen},
  ChannelCreate: {component: CreateScreen, fullScreen: true},
  Channel: {component: ChannelScreen, fullScreen: true},
} satisfies Screens
