import {fireEvent, screen, within} from '@testing-library/react-native'

import {eventCode} from '#/nostr/codes'
import {cast} from '#sandbox/sample/cast'
import {renderApp} from '#test/renderApp'
import {startRelay} from '#test/world'

const BODY = `## 見出し

- [x] *済み*

\`\`\`
code
\`\`\`

![写真](http://127.0.0.1:9/a.png)

| 豆 | 値段 | 備考 |${' 産地の名前 |'.repeat(12)}
| --- | --: | --- |${' --- |'.repeat(12)}
| ケニア | 1,080円 |`

test('a screen reader hears each cell with its heading, inline and full screen', async () => {
  const article = cast.mio.sign({
    kind: 30023,
    content: BODY,
    tags: [
      ['d', 'a'],
      ['title', '豆の話'],
    ],
  })
  await renderApp({relays: [await startRelay({}, [article])]}, 'Article', {
    code: eventCode(article),
  })
  expect(await screen.findByTestId('article-title')).toHaveTextContent('豆の話')
  expect(await screen.findByLabelText('値段、1,080円')).toHaveStyle({
    textAlign: 'right',
  })
  expect(screen.getByLabelText('備考、空欄')).toBeOnTheScreen()
  expect(screen.getByLabelText('完了')).toBeOnTheScreen()

  await fireEvent.press(screen.getByRole('button', {name: '全画面で表示'}))
  const viewer = await screen.findByTestId('table-viewer')
  await fireEvent(viewer, 'layout', {
    nativeEvent: {layout: {width: 374, height: 700}},
  })
  expect(await within(viewer).findByLabelText('豆、ケニア')).toBeOnTheScreen()
})
