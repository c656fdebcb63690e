import {z} from 'zod'

import {unique} from '#/lib/collections'
import type {Reaction} from '#/nostr/reaction'

import {defineRecord, type Owner} from './storage/records'

const MOST = 14

const record = defineRecord<Reaction[]>('recentEmoji', z.array(z.string()), [])

export const useRecentEmoji = record.useValue

export const rememberEmoji = (owner: Owner, emoji: Reaction): Promise<void> =>
  record.update(owner, recent => unique([emoji, ...recent]).slice(0, MOST))
