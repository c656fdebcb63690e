export function parseUrl(text: string): URL | undefined {
  try {
    return new URL(text)
  } catch {
    return undefined
  }
}

/** The text if it is an http(s) URL: the only kind that is loaded or shown as media. */
export const webUrl = (text: unknown): string | undefined =>
  typeof text === 'string' && /^https?:\/\/[^\s/]\S*$/i.test(text.trim())
    ? text.trim()
    : undefined

export const looksLikeImage = (url: string): boolean =>
  /^[^?#]+\.(jpe?g|png|gif|webp|avif)([?#]|$)/i.test(url)

export const withoutScheme = (url: string): string =>
  url.replace(/^[a-z]+:\/\//i, '').replace(/\/$/, '')
