import * as fc from 'fast-check'

import {LEAST_PADDING, middleOfTab, tabPadding} from '../tabLayout'

test('tabs either all fit, or the row ends in the middle of a label', async () => {
  const labels = fc.array(fc.integer({min: 34, max: 130}), {minLength: 2})
  await fc.assert(
    fc.property(labels, fc.integer({min: 280, max: 600}), (widths, room) => {
      const padding = tabPadding(widths, room)
      const whole = widths.reduce((sum, width) => sum + width + 2 * padding, 0)
      const halved = widths.some(
        (_, i) => Math.abs(middleOfTab(widths, i, padding) - room) < 0.01,
      )
      expect(padding).toBeGreaterThanOrEqual(LEAST_PADDING)
      expect(whole <= room || halved).toBe(true)
    }),
    {seed: 1},
  )
})
