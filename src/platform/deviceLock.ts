import {
  authenticateAsync,
  getEnrolledLevelAsync,
  SecurityLevel,
} from 'expo-local-authentication'

export type Unlocking = 'passed' | 'cancelled' | 'failed'

/** Asks for the face, fingerprint or passcode. A browser, or a phone without a lock, passes. */
export async function passDeviceLock(wording: {
  promptMessage: string
  cancelLabel: string
}): Promise<Unlocking> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'passed'
  const result = await authenticateAsync(wording)
  if (result.success) return 'passed'
  return result.error.endsWith('_cancel') ? 'cancelled' : 'failed'
}
