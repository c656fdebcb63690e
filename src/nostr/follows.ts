import {unique} from '#/lib/collections'

import {isHex32, makeAddress, type Tag, tagValues} from './event'
import {Kind} from './kinds'

export const followsAddress = (pubkey: string): string =>
  makeAddress(Kind.Follows, pubkey)

export const readFollows = (
  list: {tags: readonly Tag[]} | undefined,
): string[] => (list ? unique(tagValues(list, 'p').filter(isHex32)) : [])
