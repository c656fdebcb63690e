import {unique} from './collections'
import {parseRelayUrl} from './relayUrl'

/** Expo inlines these at build time, so each must be spelled out in full. */
const [relays, apiUrl, sandbox] = [
  process.env.EXPO_PUBLIC_RELAYS,
  process.env.EXPO_PUBLIC_API_URL,
  process.env.EXPO_PUBLIC_SANDBOX,
].map(value => value?.trim() ?? '')

export const config = {
  /** When not empty, these replace every default relay and candidate. */
  relays: unique(
    (relays ?? '').split(',').flatMap(text => {
      const parsed = parseRelayUrl(text, {allowInsecure: true})
      if ('url' in parsed) return [parsed.url]
      // Falling back to the public relays would publish where nobody meant to.
      if (parsed.problem === 'empty') return []
      throw new Error(
        `EXPO_PUBLIC_RELAYS holds "${text}", which is no relay URL`,
      )
    }),
  ),
  apiUrl: apiUrl?.replace(/\/+$/, '') || undefined,
  onSampleData: sandbox === '1',
}

/** Prefixes all that is stored, so sample data never mixes with a real installation's. */
export const STORAGE_NAME = config.onSampleData ? 'kotozute-sample' : 'kotozute'
