import {createServer} from 'node:http'

import {listen} from '../listen'
import {SandboxRelay, type Switches} from './relay'

export type RunningRelay = SandboxRelay & {url: string; stop(): Promise<void>}

/** A relay on a loopback port of its own. */
export async function startRelay(
  switches: Switches = {},
): Promise<RunningRelay> {
  const relay = new SandboxRelay(switches)
  const server = createServer((_request, response) => relay.describe(response))
  server.on('upgrade', (request, stream, head) =>
    relay.upgrade(request, stream, head),
  )
  const {port, stop} = await listen(server)
  return Object.assign(relay, {
    url: `ws://127.0.0.1:${port}`,
    stop: () => {
      relay.switches.dead = true
      relay.disconnect()
      return stop()
    },
  })
}
