import type {Settings} from '../settings.ts'
import {openDiskStore} from './diskStore.ts'
import type {Store} from './store.ts'

/** The S3 client is large, so a server on disk never loads it. */
export const openStore = async (settings: Settings): Promise<Store> =>
  settings.S3_ENDPOINT
    ? (await import('./s3Store.ts')).openS3Store(settings)
    : openDiskStore(settings.MEDIA_DIR)
