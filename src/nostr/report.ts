import type {NostrEvent, Template} from './event'
import {Kind} from './kinds'

export type ReportType =
  | 'spam'
  | 'profanity'
  | 'nudity'
  | 'illegal'
  | 'impersonation'
  | 'malware'
  | 'other'

export const reportTemplate = (
  event: NostrEvent,
  type: ReportType,
): Template => ({
  kind: Kind.Report,
  content: '',
  tags: [
    ['e', event.id, type],
    ['p', event.pubkey, type],
  ],
})
