import {createHash} from 'node:crypto'

import {npubEncode, nsecEncode} from 'nostr-tools/nip19'
import {finalizeEvent, getPublicKey} from 'nostr-tools/pure'

import {nowSeconds} from '#/lib/time'
import type {NostrEvent, Template} from '#/nostr/event'

export type Person = ReturnType<typeof person>

/** A throwaway key that follows from its name. Anyone can derive it, so never use one for real. */
export function person(name: string) {
  const secret = new Uint8Array(
    createHash('sha256').update(`kotozute sandbox ${name}`).digest(),
  )
  const pubkey = getPublicKey(secret)
  return {
    secret,
    pubkey,
    npub: npubEncode(pubkey),
    nsec: nsecEncode(secret),
    /** Signs a note unless told otherwise. The result carries no cached verdict. */
    sign(template: Partial<Template>): NostrEvent {
      const defaults = {
        kind: 1,
        content: '',
        tags: [],
        created_at: nowSeconds(),
      }
      return JSON.parse(
        JSON.stringify(finalizeEvent({...defaults, ...template}, secret)),
      )
    },
  }
}
