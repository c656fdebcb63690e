import {dayOf} from '#/nostr/notificationDigest'
import {setZone, utc} from '#test/inbox'

import {dayLabel} from '../wording'

test.each([
  ['Asia/Tokyo', '2027-01-06T03:00Z', '2027-01-06T14:59:59Z', '今日'],
  ['Asia/Tokyo', '2027-01-06T03:00Z', '2027-01-06T15:00:00Z', '昨日'],
  ['Asia/Tokyo', '2027-01-04T03:00Z', '2027-01-06T03:00Z', '1月4日(月)'],
  ['Asia/Tokyo', '2026-12-31T14:00Z', '2026-12-31T15:00Z', '昨日'],
  [
    'Asia/Tokyo',
    '2026-12-30T03:00Z',
    '2026-12-31T15:00Z',
    '2026年12月30日(水)',
  ],
  // The 25-hour day: 24 hours after its start it is still today.
  ['America/New_York', '2025-11-02T04:00Z', '2025-11-03T04:59:59Z', '今日'],
  ['America/New_York', '2025-11-02T04:00Z', '2025-11-03T05:00:00Z', '昨日'],
  // The 23-hour day: less than 24 hours ago can be the day before yesterday.
  ['America/New_York', '2025-03-09T04:59Z', '2025-03-10T04:00Z', '3月8日(土)'],
])('in %s, %s read at %s is %s', (zone, time, now, label) => {
  setZone(zone)
  expect(dayLabel(dayOf(utc(time)), utc(now))).toBe(label)
})
