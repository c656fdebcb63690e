import type {Template} from './event'
import {Kind} from './kinds'

export const authTemplate = (relay: string, challenge: string): Template => ({
  kind: Kind.Auth,
  content: '',
  tags: [
    ['relay', relay],
    ['challenge', challenge],
  ],
})
