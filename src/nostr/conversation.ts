import {getOrCreate} from '#/lib/collections'

import type {EventPointer} from './codes'
import {newestFirst, type NostrEvent, type Reference} from './event'
import {namesOf} from './responses'
import {readThread} from './thread'

/** The chain above a post, nearest first. It ends at the root, or at one that is not known yet. */
export function ancestorsOf(
  event: NostrEvent,
  find: (reference: Reference) => NostrEvent | undefined,
): EventPointer[] {
  const chain: EventPointer[] = []
  let thread = readThread(event)
  while (thread) {
    chain.push(thread.parent)
    const parent = find(thread.parent.reference)
    // A lost link must not hide where the conversation began.
    if (!parent && thread.root.reference !== thread.parent.reference)
      chain.push(thread.root)
    thread = parent && readThread(parent)
  }
  return chain
}

/** Every reply under an event, at any depth. */
export function descendantsOf(
  event: NostrEvent,
  tagging: (reference: Reference) => readonly NostrEvent[],
): NostrEvent[] {
  const found = new Set<NostrEvent>()
  // A set visits what is added to it on the way.
  const names = new Set(namesOf(event))
  for (const name of names) {
    for (const reply of tagging(name)) {
      const thread = readThread(reply)
      if (
        thread?.parent.reference === name ||
        thread?.root.reference === name
      ) {
        found.add(reply)
        names.add(reply.id)
      }
    }
  }
  return [...found]
}

export type PlacedReply = {
  event: NostrEvent
  /** It answers the row right above it. */
  continues: boolean
  /** It answers the event whose thread this is. */
  direct: boolean
}

/** Each reply followed by its own replies, oldest first. One whose parent is gone starts a branch. */
export function arrangeReplies(
  event: NostrEvent,
  replies: readonly NostrEvent[],
): PlacedReply[] {
  const names = namesOf(event)
  const ids = new Set(replies.map(reply => reply.id))
  const parentOf = (reply: NostrEvent) =>
    readThread(reply)?.parent.reference ?? ''
  const children = new Map<Reference, NostrEvent[]>()
  const stack: NostrEvent[] = []
  for (const reply of [...replies].sort(newestFirst)) {
    const parent = parentOf(reply)
    if (ids.has(parent)) getOrCreate(children, parent, () => []).push(reply)
    else stack.push(reply)
  }
  const placed: PlacedReply[] = []
  for (let reply; (reply = stack.pop());) {
    placed.push({
      event: reply,
      continues: parentOf(reply) === placed.at(-1)?.event.id,
      direct: names.includes(parentOf(reply)),
    })
    for (const child of children.get(reply.id) ?? []) stack.push(child)
  }
  return placed
}
