import {useQuery} from '@tanstack/react-query'
import {useEffect, useState} from 'react'

import {fetchPreview, type Preview} from '#/api/lookups'
import {config} from '#/lib/config'

import {useOnline} from '../online'
import {assertNoSecret} from '../secretGuard'
import {useSetting} from '../settings'
import {useMuteRule} from '../visibility'

/** Lists mount only the rows on screen; one that scrolls past faster than this asks for nothing. */
const DWELL_MS = 250
const KEPT_MS = 10 * 60_000

/** The link's preview, or nothing while it loads, when it fails or holds an NG word, and when previews are off. */
export function usePreview(url: string): Preview | undefined {
  const wanted = useSetting('linkPreviews') && !!config.apiUrl
  const {hidesText} = useMuteRule()
  const online = useOnline()
  const [dwelt, setDwelt] = useState<string>()
  useEffect(() => {
    const timer = setTimeout(() => setDwelt(url), DWELL_MS)
    return () => clearTimeout(timer)
  }, [url])
  const {data} = useQuery({
    queryKey: ['preview', url],
    queryFn: async () => {
      await assertNoSecret(url)
      // A failure is remembered too, or every scroll past the row would ask again.
      return fetchPreview(url).catch(() => null)
    },
    enabled: wanted && online && dwelt === url,
    staleTime: KEPT_MS,
    gcTime: KEPT_MS,
  })
  if (!wanted || !data) return undefined
  return hidesText(`${data.title}\n${data.description}`) ? undefined : data
}
