import cors from 'cors'
import express, {type ErrorRequestHandler, type Express} from 'express'
import {rateLimit} from 'express-rate-limit'

import {identifierRoute} from './identifier.ts'
import {openLibrary} from './media/library.ts'
import {openStore} from './media/openStore.ts'
import {imageRoute, uploadRoute} from './media/routes.ts'
import type {FetchPage} from './outbound.ts'
import {previewRoute} from './preview.ts'
import {logFault, Refusal} from './refusal.ts'
import type {Settings} from './settings.ts'

const MINUTE_MS = 60_000

/** Counts in memory, by address. */
const limit = (count: number, windowMs: number) =>
  rateLimit({
    limit: count,
    windowMs,
    standardHeaders: true,
    legacyHeaders: false,
    // Its self-checks would print addresses.
    validate: false,
    message: {error: 'Too many requests from this address; try again later'},
  })

const answerError: ErrorRequestHandler = (error, _request, response, _next) => {
  if (error instanceof Refusal) {
    response.status(error.status).json({error: error.message})
  } else if (error instanceof URIError) {
    response.status(400).json({error: 'The path is malformed'})
  } else {
    logFault('to answer a request', error)
    response.status(500).json({error: 'The server failed'})
  }
}

/** Rejects when the image store cannot be used. */
export async function createBackend({
  settings,
  publicUrl,
  incomingDirectory,
  fetchPage,
}: {
  settings: Settings
  publicUrl: string
  /** Holds uploads until they have been cleaned. */
  incomingDirectory: string
  fetchPage: FetchPage
}): Promise<Express> {
  const store = await openStore(settings)
  const add = await openLibrary(store, settings.MEDIA_QUOTA_MB * 1024 * 1024)
  const lookups = limit(settings.LOOKUPS_PER_MINUTE, MINUTE_MS)
  return express()
    .disable('x-powered-by')
    .set('trust proxy', settings.TRUSTED_PROXIES)
    .use(cors({methods: ['GET', 'POST'], maxAge: 86_400}))
    .use((_request, response, next) => {
      response.set({
        'X-Content-Type-Options': 'nosniff',
        'Cache-Control': 'no-store',
      })
      next()
    })
    .get('/health', (_request, response) => void response.json({ok: true}))
    .post(
      '/media',
      limit(settings.UPLOADS_PER_HOUR, 60 * MINUTE_MS),
      uploadRoute(add, publicUrl, incomingDirectory),
    )
    .get('/media/:name', imageRoute(store))
    .get('/preview', lookups, previewRoute(fetchPage))
    .get('/nip05', lookups, identifierRoute(fetchPage))
    .use(() => {
      throw new Refusal(404, 'No such route')
    })
    .use(answerError)
}
