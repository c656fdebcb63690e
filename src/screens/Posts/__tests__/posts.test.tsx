import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native'
import {RefreshControl} from 'react-native'

import {eventCode} from '#/nostr/codes'
import {noteTemplate} from '#/nostr/note'
import {repostTemplate} from '#/nostr/repost'
import {go} from '#/state/navigation'
import {useSessionStore} from '#/state/session'
import {getSettings} from '#/state/settings'
import {cast} from '#sandbox/sample/cast'
import {renderApp} from '#test/renderApp'
import {startRelay} from '#test/world'

const {hinata, mio, ren} = cast

const open = (...route) => act(async () => go(...route))

const mockRenders = []
jest.mock('#/state/queries/responses', () => {
  const actual = jest.requireActual('#/state/queries/responses')
  return {
    ...actual,
    useCounts: (event, purpose) => {
      mockRenders.push(event.content)
      return actual.useCounts(event, purpose)
    },
  }
})

const mockProfileReaders = []
jest.mock('#/state/queries/profile', () => {
  const actual = jest.requireActual('#/state/queries/profile')
  return {
    useProfile: pubkey => {
      mockProfileReaders.push(pubkey)
      return actual.useProfile(pubkey)
    },
  }
})

const press = async element => fireEvent.press(await element)

/** Lets the renders that belong to opening the feed pass. */
async function startCounting() {
  do {
    mockRenders.length = mockProfileReaders.length = 0
    await act(() => new Promise(resolve => setTimeout(resolve, 1000)))
  } while (mockRenders.length + mockProfileReaders.length > 0)
}

test('a like renders only its own row again', async () => {
  const notes = ['一', '二', '三'].map((content, i) =>
    mio.sign({content, created_at: 1_700_000_000 - i}),
  )
  await renderApp({relays: [await startRelay({}, notes)], people: [hinata]})
  await waitFor(() => expect(screen.getAllByTestId('post')).toHaveLength(3))
  await startCounting()
  const like = () => screen.getAllByTestId('post-like')[1]
  await press(like())
  await screen.findByLabelText('いいねを取り消す 1件')
  await waitFor(() => expect(like()).not.toBeBusy())
  expect(new Set(mockRenders)).toEqual(new Set(['二']))
})

test('an arriving profile renders only its author’s rows again', async () => {
  const notes = [mio, ren, mio].map((who, i) =>
    who.sign({content: `話${i}`, created_at: 1_700_000_000 - i}),
  )
  const relay = await startRelay({}, [
    ...notes,
    mio.sign({kind: 0, content: '{"name":"みお"}'}),
  ])
  await renderApp({relays: [relay]})
  await waitFor(() => expect(screen.getAllByText('みお')).toHaveLength(2))
  await startCounting()
  const {store} = useSessionStore.getState().session.pool
  await act(async () =>
    store.add(ren.sign({kind: 0, content: '{"name":"れん"}'})),
  )
  await screen.findByText('れん')
  expect(new Set(mockProfileReaders)).toEqual(new Set([ren.pubkey]))
  expect(mockRenders.filter(text => text !== '話1')).toEqual([])
})

test('several reposts of one post are one row', async () => {
  const post = mio.sign({content: '人気の投稿'})
  const reposts = [ren, hinata].map(who => who.sign(repostTemplate(post)))
  await renderApp({relays: [await startRelay({}, reposts)]})
  await screen.findByLabelText(/リポスト.*2件/)
  expect(screen.getAllByTestId('repost-credit')).toHaveLength(1)
})

test('a thread opens its picture, takes an emoji and is replied to', async () => {
  const root = ren.sign({content: '根の投稿'})
  const post = mio.sign(
    noteTemplate('写真です https://a.example/p.png', {parent: root}),
  )
  const relay = await startRelay({}, [root, post])
  await renderApp({relays: [relay], people: [hinata]}, 'Post', {
    code: eventCode(post),
  })
  const detail = within(await screen.findByTestId('post-detail'))
  await screen.findByText('根の投稿')

  await press(detail.getByTestId('post-picture'))
  await press(
    within(await screen.findByTestId('lightbox')).getByLabelText('閉じる'),
  )
  await press(detail.getByTestId('post-react'))
  await press(
    within(await screen.findByTestId('emoji-picker'))
      .findAllByLabelText('👍')
      .then(([first]) => first),
  )
  await waitFor(() => expect(screen.queryByTestId('emoji-picker')).toBeNull())

  await press(detail.getByTestId('post-reply'))
  const input = await screen.findByTestId('compose-text')
  await fireEvent.changeText(input, 'いい写真')
  // Either would let the app rewrite what an IME is composing.
  expect(input.props).toMatchObject({defaultValue: ''})
  expect([input.props.value, input.props.maxLength]).toEqual([
    undefined,
    undefined,
  ])
  await press(screen.getByTestId('compose-send'))
  await waitFor(() => expect(screen.queryByTestId('compose-text')).toBeNull())
  expect(await screen.findByText('いい写真')).toBeOnTheScreen()
  await waitFor(() =>
    expect(relay.events.map(event => event.content)).toContain('いい写真'),
  )
})

test('a pull to refresh brings the new counts', async () => {
  const post = mio.sign({content: '引っぱって更新'})
  const like = who => who.sign({kind: 7, content: '+', tags: [['e', post.id]]})
  const relay = await startRelay({}, [post, like(ren)])
  await renderApp({relays: [relay]})
  await screen.findByLabelText('いいねする 1件')
  relay.seed([like(hinata)])
  await act(() => RefreshControl.latestRef.props.onRefresh())
  expect(await screen.findByLabelText('いいねする 2件')).toBeOnTheScreen()
})

test('a search finds a post, whose hashtag opens the posts that carry it', async () => {
  const tags = [['t', 'ラーメン']]
  const posts = ['駅前の店 #ラーメン', '家で作る'].map(content =>
    mio.sign({content, tags}),
  )
  await renderApp({relays: [await startRelay({}, posts)]}, 'Search')
  await fireEvent.changeText(await screen.findByTestId('search-input'), '駅前')
  const hashtag = await screen.findByText('#\u2060ラーメン')
  expect(screen.queryByText('家で作る')).toBeNull()
  await fireEvent.press(hashtag, {stopPropagation() {}})
  expect(await screen.findByText('家で作る')).toBeOnTheScreen()
})

test('the footer is reordered by accessibility action, and every other settings screen renders', async () => {
  await renderApp({relays: [await startRelay()]}, 'Settings')
  await fireEvent.press(await screen.findByText('フッター'))
  await fireEvent(
    await screen.findByLabelText('ホームを移動'),
    'accessibilityAction',
    {nativeEvent: {actionName: 'down'}},
  )
  await waitFor(() => expect(getSettings().footerItems[1].id).toBe('Home'))

  await open('Mutes')
  await fireEvent.changeText(
    await screen.findByLabelText('NGワードを追加'),
    'ＳＰＡＭ',
  )
  await fireEvent.press(screen.getByText('追加'))
  expect(await screen.findByTestId('mute-row')).toHaveTextContent(/spam/)
  for (const [name, text] of [
    ['Terms', '秘密鍵は再発行できません'],
    ['Licences', 'kotozute'],
    ['Relays', '使用中'],
  ]) {
    await open(name)
    expect(await screen.findByText(text)).toBeOnTheScreen()
  }
})

test('a profile is followed, listed, and the own one edited', async () => {
  const relay = await startRelay({}, [
    hinata.sign({kind: 0, content: '{"name":"hinata"}', created_at: 1}),
    hinata.sign({kind: 3, created_at: 1}),
  ])
  await renderApp({relays: [relay], people: [hinata]}, 'Profile', {
    code: mio.npub,
  })
  await fireEvent.press(await screen.findByTestId('follow-toggle'))
  await open('Following', {code: hinata.npub})
  expect(await screen.findByTestId('following-row')).toBeOnTheScreen()
  await open('ProfileEdit')
  await fireEvent.changeText(await screen.findByLabelText('表示名'), 'ひなた')
  await fireEvent.press(screen.getByText('保存'))
  expect(
    await screen.findByText('プロフィールを保存しました'),
  ).toBeOnTheScreen()
  expect(relay.published.map(event => event.kind).sort()).toEqual([0, 3])
})
