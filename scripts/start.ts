import path from 'node:path'

import {mountBackend} from '#sandbox/backend'
import {seedAndKeep} from '#sandbox/keep'
import {cast} from '#sandbox/sample/cast'
import {startSite} from '#sandbox/site'

import {exportWeb} from './exportWeb'

const DATA = path.resolve('.sandbox')

async function start(): Promise<void> {
  const port = Number(process.env.PORT || 8081)
  const onSample = !process.argv.includes('--public')
  const site = await startSite(port)
  const build = path.resolve('.cache', `web-${port}`)

  // A browser that comes early waits for the build instead of getting an error.
  const built = Promise.withResolvers<void>()
  const settings = onSample
    ? {
        EXPO_PUBLIC_SANDBOX: '1',
        EXPO_PUBLIC_RELAYS: site.relays.map(relay => relay.url).join(','),
        EXPO_PUBLIC_API_URL: await mountBackend(site, DATA),
      }
    : {EXPO_PUBLIC_SANDBOX: undefined}
  site.app.use(
    (_request, _response, next) => void built.promise.then(() => next()),
  )
  site.serveBuild(build)

  console.log('Building the app. The first build takes a minute or two.')
  const building = exportWeb(build, settings)
  if (onSample) seedAndKeep(site, DATA)
  await building
  built.resolve()

  if (onSample) {
    console.log(
      '\nSample accounts. Their keys are public: never use them on real relays.',
    )
    console.log(`  ひなた  ${cast.hinata.nsec}\n  そうた  ${cast.sota.nsec}`)
    console.log(
      'What you post is kept in .sandbox/; delete that folder to start afresh.',
    )
  }
  console.log(
    `\nKotozute is running ${onSample ? 'on sample data' : 'on public relays'} at ${site.origin}`,
  )
}

start().catch((error: NodeJS.ErrnoException) => {
  console.error(
    error.code === 'EADDRINUSE'
      ? 'That port is in use. Choose another with PORT=…'
      : error,
  )
  process.exit(1)
})
