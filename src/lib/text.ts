/** The form in which text is compared: width and case make no difference. */
export const fold = (text: string): string =>
  text.normalize('NFKC').toLowerCase()

const encoder = new TextEncoder()

export const byteLength = (text: string): number => encoder.encode(text).length

/** Counts code points, so that 𠮷 and most emoji are one character. */
export const characterCount = (text: string): number => [...text].length

export function truncate(text: string, characters: number): string {
  const head = [...text.slice(0, characters * 2 + 1)]
  return head.length > characters
    ? `${head.slice(0, characters).join('')}…`
    : text
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text)
  } catch {
    return undefined
  }
}
