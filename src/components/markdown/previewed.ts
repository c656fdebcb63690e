import {create} from 'zustand'

import type {Tag} from '#/nostr/event'

/** The unpublished text whose table is open full screen. It has no address, and must stay out of links. */
export const usePreviewed = create<{body?: string; tags?: readonly Tag[]}>(
  () => ({}),
)
