import {t} from '@lingui/core/macro'

import {holdsSecret} from '#/keys/guard'
import {UserError} from '#/lib/errors'
import type {Template} from '#/nostr/event'

/** Stops text that holds a secret key. Everything typed passes here before it leaves the device. */
export async function assertNoSecret(text: string): Promise<void> {
  if (await holdsSecret(text)) {
    throw new UserError(
      t`秘密鍵が含まれているため、送信を止めました。秘密鍵を知られると、アカウントを取り戻せません。その部分を消してください。`,
    )
  }
}

export const assertNoSecretIn = ({
  content,
  tags,
}: Pick<Template, 'content' | 'tags'>): Promise<void> =>
  assertNoSecret([content, ...tags.flat()].join('\0'))
