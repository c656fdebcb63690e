import {
  act,
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native'
import {ImageManipulator} from 'expo-image-manipulator'
import * as Picker from 'expo-image-picker'
import {Linking, Platform} from 'react-native'

import {config} from '#/lib/config'
import {useOverlays} from '#/state/overlays'

import {ImageField} from '../ImageField'
import {useAttachments} from '../useAttachments'

jest.mock('expo-image-picker', () => ({
  requestMediaLibraryPermissionsAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(async () => ({
    assets: [{uri: 'file:///original.heic'}],
  })),
}))

jest.mock('expo-image-manipulator', () => {
  const release = () => {}
  const saveAsync = async ({format, compress}) => ({
    uri: `file:///encoded-${compress}.${format}`,
    width: 30,
    height: 40,
  })
  const manipulate = jest.fn(() => ({
    release,
    renderAsync: async () => ({release, saveAsync}),
  }))
  return {SaveFormat: {JPEG: 'jpeg'}, ImageManipulator: {manipulate}}
})

const URL = 'http://127.0.0.1:9/media/a.jpg'
const requests = []

beforeEach(() => {
  config.apiUrl = 'http://127.0.0.1:9'
  Picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({granted: true})
  globalThis.FormData =
    require('react-native/Libraries/Network/FormData').default
  globalThis.XMLHttpRequest = class {
    upload = {}
    open() {}
    abort = jest.fn()
    send(form) {
      requests.push(Object.assign(this, {form}))
    }
  }
})

async function nextRequest() {
  await waitFor(() => expect(requests).toHaveLength(1), {timeout: 20_000})
  return requests.pop()
}

const answer = (request, status) =>
  act(async () =>
    Object.assign(request, {
      status,
      responseText: JSON.stringify({url: URL}),
    }).onload(),
  )

test('a field uploads the re-encoded file, never the original, and takes its URL', async () => {
  const [onChange, onBusyChange] = [jest.fn(), jest.fn()]
  await render(
    <ImageField
      label="アイコン"
      onChange={onChange}
      onBusyChange={onBusyChange}
    />,
  )
  await fireEvent.press(screen.getByLabelText('アイコンを写真から選ぶ'))
  const request = await nextRequest()
  expect(ImageManipulator.manipulate).toHaveBeenCalledWith(
    'file:///original.heic',
    {
      maxWidth: 2048,
      maxHeight: 2048,
    },
  )
  expect(request.form.getParts()).toMatchObject([
    {fieldName: 'file', uri: 'file:///encoded-0.8.jpeg', type: 'image/jpeg'},
  ])
  await act(async () => request.upload.onprogress({loaded: 1, total: 4}))
  expect(screen.getByText('25%')).toBeOnTheScreen()
  await answer(request, 507)
  expect(await screen.findByText(/容量がいっぱい/)).toBeOnTheScreen()
  expect([onChange.mock.calls, onBusyChange.mock.calls]).toEqual([[], [[true]]])

  await fireEvent.press(screen.getByLabelText('再試行'))
  await answer(await nextRequest(), 200)
  expect(await screen.findByDisplayValue(URL)).toBeOnTheScreen()
  expect(onChange.mock.calls).toEqual([[URL]])
  expect(onBusyChange).toHaveBeenLastCalledWith(false)

  await fireEvent.press(screen.getByLabelText('アイコンを写真から選ぶ'))
  const second = await nextRequest()
  await fireEvent.press(screen.getByLabelText('1枚目の画像を外す'))
  expect(second.abort).toHaveBeenCalled()
  expect(onChange).toHaveBeenCalledTimes(1)
})

test('a restored draft cannot be sent until its unfinished image has arrived', async () => {
  const uploaded = {url: 'http://127.0.0.1:9/media/b.jpg', width: 1, height: 2}
  const {result} = await renderHook(() =>
    useAttachments([{uri: 'file:///a'}, {uri: 'file:///b', uploaded}]),
  )
  expect(result.current.collect).toThrow('送信が終わっていない画像')
  await act(async () => result.current.retry())
  await answer(await nextRequest(), 200)
  expect(result.current.collect().urls).toEqual([URL, uploaded.url])
})

if (Platform.OS === 'ios') {
  test('denied permission leads to the system settings', async () => {
    Picker.requestMediaLibraryPermissionsAsync.mockResolvedValue({
      granted: false,
    })
    const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue()
    const {result} = await renderHook(() => useAttachments())
    const picking = result.current.pick()
    const sheet = () => useOverlays.getState().sheet
    await waitFor(() => expect(sheet()?.actions[0].label).toBe('設定を開く'))
    sheet().choose(sheet().actions[0].id)
    await picking
    expect(openSettings).toHaveBeenCalled()
    expect(result.current.items).toEqual([])
  })
}
