import {fireEvent, screen, waitFor, within} from '@testing-library/react-native'
import {StyleSheet} from 'react-native'
import STYLE_NAMES from 'react-native/Libraries/Components/View/ReactNativeStyleAttributes'

import {paths} from '#/lib/routes'
import {eventCode} from '#/nostr/codes'
import {useOverlays} from '#/state/overlays'
import {seedSample} from '#sandbox/sample'
import {cast} from '#sandbox/sample/cast'
import {currentRoute, goBack, isType, open, press} from '#test/phone'
import {renderApp} from '#test/renderApp'
import {startRelay} from '#test/world'

import {screens} from '../screens'

// Fractions that no other measure has, so that they can be found again in a sum.
jest.mock('react-native-safe-area-context', () => {
  const mock = require('react-native-safe-area-context/jest/mock').default
  const insets = {top: 47.125, bottom: 34.375, left: 0, right: 0}
  return {...mock, initialWindowMetrics: {...mock.initialWindowMetrics, insets}}
})
const [STATUS_BAR, HOME_BAR] = [0.125, 0.375]

const {hinata, mio} = cast
const events = seedSample({origin: 'http://127.0.0.1:9', relays: []})
const codeOf = (kind, text) => ({
  code: eventCode(
    events.find(e => e.kind === kind && JSON.stringify(e).includes(text)),
  ),
})
const own = {code: hinata.npub}
const article = codeOf(30023, '喫茶店の豆')
const badge = codeOf(30009, '喫茶ひなたの常連さん')
const emojiSet = codeOf(30030, '喫茶ひなたの常連')

/** For each route, a text that shows once its content has come, and its parameters. */
const CASES = {
  Accounts: ['ひなた'],
  Article: ['たっぷり', article],
  ArticleEditor: ['まとめ記事にする', article],
  Articles: ['喫茶店の豆'],
  ArticleTable: ['イルガチェフェ', {...article, number: '2'}],
  Badge: ['そうた', badge],
  BadgeAward: ['みお', badge],
  BadgeEditor: ['説明', badge],
  Badges: ['喫茶ひなたの常連さん'],
  Channel: ['三杯目のカフェオレ', codeOf(40, '今日の一杯')],
  ChannelCreate: ['チャンネル名'],
  Channels: ['積ん読くずし部'],
  Compose: ['お餅は丸ですか', {replyTo: codeOf(1, 'お餅は丸ですか').code}],
  Emoji: ['ゆずのどうぶつ'],
  EmojiAdd: ['ショートコード'],
  EmojiSet: [':okawari:', emojiSet],
  EmojiSetEditor: ['セットの名前', emojiSet],
  Following: ['小春', own],
  FooterItems: ['ジャーナル'],
  Hashtag: ['駅前の店', {tag: 'ラーメン'}],
  Home: ['雲がぜんぶ足もとに'],
  Journal: ['メンバーを選ぶ'],
  JournalMembers: ['みお'],
  KeyCreate: ['2つの鍵を作ります'],
  KeyExport: ['パスワード', own],
  KeyImport: ['秘密鍵'],
  KeyShow: ['秘密鍵を表示', own],
  Licences: ['kotozute'],
  Live: ['夜ふかしラジオ'],
  LiveEvent: ['毛布も二枚', codeOf(30311, '夜ふかしラジオ')],
  Mutes: ['NGワードを追加'],
  Post: ['丸餅に白味噌', codeOf(1, 'お餅は丸ですか')],
  Profile: ['猫二匹と暮らす', {code: mio.npub}],
  ProfileEdit: ['表示名'],
  Relays: ['127.0.0.1'],
  Search: ['ユーザー'],
  Settings: ['文字'],
  Status: ['りんごのタルト'],
  StatusEdit: ['いまの様子'],
  Terms: ['秘密鍵は再発行できません'],
}

/** Their one field is fixed at the top, where no keyboard reaches. */
const FIELD_AT_TOP = [
  'Articles',
  'BadgeAward',
  'JournalMembers',
  'Mutes',
  'Search',
]

/** They are left without a question: the text is a search, a secret, or saved already. */
const NOTHING_TO_LOSE = [
  'ArticleEditor',
  'Articles',
  'BadgeAward',
  'JournalMembers',
  'KeyExport',
  'KeyImport',
  'Search',
]

const styleOf = view => StyleSheet.flatten(view.props.style) ?? {}

/** A phone ignores these, and needs no such thing. */
const HARMLESS = ['fieldSizing']
const WEB_VALUE = /\d(px|r?em|vh|vw)$|calc\(|^(fixed|sticky|block|grid|inline)/

const webOnlyStyles = views =>
  views
    .flatMap(view => Object.entries(styleOf(view)))
    .filter(([name]) => !HARMLESS.includes(name))
    .filter(([name, value]) => !(name in STYLE_NAMES) || WEB_VALUE.test(value))

const hasPadding = (views, side, fraction) =>
  views.some(view =>
    [styleOf(view), StyleSheet.flatten(view.props.contentContainerStyle)].some(
      style => style?.[side] % 1 === fraction,
    ),
  )

/** The stand-ins for keyboard-controller's two containers keep these props. */
const avoidsKeyboard = view =>
  !!view &&
  ('bottomOffset' in view.props ||
    view.props.behavior === 'padding' ||
    avoidsKeyboard(view.parent))

const frontScreen = () => screen.container.queryAll(isType('RNSScreen')).at(-1)

async function visit(name, [text, params]) {
  await open(name, params)
  expect(currentRoute()).toBe(name)
  // The table draws nothing until it knows its room, which no layout engine tells it here.
  if (name === 'ArticleTable') {
    await fireEvent(await screen.findByTestId('table-viewer'), 'layout', {
      nativeEvent: {layout: {width: 374, height: 700}},
    })
  }
  await within(frontScreen()).findAllByText(text, {exact: false})

  const views = frontScreen().queryAll(() => true)
  const fields = views.filter(isType('TextInput'))
  expect({
    webOnlyStyles: webOnlyStyles(views),
    clearsStatusBar: hasPadding(views, 'paddingTop', STATUS_BAR),
    clearsHomeBar: hasPadding(
      screens[name].fullScreen ? views : screen.container.queryAll(() => true),
      'paddingBottom',
      HOME_BAR,
    ),
    avoidsKeyboard: FIELD_AT_TOP.includes(name) || fields.every(avoidsKeyboard),
  }).toEqual({
    webOnlyStyles: [],
    clearsStatusBar: true,
    clearsHomeBar: true,
    avoidsKeyboard: true,
  })
  if (name === 'Home') return

  if (fields.length > 0 && !NOTHING_TO_LOSE.includes(name)) {
    await fireEvent.changeText(fields[0], '書きかけ')
    await goBack()
    await screen.findByRole('button', {name: '破棄'})
    // A second Back closes the question, and the text stays to be asked about again.
    await goBack()
    expect(useOverlays.getState().sheet).toBeUndefined()
    expect(currentRoute()).toBe(name)
    await goBack()
    await press('破棄')
  } else await goBack()
  await waitFor(() => expect(currentRoute()).toBe('Home'))
}

test('every route has a screen and a case here', () => {
  const names = Object.keys(paths).sort()
  expect(Object.keys(screens).sort()).toEqual(names)
  expect(Object.keys(CASES).sort()).toEqual(names)
})

test('every route shows the sample clear of the bars and the keyboard, and Back loses no text', async () => {
  const tagged = mio.sign({content: '駅前の店', tags: [['t', 'ラーメン']]})
  const relay = await startRelay({}, [...events, tagged])
  await renderApp({relays: [relay], people: [hinata]})
  for (const [name, expected] of Object.entries(CASES)) {
    await visit(name, expected).catch(cause => {
      throw new Error(`${name}: ${cause.message.slice(0, 1000)}`)
    })
  }
}, 300_000)
