import {t} from '@lingui/core/macro'
import Award from 'lucide-react-native/icons/award'
import Plus from 'lucide-react-native/icons/plus'
import {useState} from 'react'
import {View} from 'react-native'

import {BadgeAwardCard} from '#/components/badges/BadgeAwardCard'
import {BadgeSummary} from '#/components/badges/BadgeSummary'
import {FloatingButton} from '#/components/FloatingButton'
import {Screen} from '#/components/Screen'
import {Tabs} from '#/components/Tabs'
import {TimelineList} from '#/components/TimelineList'
import {awardsToFilter, badgesFilter, isAwardTo, readBadge} from '#/nostr/badge'
import {go} from '#/state/navigation'
import {useTimeline} from '#/state/queries/timeline'
import {useSession} from '#/state/session'
import {requireAccount} from '#/state/signIn'
import {HAIRLINE, space, themed} from '#/theme'

function Definitions({issuer}: {issuer?: string}) {
  const styles = useStyles()
  const timeline = useTimeline({
    filters: [badgesFilter(issuer)],
    cacheAs: issuer && 'ownBadges',
  })
  return (
    <TimelineList
      timeline={timeline}
      items={timeline.events.flatMap(event => readBadge(event) ?? [])}
      keyOf={badge => badge.address}
      renderItem={badge => (
        <View testID="badge-row" style={styles.row}>
          <BadgeSummary badge={badge} />
        </View>
      )}
      empty={{
        icon: Award,
        message: t`まだバッジがありません`,
        hint: t`バッジを作って、感謝やお祝いを贈りましょう。`,
      }}
    />
  )
}

function Received({pubkey}: {pubkey: string}) {
  const styles = useStyles()
  const timeline = useTimeline({
    filters: [awardsToFilter(pubkey)],
    arrivals: 'show',
  })
  return (
    <TimelineList
      timeline={timeline}
      items={timeline.events.filter(event => isAwardTo(event, pubkey))}
      keyOf={event => event.id}
      renderItem={event => (
        <View style={styles.award}>
          <BadgeAwardCard event={event} />
        </View>
      )}
      empty={{
        icon: Award,
        message: t`受け取ったバッジはありません`,
        hint: t`バッジを贈られると、通知とここに届きます。`,
      }}
    />
  )
}

export function BadgesScreen() {
  const session = useSession()
  const {pubkey} = session
  const [tab, setTab] = useState<'own' | 'received' | 'all'>(
    pubkey ? 'own' : 'all',
  )
  return (
    <Screen title={t`バッジ`}>
      <Tabs
        selected={tab}
        onSelect={setTab}
        items={[
          {id: 'own', label: t`作成済み`, disabled: !pubkey},
          {id: 'received', label: t`受け取り`, disabled: !pubkey},
          {id: 'all', label: t`さがす`},
        ]}
      />
      {tab === 'received' && pubkey ? (
        <Received pubkey={pubkey} />
      ) : (
        <Definitions key={tab} issuer={tab === 'own' ? pubkey : undefined} />
      )}
      <FloatingButton
        icon={Plus}
        label={t`バッジを作成`}
        onPress={() => requireAccount(session) && go('BadgeEditor')}
      />
    </Screen>
  )
}

const useStyles = themed(colors => ({
  row: {
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderBottomWidth: HAIRLINE,
    borderColor: colors.divider,
  },
  award: {paddingTop: space.md, paddingHorizontal: space.lg},
}))
