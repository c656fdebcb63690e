import {secretStore} from '#/platform/secretStore'

/** The device's secure storage did not keep what it was given. */
export class SecureWriteError extends Error {}

/** Writes and reads back, since some devices accept a value that they then cannot decrypt. */
export async function writeChecked(name: string, value: string): Promise<void> {
  const stored = await secretStore
    .set(name, value)
    .then(() => secretStore.get(name))
    .catch(() => null)
  if (stored !== value) throw new SecureWriteError()
}
