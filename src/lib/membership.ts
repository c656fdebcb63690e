/** The list with the item at its end, or without it. */
export const withMember = <T>(
  list: readonly T[],
  item: T,
  on: boolean,
): T[] => [...list.filter(other => other !== item), ...(on ? [item] : [])]
