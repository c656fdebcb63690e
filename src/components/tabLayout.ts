/** The space on each side of a label when that lets every tab show. */
export const LEAST_PADDING = 5

const SCROLLING_PADDING = 8

const sum = (widths: readonly number[]) => widths.reduce((a, b) => a + b, 0)

/** How far along the row the middle of a label is. */
export const middleOfTab = (
  labels: readonly number[],
  index: number,
  padding: number,
): number =>
  sum(labels.slice(0, index)) +
  (labels[index] ?? 0) / 2 +
  padding * (2 * index + 1)

/** Labels of these widths either all fit, or the row ends in half of one, which shows that it scrolls. */
export function tabPadding(labels: readonly number[], room: number): number {
  const fits = sum(labels) + labels.length * LEAST_PADDING * 2 <= room
  if (fits) return LEAST_PADDING
  const halving = labels
    .map((_, i) => (room - middleOfTab(labels, i, 0)) / (2 * i + 1))
    .filter((padding, i) => i > 0 && padding >= SCROLLING_PADDING)
  return halving.at(-1) ?? LEAST_PADDING
}
