import {t} from '@lingui/core/macro'
import {FlashList} from '@shopify/flash-list'
import SearchIcon from 'lucide-react-native/icons/search'
import SearchX from 'lucide-react-native/icons/search-x'
import {useState} from 'react'
import {View} from 'react-native'

import {Boundary} from '#/components/Boundary'
import {Callout} from '#/components/Callout'
import {PersonRow} from '#/components/PersonRow'
import {PostRow} from '#/components/post/PostRow'
import {Screen} from '#/components/Screen'
import {SearchField} from '#/components/SearchField'
import {
  EmptyState,
  ErrorState,
  NoRelaysState,
  Skeleton,
} from '#/components/States'
import {Tabs} from '#/components/Tabs'
import {parseContent} from '#/nostr/content'
import {referenceOf} from '#/nostr/event'
import {BESIDE_KEYBOARD} from '#/platform/keyboard'
import {openCode} from '#/state/navigation'
import {type Search, useSearch} from '#/state/queries/search'
import {space} from '#/theme'

import {HashtagPosts} from './HashtagScreen'

function NoResults({status, message = '', retry}: Search) {
  switch (status) {
    case 'idle':
      return (
        <EmptyState
          icon={SearchIcon}
          message={t`投稿やユーザーを検索`}
          hint={t`「#タグ」や、npub などのIDも開けます。`}
        />
      )
    case 'loading':
      return <Skeleton rows={4} />
    case 'no-relays':
      return <NoRelaysState />
    case 'stopped':
      return <Callout tone="error" text={message} style={{margin: space.lg}} />
    case 'failed':
      return <ErrorState onRetry={retry} />
    case 'done':
      return (
        <EmptyState
          icon={SearchX}
          message={t`見つかりませんでした`}
          hint={t`別の言葉でお試しください。`}
        />
      )
  }
}

/** The tag, if the text is one hashtag and nothing else. */
function hashtagIn(text: string): string | undefined {
  const [first, ...rest] = parseContent(text.trim())
  return first?.type === 'hashtag' && rest.length === 0 ? first.tag : undefined
}

export function SearchScreen() {
  const [what, setWhat] = useState<'posts' | 'users'>('posts')
  const [text, setText] = useState('')
  const tag = what === 'posts' ? hashtagIn(text) : undefined
  const search = useSearch(what, tag ? '' : text)
  return (
    <Screen title={t`検索`}>
      <View style={{paddingHorizontal: space.lg, paddingTop: space.md}}>
        <SearchField
          testID="search-input"
          label={t`キーワード`}
          autoFocus
          onSearch={typed => setText(openCode(typed) ? '' : typed)}
        />
      </View>
      <Tabs
        selected={what}
        onSelect={setWhat}
        items={[
          {id: 'posts', label: t`投稿`},
          {id: 'users', label: t`ユーザー`},
        ]}
      />
      {tag ? (
        <HashtagPosts tag={tag} />
      ) : (
        <FlashList
          key={`${what} ${text}`}
          data={search.events}
          keyExtractor={referenceOf}
          maintainVisibleContentPosition={{disabled: true}}
          {...BESIDE_KEYBOARD}
          ListEmptyComponent={<NoResults {...search} />}
          renderItem={({item}) => (
            <Boundary resetKey={item}>
              {what === 'posts' ? (
                <PostRow event={item} />
              ) : (
                <PersonRow testID="user-result" pubkey={item.pubkey} />
              )}
            </Boundary>
          )}
        />
      )}
    </Screen>
  )
}
