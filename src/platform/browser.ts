import {openBrowserAsync} from 'expo-web-browser'
import {Linking} from 'react-native'

/** Opens an http(s) page in the in-app browser, and anything else in the app that handles it. */
export async function openOutside(url: string): Promise<void> {
  await (/^https?:/i.test(url) ? openBrowserAsync(url) : Linking.openURL(url))
}
