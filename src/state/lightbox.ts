import {create} from 'zustand'

import type {Picture} from '#/nostr/media'

export const useLightbox = create<{
  shown?: {pictures: readonly Picture[]; index: number}
}>(() => ({}))

/** Shows pictures over the whole screen, starting with this one. */
export const openLightbox = (pictures: readonly Picture[], index = 0): void =>
  useLightbox.setState({shown: {pictures, index}})

export const closeLightbox = (): void =>
  useLightbox.setState({shown: undefined})
