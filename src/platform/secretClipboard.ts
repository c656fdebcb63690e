import * as Clipboard from 'expo-clipboard'
import {AppState, Platform} from 'react-native'
import {z} from 'zod'

import {digestOf} from '#/lib/digest'
import {parseJson} from '#/lib/text'

import {secretStore} from './secretStore'
import {withLock} from './sharedStorage'

/** A browser can neither hide a copy from previews nor take it back. */
export const CAN_HIDE_COPY = Platform.OS !== 'web'

const LIFETIME_MS = 60_000
const NOTE = 'copied'

/** What was copied and when it must go. It is stored, since Android may end the app meanwhile. */
const noteSchema = z.object({digest: z.string(), until: z.number()})

let timer: ReturnType<typeof setTimeout> | undefined
let listeners: {remove(): void}[] = []

function stopWatching(): void {
  clearTimeout(timer)
  for (const listener of listeners.splice(0)) listener.remove()
}

async function clearIfDue(): Promise<void> {
  stopWatching()
  const stored = parseJson((await secretStore.get(NOTE)) ?? '')
  const note = noteSchema.safeParse(stored).data
  if (!note) return
  // Android pauses timers in the background, and lets only the focused window read the clipboard.
  listeners = [
    AppState.addEventListener('change', expireCopiedSecret),
    AppState.addEventListener('focus', expireCopiedSecret),
  ]
  const left = note.until - Date.now()
  if (left > 0) return void (timer = setTimeout(expireCopiedSecret, left))
  const text = await Clipboard.getStringAsync()
  // A refused read looks like an empty clipboard.
  if (!text) return
  if (digestOf(text) === note.digest) await Clipboard.setStringAsync('')
  await secretStore.remove(NOTE)
  stopWatching()
}

/** Android has no expiry, so the app clears its own copy at the first moment it can. Call it at start too. */
export function expireCopiedSecret(): void {
  // A failure is tried again at the next return to the app.
  if (Platform.OS === 'android') withLock(NOTE, clearIfDue).catch(() => {})
}

/** Copies out of previews, history and other devices' reach, for a minute. False if nothing was copied. */
export async function copySecret(text: string): Promise<boolean> {
  const until = Date.now() + LIFETIME_MS
  if (Platform.OS === 'android') {
    const note = JSON.stringify({digest: digestOf(text), until})
    await withLock(NOTE, () => secretStore.set(NOTE, note))
    expireCopiedSecret()
  }
  return Clipboard.setStringAsync(text, {
    android: {isSensitive: true},
    ios: {localOnly: true, expiresAt: new Date(until)},
  })
}
