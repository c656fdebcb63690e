import {t} from '@lingui/core/macro'
import {
  createNavigationContainerRef,
  DrawerActions,
  StackActions,
} from '@react-navigation/native'

import {UserError} from '#/lib/errors'
import type {RouteName, Routes} from '#/lib/routes'
import {eventCode, personCode, readCode} from '#/nostr/codes'
import {destinationOf} from '#/nostr/destination'
import type {NostrEvent} from '#/nostr/event'
import {openOutside} from '#/platform/browser'

import {attempt} from './overlays'

export const rootNavigation = createNavigationContainerRef<Routes>()

type Arguments<Name extends RouteName> = undefined extends Routes[Name]
  ? [params?: Routes[Name]]
  : [params: Routes[Name]]

/** Opens a screen above the current one, from anywhere, closing the drawer if it is open. */
export function go<Name extends RouteName>(
  name: Name,
  ...[params]: Arguments<Name>
): void {
  const current = rootNavigation.getCurrentRoute()
  rootNavigation.dispatch(DrawerActions.closeDrawer())
  const isThere =
    current?.name === name &&
    JSON.stringify(current.params) === JSON.stringify(params)
  if (!isThere) rootNavigation.dispatch(StackActions.push(name, params))
}

export const openProfile = (pubkey: string): void =>
  go('Profile', {code: personCode(pubkey)})

/** Opens the screen for an npub, nevent, naddr or the like. False if the text is none. */
export function openCode(code: string): boolean {
  const pointer = readCode(code)
  const destination = pointer && destinationOf(pointer)
  if (destination) go(destination.name, {code: destination.code})
  return destination !== undefined
}

/** Opens a post's thread, an article, a channel, and so on by the event's kind. */
export const openEvent = (event: NostrEvent): void =>
  void openCode(eventCode(event))

/** Opens a link that someone wrote. Only http(s), mailto and nostr links open. */
export function openLink(url: string): void {
  void attempt(async () => {
    const refusal = new UserError(t`このリンクは開けません。`)
    if (/^(https?:\/\/|mailto:)/i.test(url))
      await openOutside(url).catch(() => Promise.reject(refusal))
    else if (!/^nostr:/i.test(url) || !openCode(url)) throw refusal
  })
}
