import {unique} from '#/lib/collections'

import {isHex32, makeAddress, type NostrEvent, tagValues} from './event'
import {Kind} from './kinds'

export const followsAddress = (pubkey: string): string =>
  makeAddress(Kind.Follows, pubkey)

export const readFollows = (event: NostrEvent | undefined): string[] =>
  event ? unique(tagValues(event, 'p').filter(isHex32)) : []
