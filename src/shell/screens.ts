import type {Screens} from '#/lib/routes'
import {accountScreens} from '#/screens/Accounts'
import {readerScreens} from '#/screens/Article'
import {articleScreens} from '#/screens/Articles'
import {badgeScreens} from '#/screens/Badges'
import {channelScreens} from '#/screens/Channels'
import {emojiScreens} from '#/screens/Emoji'
import {journalScreens} from '#/screens/Journal'
import {liveScreens} from '#/screens/Live'
import {postScreens} from '#/screens/Posts'
import {profileScreens} from '#/screens/Profile'
import {searchScreens} from '#/screens/Search'
import {settingsScreens} from '#/screens/Settings'
import {statusScreens} from '#/screens/Status'

export const screens: Required<Screens> = {
  ...accountScreens,
  ...articleScreens,
  ...badgeScreens,
  ...channelScreens,
  ...emojiScreens,
  ...journalScreens,
  ...liveScreens,
  ...postScreens,
  ...profileScreens,
  ...readerScreens,
  ...searchScreens,
  ...settingsScreens,
  ...statusScreens,
}
