import type {Readable} from 'node:stream'

import {paginateListObjectsV2, S3} from '@aws-sdk/client-s3'

import type {Settings} from '../settings.ts'
import type {Store} from './store.ts'

function unlessMissing(error: Error): undefined {
  if (!['NotFound', 'NoSuchKey'].includes(error.name)) throw error
}

export function openS3Store(settings: Settings): Store {
  const Bucket = settings.S3_BUCKET
  const client = new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    // Given outright, so that the SDK never looks for credentials on a metadata service.
    credentials: {
      accessKeyId: settings.S3_ACCESS_KEY ?? '',
      secretAccessKey: settings.S3_SECRET_KEY ?? '',
    },
    defaultsMode: 'standard',
    forcePathStyle: true,
    // Not every compatible store knows Amazon's newer checksums.
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: {connectionTimeout: 5000, socketTimeout: 15_000},
  })
  return {
    has: async Key =>
      !!(await client.headObject({Bucket, Key}).catch(unlessMissing)),
    async write(Key, Body) {
      await client.putObject({Bucket, Key, Body, ContentType: 'image/jpeg'})
    },
    async read(Key) {
      const found = await client.getObject({Bucket, Key}).catch(unlessMissing)
      return (
        found && {
          size: found.ContentLength ?? 0,
          stream: found.Body as Readable,
        }
      )
    },
    async remove(Key) {
      await client.deleteObject({Bucket, Key})
    },
    async totalBytes() {
      let total = 0
      for await (const page of paginateListObjectsV2({client}, {Bucket}))
        for (const {Size = 0} of page.Contents ?? []) total += Size
      return total
    },
  }
}
