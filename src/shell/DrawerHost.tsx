import {t} from '@lingui/core/macro'
import {
  createDrawerNavigator,
  useDrawerProgress,
  useDrawerStatus,
} from '@react-navigation/drawer'
import {type ComponentType, useEffect, useState} from 'react'
import {Platform, useWindowDimensions} from 'react-native'
import {useAnimatedReaction} from 'react-native-reanimated'
import {scheduleOnRN} from 'react-native-worklets'

import {ArrivalBanner} from '#/screens/Notifications/ArrivalBanner'
import {NotificationPanel} from '#/screens/Notifications/NotificationPanel'
import {useRunningInbox} from '#/state/notifications'
import {useSession} from '#/state/session'
import {HAIRLINE, useColors} from '#/theme'

import {MAIN} from './links'

const Drawer = createDrawerNavigator()

const WIDEST = 400
/** Enough of the screen stays in sight to tap on it. */
const SCRIM = 32
/** Within the gutter, so that scrolling a table sideways never opens the drawer. */
const SWIPE_EDGE = 14
const SLIDE_MS = 350

type ContentProps = {
  width: number
  onOpenChange(open: boolean): void
}

/** Empty while out of sight, so that a closed drawer costs nothing and takes no focus. */
function Content({width, onOpenChange}: ContentProps) {
  const open = useDrawerStatus() === 'open'
  // A drag shows in the progress alone: the navigator's gesture events reach no listener.
  const progress = useDrawerProgress()
  const [inSight, setInSight] = useState(false)
  useAnimatedReaction(
    () => progress.get() > 0,
    (now, before) => {
      if (now !== before) scheduleOnRN(setInSight, now)
    },
  )
  const wanted = open || inSight
  const [present, setPresent] = useState(false)
  if (wanted && !present) setPresent(true)
  useEffect(() => onOpenChange(open), [open, onOpenChange])
  useEffect(() => {
    if (wanted) return
    const timer = setTimeout(() => setPresent(false), SLIDE_MS)
    return () => clearTimeout(timer)
  }, [wanted])
  return present ? <NotificationPanel open={open} width={width} /> : null
}

/** Its own component, so that a change of mutes or follows does not render the navigator again. */
function RunningInbox() {
  useRunningInbox()
  return null
}

/** The notification drawer, on the right of the whole app. */
export function DrawerHost({main}: {main: ComponentType}) {
  const colors = useColors()
  const {pubkey} = useSession()
  const width = Math.min(useWindowDimensions().width - SCRIM, WIDEST)
  const [open, setOpen] = useState(false)
  return (
    <>
      <RunningInbox />
      <Drawer.Navigator
        drawerContent={() => <Content width={width} onOpenChange={setOpen} />}
        screenOptions={{
          headerShown: false,
          drawerPosition: 'right',
          drawerType: 'front',
          drawerStyle: {
            width,
            borderTopLeftRadius: 0,
            borderBottomLeftRadius: 0,
            borderLeftWidth: open ? HAIRLINE : 0,
            borderColor: colors.divider,
          },
          overlayColor: colors.scrim,
          overlayAccessibilityLabel: t`通知を閉じる`,
          // On Android that edge is the system's Back gesture, so a swipe only closes.
          swipeEnabled: open || (Platform.OS === 'ios' && !!pubkey),
          swipeEdgeWidth: SWIPE_EDGE,
        }}>
        <Drawer.Screen name={MAIN} component={main} />
      </Drawer.Navigator>
      {!!pubkey && !open && <ArrivalBanner />}
    </>
  )
}
