export const unique = <T>(items: Iterable<T>): T[] => [...new Set(items)]

export function chunk<T>(items: readonly T[], size: number): T[][] {
  return Array.from({length: Math.ceil(items.length / size)}, (_, i) =>
    items.slice(i * size, (i + 1) * size),
  )
}

export function getOrCreate<K, V>(map: Map<K, V>, key: K, create: () => V): V {
  let value = map.get(key)
  if (value === undefined) map.set(key, (value = create()))
  return value
}

export const isDefined = <T>(value: T | undefined): value is T =>
  value !== undefined
