import {useMemo} from 'react'
import {useStore} from 'zustand'

import type {NostrEvent} from '#/nostr/event'
import {Kind} from '#/nostr/kinds'
import {applyEdits, type List} from '#/nostr/listEdit'
import {editMutes, type Mutes, readMutes} from '#/nostr/mutes'
import {listAddresses} from '#/nostr/ownLists'

import {newestList} from '../ownLists'
import {useStored} from '../queries/events'
import {type Session, useSession} from '../session'
import {editsOf, type Journal} from './journal'
import {journalOf, UNOPENED, useJournal} from './journalStore'
import {type SecretMutes, secretMutesOf} from './secretMutes'

const listFrom = (newest: NostrEvent | undefined, journal: Journal): List =>
  applyEdits(journal.missed ?? newest, editsOf(journal))

export const ownList = ({pool, owner}: Session, kind: number): List =>
  listFrom(newestList(pool.store, owner, kind), journalOf(owner, kind))

function useNewest(kind: number): NostrEvent | undefined {
  const {owner} = useSession()
  const [current, older] = listAddresses(kind, owner)
  useStored(older, store => older && store.peek(older))
  return useStored(current, store => newestList(store, owner, kind))
}

/** The active account's list with its unsent edits made. Empty until one is known, and for a reader. */
export function useOwnList(kind: number): List {
  const newest = useNewest(kind)
  const journal = useJournal(useSession().owner, kind)
  return useMemo(() => listFrom(newest, journal), [newest, journal])
}

/** Anyone's list as `found`, or with the unsent edits made when it is the active account's. */
export function useEdited(
  pubkey: string | undefined,
  kind: number,
  found: NostrEvent | undefined,
): List | undefined {
  const isMine = useSession().pubkey === pubkey
  const journal = useJournal((isMine && pubkey) || '', kind)
  return useMemo(
    () => (journal.edits.length > 0 ? listFrom(found, journal) : found),
    [found, journal],
  )
}

export type MuteState = Mutes & Pick<SecretMutes, 'ready' | 'unreadable'>

let last: {secret: SecretMutes; journal: Journal; state: MuteState} | undefined

/** Every row asks, so the answer is worked out once for each change. */
function muteStateFrom(secret: SecretMutes, journal: Journal): MuteState {
  if (last?.secret === secret && last.journal === journal) return last.state
  const {unreadable, tags, source} = secret
  const ready = secret.ready && journal !== UNOPENED
  const halves = {open: source?.tags ?? [], secret: tags}
  const mutes = readMutes(editMutes(halves, editsOf(journal)))
  last = {secret, journal, state: {...mutes, ready, unreadable}}
  return last.state
}

export const mutesOf = ({pool, owner}: Session): MuteState =>
  muteStateFrom(
    secretMutesOf(pool.store).getState(),
    journalOf(owner, Kind.Mutes),
  )

/** The public and private mutes of the account, or those that the reader keeps on the device. */
export function useMutes(): MuteState {
  const {pool, owner} = useSession()
  return muteStateFrom(
    useStore(secretMutesOf(pool.store)),
    useJournal(owner, Kind.Mutes),
  )
}
