import {createReadStream} from 'node:fs'
import {buffer} from 'node:stream/consumers'

import sharp from 'sharp'

import {Refusal} from '../refusal.ts'

const MOST_PIXELS = 50_000_000
const LONG_EDGE = 2048
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff])

// Each file is decoded once; a cache would only hold memory and deleted files.
sharp.cache(false)

/** Redraws a JPEG upright, so that nothing but its pixels is kept. */
export async function cleanJpeg(file: string): Promise<Buffer> {
  const refusal = new Refusal(
    415,
    'The file must be a JPEG of at most 50 megapixels',
  )
  // Checked first, so that uploads never reach sharp's other decoders.
  const start = await buffer(
    createReadStream(file, {end: JPEG_START.length - 1}),
  )
  if (!start.equals(JPEG_START)) throw refusal
  return sharp(file, {limitInputPixels: MOST_PIXELS, autoOrient: true})
    .resize(LONG_EDGE, LONG_EDGE, {fit: 'inside', withoutEnlargement: true})
    .jpeg({quality: 80})
    .toBuffer()
    .catch(() => Promise.reject(refusal))
}
