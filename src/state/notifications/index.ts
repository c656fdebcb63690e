import {DrawerActions} from '@react-navigation/native'
import {useEffect, useSyncExternalStore} from 'react'
import {Keyboard} from 'react-native'
import {z} from 'zod'

import {Kind} from '#/nostr/kinds'
import {noticeRule} from '#/nostr/notification'

import {useOwnList} from '../lists'
import {rootNavigation} from '../navigation'
import {useHiddenMessages} from '../queries/channels'
import {type Session, useSession} from '../session'
import {requireAccount} from '../signIn'
import {defineRecord} from '../storage/records'
import {useMuteRule} from '../visibility'
import {type Inbox, inboxOf, type InboxState} from './inbox'

const followsOnlyRecord = defineRecord('inboxFollowsOnly', z.boolean(), false)

export const useFollowsOnly = (): boolean =>
  followsOnlyRecord.useValue(useSession().owner)

export const setFollowsOnly = ({owner}: Session, on: boolean): Promise<void> =>
  followsOnlyRecord.update(owner, () => on)

export function openNotifications(session: Session): void {
  if (!requireAccount(session)) return
  Keyboard.dismiss()
  rootNavigation.dispatch(DrawerActions.openDrawer())
}

export const closeNotifications = (): void =>
  rootNavigation.dispatch(DrawerActions.closeDrawer())

export const useInbox = (): Inbox => inboxOf(useSession())

export function useInboxState<T>(select: (state: InboxState) => T): T {
  const inbox = useInbox()
  return useSyncExternalStore(inbox.changed.listen, () => select(inbox.state))
}

/** Runs the account's inbox under its mutes and its follows-only switch. Call it once. */
export function useRunningInbox(): void {
  const session = useSession()
  const mutes = useMuteRule()
  const followsOnly = useFollowsOnly()
  const {tags} = useOwnList(Kind.Follows)
  const follows = followsOnly ? tags : undefined
  const isHidden = useHiddenMessages()
  useEffect(() => {
    if (session.pubkey)
      inboxOf(session).setRule(noticeRule(mutes, follows, isHidden))
  }, [session, mutes, follows, isHidden])
}
