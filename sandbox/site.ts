import {createServer} from 'node:http'
import path from 'node:path'

import express, {type Express, Router} from 'express'

import {listen} from './listen'
import {drawPicture, isPictureKind} from './pictures'
import {SandboxRelay} from './relay/relay'

const RELAY_NAMES = ['sakura', 'tsubaki']

export type Site = {
  origin: string
  app: Express
  /** Answers under `/api`, for a backend or its stand-in. */
  api: Router
  relays: (SandboxRelay & {url: string})[]
  /** Serves a web build for every other path. Call it last. */
  serveBuild(directory: string): void
  stop(): Promise<void>
}

/** One loopback server for two relays, the sample pictures and files, and the app. */
export async function startSite(wantedPort = 0): Promise<Site> {
  const app = express()
  const server = createServer(app)
  const {port, stop} = await listen(server, wantedPort)
  const relays = RELAY_NAMES.map(name =>
    Object.assign(new SandboxRelay(), {
      url: `ws://localhost:${port}/relay/${name}`,
    }),
  )
  const relayAt = (url = '') =>
    relays.find(relay => new URL(relay.url).pathname === url)

  server.on('upgrade', (request, stream, head) => {
    const relay = relayAt(request.url)
    if (relay) relay.upgrade(request, stream, head)
    else stream.destroy()
  })
  const api = Router()
  app.use('/api', api)
  app.get('/relay/:name', (request, response) => {
    const relay = relayAt(request.path)
    if (relay) relay.describe(response)
    else response.sendStatus(404)
  })
  app.get(
    '/sample/:kind/:name.png',
    async ({params: {kind, name}}, response) => {
      if (!isPictureKind(kind)) return void response.sendStatus(404)
      response
        .type('png')
        .set('Cache-Control', 'max-age=3600')
        .send(await drawPicture(kind, name))
    },
  )
  app.use(
    '/sample',
    express.static(path.resolve('sandbox/files')),
    (_request, response) => void response.sendStatus(404),
  )

  return {
    origin: `http://localhost:${port}`,
    app,
    api,
    relays,
    serveBuild(directory) {
      app.use(express.static(directory), (_request, response) =>
        response.sendFile('index.html', {root: directory}),
      )
    },
    stop() {
      for (const relay of relays) {
        relay.switches.dead = true
        relay.disconnect()
      }
      return stop()
    },
  }
}
