import {spawn} from 'node:child_process'
import {once} from 'node:events'

/** Makes a production web build with exactly these `EXPO_PUBLIC_` settings over the environment's. */
export async function exportWeb(
  directory: string,
  settings: Record<string, string | undefined> = {},
): Promise<void> {
  const expo = spawn(
    'expo',
    ['export', '--platform', 'web', '--output-dir', directory],
    {
      env: {...process.env, ...settings},
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  )
  const [status] = await once(expo, 'exit')
  if (status !== 0) throw new Error('The web build failed')
}
