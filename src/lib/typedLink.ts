import {typedUrl} from './typedUrl'
import {parseUrl, webUrl} from './url'

/** A web address as people type it, with or without its https://. Nothing if it is none. */
export function typedLink(typed: string): string | undefined {
  const text = typedUrl(typed)
  const url = webUrl(/^[a-z]+:(?!\d)/i.test(text) ? text : `https://${text}`)
  return url && /\.|^localhost$/.test(parseUrl(url)?.hostname ?? '')
    ? url
    : undefined
}
