import {openStore} from './media/openStore.ts'
import {isImageName} from './media/store.ts'
import {createPageFetcher, internet} from './outbound.ts'
import {serve} from './serve.ts'
import {readSettings, type Settings} from './settings.ts'

async function removeImage(settings: Settings, urlOrName: string) {
  const name =
    urlOrName
      .trim()
      .replace(/[?#].*/, '')
      .split('/')
      .at(-1) ?? ''
  const store = await openStore(settings)
  if (!isImageName(name) || !(await store.has(name)))
    throw new Error('The store holds no such image')
  await store.remove(name)
  console.log(`Removed ${name}`)
}

async function main([command, image, ...extra]: string[]) {
  const settings = readSettings(process.env)
  if (!command) return serve(settings, createPageFetcher(internet))
  if (command === 'remove' && image && extra.length === 0)
    return removeImage(settings, image)
  throw new Error('Usage: npm run server [-- remove <image URL>]')
}

main(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message || error.name)
  process.exit(1)
})
