import type {RequestHandler} from 'express'
import {LRUCache} from 'lru-cache'

import type {FetchPage} from './outbound.ts'
import {parseWebUrl, type Preview, summarise} from './pageSummary.ts'
import {Refusal} from './refusal.ts'

const MOST_CACHED = 2000
const KEPT_MS = 60 * 60_000
const FAILURE_KEPT_MS = 60_000

export function previewRoute(fetchPage: FetchPage): RequestHandler {
  // Readers who ask for one link at the same time share one fetch.
  const cache = new LRUCache<string, {preview?: Preview}>({
    max: MOST_CACHED,
    ttl: KEPT_MS,
    ignoreFetchAbort: true,
    async fetchMethod(href, _stale, {options}) {
      const preview = await fetchPage(new URL(href), {
        accept: 'text/html, application/xhtml+xml',
        redirect: 'follow',
      })
        .then(summarise)
        .catch(() => undefined)
      if (!preview) options.ttl = FAILURE_KEPT_MS
      return {preview}
    },
  })
  return async (request, response) => {
    const url = parseWebUrl(request.query.url)
    if (!url) throw new Refusal(400, 'url must be an http or https address')
    url.hash = ''
    const found = await cache.fetch(url.href)
    // One answer for every failure, so that it tells nothing about the network here.
    if (!found?.preview) throw new Refusal(404, 'That page has no preview')
    response.json(found.preview)
  }
}
