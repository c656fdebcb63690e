import {z} from 'zod'

import {type NostrEvent, readEvent} from '#/nostr/event'

export const eventSchema = z.custom<NostrEvent>(
  value => readEvent(value) !== undefined,
)
