import type {NostrEvent} from '#/nostr/event'

import {person} from '../person'
import type {PictureKind} from '../pictures'

/** The sample's characters. `npm start` prints the keys of the first two. */
export const cast = {
  hinata: person('hinata'),
  sota: person('sota'),
  mio: person('mio'),
  ren: person('ren'),
  koharu: person('koharu'),
  daichi: person('daichi'),
  yuzu: person('yuzu'),
  kaede: person('kaede'),
}

export type Stage = {
  origin: string
  relay: string
  /** A date before the sample was first made. It stays put across restarts, and so do event ids. */
  minutesAgo(minutes: number): number
  /** The real time, for what goes stale: live events and statuses. */
  now: number
  picture(kind: PictureKind, name: string): string
}

export type Scene = (stage: Stage) => NostrEvent[]
