import {cast} from './cast'

/** Whom the sample domain vouches for. */
export const sampleNames: Record<string, string> = Object.fromEntries(
  Object.entries(cast).map(([name, {pubkey}]) => [name, pubkey]),
)
