import {fireEvent, screen, waitFor, within} from '@testing-library/react-native'

import {nowSeconds} from '#/lib/time'
import {rootNavigation} from '#/state/navigation'
import {cast} from '#sandbox/sample/cast'
import {renderApp} from '#test/renderApp'
import {startRelay} from '#test/world'

const {hinata, mio, ren} = cast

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
