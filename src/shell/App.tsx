import {t} from '@lingui/core/macro'
import {QueryClientProvider} from '@tanstack/react-query'
import {hide, preventAutoHideAsync} from 'expo-splash-screen'
import {StatusBar} from 'expo-status-bar'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import {useEffect, useState} from 'react'
import {GestureHandlerRootView} from 'react-native-gesture-handler'
import {KeyboardProvider} from 'react-native-keyboard-controller'
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context'

import {EmptyState} from '#/components/States'
import {loadFonts} from '#/platform/fonts'
import {ConsentScreen} from '#/screens/Consent/ConsentScreen'
import {watchConnectivity} from '#/state/online'
import {useSession} from '#/state/session'
import {useSetting} from '#/state/settings'
import {startApp} from '#/state/start'
import {useColors, useScheme} from '#/theme'

import {Navigation} from './Navigation'
import {Overlays} from './overlays/Overlays'

void preventAutoHideAsync()
loadFonts()

function Started() {
  const {cache} = useSession()
  const consented = useSetting('consentAccepted')
  return (
    <QueryClientProvider client={cache.queries}>
      {consented ? <Navigation /> : <ConsentScreen />}
      <Overlays />
    </QueryClientProvider>
  )
}

export function App() {
  const backgroundColor = useColors().background
  const [stage, setStage] = useState<'starting' | 'started' | 'failed'>(
    'starting',
  )
  useEffect(watchConnectivity, [])
  useEffect(() => {
    if (stage !== 'starting') return hide()
    startApp().then(
      () => setStage('started'),
      () => setStage('failed'),
    )
  }, [stage])
  return (
    <GestureHandlerRootView
      style={{flex: 1, justifyContent: 'center', backgroundColor}}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />
          {stage === 'started' && <Started />}
          {stage === 'failed' && (
            <EmptyState
              icon={TriangleAlert}
              message={t`保存されたデータを開けません`}
              hint={t`データは消していません。端末の空き容量を確かめ、ブラウザではサイトデータの保存を許可してからお試しください。`}
              action={{label: t`再試行`, onPress: () => setStage('starting')}}
            />
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}
