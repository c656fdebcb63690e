import {rm} from 'node:fs/promises'
import {pipeline} from 'node:stream/promises'
import {promisify} from 'node:util'

import type {RequestHandler} from 'express'
import multer from 'multer'

import {Refusal} from '../refusal.ts'
import type {openLibrary} from './library.ts'
import {isImageName, type Store} from './store.ts'

export const MOST_UPLOAD_BYTES = 10 * 1024 * 1024
/** Waiting uploads sit in temporary files, which this bounds. */
const MOST_AT_ONCE = 64

function explain(error: multer.MulterError | NodeJS.ErrnoException): never {
  if (error.code === 'LIMIT_FILE_SIZE')
    throw new Refusal(413, 'The file is over 10 MB')
  // A failing disk is this server's fault, not the sender's.
  if ('syscall' in error) throw error
  throw malformed()
}

const malformed = () =>
  new Refusal(400, 'Send multipart form data with one file, named "file"')

export function uploadRoute(
  add: Awaited<ReturnType<typeof openLibrary>>,
  publicUrl: string,
  incomingDirectory: string,
): RequestHandler {
  const receive = promisify(
    multer({
      dest: incomingDirectory,
      limits: {
        fileSize: MOST_UPLOAD_BYTES,
        files: 1,
        fields: 8,
        fieldSize: 1024,
      },
    }).single('file'),
  )
  let active = 0
  return async (request, response) => {
    if (active >= MOST_AT_ONCE)
      throw new Refusal(503, 'Too many uploads are in progress')
    active++
    let name: string
    try {
      await receive(request, response).catch(explain)
      if (!request.file) throw malformed()
      name = await add(request.file.path, () => !request.socket.destroyed)
    } finally {
      active--
      if (request.file) await rm(request.file.path, {force: true})
    }
    response.json({url: `${publicUrl}/media/${name}`})
  }
}

export const imageRoute =
  (store: Store): RequestHandler<{name: string}> =>
  async ({params: {name}}, response) => {
    const image = isImageName(name) && (await store.read(name))
    if (!image) throw new Refusal(404, 'No such image')
    response.set({
      'Content-Type': 'image/jpeg',
      'Content-Length': String(image.size),
      'Cache-Control': 'public, max-age=31536000, immutable',
    })
    // A reader who leaves early is no fault, and either way both streams are closed.
    await pipeline(image.stream, response).catch(() => {})
  }
