import fs from 'node:fs/promises'

import jpeg from 'jpeg-js'
import { PNG } from 'pngjs'

import { detectMimeType } from '../modules/files/mimeType.ts'

const MAX_LOGO_SIZE_BYTES = 512 * 1024
const MAX_PIXEL_COUNT = 2048 * 2048

/** Decodes the whole image, because a damaged one would break every invitation PDF. */
function decodeImage(bytes: Buffer): { width: number; height: number } {
  const mimeType = detectMimeType(bytes)
  if (!mimeType?.startsWith('image/')) throw new Error('expected a PNG or JPEG file')
  try {
    return mimeType === 'image/png' ? PNG.sync.read(bytes) : jpeg.decode(bytes)
  } catch (cause) {
    throw new Error('the image is damaged', { cause })
  }
}

/** Rejects with an error that names `--logo` unless the file is an intact, small PNG or JPEG. */
export async function readLogoFile(filePath: string): Promise<Buffer> {
  try {
    const { size } = await fs.stat(filePath)
    if (size > MAX_LOGO_SIZE_BYTES) {
      throw new Error(`expected at most ${MAX_LOGO_SIZE_BYTES} bytes, received ${size}`)
    }
    const logo = await fs.readFile(filePath)
    const { width, height } = decodeImage(logo)
    if (width * height > MAX_PIXEL_COUNT) {
      throw new Error(`expected at most 4 megapixels, received ${width} × ${height}`)
    }
    return logo
  } catch (cause) {
    throw new Error(`Invalid --logo ${filePath}`, { cause })
  }
}
