export const MAX_BODY_BYTES = 512 * 1024
export const MAX_COLUMNS = 100
export const MAX_CELLS = 50_000
