import {Kind} from '#/nostr/kinds'
import {type Profile, profileAddress, readProfile} from '#/nostr/profile'

import {useEdited} from '../lists/view'
import {useEvent} from './events'

/** Until a profile is found, its label is a short npub. */
export function useProfile(pubkey: string): Profile {
  const {event} = useEvent(profileAddress(pubkey))
  return readProfile(pubkey, useEdited(pubkey, Kind.Profile, event))
}
