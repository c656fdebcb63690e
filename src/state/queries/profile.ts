import {type Profile, profileAddress, readProfile} from '#/nostr/profile'

import {useEvent} from './events'

/** Until a profile is found, its label is a short npub. */
export function useProfile(pubkey: string): Profile {
  const {event} = useEvent(profileAddress(pubkey))
  return readProfile(pubkey, event)
}
