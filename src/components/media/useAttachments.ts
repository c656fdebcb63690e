import {t} from '@lingui/core/macro'
import {useEffect, useRef, useState} from 'react'
import {z} from 'zod'

import {UserError} from '#/lib/errors'
import {imageTag, type UploadedImage} from '#/nostr/upload'
import {describeError} from '#/state/errors'
import {chooseImages, uploadImage} from '#/state/images'
import {attempt} from '#/state/overlays'

const MOST_ATTACHMENTS = 4

/** What to store with unsent text. An unfinished upload is kept too, so that none goes missing unseen. */
export const savedAttachmentsSchema = z.array(
  z.object({
    uri: z.string(),
    uploaded: z
      .object({url: z.string(), width: z.number(), height: z.number()})
      .optional(),
  }),
)

export type SavedAttachments = z.infer<typeof savedAttachmentsSchema>

/** With neither `uploaded` nor `error`, it is on its way. */
export type Attachment = SavedAttachments[number] & {
  id: number
  progress?: number
  error?: string
}

export type Attachments = ReturnType<typeof useAttachments>

let lastId = 0
const nextId = () => ++lastId

const restore = (saved: SavedAttachments): Attachment[] =>
  saved.map(item => ({
    ...item,
    id: nextId(),
    error: item.uploaded
      ? undefined
      : t`画像の送信が中断されました。再試行するか、画像を選び直してください。`,
  }))

/** The images of a post being written. Each starts uploading when it is chosen. */
export function useAttachments(
  initial: SavedAttachments = [],
  {
    most = MOST_ATTACHMENTS,
    onUploaded,
  }: {most?: number; onUploaded?(image: UploadedImage): void} = {},
) {
  const [items, setItems] = useState(() => restore(initial))
  const [running] = useState(() => new Map<number, AbortController>())
  const picking = useRef(false)
  const listener = useRef(onUploaded)
  useEffect(() => {
    listener.current = onUploaded
  })
  useEffect(() => () => running.forEach(upload => upload.abort()), [running])

  function upload({id, uri}: Attachment) {
    if (running.has(id)) return
    const controller = new AbortController()
    const {signal} = controller
    const change = (fields: Partial<Attachment>) =>
      setItems(all =>
        all.map(item => (item.id === id ? {...item, ...fields} : item)),
      )
    running.set(id, controller)
    change({progress: 0, error: undefined})
    void uploadImage(uri, {signal, onProgress: progress => change({progress})})
      .then(
        uploaded => {
          change({uploaded})
          if (!signal.aborted) listener.current?.(uploaded)
        },
        error => change({error: describeError(error)}),
      )
      .finally(() => running.delete(id))
  }

  async function add() {
    const room = most - items.length
    if (room <= 0) throw new UserError(t`画像は${most}枚まで添付できます。`)
    const added = (await chooseImages(room)).map(uri => ({id: nextId(), uri}))
    setItems(all => [...all, ...added])
    added.forEach(upload)
  }

  const images = items.flatMap(item => item.uploaded ?? [])
  const ready = images.length === items.length
  return {
    items,
    /** Every image has arrived. */
    ready,
    uploading: items.some(item => !item.uploaded && !item.error),
    full: items.length >= most,
    saved: items.map(({uri, uploaded}) => ({uri, uploaded})),
    async pick() {
      if (picking.current) return
      picking.current = true
      await attempt(add)
      picking.current = false
    },
    retry: () => items.filter(item => item.error).forEach(upload),
    remove(id: number) {
      running.get(id)?.abort()
      setItems(all => all.filter(item => item.id !== id))
    },
    /** Replaces all images with saved ones, or with none. */
    reset(saved: SavedAttachments = []) {
      running.forEach(upload => upload.abort())
      setItems(restore(saved))
    },
    /** The URLs for the text and their tags. Refuses while an image is missing. */
    collect() {
      if (!ready) {
        throw new UserError(
          t`送信が終わっていない画像があります。完了を待つか、その画像を外してください。`,
        )
      }
      return {urls: images.map(({url}) => url), tags: images.map(imageTag)}
    },
  }
}
