import type {LookupAddress} from 'node:dns'
import {lookup} from 'node:dns/promises'
import {isIP} from 'node:net'

import ipaddr from 'ipaddr.js'
import {Agent, buildConnector, fetch} from 'undici'

const MOST_PAGE_BYTES = 1024 * 1024
const TIMEOUT_MS = 5000
const PORTS = ['', '80', '443']
const GLOBAL_IPV6 = ipaddr.parseCIDR('2000::/3')

export type Page = {url: string; contentType: string; body: Buffer}

/** Gets the first megabyte of a page. Rejects unless the answer is 200. */
export type FetchPage = (
  url: URL,
  options: {accept: string; redirect: 'follow' | 'error'},
) => Promise<Page>

/** The only two ways in which a look-up touches the network. */
export type Network = {
  resolve(hostname: string): Promise<LookupAddress[]>
  dial(
    addresses: LookupAddress[],
    ...connection: Parameters<buildConnector.connector>
  ): void
}

export const internet: Network = {
  resolve: hostname => lookup(hostname, {all: true}),
  // The socket gets the checked addresses; a second DNS answer could differ from the first.
  dial: (addresses, target, done) =>
    buildConnector({
      timeout: TIMEOUT_MS,
      autoSelectFamily: true,
      lookup: (_hostname, _options, answer) =>
        process.nextTick(answer, null, addresses),
    })(target, done),
}

function isPublic({address}: LookupAddress): boolean {
  const ip = ipaddr.process(address)
  return (
    ip.range() === 'unicast' && (ip.kind() === 'ipv4' || ip.match(GLOBAL_IPV6))
  )
}

/** Fetches from public addresses on ports 80 and 443 only. Each connection is checked, and so each redirect. */
export function createPageFetcher({resolve, dial}: Network): FetchPage {
  async function check({hostname, port}: buildConnector.Options) {
    if (!PORTS.includes(String(port))) throw new Error('Not a web port')
    const family = isIP(hostname)
    const addresses = family
      ? [{address: hostname, family}]
      : await resolve(hostname)
    if (addresses.length === 0 || !addresses.every(isPublic))
      throw new Error('Not a public address')
    return addresses
  }
  const dispatcher = new Agent({
    connect: (target, done) =>
      void check(target)
        .then(addresses => dial(addresses, target, done))
        .catch(error => done(error, null)),
  })

  return async (url, {accept, redirect}) => {
    const response = await fetch(url, {
      dispatcher,
      redirect,
      signal: AbortSignal.timeout(TIMEOUT_MS),
      headers: {
        accept,
        'accept-language': 'ja, en;q=0.5',
        'user-agent': 'Mozilla/5.0 (compatible; KotozuteBot)',
      },
    })
    if (response.status !== 200) {
      await response.body?.cancel()
      throw new Error(`The site said ${response.status}`)
    }
    const chunks: Uint8Array[] = []
    let size = 0
    for await (const chunk of response.body ?? []) {
      chunks.push(chunk)
      size += chunk.length
      if (size >= MOST_PAGE_BYTES) break
    }
    return {
      url: response.url,
      contentType: response.headers.get('content-type') ?? 'text/html',
      body: Buffer.concat(chunks, Math.min(size, MOST_PAGE_BYTES)),
    }
  }
}
