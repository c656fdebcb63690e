export const MAX_BODY_BYTES = 512 * 1024
export const MAX_COLUMNS = 100
export const MAX_CELLS = 50_000

/** A table with more rows shows only its first `PREVIEW_ROWS` within the article. */
export const MAX_INLINE_ROWS = 200
export const PREVIEW_ROWS = 10
