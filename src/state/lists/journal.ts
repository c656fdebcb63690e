import {z} from 'zod'

import {isNewer, type NostrEvent} from '#/nostr/event'
import {
  editKey,
  isFiller,
  type ListEdit,
  listEditSchema,
} from '#/nostr/listEdit'

import {eventSchema} from '../storage/schemas'

const stampSchema = z.object({id: z.string(), created_at: z.number()})

export const journalSchema = z.object({
  /** `sentAt` is the date of the first accepted version that held the edit. */
  edits: z.array(
    z.object({edit: listEditSchema, sentAt: z.number().optional()}),
  ),
  /** The last versions signed here, oldest first. */
  signed: z.array(stampSchema),
  /** The newest version that came from elsewhere. */
  foreign: stampSchema.optional(),
  /** That version, when it arrived after one signed here had already outdated it. */
  missed: eventSchema.optional(),
  /** The user chose not to start a new list, so the edits stay on the device. */
  declined: z.boolean().optional(),
  /** Why the last try failed. */
  failure: z.string().optional(),
})

/** The edits made on this device to one list. Sent ones stay, in case their base proves stale. */
export type Journal = z.infer<typeof journalSchema>

const MOST_SIGNED = 20

export const editsOf = (journal: Journal): ListEdit[] =>
  journal.edits.map(({edit}) => edit)

export const isUnsent = (journal: Journal): boolean =>
  !!journal.missed || journal.edits.some(({sentAt}) => sentAt === undefined)

const stampOf = ({id, created_at}: NostrEvent) => ({id, created_at})

export const isSignedHere = (journal: Journal, event: NostrEvent): boolean =>
  journal.signed.some(({id}) => id === event.id)

export function withEdits(
  journal: Journal,
  edits: readonly ListEdit[],
): Journal {
  const known = new Set(editsOf(journal).map(editKey))
  // What only fills a new list gives way to an earlier, deliberate edit.
  const fresh = edits.filter(
    edit => !(isFiller(edit) && known.has(editKey(edit))),
  )
  const replaced = new Set(fresh.map(editKey))
  return {
    ...journal,
    failure: undefined,
    edits: [
      ...journal.edits.filter(({edit}) => !replaced.has(editKey(edit))),
      ...fresh.map(edit => ({edit})),
    ],
  }
}

export const withoutUnsent = (journal: Journal): Journal => ({
  ...journal,
  edits: journal.edits.filter(({sentAt}) => sentAt !== undefined),
  missed: undefined,
  failure: undefined,
})

export const withSigned = (journal: Journal, event: NostrEvent): Journal => ({
  ...journal,
  signed: [...journal.signed, stampOf(event)].slice(-MOST_SIGNED),
})

/** Marks what `built` held as sent. Edits made since then stay unsent. */
export function withSent(
  journal: Journal,
  built: Journal,
  at: number,
): Journal {
  const sent = new Set(editsOf(built).map(edit => JSON.stringify(edit)))
  return {
    ...journal,
    failure: undefined,
    missed:
      journal.missed?.id === built.missed?.id ? undefined : journal.missed,
    edits: journal.edits.map(({edit, sentAt}) => ({
      edit,
      sentAt: sentAt ?? (sent.has(JSON.stringify(edit)) ? at : undefined),
    })),
  }
}

/**
 * Takes in a version from a relay. It has the last word on edits sent before it
 * was made; later ones must be made again on it.
 */
export function withArrival(journal: Journal, event: NostrEvent): Journal {
  if (isSignedHere(journal, event) || !isNewer(event, journal.foreign))
    return journal
  return {
    ...journal,
    foreign: stampOf(event),
    missed: isNewer(event, journal.signed.at(-1)) ? undefined : event,
    declined: undefined,
    edits: journal.edits.filter(
      ({sentAt = Infinity}) => sentAt > event.created_at,
    ),
  }
}
