import {createContext} from 'react'

import type {Scope} from './runs'

export type Reading = {
  scope: Scope
  /** Opens a link, or jumps to the heading that it names. */
  follow(href: string): void
}

export const ReadingContext = createContext<Reading>({
  scope: {env: {}, tags: []},
  follow() {},
})
