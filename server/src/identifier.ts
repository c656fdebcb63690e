import {domainToASCII} from 'node:url'

import type {RequestHandler} from 'express'
import {z} from 'zod'

import type {FetchPage} from './outbound.ts'
import {Refusal} from './refusal.ts'

const querySchema = z.object({
  name: z
    .string()
    .toLowerCase()
    .regex(/^[\w.+-]{1,64}$/),
  domain: z
    .string()
    .regex(/^[\p{L}\p{N}.-]{3,253}$/u)
    .transform(domain => domainToASCII(domain))
    .pipe(z.string().regex(/^([a-z0-9-]+\.)+[a-z][a-z0-9-]*$/)),
})
const fileSchema = z.object({names: z.record(z.string(), z.unknown())})
const pubkeySchema = z
  .string()
  .toLowerCase()
  .regex(/^[0-9a-f]{64}$/)

async function findOwner(fetchPage: FetchPage, query: unknown) {
  const {name, domain} = querySchema.parse(query)
  const url = new URL(`https://${domain}/.well-known/nostr.json`)
  url.searchParams.set('name', name)
  // NIP-05 forbids redirects: only the domain itself may vouch for a name.
  const {body} = await fetchPage(url, {
    accept: 'application/json',
    redirect: 'error',
  })
  const {names} = fileSchema.parse(JSON.parse(new TextDecoder().decode(body)))
  const listed = Object.hasOwn(names, name)
    ? name
    : Object.keys(names).find(key => key.toLowerCase() === name)
  return pubkeySchema.parse(listed && names[listed])
}

export const identifierRoute =
  (fetchPage: FetchPage): RequestHandler =>
  async (request, response) => {
    const pubkey = await findOwner(fetchPage, request.query).catch(() => {
      throw new Refusal(404, 'That domain lists no such name')
    })
    response.json({pubkey})
  }
