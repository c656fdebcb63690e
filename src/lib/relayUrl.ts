import {parseUrl} from './url'

export type RelayUrlProblem =
  'empty' | 'scheme' | 'insecure' | 'space' | 'host' | 'malformed'

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/
const HOST = /^([\p{L}\p{N}_-]+\.)+[\p{L}\p{N}-]+$|^\[[\da-f:]+\]$/u
const PATH = /^([\w.~!$&'()*+,;=:@/?-]|%[\da-f]{2})*$/i

/** Android refuses some addresses that `URL` takes, off the JS thread, and the app dies of it. */
const isDiallable = ({hostname, port, pathname, search}: URL) =>
  port !== '0' &&
  hostname.length <= 253 &&
  hostname.split('.').every(label => label.length > 0 && label.length <= 63) &&
  PATH.test(pathname + search)

/** Gives every spelling of a relay's address one form, or says why it is none. */
export function parseRelayUrl(
  typed: string,
  {allowInsecure = false} = {},
): {url: string} | {problem: RelayUrlProblem} {
  // A Japanese keyboard types 。 for a dot, ー for a hyphen and ・ for a slash.
  const text = typed
    .normalize('NFKC')
    .trim()
    .replace(/。/g, '.')
    .replace(/・/g, '/')
    .replace(/([\w-])[ー−‐]/g, '$1-')
  if (!text) return {problem: 'empty'}
  const [, scheme = 'wss', rest = ''] =
    /^(?:([a-z][a-z\d+.-]*):\/\/)?([^]*)$/i.exec(text) ?? []
  if (!/^wss?$/i.test(scheme)) return {problem: 'scheme'}
  if (/\s/.test(rest)) return {problem: 'space'}
  const url = parseUrl(`${scheme}://${rest}`)
  // Some international names are encoded into a host that the same parser refuses.
  if (!url || !parseUrl(url.href) || url.username || url.password)
    return {problem: 'malformed'}
  const local = LOOPBACK.test(url.hostname)
  if (!local && !allowInsecure) {
    if (!HOST.test(url.hostname)) return {problem: 'host'}
    if (url.protocol === 'ws:') return {problem: 'insecure'}
  }
  if (!isDiallable(url)) return {problem: 'malformed'}
  const path = url.pathname.replace(/\/+$/, '')
  return {url: `${url.protocol}//${url.host.toLowerCase()}${path}${url.search}`}
}
