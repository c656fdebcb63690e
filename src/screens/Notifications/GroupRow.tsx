import {t} from '@lingui/core/macro'
import BellOff from 'lucide-react-native/icons/bell-off'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import ChevronUp from 'lucide-react-native/icons/chevron-up'
import Ellipsis from 'lucide-react-native/icons/ellipsis'
import {memo} from 'react'
import {StyleSheet, View} from 'react-native'

import {Age} from '#/components/Age'
import {Button, IconButton} from '#/components/Button'
import {Icon} from '#/components/Icon'
import {ReactionChips} from '#/components/reactions/ReactionChips'
import {ReactorRow} from '#/components/reactions/ReactorRow'
import {Text} from '#/components/Text'
import {Touchable} from '#/components/Touchable'
import {parseAddress} from '#/nostr/event'
import {latestPeople, type Row, tallyOf} from '#/nostr/notificationDigest'
import type {Reactor} from '#/nostr/tally'
import {showMenu} from '#/state/overlays'
import {purposeOfKind} from '#/state/purpose'
import {useEvent} from '#/state/queries/events'
import {useSession} from '#/state/session'
import {space, TOUCH} from '#/theme'

import {mutePost, openSubject} from './actions'
import {Excerpt} from './Excerpt'
import {Headline, NAMED} from './Headline'
import type {Expansion} from './lines'
import {Face, ICON_COLUMN, NewMark, RowFrame, useRowStyle} from './RowFrame'

type Props = {
  row: Row
  expansion?: Expansion
  onExpand(key: string, expansion: Expansion | undefined): void
}

/** A post's reactions, or its reposts, of one day. `faces` is how many avatars fit. */
export const GroupRow = memo(function GroupRow({
  row,
  expansion,
  onExpand,
  faces,
}: Props & {faces: number}) {
  const session = useSession()
  const {key, type, post = ''} = row
  const query = useEvent(post, purposeOfKind(parseAddress(post) ?? {}))
  const count = row.headcount
  const people = latestPeople(row, Math.max(faces, NAMED))
  const rest = count - faces
  const open = () => openSubject(post, query.event)
  return (
    <RowFrame row={row} continued={!!expansion} onPress={open}>
      <View style={styles.line}>
        {people.slice(0, faces).map(pubkey => (
          <Face key={pubkey} pubkey={pubkey} />
        ))}
        <Touchable
          testID="notification-expand"
          aria-label={
            rest > 0 ? t`${count}人の一覧（+${rest}）` : t`${count}人の一覧`
          }
          aria-expanded={!!expansion}
          feedback="fade"
          onPress={() => onExpand(key, expansion ? undefined : {})}
          style={styles.expand}>
          {rest > 0 && (
            <Text bold color="secondary" numberOfLines={1}>
              +{rest}
            </Text>
          )}
          <Icon
            icon={expansion ? ChevronUp : ChevronDown}
            size={18}
            color="secondary"
          />
        </Touchable>
      </View>
      <Touchable feedback="fade" onPress={open} style={styles.words}>
        <Headline type={type} people={people} count={count} />
        <Excerpt query={query} />
      </Touchable>
      {type === 'reaction' && (
        <ReactionChips
          key={key}
          tally={tallyOf(row)}
          selected={expansion?.reaction}
          onSelect={reaction => onExpand(key, {reaction})}
        />
      )}
      <View style={[styles.line, styles.foot]}>
        <Age time={row.at} />
        <NewMark row={row} />
        <IconButton
          testID="notification-menu"
          icon={Ellipsis}
          size={18}
          label={t`この通知のメニュー`}
          style={styles.menu}
          onPress={() =>
            showMenu(t`通知`, [
              {
                label: t`この投稿の通知をミュート`,
                icon: BellOff,
                onPress: () => mutePost(session, post),
              },
            ])
          }
        />
      </View>
    </RowFrame>
  )
})

export function ReactorLine({row, person}: {row: Row; person: Reactor}) {
  return (
    <ReactorRow
      pubkey={person.pubkey}
      reactions={row.type === 'reaction' ? person.reactions : undefined}
      style={[styles.indented, useRowStyle(row, false)]}
    />
  )
}

/** Closes the list of an expanded group. `others` are not listed yet. */
export function GroupEnd({
  row,
  expansion,
  onExpand,
  others,
}: Props & {others: number}) {
  return (
    <View style={[styles.end, useRowStyle(row, true)]}>
      {others > 0 && (
        <Button
          look="ghost"
          size="small"
          label={t`残り${others}人を表示`}
          onPress={() => onExpand(row.key, {...expansion, whole: true})}
        />
      )}
      <Button
        look="ghost"
        size="small"
        label={t`一覧を閉じる`}
        onPress={() => onExpand(row.key, undefined)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center'},
  expand: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    minWidth: TOUCH,
    height: TOUCH,
  },
  words: {gap: space.xxs, minHeight: TOUCH},
  foot: {gap: space.sm, marginBottom: -6},
  menu: {marginLeft: 'auto', marginRight: -space.md},
  indented: {paddingLeft: ICON_COLUMN},
  end: {flexDirection: 'row', flexWrap: 'wrap', paddingLeft: ICON_COLUMN - 14},
})
