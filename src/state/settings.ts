import {z} from 'zod'

import {TABS} from '#/lib/routes'

import {defineRecord, DEVICE} from './storage/records'
import {useRows} from './storage/rows'

const schema = z.object({
  textSize: z.enum(['xs', 's', 'm', 'l']),
  appearance: z.enum(['system', 'light', 'dark']),
  footerItems: z.array(z.object({id: z.enum(TABS), visible: z.boolean()})),
  linkPreviews: z.boolean(),
  consentAccepted: z.boolean(),
  activePubkey: z.string().nullable(),
})

export type Settings = z.infer<typeof schema>

const record = defineRecord<Settings>('settings', schema, {
  textSize: 'm',
  appearance: 'system',
  footerItems: TABS.map(id => ({id, visible: true})),
  linkPreviews: true,
  consentAccepted: false,
  activePubkey: null,
})

export const getSettings = (): Settings => record.get(DEVICE)

export const useSetting = <Name extends keyof Settings>(
  name: Name,
): Settings[Name] => useRows(() => getSettings()[name])

export const changeSettings = (change: Partial<Settings>): Promise<void> =>
  record.update(DEVICE, settings => ({...settings, ...change}))
