// After `expo prebuild`: the generated projects ask only for what the app uses, say why in Japanese,
// and carry the settings that the app's code counts on.
import assert from 'node:assert/strict'
import {globSync, readFileSync} from 'node:fs'

import {unique} from '#/lib/collections'
import {FONTS} from '#/platform/fonts'

const read = (pattern: string) =>
  globSync(pattern)
    .map(file => readFileSync(file, 'utf8'))
    .join('\n')

const MAIN = 'android/app/src/main'
const android = read(`${MAIN}/AndroidManifest.xml`)
// Gradle merges every library's manifest into the app's.
const libraries = read(
  'node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml',
)
const requests = [
  ...(android + libraries).matchAll(
    /<uses-permission\s+android:name="(?:android\.permission\.)?([^"]+)"([^>]*)>/g,
  ),
]
const removed = requests.flatMap(([, name, rest]) =>
  rest?.includes('"remove"') ? name : [],
)
assert.deepEqual(
  unique(requests.map(([, name]) => name))
    .filter(name => !removed.includes(name))
    .sort(),
  [
    'ACCESS_NETWORK_STATE',
    // Unused, but expo-screen-capture registers for it as soon as it loads.
    'DETECT_SCREEN_CAPTURE',
    'INTERNET',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ],
)
assert.match(android, /android:allowBackup="false"/)

assert.match(android, /networkSecurityConfig="@xml\/network_security_config"/)
const cleartext = read(`${MAIN}/res/xml/network_security_config.xml`)
assert.doesNotMatch(cleartext, /base-config/)
assert.deepEqual(cleartext.match(/[^>]+(?=<\/domain>)/g), [
  'localhost',
  '127.0.0.1',
  '::1',
])

const gradle = read('android/gradle.properties')
assert.match(gradle, /^AsyncStorage_db_size_in_MB=64$/m)
assert.match(gradle, /^expo\.webp\.animated=true$/m)

// Gradle would otherwise take the prebuilt library, which lacks the patch that paints a clear picture white.
assert.deepEqual(
  JSON.parse(read('package.json')).expo.autolinking.android.buildFromSource,
  globSync('patches/expo-*').map(file => /expo-[^+]+/.exec(file)?.[0]),
)

const ios = read('ios/*/Info.plist')
const purposes = [
  ...ios.matchAll(
    /<key>NS(\w+)UsageDescription<\/key>\s*<string>(.*)<\/string>/g,
  ),
]
assert.deepEqual(purposes.map(([, name]) => name).sort(), [
  'FaceID',
  'PhotoLibrary',
])
for (const [, , purpose = ''] of purposes) assert.match(purpose, /ます。$/)
// Without this a screen's `statusBarStyle` is an error.
assert.match(ios, /UIViewControllerBasedStatusBarAppearance<\/key>\s*<true\/>/)

// A font that is not found falls back to the system's without a word.
for (const {fontFamily, fontWeight} of Object.values(FONTS)) {
  assert.match(
    read(`${MAIN}/java/**/MainApplication.kt`),
    new RegExp(`addCustomFont\\(this, "${fontFamily}"`),
  )
  assert.match(
    read(`${MAIN}/res/font/*.xml`),
    new RegExp(`fontWeight="${fontWeight}"`),
  )
  assert.match(ios, new RegExp(`NotoSansJP_${fontWeight}\\w+\\.ttf`))
}

console.log('The native projects have the expected permissions and settings.')
