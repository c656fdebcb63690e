import {readWornBadges, type WornBadge, wornListAddresses} from '#/nostr/badge'
import {newestFirst} from '#/nostr/event'
import {Kind} from '#/nostr/kinds'

import {useEdited} from '../lists/view'
import {useEvents} from './eventSet'

/** What the newer of a person's two lists claims. The awards behind it are not checked here. */
export function useWornBadges(pubkey: string | undefined): WornBadge[] {
  const lists = useEvents(pubkey ? wornListAddresses(pubkey) : [])
  const [newest] = [...lists].sort(newestFirst)
  const list = useEdited(pubkey, Kind.ProfileBadges, newest)
  return list ? readWornBadges(list) : []
}
