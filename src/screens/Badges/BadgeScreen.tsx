import {t} from '@lingui/core/macro'
import Users from 'lucide-react-native/icons/users'
import {StyleSheet, View} from 'react-native'

import {BadgeImage} from '#/components/badges/BadgeImage'
import {WearButton} from '#/components/badges/WearButton'
import {Button} from '#/components/Button'
import {CodeScreen} from '#/components/CodeScreen'
import {DeleteButton} from '#/components/DeleteButton'
import {PersonRow} from '#/components/PersonRow'
import {Screen} from '#/components/Screen'
import {Text} from '#/components/Text'
import {TimelineList} from '#/components/TimelineList'
import type {ScreenProps} from '#/lib/routes'
import {
  awardsOfFilter,
  type Badge,
  type Holder,
  holdersOf,
  readAward,
  readBadge,
  revocationsFilter,
} from '#/nostr/badge'
import {referenceCode} from '#/nostr/codes'
import type {NostrEvent} from '#/nostr/event'
import {findDeletions} from '#/nostr/lookups'
import {revokeAll} from '#/state/badges'
import {go} from '#/state/navigation'
import {attempt, confirm, showToast} from '#/state/overlays'
import {requestDeletion} from '#/state/publish'
import {useLookup} from '#/state/queries/events'
import {useProfile} from '#/state/queries/profile'
import {useTimeline} from '#/state/queries/timeline'
import {useSession} from '#/state/session'
import {space} from '#/theme'

function HolderRow({holder, isIssuer}: {holder: Holder; isIssuer: boolean}) {
  const session = useSession()
  const {pubkey, awards} = holder
  const {label} = useProfile(pubkey)
  useLookup(findDeletions, awards[0]?.id)

  async function revoke() {
    const named = awards.flatMap(award => readAward(award)?.recipients ?? [])
    const others = new Set(named).size - 1
    const sure = await confirm({
      title: t`${label}さんへの授与を取り消しますか？`,
      body:
        others > 0
          ? t`まとめて授与したほかの${others}人の分も取り消されます。リレーへの削除の依頼なので、一部に残ることがあります。`
          : t`リレーへの削除の依頼なので、一部に残ることがあります。`,
      label: t`取り消し`,
      destructive: true,
    })
    if (sure && (await (await requestDeletion(session, awards)).delivered))
      showToast(t`授与の取り消しを依頼しました`)
  }
  return (
    <PersonRow testID="badge-holder" pubkey={pubkey}>
      {isIssuer && (
        <Button
          size="small"
          look="plain"
          label={t`取り消す`}
          description={t`${label}さんへの授与を取り消す`}
          onPress={() => attempt(revoke)}
        />
      )}
    </PersonRow>
  )
}

function About({badge, ownAward}: {badge: Badge; ownAward?: NostrEvent}) {
  const isIssuer = useSession().pubkey === badge.issuer
  const code = referenceCode(badge.address)
  return (
    <>
      <View style={styles.about}>
        <BadgeImage url={badge.image} size={120} />
        <Text role="heading" bold center size={22}>
          {badge.name}
        </Text>
        {!!badge.description && (
          <Text center size={16} leading="post" color="secondary">
            {badge.description}
          </Text>
        )}
        <View style={styles.buttons}>
          {isIssuer && (
            <>
              <Button
                size="small"
                label={t`授与`}
                onPress={() => go('BadgeAward', {code})}
              />
              <Button
                size="small"
                look="plain"
                label={t`編集`}
                onPress={() => go('BadgeEditor', {code})}
              />
            </>
          )}
          {ownAward && <WearButton award={ownAward} />}
        </View>
      </View>
      <Text role="heading" aria-level={2} bold style={styles.heading}>
        {t`発行した人`}
      </Text>
      <PersonRow pubkey={badge.issuer} />
      <Text role="heading" aria-level={2} bold style={styles.heading}>
        {t`授与された人`}
      </Text>
    </>
  )
}

function BadgeDetail({badge, event}: {badge: Badge; event: NostrEvent}) {
  const session = useSession()
  const {pubkey} = session
  const isIssuer = pubkey === badge.issuer
  const timeline = useTimeline({
    filters: [awardsOfFilter(badge), revocationsFilter(badge.issuer)],
    arrivals: 'show',
    // The issuer needs them all, so that nobody is awarded twice.
    whole: isIssuer,
  })
  const holders = holdersOf(badge.address, timeline.events)
  const own = holders.find(holder => holder.pubkey === pubkey)
  return (
    <Screen
      title={t`バッジ`}
      actions={
        <DeleteButton
          event={event}
          effect={t`これまでの授与も、すべて取り消します。`}
          onDeleted={() => revokeAll(session, badge.address)}
        />
      }>
      <TimelineList
        timeline={timeline}
        header={<About badge={badge} ownAward={own?.awards[0]} />}
        items={holders}
        keyOf={holder => holder.pubkey}
        renderItem={holder => <HolderRow holder={holder} isIssuer={isIssuer} />}
        empty={{icon: Users, message: t`まだだれにも授与されていません`}}
      />
    </Screen>
  )
}

export function BadgeScreen({route}: ScreenProps<'Badge'>) {
  return (
    <CodeScreen title={t`バッジ`} code={route.params.code} read={readBadge}>
      {(badge, event) => <BadgeDetail badge={badge} event={event} />}
    </CodeScreen>
  )
}

const styles = StyleSheet.create({
  about: {
    alignItems: 'center',
    gap: space.sm,
    padding: space.xl,
    paddingBottom: 0,
  },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: space.sm,
  },
  heading: {paddingHorizontal: space.lg, paddingTop: space.lg},
})
