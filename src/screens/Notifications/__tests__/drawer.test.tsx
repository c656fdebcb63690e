import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native'
import {makeMutable} from 'react-native-reanimated'

import {nowSeconds} from '#/lib/time'
import {rootNavigation} from '#/state/navigation'
import {inboxOf} from '#/state/notifications/inbox'
import {useSessionStore} from '#/state/session'
import {cast} from '#sandbox/sample/cast'
import {renderApp} from '#test/renderApp'
import {startRelay} from '#test/world'

const {hinata, mio, ren} = cast

// No finger can drag here, so a test may move the drawer's progress by hand.
let mockProgress
jest.mock('@react-navigation/drawer', () => {
  const drawer = jest.requireActual('@react-navigation/drawer')
  return {
    ...drawer,
    useDrawerProgress: () => mockProgress ?? drawer.useDrawerProgress(),
  }
})
afterEach(() => (mockProgress = undefined))

test('the banner and the bell announce a reaction, and the drawer breaks it down and opens the post', async () => {
  const toHer = ['p', hinata.pubkey]
  const post = hinata.sign({content: '新作のプリン'})
  const relay = await startRelay({}, [
    post,
    mio.sign({kind: 0, content: '{"name":"みお"}'}),
    ren.sign({
      kind: 8,
      tags: [['a', `30009:${ren.pubkey}:star`], toHer],
      created_at: nowSeconds() - 60,
    }),
  ])
  await renderApp({relays: [relay], people: [hinata]})
  await screen.findByText('新作のプリン')
  await waitFor(() =>
    expect(
      relay.received.filter(([, , f]) => f?.['#p']?.[0] === hinata.pubkey)
        .length,
    ).toBeGreaterThan(2),
  )
  relay.seed([
    mio.sign({kind: 7, content: '🍮', tags: [['e', post.id], toHer]}),
  ])
  await screen.findByTestId('notification-banner')
  await fireEvent.press(await screen.findByLabelText('通知、未読1件'))

  const hidden = {includeHiddenElements: true}
  const group = await screen.findByTestId('notification-group', hidden)
  await waitFor(() =>
    expect(group).toHaveTextContent(
      /みおさんがリアクションしました新作のプリン/,
    ),
  )
  expect(screen.getByTestId('notification-item', hidden)).toHaveTextContent(
    /バッジが届きました/,
  )
  await fireEvent.press(within(group).getByLabelText('🍮 1件', hidden))
  await screen.findByLabelText('みお、🍮', hidden)
  await fireEvent.press(within(group).getByText('新作のプリン', hidden))
  await waitFor(() =>
    expect(rootNavigation.getCurrentRoute().name).toBe('Post'),
  )
  await waitFor(() =>
    expect(screen.queryByTestId('notifications', hidden)).toBeNull(),
  )
})

test('the drawer has its content while it is dragged in, and none after it is let go', async () => {
  mockProgress = makeMutable(0)
  await renderApp({relays: [await startRelay()], people: [hinata]})
  const panel = () =>
    screen.queryByTestId('notifications', {includeHiddenElements: true})
  expect(panel()).toBeNull()
  await act(async () => mockProgress.set(0.2))
  await waitFor(() => expect(panel()).not.toBeNull())
  await act(async () => mockProgress.set(0))
  await waitFor(() => expect(panel()).toBeNull())
})

test('a row on screen is read while reactions keep arriving', async () => {
  const post = hinata.sign({content: '新作のプリン'})
  const tags = [
    ['e', post.id],
    ['p', hinata.pubkey],
  ]
  const relay = await startRelay({}, [post])
  await renderApp({relays: [relay], people: [hinata]})
  let sent = 0
  const stream = setInterval(
    () => relay.seed([mio.sign({kind: 7, content: `e${sent++}`, tags})]),
    150,
  )
  try {
    await fireEvent.press(await screen.findByLabelText('通知、未読1件'))
    const inbox = inboxOf(useSessionStore.getState().session)
    await waitFor(() => expect(inbox.state.tinted).toBe(true))
  } finally {
    clearInterval(stream)
  }
})
