import {memo} from 'react'
import {StyleSheet, View} from 'react-native'

import {Age} from '#/components/Age'
import {BadgeAwardCard} from '#/components/badges/BadgeAwardCard'
import {PostBody} from '#/components/post/PostBody'
import {PostControls} from '#/components/post/PostControls'
import {Touchable} from '#/components/Touchable'
import type {Row} from '#/nostr/notificationDigest'
import {isPost} from '#/nostr/thread'
import {useEvent} from '#/state/queries/events'
import {space, TOUCH} from '#/theme'

import {openSubject} from './actions'
import {Excerpt} from './Excerpt'
import {Headline} from './Headline'
import {Face, NewMark, RowFrame} from './RowFrame'

const LINES = 6

/** A reply, mention, quote, comment, channel reply or badge award. */
export const ItemRow = memo(function ItemRow({row}: {row: Row}) {
  const {id = '', pubkey = ''} = row.entries[0]?.notice ?? {}
  const query = useEvent(id)
  const {event} = query
  const open = () => openSubject(id, event)
  const hasControls = !!event && isPost(event)
  return (
    <RowFrame row={row} onPress={open}>
      <View style={styles.top}>
        <Face pubkey={pubkey} />
        <Touchable feedback="fade" onPress={open} style={styles.words}>
          <Headline type={row.type} people={[pubkey]} />
          <View style={styles.when}>
            <Age time={row.at} />
            <NewMark row={row} />
          </View>
        </Touchable>
      </View>
      <View style={[styles.body, hasControls && styles.controlled]}>
        {!event ? (
          <Excerpt query={query} />
        ) : row.type === 'badge' ? (
          <BadgeAwardCard event={event} />
        ) : (
          <PostBody event={event} lines={LINES} />
        )}
        {hasControls && <PostControls inRow event={event} />}
      </View>
    </RowFrame>
  )
})

const styles = StyleSheet.create({
  top: {flexDirection: 'row'},
  words: {flex: 1, minHeight: TOUCH, justifyContent: 'center'},
  when: {flexDirection: 'row', alignItems: 'center', gap: space.sm},
  body: {marginTop: space.xs, marginBottom: 6},
  controlled: {marginBottom: -6},
})
