import sharp from 'sharp'

/** Text that is in every test photo's metadata, and must be in no upload. */
const CAMERA_NAME = 'Tell-tale Camera'

/**
 * A JPEG as a phone takes it: with a location, and stored on its side. Upright
 * it has this size, and is red above and blue below.
 */
export function cameraPhoto(width: number, height: number): Promise<Buffer> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${height}" height="${width}">
    <rect width="100%" height="100%" fill="blue"/><rect width="50%" height="100%" fill="red"/></svg>`
  return sharp(Buffer.from(svg))
    .withMetadata({orientation: 6})
    .withExifMerge({
      IFD0: {Model: CAMERA_NAME},
      IFD3: {
        GPSLatitudeRef: 'N',
        GPSLatitude: '35/1 19/1 0/1',
        GPSLongitudeRef: 'E',
        GPSLongitude: '139/1 33/1 0/1',
      },
    })
    .jpeg()
    .toBuffer()
}

/** What a test wants to know about a camera photo, before or after its upload. */
export async function examinePhoto(bytes: Buffer) {
  const {format, width, height, exif, xmp} = await sharp(bytes).metadata()
  const [red = 0] = await sharp(bytes)
    .extract({left: width - 1, top: 0, width: 1, height: 1})
    .raw()
    .toBuffer()
  return {
    format,
    width,
    height,
    upright: red > 200,
    hasMetadata: !!exif || !!xmp || bytes.includes(CAMERA_NAME),
  }
}
