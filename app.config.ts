import type {ExpoConfig} from 'expo/config'

const FONT = './node_modules/@expo-google-fonts/noto-sans-jp'
const regular = `${FONT}/400Regular/NotoSansJP_400Regular.ttf`
const bold = `${FONT}/700Bold/NotoSansJP_700Bold.ttf`

const config: ExpoConfig = {
  name: 'ことづて',
  slug: 'kotozute',
  version: '0.1.0',
  scheme: ['kotozute', 'nostr'],
  icon: './assets/icon.png',
  // Each screen sets its own orientation; only full-screen viewers turn.
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'app.kotozute.client',
    infoPlist: {CFBundleDevelopmentRegion: 'ja'},
  },
  android: {
    package: 'app.kotozute.client',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      backgroundColor: '#BB10FE',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.READ_MEDIA_IMAGES',
      'android.permission.ACCESS_WIFI_STATE',
    ],
  },
  web: {favicon: './assets/logo.png', lang: 'ja', output: 'single'},
  experiments: {reactCompiler: true},
  plugins: [
    [
      'expo-font',
      {
        ios: {fonts: [regular, bold]},
        android: {
          fonts: [
            {
              fontFamily: 'Noto Sans JP',
              fontDefinitions: [
                {path: regular, weight: 400},
                {path: bold, weight: 700},
              ],
            },
          ],
        },
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 96,
        backgroundColor: '#FFFFFF',
        dark: {backgroundColor: '#000000'},
      },
    ],
    [
      'expo-secure-store',
      {faceIDPermission: '秘密鍵を表示する前に、本人であることを確認します。'},
    ],
    [
      'expo-local-authentication',
      {faceIDPermission: '秘密鍵を表示する前に、本人であることを確認します。'},
    ],
    [
      'expo-image-picker',
      {
        photosPermission: '投稿やプロフィールに使う画像を選びます。',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    './plugins/withGradleSettings.js',
    './plugins/withLoopback.js',
  ],
}

export default config
