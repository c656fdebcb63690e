import {createStore, type StoreApi} from 'zustand'

import type {Signer} from '#/keys/signer'
import type {NostrEvent, Tag} from '#/nostr/event'
import {readSecretTags} from '#/nostr/mutes'
import type {EventStore} from '#/relay/eventStore'

export type SecretMutes = {
  /** False until the stored list has been decrypted, or found unreadable. */
  ready: boolean
  unreadable: boolean
  /** From the newest version that could be read. Only ever in memory. */
  tags: readonly Tag[]
  /** The version last taken up. */
  source?: NostrEvent
}

const states = new WeakMap<EventStore, StoreApi<SecretMutes>>()

/** The private half of the mute list of the session that has this store. */
export function secretMutesOf(store: EventStore): StoreApi<SecretMutes> {
  const state =
    states.get(store) ??
    createStore<SecretMutes>(() => ({ready: true, unreadable: false, tags: []}))
  states.set(store, state)
  return state
}

/** `undefined` when the content cannot be decrypted, or is no list of tags. */
export async function decryptMutes(
  signer: Signer,
  content = '',
): Promise<Tag[] | undefined> {
  if (content === '') return []
  return signer.decrypt(content).then(readSecretTags, () => undefined)
}

export async function openMutes(
  store: EventStore,
  signer: Signer,
  source: NostrEvent,
): Promise<void> {
  const state = secretMutesOf(store)
  state.setState({source})
  const tags = await decryptMutes(signer, source.content)
  if (state.getState().source !== source) return
  state.setState({ready: true, unreadable: !tags, ...(tags && {tags})})
}
