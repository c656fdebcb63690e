import {readWornBadges, type WornBadge, wornListAddresses} from '#/nostr/badge'

import {useEvents} from './eventSet'

/** What a person's list claims. The awards behind it are not checked here. */
export const useWornBadges = (pubkey: string | undefined): WornBadge[] =>
  readWornBadges(useEvents(pubkey ? wornListAddresses(pubkey) : []))
