import {createServer} from 'node:http'

import {EventRepository, EventUtils} from '@nostr-relay/common'
import {NostrRelay} from '@nostr-relay/core'
import {Validator} from '@nostr-relay/validator'
import {matchFilter} from 'nostr-tools/filter'
import {compareEvents} from 'nostr-tools/pure'
import {WebSocketServer} from 'ws'

import {listen} from '#sandbox/listen'

/** The storage that @nostr-relay/core leaves to its user. The protocol is all theirs. */
class MemoryRepository extends EventRepository {
  byName = new Map()

  isSearchSupported = () => true

  upsert(event) {
    const d = EventUtils.extractDTagValue(event)
    const name = d === null ? event.id : `${event.kind}:${event.pubkey}:${d}`
    const held = this.byName.get(name)
    const isDuplicate = !!held && compareEvents(held, event) <= 0
    if (!isDuplicate) this.byName.set(name, event)
    return {isDuplicate}
  }

  find(filter) {
    return [...this.byName.values()]
      .filter(
        event =>
          matchFilter(filter, event) &&
          event.content.includes(filter.search ?? ''),
      )
      .sort(compareEvents)
      .slice(0, filter.limit ?? 100)
  }

  async deleteByDeletionRequest({pubkey, tags}) {
    for (const [, name] of tags)
      if (this.byName.get(name)?.pubkey === pubkey) this.byName.delete(name)
  }

  async destroy() {}
}

/** A relay that we did not write, on loopback. */
export async function startOutsideRelay() {
  const repository = new MemoryRepository()
  const relay = new NostrRelay(repository, {
    hostname: '127.0.0.1',
    filterResultCacheTtl: 0,
    eventHandlingResultCacheTtl: 0,
  })
  const validator = new Validator()
  const rejected = []
  const server = createServer((_request, response) =>
    response.writeHead(404).end(),
  )
  const sockets = new WebSocketServer({server}).on('connection', socket => {
    relay.handleConnection(socket)
    socket.on('close', () => relay.handleDisconnect(socket))
    socket.on('message', async data => {
      try {
        await relay.handleMessage(
          socket,
          await validator.validateIncomingMessage(data),
        )
      } catch (error) {
        rejected.push(`${error.message}: ${data}`)
      }
    })
  })
  const {port, stop} = await listen(server)
  return {
    url: `ws://127.0.0.1:${port}`,
    /** Our messages that its validator would not take. */
    rejected,
    find: filter => repository.find(filter),
    seed: events => Promise.all(events.map(event => relay.handleEvent(event))),
    async stop() {
      for (const socket of sockets.clients) socket.terminate()
      await Promise.all([stop(), relay.destroy()])
    },
  }
}
