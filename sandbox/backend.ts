import {readFile} from 'node:fs/promises'
import path from 'node:path'

import {createBackend} from '../server/src/app.ts'
import type {FetchPage} from '../server/src/outbound.ts'
import {readSettings} from '../server/src/settings.ts'
import {sampleNames} from './sample/names'
import {SAMPLE_DOMAIN} from './sample/people'
import type {Site} from './site'

/** Stands for the internet: the sample domain is local files, and nothing else exists. */
const samplePages =
  (origin: string): FetchPage =>
  async ({href: url, host, pathname}) => {
    if (host !== SAMPLE_DOMAIN) throw new Error('Not in the sandbox')
    if (pathname === '/.well-known/nostr.json') {
      const body = Buffer.from(JSON.stringify({names: sampleNames}))
      return {url, contentType: 'application/json', body}
    }
    const page = `${path.basename(pathname) || 'index'}.html`
    const html = await readFile(path.join(__dirname, 'pages', page), 'utf8')
    const body = Buffer.from(html.replaceAll('{origin}', origin))
    return {url, contentType: 'text/html', body}
  }

/** Mounts the real backend on the site, and returns its URL. */
export async function mountBackend(
  site: Site,
  dataDirectory: string,
): Promise<string> {
  const publicUrl = `${site.origin}/api`
  site.api.use(
    await createBackend({
      settings: readSettings({MEDIA_DIR: path.join(dataDirectory, 'media')}),
      publicUrl,
      incomingDirectory: path.join(dataDirectory, 'incoming'),
      fetchPage: samplePages(site.origin),
    }),
  )
  return publicUrl
}
