import type {NostrEvent} from '#/nostr/event'
import {type Family, familyOf} from '#/nostr/family'
import {readThread} from '#/nostr/thread'

import type {Purpose} from './relays'

const PURPOSE_OF: Partial<Record<Family, Purpose>> = {
  article: 'article',
  channel: 'channel',
  channelMessage: 'channel',
  live: 'live',
  liveMessage: 'live',
  status: 'status',
}

/** Whose relays hold events of this kind. */
export const purposeOfKind = (event: {kind?: number}): Purpose =>
  PURPOSE_OF[familyOf(event)] ?? 'feed'

/** Whose relays hold an event and its responses: a comment lives with its article. */
export const purposeOf = (event: NostrEvent): Purpose =>
  purposeOfKind(readThread(event)?.root ?? event)
