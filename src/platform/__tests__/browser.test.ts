import {openBrowserAsync} from 'expo-web-browser'
import {Linking} from 'react-native'

import {openOutside} from '../browser'

jest.mock('expo-web-browser', () => ({openBrowserAsync: jest.fn()}))

test('a scheme goes to the system in lower case, and the rest as written', async () => {
  await openOutside('Https://kotozute.example/A')
  await openOutside('MAILTO:Mio@kotozute.example')
  expect(openBrowserAsync.mock.calls).toEqual([['https://kotozute.example/A']])
  expect(Linking.openURL.mock.calls).toEqual([['mailto:Mio@kotozute.example']])
})
