/** Every wait in the relay layer, in milliseconds. Tests pass shorter ones. */
export const TIMING = {
  /** How long a page waits for slow relays. Later answers still merge. */
  page: 3000,
  /** When a connection attempt, request or publish is given up. */
  answer: 10_000,
  firstRetry: 1000,
  longestRetry: 30_000,
  /** How often a quiet socket is asked whether it is still there. */
  heartbeat: 30_000,
}

export type Timing = typeof TIMING
