import {setTimeout as delay} from 'node:timers/promises'

import cors from 'cors'
import type {ErrorRequestHandler} from 'express'
import multer from 'multer'

import {sampleNames} from './sample/names'
import {SAMPLE_DOMAIN} from './sample/people'
import type {Site} from './site'

export type StandIn = {
  url: string
  /** They apply to the three routes; `status` replaces the answer. */
  switches: {delay?: number; status?: 413 | 500}
  /** Uploads as they came: unlike the real server, the stand-in cleans nothing. */
  uploads: Buffer[]
  /** The query of each preview and identifier request. */
  lookups: unknown[]
}

/** Mounts the backend's three routes with fixed answers. */
export function mountStandIn({api, origin}: Site): StandIn {
  const url = `${origin}/api`
  const standIn: StandIn = {url, switches: {}, uploads: [], lookups: []}
  const preview = {
    title: '鎌倉、朝の散歩道',
    description: '人の少ない早朝に、切通しから海まで歩く一時間のコースです。',
    image: `${origin}/sample/photo/kamakura.png`,
  }
  const missing = {error: 'Not found'}

  api.use(cors())
  api.get('/media/:number.jpg', ({params}, response) => {
    const image = standIn.uploads[Number(params.number) - 1]
    if (image) response.type('jpeg').send(image)
    else response.status(404).json(missing)
  })
  api.use(multer({limits: {fileSize: 10 * 1024 * 1024}}).single('file'))
  api.use(async ({method, query}, response, next) => {
    const {status, delay: ms} = standIn.switches
    if (method === 'GET') standIn.lookups.push({...query})
    if (ms) await delay(ms, undefined, {ref: false})
    if (status) response.status(status).json({error: 'Switched to fail'})
    else next()
  })
  api.post('/media', ({file}, response) => {
    if (!file) return void response.status(400).json({error: 'No file'})
    if (file.buffer.toString('hex', 0, 3) !== 'ffd8ff')
      return void response.status(415).json({error: 'Not a JPEG'})
    response.json({
      url: `${url}/media/${standIn.uploads.push(file.buffer)}.jpg`,
    })
  })
  api.get('/preview', ({query}, response) => {
    if (query.url === `https://${SAMPLE_DOMAIN}/kamakura`)
      response.json(preview)
    else response.status(404).json(missing)
  })
  api.get('/nip05', ({query: {name, domain}}, response) => {
    if (domain === SAMPLE_DOMAIN && Object.hasOwn(sampleNames, String(name)))
      response.json({pubkey: sampleNames[String(name)]})
    else response.status(404).json(missing)
  })
  const refuse: ErrorRequestHandler = ({code}, _request, response, _next) =>
    void response
      .status(code === 'LIMIT_FILE_SIZE' ? 413 : 400)
      .json({error: code})
  api.use(refuse)
  return standIn
}
