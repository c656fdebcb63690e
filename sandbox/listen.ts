import {once} from 'node:events'
import type {Server} from 'node:http'
import type {AddressInfo} from 'node:net'

/** Listens on loopback, on a free port unless one is given. */
export async function listen(
  server: Server,
  port = 0,
): Promise<{port: number; stop(): Promise<void>}> {
  await once(server.listen(port, '127.0.0.1'), 'listening')
  return {
    port: (server.address() as AddressInfo).port,
    stop: () =>
      new Promise(resolve => {
        server.close(() => resolve())
        server.closeAllConnections()
      }),
  }
}
