import {t} from '@lingui/core/macro'
import SmilePlus from 'lucide-react-native/icons/smile-plus'
import {useState} from 'react'
import {StyleSheet, View} from 'react-native'

import type {NostrEvent} from '#/nostr/event'
import type {Reaction} from '#/nostr/reaction'
import {reactorsOf, type Tally} from '#/nostr/tally'
import {REPOST} from '#/state/marks'
import {openProfile} from '#/state/navigation'
import {type CloseSheet, showSheet} from '#/state/overlays'
import {useCounts, useExactCounts} from '#/state/queries/responses'
import type {Purpose} from '#/state/relays'
import {useSession} from '#/state/session'
import {space} from '#/theme'

import {Button} from '../Button'
import {Text} from '../Text'
import {markActions} from './markActions'
import {ReactionChips} from './ReactionChips'
import {ReactorList} from './ReactorList'
import {ReactorRow} from './ReactorRow'

const PEOPLE_INLINE = 5

/** The chip that filters the list. It lets go when its last reaction is withdrawn. */
function useChipFilter(tally: Tally, first?: Reaction) {
  const [chosen, onSelect] = useState(first)
  const selected = tally.counts.find(c => c.reaction === chosen)?.reaction
  return {
    people: reactorsOf(tally, selected),
    chips: {tally, selected, onSelect},
  }
}

type Props = {
  event: NostrEvent
  purpose?: Purpose
  /** Only the chips, which open the list of people; for a screen with controls of its own. */
  compact?: boolean
}

function Everyone({
  event,
  purpose = 'feed',
  first,
  close,
}: Props & {first?: Reaction; close: CloseSheet}) {
  const {people, chips} = useChipFilter(useCounts(event, purpose).tally, first)
  return (
    <ReactorList
      people={people}
      onOpen={pubkey => close(() => openProfile(pubkey))}
      header={
        <View style={[styles.inset, styles.sheetTop]}>
          <Text role="heading" bold size={18}>{t`リアクションした人`}</Text>
          <ReactionChips {...chips} />
        </View>
      }
    />
  )
}

/** Who reacted and with what, across edits, with a button to react. It brings its own gutter. */
export function ReactionSummary({event, purpose = 'feed', compact}: Props) {
  const {react} = markActions(useSession(), event, purpose)
  const {tally, own, status, retry} = useExactCounts(event, purpose)
  const {people, chips} = useChipFilter(tally)
  const total = tally.people.length
  const listed = people.length
  const note = {
    loading: t`集計しています…`,
    failed: t`リレーから応答がないため、集計できていません。`,
    done: total === 0 ? t`まだリアクションはありません。` : undefined,
  }[status]
  const showEveryone = (first?: Reaction) =>
    showSheet({
      type: 'custom',
      tall: true,
      label: t`リアクションした人`,
      render: close => (
        <Everyone event={event} purpose={purpose} first={first} close={close} />
      ),
    })
  if (compact) {
    return total === 0 ? null : (
      <View
        testID="reaction-summary"
        style={[styles.inset, {paddingBottom: space.xs}]}>
        <ReactionChips tally={tally} onSelect={showEveryone} />
        {!!note && (
          <Text color="secondary" style={styles.summary}>
            {note}
          </Text>
        )}
      </View>
    )
  }
  return (
    <View testID="reaction-summary" style={styles.summary}>
      <View style={styles.inset}>
        <View style={styles.heading}>
          <Text role="heading" aria-level={2} bold size={16}>
            {total > 0 ? t`${total}人がリアクション` : t`リアクション`}
          </Text>
          <Button
            testID="reaction-add"
            look="plain"
            size="small"
            icon={SmilePlus}
            label={t`追加`}
            description={t`リアクションを追加`}
            onPress={() => react([...own].filter(mark => mark !== REPOST))}
          />
        </View>
        <ReactionChips {...chips} />
        {!!note && <Text color="secondary">{note}</Text>}
      </View>
      {status === 'failed' && (
        <Button look="ghost" size="small" label={t`再試行`} onPress={retry} />
      )}
      {people.slice(0, PEOPLE_INLINE).map(person => (
        <ReactorRow key={person.pubkey} {...person} />
      ))}
      {listed > PEOPLE_INLINE && (
        <Button
          look="ghost"
          size="small"
          label={t`${listed}人をすべて表示`}
          onPress={() => showEveryone(chips.selected)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  summary: {paddingVertical: space.sm},
  inset: {paddingHorizontal: space.lg},
  sheetTop: {gap: space.sm},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
})
