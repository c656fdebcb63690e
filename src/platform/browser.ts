import {openBrowserAsync} from 'expo-web-browser'
import {Linking} from 'react-native'

const withLowerCaseScheme = (url: string) =>
  url.replace(/^[a-z]+:/i, scheme => scheme.toLowerCase())

/** Opens an http(s) page in the in-app browser, and anything else in the app that handles it. */
export async function openOutside(url: string): Promise<void> {
  // Android finds no app for a scheme with a capital in it, as in `Https://`.
  const link = withLowerCaseScheme(url)
  await (/^https?:/.test(link) ? openBrowserAsync(link) : Linking.openURL(link))
}
