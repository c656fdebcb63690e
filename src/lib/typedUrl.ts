/** An address as its typist meant it. One that starts in full-width letters was typed in them throughout. */
export function typedUrl(typed: string): string {
  const text = typed.trim()
  return /^https?:\/\//i.test(text)
    ? text
    : text.normalize('NFKC').replace(/。/g, '.').replace(/・/g, '/')
}
