import AsyncStorage from '@react-native-async-storage/async-storage'
import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister'
import {QueryClient} from '@tanstack/react-query'
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client'
import {z} from 'zod'

import {isDefined} from '#/lib/collections'
import {byteLength, parseJson} from '#/lib/text'
import {isDeletion} from '#/nostr/deletion'
import {type NostrEvent, type Reference, referenceOf} from '#/nostr/event'
import {profileAddress} from '#/nostr/profile'
import type {EventStore} from '#/relay/eventStore'

import type {Owner} from './storage/records'
import {cacheKey} from './storage/rows'
import {eventSchema} from './storage/schemas'

/** Bytes for each part of the cache. No part can evict another, and the sum fits one Android row. */
const SHARES = {lists: 500_000, drawer: 350_000, articles: 550_000}
export type Share = keyof typeof SHARES

const LISTS = 'cached'
const SNAPSHOT = 'cachedEvents'
const MOST_LISTS_IN_SHARE = 20
const SAVE_DELAY_MS = 1000
const FORMAT = '1'

const snapshotSchema = z.array(
  z.object({event: eventSchema, seenOn: z.array(z.string())}),
)
type Snapshot = z.infer<typeof snapshotSchema>

/**
 * One account's queries, and what of them outlasts a restart: lists of
 * references, and a snapshot of the events they name. All of it is disposable.
 */
export class Cache {
  readonly queries = new QueryClient({
    defaultOptions: {
      queries: {
        retry: false,
        refetchOnWindowFocus: false,
        networkMode: 'always',
      },
      mutations: {networkMode: 'always'},
    },
  })
  private readonly persister
  private readonly sizes = new WeakMap<NostrEvent, number>()
  private timer?: ReturnType<typeof setTimeout>
  private closed = false
  private saved = new Set<string>()
  /** What the last save looked for. No other arrival but a deletion can change the snapshot. */
  private sought?: Set<Reference>
  private readonly lastRemembered = new Map<Share, string>()

  constructor(
    owner: Owner,
    private readonly store: EventStore,
  ) {
    this.persister = createAsyncStoragePersister({
      storage: AsyncStorage,
      key: cacheKey(owner),
      throttleTime: 0,
      deserialize: text => parseJson(text) as PersistedClient,
    })
    for (const key of [LISTS, SNAPSHOT]) {
      this.queries.setQueryDefaults([key], {
        gcTime: Infinity,
        structuralSharing: false,
      })
    }
  }

  /** Puts the cached events back in the store. They were verified before they were saved. */
  async restore(): Promise<void> {
    const {queries: queryClient, persister, store} = this
    // The persister removes a cache that it cannot read.
    await persistQueryClientRestore({
      queryClient,
      persister,
      maxAge: Infinity,
      buster: FORMAT,
    }).catch(() => {})
    const snapshot =
      snapshotSchema.safeParse(queryClient.getQueryData([SNAPSHOT])).data ?? []
    for (const {event, seenOn} of snapshot) store.add(event, seenOn)
    this.saved = new Set(snapshot.map(({event}) => event.id))
    store.keep(event => this.saved.has(event.id))
    // A profile or a deletion that arrives later belongs in the snapshot too.
    store.added.listen(event => {
      const {sought} = this
      if (
        !sought ||
        sought.has(event.id) ||
        sought.has(referenceOf(event)) ||
        isDeletion(event)
      )
        this.saveSoon(SAVE_DELAY_MS * 3)
    })
  }

  recall(share: Share, name: string): Reference[] {
    return z
      .array(z.string())
      .catch([])
      .parse(this.queries.getQueryData([LISTS, share, name]))
  }

  /** Keeps these events, most important first, with their authors' profiles. */
  remember(share: Share, name: string, references: readonly Reference[]): void {
    const list = JSON.stringify([name, references])
    if (this.closed || list === this.lastRemembered.get(share)) return
    this.lastRemembered.set(share, list)
    this.queries.setQueryData([LISTS, share, name], references)
    this.saveSoon(SAVE_DELAY_MS)
  }

  async save(): Promise<void> {
    if (this.closed) return
    clearTimeout(this.timer)
    this.timer = undefined
    const {queries: queryClient, persister} = this
    const snapshot = new Map<NostrEvent, Snapshot[number]>()
    this.sought = new Set()
    for (const share of Object.keys(SHARES) as Share[]) {
      for (const event of this.eventsOf(share))
        snapshot.set(event, {event, seenOn: [...this.store.seenOn(event.id)]})
    }
    queryClient.setQueryData([SNAPSHOT], [...snapshot.values()])
    this.saved = new Set([...snapshot.keys()].map(event => event.id))
    await persistQueryClientSave({
      queryClient,
      persister,
      buster: FORMAT,
      dehydrateOptions: {
        shouldDehydrateQuery: ({queryKey: [key]}) =>
          key === LISTS || key === SNAPSHOT,
        shouldDehydrateMutation: () => false,
      },
    })
  }

  /** Writes what is waiting, and nothing after that. */
  async close(): Promise<void> {
    const saved = this.timer && this.save()
    this.closed = true
    await saved
    this.queries.clear()
  }

  private saveSoon(delay: number): void {
    if (!this.closed) this.timer ??= setTimeout(() => void this.save(), delay)
  }

  /** The share's events, from its most recently used list on, as far as its bytes go. */
  private eventsOf(share: Share): Set<NostrEvent> {
    const queryCache = this.queries.getQueryCache()
    const lists = queryCache
      .findAll({queryKey: [LISTS, share]})
      .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    for (const old of lists.splice(MOST_LISTS_IN_SHARE)) queryCache.remove(old)
    const events = new Set<NostrEvent>()
    const references = lists.flatMap(list =>
      this.recall(share, String(list.queryKey[2])),
    )
    let room = SHARES[share] - byteLength(JSON.stringify(references))
    for (const reference of references) {
      this.sought?.add(reference)
      const event = this.store.peek(reference)
      if (!event) continue
      const profile = profileAddress(event.pubkey)
      this.sought?.add(profile)
      const group = [
        event,
        this.store.deletionOf(event),
        this.store.peek(profile),
      ]
        .filter(isDefined)
        .filter(member => !events.has(member))
      const size = group.reduce((sum, member) => sum + this.sizeOf(member), 0)
      if (size > room) continue
      room -= size
      for (const member of group) events.add(member)
    }
    return events
  }

  private sizeOf(event: NostrEvent): number {
    const size = this.sizes.get(event) ?? byteLength(JSON.stringify({event}))
    this.sizes.set(event, size)
    return (
      size + byteLength(JSON.stringify({seenOn: this.store.seenOn(event.id)}))
    )
  }
}
