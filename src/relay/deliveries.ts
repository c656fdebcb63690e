import type {NostrEvent} from '#/nostr/event'

import {type Frame, reasonPrefix} from './frames'
import {Job, type Line} from './job'
import {fits} from './limits'

export type Reply = {
  status: 'accepted' | 'refused' | 'too-large' | 'unanswered'
  /** The relay's own words. */
  reason: string
}

type Delivery = {
  event: NostrEvent
  job: Job
  reason: string
  done: ((reply: Reply) => void)[]
}

/** The events on their way to one relay. */
export class Deliveries {
  private readonly all = new Map<string, Delivery>()

  constructor(private readonly line: Line) {}

  get size(): number {
    return this.all.size
  }

  /** Queues an event. Its wait starts now, connected or not. */
  add(event: NostrEvent, done: (reply: Reply) => void): void {
    const {id} = event
    const underWay = this.all.get(id)
    if (underWay) return void underWay.done.push(done)
    const job = new Job(this.line, {
      flush: () => this.flush(),
      giveUp: () => this.settle(id, 'refused'),
    })
    job.setDeadline(() => this.settle(id, 'unanswered'))
    this.all.set(id, {event, job, reason: '', done: [done]})
  }

  flush(): void {
    const {socket} = this.line
    if (socket.state !== 'open') return
    for (const [id, {event, job}] of this.all) {
      if (job.stage !== 'queued') continue
      const message = ['EVENT', event]
      job.stage = 'sent'
      if (fits(message, this.line.limits())) socket.send(message)
      else this.settle(id, 'too-large')
    }
  }

  handle({id, accepted, reason}: Extract<Frame, {type: 'OK'}>): void {
    const delivery = this.all.get(id)
    if (!delivery) return
    delivery.reason = reason
    if (accepted || reasonPrefix(reason) === 'duplicate')
      this.settle(id, 'accepted')
    else delivery.job.refused(reason)
  }

  handleLoss(): void {
    for (const {job} of this.all.values()) job.requeue()
  }

  endAll(): void {
    for (const id of [...this.all.keys()]) this.settle(id, 'unanswered')
  }

  private settle(id: string, status: Reply['status']): void {
    const delivery = this.all.get(id)
    if (!delivery) return
    this.all.delete(id)
    delivery.job.stop()
    for (const done of delivery.done) done({status, reason: delivery.reason})
  }
}
