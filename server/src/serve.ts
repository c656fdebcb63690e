import {once} from 'node:events'
import {mkdtempSync, rmSync} from 'node:fs'
import {createServer} from 'node:http'
import {type AddressInfo, isIPv6} from 'node:net'
import {tmpdir} from 'node:os'
import path from 'node:path'

import {createBackend} from './app.ts'
import type {FetchPage} from './outbound.ts'
import type {Settings} from './settings.ts'

/** A little longer than the app waits for an upload. */
const REQUEST_MS = 25_000

/** Runs the backend as this process, until SIGINT or SIGTERM. */
export async function serve(settings: Settings, fetchPage: FetchPage) {
  const incomingDirectory = mkdtempSync(path.join(tmpdir(), 'kotozute-'))
  process.on('exit', () =>
    rmSync(incomingDirectory, {recursive: true, force: true}),
  )

  const server = createServer({
    requestTimeout: REQUEST_MS,
    connectionsCheckingInterval: 5000,
  })
  await once(server.listen(settings.PORT, settings.HOST), 'listening')
  const {address, port} = server.address() as AddressInfo
  const origin = `http://${isIPv6(address) ? `[${address}]` : address}:${port}`
  const publicUrl = settings.PUBLIC_URL ?? origin
  const backend = createBackend({
    settings,
    publicUrl,
    incomingDirectory,
    fetchPage,
  })
  // A request that comes while the store is still being counted waits for it.
  server.on('request', async (request, response) =>
    (await backend)(request, response),
  )
  await backend

  // Requests in progress finish; connections close as they fall idle.
  function stop() {
    server.close(() => process.exit(0))
    setInterval(() => server.closeIdleConnections(), 100)
    setTimeout(() => server.closeAllConnections(), REQUEST_MS)
  }
  process.once('SIGINT', stop).once('SIGTERM', stop)
  console.log(`Listening on ${origin}`)
}
