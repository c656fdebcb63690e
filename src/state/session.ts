import {t} from '@lingui/core/macro'
import {create} from 'zustand'

import {createSigner, type Signer} from '#/keys/signer'
import {UserError} from '#/lib/errors'
import {createSerialRunner} from '#/lib/serial'
import {authTemplate} from '#/nostr/auth'
import {isOwnList} from '#/nostr/ownLists'
import {Loader} from '#/relay/loader'
import {RelayPool} from '#/relay/pool'

import {Cache} from './cache'
import {keepOwnLists} from './ownLists'
import {chosenRelays} from './relays'
import {type Owner, READER} from './storage/records'

/**
 * Everything that belongs to the active account, or to the reader. An action
 * holds the session it began in, so a switch can never change who signs it.
 */
export type Session = {
  /** Differs for every session, also of the same account. */
  serial: number
  owner: Owner
  pubkey?: string
  signer?: Signer
  pool: RelayPool
  loader: Loader
  cache: Cache
  /** Aborted when another session takes over. */
  ended: AbortSignal
}

export const useSessionStore = create<{session?: Session}>(() => ({}))

export function useSession(): Session {
  const session = useSessionStore(state => state.session)
  if (!session) throw new Error('No session is open')
  return session
}

export function signerOf({signer}: Session): Signer {
  if (!signer)
    throw new UserError(t`この操作には鍵が必要です。サインインしてください。`)
  return signer
}

const inTurn = createSerialRunner()
let serial = 0
let endCurrent: (() => Promise<void>) | undefined

/** Closes the sockets and the cache of the open session. */
export const closeSession = (): Promise<void> =>
  inTurn(async () => endCurrent?.())

/** Replaces the open session with a new one for this account, or for the reader. */
export function openSession(pubkey: string | undefined): Promise<Session> {
  return inTurn(async () => {
    await endCurrent?.()
    const owner = pubkey ?? READER
    const signer = pubkey ? createSigner(pubkey) : undefined
    const pool = new RelayPool({
      isCritical: event => isOwnList(event, pubkey),
      signAuth: async (relay, challenge) =>
        chosenRelays(owner).includes(relay)
          ? signer?.sign(authTemplate(relay, challenge))
          : undefined,
    })
    const cache = new Cache(owner, pool.store)
    const ending = new AbortController()
    endCurrent = () => {
      ending.abort()
      pool.close()
      return cache.close()
    }
    await cache.restore()
    if (pubkey) keepOwnLists(pool, pubkey)
    const loader = new Loader(pool)
    const session = {
      serial: serial++,
      owner,
      pubkey,
      signer,
      pool,
      loader,
      cache,
      ended: ending.signal,
    }
    useSessionStore.setState({session})
    return session
  })
}
