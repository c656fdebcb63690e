import type {Tag} from './event'

export type UploadedImage = {url: string; width: number; height: number}

/** The `imeta` tag of an uploaded JPEG. The backend names a file by its SHA-256. */
export function imageTag({url, width, height}: UploadedImage): Tag {
  const hash = /\/([0-9a-f]{64})\.jpg$/.exec(url)?.[1]
  return [
    'imeta',
    `url ${url}`,
    'm image/jpeg',
    `dim ${width}x${height}`,
    ...(hash ? [`x ${hash}`] : []),
  ]
}
