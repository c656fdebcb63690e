import {looksLikeImage} from '#/lib/url'

import type {Segment} from './content'
import {type Tag, tagsNamed} from './event'

export type Picture = {url: string; alt?: string; aspectRatio?: number}

/** The images among a post's links: those that `imeta` calls one, else by extension. */
export function readPictures(
  segments: readonly Segment[],
  tags: readonly Tag[],
): Picture[] {
  const described = new Map(
    tagsNamed({tags}, 'imeta').map(tag => {
      const field = (name: string) =>
        tag.find(item => item.startsWith(`${name} `))?.slice(name.length + 1)
      return [field('url'), field]
    }),
  )
  const pictures = new Map<string, Picture>()
  for (const {type, text: url} of segments) {
    if (type !== 'url') continue
    const field = described.get(url)
    const [, medium] =
      /^(image|video|audio|text)\//i.exec(field?.('m') ?? '') ?? []
    // Hosts often report an image as `application/octet-stream`, which says nothing.
    if (!(medium ? /image/i.test(medium) : looksLikeImage(url))) continue
    const [width = 0, height = 0] = field?.('dim')?.split('x').map(Number) ?? []
    const aspectRatio = width > 0 && height > 0 ? width / height : undefined
    pictures.set(url, {url, alt: field?.('alt'), aspectRatio})
  }
  return [...pictures.values()]
}
