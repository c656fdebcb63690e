import {runInThisContext} from 'node:vm'

import {format} from 'date-fns/format'

import {noticeRule} from '#/nostr/notification'
import {inboxOf} from '#/state/notifications/inbox'
import {muteRuleOf} from '#/state/visibility'

import {eventually, startSession} from './world'

// Jest gives tests a copy of `process`; only the real one's TZ reaches Date.
const {env} = runInThisContext('process')
const machineZone = env.TZ

export function setZone(zone) {
  if (zone) env.TZ = zone
  else delete env.TZ
}

afterEach(() => setZone(machineZone))

export const utc = text => Date.parse(text) / 1000

/** Starts, or restarts, the session and its inbox as the drawer's host does. */
export async function startInbox(device?) {
  const session = await startSession(device)
  const inbox = inboxOf(session)
  await eventually(() => expect(muteRuleOf(session).hidesText('')).toBe(false))
  const applyMutes = () => inbox.setRule(noticeRule(muteRuleOf(session)))
  applyMutes()
  return {session, inbox, applyMutes}
}

/** Waits until every relay has given all that it has. */
export async function loadAll(inbox) {
  inbox.collector.reach(0)
  await eventually(() => {
    expect(inbox.state.relays.length).toBeGreaterThan(0)
    for (const relay of inbox.state.relays)
      expect(relay).toEqual({state: 'idle', since: 0})
  })
}

export const rowsOf = inbox => inbox.state.days.flatMap(day => day.rows)

/** The rows as plain values: the local date, the type, the people and the chips. */
export const summaryOf = days =>
  days.flatMap(({start, rows}) =>
    rows.map(row => ({
      day: format(start * 1000, 'yyyy-MM-dd'),
      type: row.type,
      post: row.post,
      people: row.headcount,
      chips: row.counts.map(({reaction, count}) => [reaction, count]),
    })),
  )

export const expectRows = (inbox, rows) =>
  eventually(() => expect(summaryOf(inbox.state.days)).toMatchObject(rows))
