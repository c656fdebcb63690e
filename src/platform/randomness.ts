import {getRandomValues} from 'expo-crypto'

// Hermes has no Web Crypto. Keys, signatures and batch checks all draw on the OS through this.
globalThis.crypto ??= {} as Crypto
globalThis.crypto.getRandomValues ??=
  getRandomValues as Crypto['getRandomValues']
