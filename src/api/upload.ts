import {z} from 'zod'

import {config} from '#/lib/config'
import {parseJson} from '#/lib/text'
import {webUrl} from '#/lib/url'
import {photoForm} from '#/platform/photosForm'

const TIMEOUT_MS = 20_000

const REFUSALS = {
  413: 'tooLarge',
  415: 'unreadable',
  429: 'tooMany',
  507: 'full',
} as const

export type UploadProblem =
  | (typeof REFUSALS)[keyof typeof REFUSALS]
  | 'timeout'
  | 'unreachable'
  | 'refused'

export type UploadResult = {url: string} | {problem: UploadProblem}

const answerSchema = z.object({url: z.string()})

function readAnswer({status, responseText}: XMLHttpRequest): UploadResult {
  const url = webUrl(answerSchema.safeParse(parseJson(responseText)).data?.url)
  if (status < 300 && url) return {url}
  return {problem: REFUSALS[status as keyof typeof REFUSALS] ?? 'refused'}
}

/** Uploads a local JPEG, through `XMLHttpRequest` because `fetch` reports no progress. */
export async function uploadJpeg(
  uri: string,
  {signal, onProgress}: {signal: AbortSignal; onProgress(part: number): void},
): Promise<UploadResult> {
  const form = await photoForm('file', uri)
  if (signal.aborted) return {problem: 'unreachable'}
  return new Promise(resolve => {
    const request = new XMLHttpRequest()
    const end = (result: UploadResult) => {
      clearTimeout(timer)
      signal.removeEventListener('abort', cancel)
      resolve(result)
    }
    const giveUp = (problem: UploadProblem) => {
      end({problem})
      request.abort()
    }
    const cancel = () => giveUp('unreachable')
    // On iOS the request's own timeout counts only idle time.
    const timer = setTimeout(() => giveUp('timeout'), TIMEOUT_MS)
    signal.addEventListener('abort', cancel)
    request.upload.onprogress = ({loaded, total}) =>
      total > 0 && onProgress(loaded / total)
    request.onload = () => end(readAnswer(request))
    request.onerror = () => end({problem: 'unreachable'})
    request.open('POST', `${config.apiUrl}/media`)
    request.withCredentials = false
    request.send(form)
  })
}
