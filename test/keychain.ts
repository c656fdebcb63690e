import * as SecureStore from 'expo-secure-store'

const {getItemAsync, setItemAsync, deleteItemAsync} = SecureStore
const mends = []

afterEach(() => mends.splice(0).forEach(mend => mend()))

/** Makes these calls throw for the entries that `isAffected` picks, until the result is called. */
function refuse(calls, isAffected) {
  const originals = calls.map(call => call.getMockImplementation())
  calls.forEach((call, i) =>
    call.mockImplementation(async (key, ...rest) => {
      if (isAffected(key, call)) throw new Error('Refused')
      return originals[i](key, ...rest)
    }),
  )
  const mend = () =>
    calls.forEach((call, i) => call.mockImplementation(originals[i]))
  mends.unshift(mend)
  return mend
}

/** As iOS behind its lock screen: what exists cannot be read, and nothing can be written. */
export const lockKeychain = () =>
  refuse(
    [getItemAsync, setItemAsync, deleteItemAsync],
    (key, call) => call !== getItemAsync || SecureStore.entries.has(key),
  )

/** As Android with a damaged keystore: what is stored now cannot be decrypted, but new entries can. */
export function damageKeychain() {
  const damaged = new Set(SecureStore.entries.keys())
  return refuse([getItemAsync, setItemAsync, deleteItemAsync], (key, call) => {
    if (call !== getItemAsync) damaged.delete(key)
    return damaged.has(key)
  })
}
