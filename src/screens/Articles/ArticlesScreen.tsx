import {t} from '@lingui/core/macro'
import Newspaper from 'lucide-react-native/icons/newspaper'
import SquarePen from 'lucide-react-native/icons/square-pen'
import {useState} from 'react'
import {View} from 'react-native'

import {ArticleRow} from '#/components/ArticleRow'
import {Callout} from '#/components/Callout'
import {FloatingButton} from '#/components/FloatingButton'
import {PersonRow} from '#/components/PersonRow'
import {Screen} from '#/components/Screen'
import {SearchField} from '#/components/SearchField'
import {BadLinkState} from '#/components/States'
import {Tabs} from '#/components/Tabs'
import {EventList} from '#/components/TimelineList'
import type {ScreenProps} from '#/lib/routes'
import {articlesFilter, normalizeTopic, SUMMARY_TOPIC} from '#/nostr/article'
import {readPersonCode} from '#/nostr/codes'
import type {NostrEvent} from '#/nostr/event'
import {go} from '#/state/navigation'
import {useProfile} from '#/state/queries/profile'
import {useSendable} from '#/state/queries/search'
import {useTimeline} from '#/state/queries/timeline'
import {useSession} from '#/state/session'
import {requireAccount} from '#/state/signIn'
import {space} from '#/theme'

import {DraftList} from './DraftList'

const renderArticle = (event: NostrEvent) => <ArticleRow event={event} />

function ArticleList({author, topic}: {author?: string; topic?: string}) {
  const timeline = useTimeline({
    filters: [articlesFilter({author, topic})],
    purpose: 'article',
    cacheAs: author || topic ? undefined : 'articles',
    pageSize: 20,
  })
  return (
    <EventList
      timeline={timeline}
      renderItem={renderArticle}
      empty={{
        icon: Newspaper,
        message: topic ? t`該当する記事がありません` : t`まだ記事がありません`,
        hint: t`ほかのリレーを記事用に加えると、見つかることがあります。`,
      }}
    />
  )
}

function AuthorArticles({pubkey, tag}: {pubkey: string; tag?: string}) {
  const {label} = useProfile(pubkey)
  return (
    <Screen title={t`${label}さんの記事`}>
      <PersonRow pubkey={pubkey} />
      <TagFilter author={pubkey} tag={tag} />
    </Screen>
  )
}

/** A list with the field that narrows it to one tag. */
function TagFilter({author, tag = ''}: {author?: string; tag?: string}) {
  const [typed, setTyped] = useState(tag)
  const {sendable, message} = useSendable(typed)
  return (
    <>
      <View style={{padding: space.md, paddingBottom: space.xs}}>
        <SearchField
          testID="article-tag-filter"
          label={t`タグで絞り込む`}
          defaultValue={tag}
          onSearch={setTyped}
        />
      </View>
      {!!message && (
        <Callout tone="error" text={message} style={{margin: space.md}} />
      )}
      {sendable && (
        <ArticleList
          key={typed}
          author={author}
          topic={normalizeTopic(typed) && typed}
        />
      )}
    </>
  )
}

function AllArticles({tag}: {tag?: string}) {
  const session = useSession()
  const summaries = tag === SUMMARY_TOPIC
  const [tab, setTab] = useState<'all' | 'summaries' | 'drafts'>(
    summaries ? 'summaries' : 'all',
  )
  return (
    <Screen title={t`記事`}>
      <Tabs
        selected={tab}
        onSelect={id =>
          (id !== 'drafts' || requireAccount(session)) && setTab(id)
        }
        items={[
          {id: 'all', label: t`新着`},
          {id: 'summaries', label: t`まとめ記事`},
          {id: 'drafts', label: t`自分の下書き`},
        ]}
      />
      {tab === 'all' && <TagFilter tag={summaries ? undefined : tag} />}
      {tab === 'summaries' && <ArticleList topic={SUMMARY_TOPIC} />}
      {tab === 'drafts' && <DraftList />}
      <FloatingButton
        testID="article-write"
        icon={SquarePen}
        label={t`記事を書く`}
        onPress={() => requireAccount(session) && go('ArticleEditor')}
      />
    </Screen>
  )
}

export function ArticlesScreen({route}: ScreenProps<'Articles'>) {
  const {tag, author} = route.params ?? {}
  if (!author) return <AllArticles key={tag} tag={tag} />
  const pubkey = readPersonCode(author)?.pubkey
  return pubkey ? (
    <AuthorArticles key={tag} pubkey={pubkey} tag={tag} />
  ) : (
    <Screen title={t`記事`}>
      <BadLinkState />
    </Screen>
  )
}
