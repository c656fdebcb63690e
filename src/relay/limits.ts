import {z} from 'zod'

import {byteLength} from '#/lib/text'

export type Limits = {
  subscriptions: number
  results: number
  messageBytes: number
}

/** What nearly every relay allows; a relay's own document can only lower the first two. */
export const DEFAULT_LIMITS: Limits = {
  subscriptions: 15,
  results: 500,
  messageBytes: Infinity,
}

export const fits = (message: unknown[], {messageBytes}: Limits): boolean =>
  byteLength(JSON.stringify(message)) <= messageBytes

const figure = z.number().int().positive().catch(Infinity)
const relayDocument = z.object({
  limitation: z.object({
    max_subscriptions: figure,
    max_limit: figure,
    max_message_length: figure,
  }),
})

/** Reads the limits that a relay advertises (NIP-11). */
export async function fetchLimits(
  url: string,
  signal: AbortSignal,
): Promise<Limits> {
  try {
    const response = await fetch(url.replace(/^ws/, 'http'), {
      headers: {Accept: 'application/nostr+json'},
      credentials: 'omit',
      redirect: 'error',
      signal,
    })
    const {limitation} = relayDocument.parse(await response.json())
    return {
      subscriptions: Math.min(
        limitation.max_subscriptions,
        DEFAULT_LIMITS.subscriptions,
      ),
      results: Math.min(limitation.max_limit, DEFAULT_LIMITS.results),
      messageBytes: limitation.max_message_length,
    }
  } catch {
    return DEFAULT_LIMITS
  }
}
