import AsyncStorage from '@react-native-async-storage/async-storage'
import * as SecureStore from 'expo-secure-store'

import {storeAccount} from '#/keys/keyStore'
import {RelayPool} from '#/relay/pool'
import {useOnline} from '#/state/online'
import {useOverlays} from '#/state/overlays'
import {PURPOSES, relayRecord} from '#/state/relays'
import {closeSession, useSessionStore} from '#/state/session'
import {changeSettings} from '#/state/settings'
import {startApp} from '#/state/start'
import {READER} from '#/state/storage/records'
import {loadRows} from '#/state/storage/rows'
import {startRelay as start} from '#sandbox/relay/server'

const cleanups = []

afterEach(async () => {
  await closeSession()
  for (const cleanup of cleanups.splice(0).reverse()) await cleanup()
  await AsyncStorage.clear()
  SecureStore.entries.clear()
  await loadRows()
  useOverlays.setState({}, true)
  useOnline.setState(true, true)
})

/** A sandbox relay on loopback that stops after the test. */
export async function startRelay(switches = {}, events = []) {
  const relay = await start(switches)
  relay.seed(events)
  cleanups.push(relay.stop)
  return relay
}

export function startPool(options = {}) {
  const pool = new RelayPool(options)
  cleanups.push(() => pool.close())
  return pool
}

/** Stores what a device holds after consent: these people's keys, the first active, all on these relays. */
export async function prepareDevice({relays, people = []}) {
  const configs = PURPOSES.flatMap(purpose =>
    relays.map(({url}) => ({
      url,
      purpose,
      state: 'inUse',
      read: true,
      write: true,
      enabled: true,
    })),
  )
  for (const person of people) await storeAccount(person.secret, 'imported')
  for (const owner of [READER, ...people.map(person => person.pubkey)])
    await relayRecord.update(owner, () => configs)
  await changeSettings({
    consentAccepted: true,
    activePubkey: people[0]?.pubkey ?? null,
  })
}

/** Starts, or restarts, everything below the interface and returns the session. */
export async function startSession(device?) {
  if (device) await prepareDevice(device)
  await startApp()
  return useSessionStore.getState().session
}

/** Waits until the check stops throwing. */
export async function eventually(check, timeout = 15_000) {
  const deadline = Date.now() + timeout
  for (;;) {
    try {
      return await check()
    } catch (error) {
      if (Date.now() > deadline) throw error
      await new Promise(resolve => setTimeout(resolve, 20))
    }
  }
}
