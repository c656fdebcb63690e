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
