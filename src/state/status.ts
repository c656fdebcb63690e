import {nowSeconds} from '#/lib/time'
import {type CustomEmoji, customEmojiTagsFor} from '#/nostr/customEmoji'
import {stampAfter} from '#/nostr/event'
import {statusAddress, type StatusInput, statusTemplate} from '#/nostr/status'

import {type Publication, publish} from './publish'
import type {Session} from './session'

export function setStatus(
  session: Session,
  status: StatusInput,
  emoji: readonly CustomEmoji[] = [],
): Promise<Publication> {
  const previous = session.pool.store.peek(statusAddress(session.owner))
  const template = statusTemplate(status)
  return publish(
    session,
    {
      ...template,
      tags: [...template.tags, ...customEmojiTagsFor(status.content, emoji)],
      created_at: stampAfter(previous, nowSeconds()),
    },
    {purpose: 'status'},
  )
}

export const clearStatus = (session: Session): Promise<Publication> =>
  setStatus(session, {content: ''})
