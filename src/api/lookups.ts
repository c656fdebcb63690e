import {z} from 'zod'

import {config} from '#/lib/config'
import {webUrl} from '#/lib/url'

const TIMEOUT_MS = 5000

async function getJson(
  route: string,
  query: Record<string, string>,
): Promise<unknown> {
  if (!config.apiUrl) throw new Error('No backend is set')
  const deadline = new AbortController()
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS)
  try {
    const response = await fetch(
      `${config.apiUrl}/${route}?${new URLSearchParams(query)}`,
      {signal: deadline.signal, credentials: 'omit'},
    )
    if (!response.ok) throw new Error(`The backend said ${response.status}`)
    return await response.json()
  } finally {
    clearTimeout(timer)
  }
}

const previewSchema = z.object({
  title: z.string().trim().min(1),
  description: z.string().catch(''),
  image: z.string().catch('').transform(webUrl),
})

export type Preview = z.infer<typeof previewSchema>

/** Rejects when the page has no preview, or none comes in time. */
export async function fetchPreview(link: string): Promise<Preview> {
  // A fragment may hold a secret, and is no part of the page's address.
  const url = link.replace(/#.*/, '')
  return previewSchema.parse(await getJson('preview', {url}))
}

const ownerSchema = z.object({pubkey: z.string().toLowerCase()})

/** The pubkey that the domain lists under this name. Rejects when there is none. */
export async function fetchIdentifierOwner(
  name: string,
  domain: string,
): Promise<string> {
  return ownerSchema.parse(await getJson('nip05', {name, domain})).pubkey
}
