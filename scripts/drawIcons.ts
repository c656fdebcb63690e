// Redraws the PNG files in assets/ from the logo: `npx tsx scripts/drawIcons.ts`.
import sharp from 'sharp'

import {LOGO_PATHS} from '#/components/logoPaths'
import {COLORS} from '#/theme/tokens'

const {accent, onAccent} = COLORS.light

function draw(
  file: string,
  margin: number,
  bubble: string,
  letter: string,
  ground = 'none',
) {
  const box = `${-margin} ${-margin} ${64 + margin * 2} ${64 + margin * 2}`
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${box}">
    <rect x="-64" y="-64" width="192" height="192" fill="${ground}"/>
    <path d="${LOGO_PATHS.bubble}" fill="${bubble}"/>
    <path d="${LOGO_PATHS.letter}" fill="none" stroke="${letter}" stroke-width="5" stroke-linecap="round"/></svg>`
  return sharp(Buffer.from(svg))
    .png({palette: true})
    .toFile(`assets/${file}.png`)
}

void draw('logo', 0, accent, onAccent)
void draw('icon', 12, onAccent, accent, accent)
void draw('icon-foreground', 32, onAccent, accent)
