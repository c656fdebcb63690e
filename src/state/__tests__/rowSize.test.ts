import {z} from 'zod'

import {defineTable} from '#/state/storage/records'
import {loadRows} from '#/state/storage/rows'

test('a row too large for Android to read is refused, and the old one stays', async () => {
  const table = defineTable('sized', z.string())
  await table.put('device', 'a', '元の文')
  await expect(table.put('device', 'a', 'あ'.repeat(700_000))).rejects.toThrow(
    '大きすぎる',
  )
  await loadRows()
  expect(table.get('device', 'a')).toBe('元の文')
})
