import {t} from '@lingui/core/macro'
import Plus from 'lucide-react-native/icons/plus'
import Sticker from 'lucide-react-native/icons/sticker'
import {useState} from 'react'

import {FloatingButton} from '#/components/FloatingButton'
import {Screen} from '#/components/Screen'
import {Tabs} from '#/components/Tabs'
import {TimelineList} from '#/components/TimelineList'
import {emojiSetsFilter, readEmojiSet} from '#/nostr/emojiSet'
import {go} from '#/state/navigation'
import {useTimeline} from '#/state/queries/timeline'
import {useSession} from '#/state/session'
import {requireAccount} from '#/state/signIn'

import {OwnList} from './OwnList'
import {SetRow} from './SetRow'

function SetList({author}: {author?: string}) {
  const timeline = useTimeline({
    filters: [emojiSetsFilter(author)],
    cacheAs: author && 'ownEmojiSets',
    pageSize: 20,
  })
  return (
    <TimelineList
      timeline={timeline}
      items={timeline.events.flatMap(e => readEmojiSet(e)?.address ?? [])}
      keyOf={address => address}
      renderItem={address => <SetRow address={address} />}
      empty={{
        icon: Sticker,
        message: t`まだセットがありません`,
        hint: t`好きな画像を集めて、セットを作ってみましょう。`,
      }}
    />
  )
}

export function EmojiScreen() {
  const session = useSession()
  const {pubkey} = session
  const [tab, setTab] = useState<'used' | 'own' | 'all'>(
    pubkey ? 'used' : 'all',
  )
  return (
    <Screen title={t`絵文字`}>
      <Tabs
        selected={tab}
        onSelect={setTab}
        items={[
          {id: 'used', label: t`使用中`, disabled: !pubkey},
          {id: 'own', label: t`作成済み`, disabled: !pubkey},
          {id: 'all', label: t`さがす`},
        ]}
      />
      {tab === 'used' ? (
        <OwnList onBrowse={() => setTab('all')} />
      ) : (
        <SetList key={tab} author={tab === 'own' ? pubkey : undefined} />
      )}
      <FloatingButton
        icon={Plus}
        label={t`セットを作成`}
        onPress={() => requireAccount(session) && go('EmojiSetEditor')}
      />
    </Screen>
  )
}
