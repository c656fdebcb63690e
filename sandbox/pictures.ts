import {createHash} from 'node:crypto'

import sharp from 'sharp'

const SIZES = {
  avatar: [160, 160],
  emoji: [96, 96],
  badge: [240, 240],
  photo: [1200, 800],
  banner: [1200, 400],
} as const

export type PictureKind = keyof typeof SIZES

export const isPictureKind = (kind: string): kind is PictureKind =>
  Object.hasOwn(SIZES, kind)

type Painter = (
  random: (index: number) => number,
  color: (shift: number, light: number) => string,
) => string

const face: Painter = (random, color) => {
  const ears = [
    `<path d="M22 44 26 14 46 32M78 44 74 14 54 32"/>`,
    `<circle cx="27" cy="32" r="11"/><circle cx="73" cy="32" r="11"/>`,
    `<ellipse cx="37" cy="22" rx="7" ry="18"/><ellipse cx="63" cy="22" rx="7" ry="18"/>`,
  ][Math.floor(random(1) * 3)]
  return `<g fill="${color(20, 92)}">${ears}<ellipse cx="50" cy="60" rx="33" ry="29"/></g>
    <g fill="${color(0, 22)}"><circle cx="38" cy="57" r="3.4"/><circle cx="62" cy="57" r="3.4"/></g>
    <path d="M44 66q6 ${4 + random(2) * 6} 12 0" fill="none" stroke="${color(0, 22)}" stroke-width="2.6" stroke-linecap="round"/>`
}

const landscape: Painter = (random, color) => {
  const ridge = (i: number) => {
    const y = (n: number) => 46 + i * 11 + random(i * 4 + n) * 12
    return `<path d="M0 ${y(1)}Q22 ${y(2) - 14} 48 ${y(3)}T100 ${y(4)}V100H0Z" fill="${color(30 + i * 8, 62 - i * 13)}"/>`
  }
  return `<rect width="100" height="100" fill="${color(0, 84)}"/>
    <circle cx="${20 + random(20) * 60}" cy="42" r="7" fill="${color(-30, 96)}"/>${[0, 1, 2].map(ridge).join('')}`
}

const PAINTERS: Record<PictureKind, Painter> = {
  avatar: (random, color) =>
    `<rect width="100" height="100" fill="${color(0, 58)}"/>${face(random, color)}`,
  emoji: (random, color) =>
    face(random, (shift, light) => color(shift, light > 50 ? 70 : light)),
  badge: (
    _random,
    color,
  ) => `<circle cx="50" cy="50" r="48" fill="${color(0, 45)}"/>
    <circle cx="50" cy="50" r="39" fill="none" stroke="${color(0, 85)}" stroke-width="2"/>
    <path d="m50 22 8 19 20 2-15 13 5 20-18-11-18 11 5-20-15-13 20-2Z" fill="${color(0, 93)}"/>`,
  photo: landscape,
  banner: landscape,
}

/** A PNG drawn from its name, so that sample content needs no image files. */
export function drawPicture(kind: PictureKind, name: string): Promise<Buffer> {
  const bytes = createHash('sha256').update(name).digest()
  const random = (index: number) => (bytes[index] ?? 0) / 256
  const color = (shift: number, light: number) =>
    `hsl(${Math.round(random(0) * 360 + shift + 360) % 360}, 55%, ${light}%)`
  const [width, height] = SIZES[kind]
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 100 100"
    preserveAspectRatio="xMidYMid slice">${PAINTERS[kind](random, color)}</svg>`
  return sharp(Buffer.from(svg)).png().toBuffer()
}
