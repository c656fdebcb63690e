import {schnorr} from '@noble/curves/secp256k1.js'
import {getEventHash} from 'nostr-tools/pure'

import {cast} from '#sandbox/sample/cast'

import {expect, shown} from './fixtures'

export const toHinata = ['p', cast.hinata.pubkey]

export const reaction = (who, post, content = '+', more = {}) =>
  who.sign({kind: 7, content, tags: [['e', post.id], toHinata], ...more})

export const chipsOf = group =>
  group
    .getByTestId('reaction-chip')
    .evaluateAll(chips => chips.map(chip => chip.ariaLabel))

/** Opens the drawer and waits until it has slid in. */
export async function openDrawer(page) {
  await shown(page, 'notifications-open').click()
  const drawer = shown(page, 'notifications')
  await expect(drawer).toBeInViewport({ratio: 0.99})
  return drawer
}

export const expectClosed = page =>
  expect(page.getByTestId('notifications')).toHaveCount(0)

/**
 * A person whose signatures are valid and cost only a hash, for crowds. Every
 * nonce is 1, which gives the key away: it must never sign anything real.
 */
export function quickFan(index) {
  const {BASE, Fn} = schnorr.Point
  const hex = number => number.toString(16).padStart(64, '0')
  const key = BigInt(index + 2)
  const {x, y} = BASE.multiplyUnsafe(key).toAffine()
  const secret = y % 2n === 0n ? key : Fn.neg(key)
  const [pubkey, r] = [hex(x), hex(BASE.x)]
  return {
    pubkey,
    sign(template) {
      const id = getEventHash({...template, pubkey})
      const challenge = schnorr.utils.taggedHash(
        'BIP0340/challenge',
        Buffer.from(r + pubkey + id, 'hex'),
      )
      const e = BigInt(`0x${Buffer.from(challenge).toString('hex')}`)
      return {...template, pubkey, id, sig: r + hex(Fn.create(1n + e * secret))}
    },
  }
}
