import {fireEvent, screen} from '@testing-library/react-native'

import {cast} from '#sandbox/sample/cast'
import {renderApp} from '#test/renderApp'
import {startRelay} from '#test/world'

test('a search finds a post, whose hashtag opens the posts that carry it', async () => {
  const tags = [['t', 'ラーメン']]
  const posts = ['駅前の店 #ラーメン', '家で作る'].map(content =>
    cast.mio.sign({content, tags}),
  )
  await renderApp({relays: [await startRelay({}, posts)]}, 'Search')
  await fireEvent.changeText(await screen.findByTestId('search-input'), '駅前')
  const hashtag = await screen.findByText('#ラーメン')
  expect(screen.queryByText('家で作る')).toBeNull()
  await fireEvent.press(hashtag, {stopPropagation() {}})
  expect(await screen.findByText('家で作る')).toBeOnTheScreen()
})
