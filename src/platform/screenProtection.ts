import * as ScreenCapture from 'expo-screen-capture'
import {Platform} from 'react-native'

import {createSerialRunner} from '#/lib/serial'

const FULL_BLUR = 1

const inTurn = createSerialRunner()
let holders = 0

async function apply(): Promise<void> {
  const wanted = holders > 0
  // Android's one flag covers the app switcher too.
  if (Platform.OS === 'ios') {
    await (wanted
      ? ScreenCapture.enableAppSwitcherProtectionAsync(FULL_BLUR)
      : ScreenCapture.disableAppSwitcherProtectionAsync())
  }
  await (wanted
    ? ScreenCapture.preventScreenCaptureAsync()
    : ScreenCapture.allowScreenCaptureAsync())
}

/** Blocks screenshots, recording and the app switcher's preview until every holder has released it. */
export function protectScreen(): {ready: Promise<void>; release(): void} {
  holders++
  return {
    ready: inTurn(apply),
    release() {
      holders--
      // If this fails the screen merely stays protected.
      inTurn(apply).catch(() => {})
    },
  }
}
