// After `expo prebuild`: the generated projects ask only for what the app uses, and say why in Japanese.
import assert from 'node:assert/strict'
import {globSync, readFileSync} from 'node:fs'

const android = readFileSync('android/app/src/main/AndroidManifest.xml', 'utf8')
const permissions = [
  ...android.matchAll(
    /<uses-permission android:name="android\.permission\.(\w+)"([^>]*)>/g,
  ),
]
assert.deepEqual(
  permissions
    .flatMap(([, name, rest]) => (rest?.includes('"remove"') ? [] : name))
    .sort(),
  // Storage is for picking photos on Android 12 and older.
  [
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
  ],
)
assert.match(android, /android:allowBackup="false"/)

const ios = readFileSync(globSync('ios/*/Info.plist')[0] ?? '', 'utf8')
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

console.log('The native manifests ask only for the expected permissions.')
