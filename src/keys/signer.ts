import * as nip04 from 'nostr-tools/nip04'
import * as nip44 from 'nostr-tools/nip44'
import {finalizeEvent} from 'nostr-tools/pure'

import {nowSeconds} from '#/lib/time'
import {
  cleanTemplate,
  type NostrEvent,
  readEvent,
  type Template,
} from '#/nostr/event'

import {withSecret} from './keyStore'

/** Bound to one account. Asynchronous, so that a signer outside the app can take its place. */
export type Signer = {
  pubkey: string
  sign(template: Template): Promise<NostrEvent>
  /** NIP-44 to the account itself. The text must not be empty. */
  encrypt(text: string): Promise<string>
  /** Also reads the NIP-04 that older clients wrote. */
  decrypt(payload: string): Promise<string>
}

export function createSigner(pubkey: string): Signer {
  // It takes a phone 45 ms to derive, which autosave would pay at every pause. It cannot sign.
  let conversationKey: Uint8Array | undefined
  const ownKey = (secret: Uint8Array) =>
    (conversationKey ??= nip44.getConversationKey(secret, pubkey))
  return {
    pubkey,
    sign: template =>
      withSecret(pubkey, secret => {
        const created_at = template.created_at ?? nowSeconds()
        const event = readEvent(
          finalizeEvent({...cleanTemplate(template), created_at}, secret),
        )
        if (!event) throw new Error('The template is no valid event')
        return event
      }),
    encrypt: text =>
      withSecret(pubkey, secret => nip44.encrypt(text, ownKey(secret))),
    decrypt: payload =>
      withSecret(pubkey, secret =>
        payload.includes('?iv=')
          ? nip04.decrypt(secret, pubkey, payload)
          : nip44.decrypt(payload, ownKey(secret)),
      ),
  }
}
