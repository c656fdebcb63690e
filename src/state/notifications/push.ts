import {Signal, type Stop} from '#/lib/signal'
import type {Notice} from '#/nostr/notification'

import type {Inbox} from './inbox'

/** One alert. A burst of notices is one alert; the newest is last. */
export type PushNotification = {notices: Notice[]}

export interface PushService {
  /** Starts delivery, until the result is called. */
  register(): Stop
  onNotification(listener: (notification: PushNotification) => void): Stop
}

const BURST_MS = 800

/** Raises notifications from the relay subscriptions while the app is open. No server is involved. */
export function createLocalPushService(inbox: Inbox): PushService {
  const raised = new Signal<PushNotification>()
  return {
    onNotification: raised.listen,
    register() {
      const burst: Notice[] = []
      let timer: ReturnType<typeof setTimeout> | undefined
      const stop = inbox.arrived.listen(notice => {
        burst.push(notice)
        timer ??= setTimeout(() => {
          timer = undefined
          const notices = inbox.newsAmong(burst.splice(0))
          if (notices.length > 0) raised.emit({notices})
        }, BURST_MS)
      })
      return () => {
        stop()
        clearTimeout(timer)
      }
    },
  }
}
