import {z} from 'zod'

import {defineRecord, type Owner} from './storage/records'

const positionSchema = z.object({index: z.int().min(0), offset: z.number()})

/** The row at the top of the screen, and how far into it. */
export type Position = z.infer<typeof positionSchema>

const MOST_REMEMBERED = 50

const record = defineRecord(
  'reading',
  z.array(positionSchema.extend({article: z.string()})),
  [],
)

export const getPosition = (
  owner: Owner,
  article: string,
): Position | undefined =>
  record.get(owner).find(entry => entry.article === article)

/** Losing a position costs nothing, so a failed write is not reported. */
export function savePosition(
  owner: Owner,
  article: string,
  position: Position | undefined,
): void {
  record
    .update(owner, entries =>
      [
        ...(position ? [{...position, article}] : []),
        ...entries.filter(entry => entry.article !== article),
      ].slice(0, MOST_REMEMBERED),
    )
    .catch(() => {})
}
