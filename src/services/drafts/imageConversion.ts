import { PHOTO_ENCODING } from '@/config/photoPolicy'
import { getPlatform } from '@/platform'
import type { PickedFile } from '@/platform/pickers'

import { AttachmentError } from './attachmentError'
import { isHeicImage, isImageWithGpsData, METADATA_WINDOW_BYTES } from './fileInspection'
import { toJpegFileName } from './labels'

/** Returns a new temporary JPEG, upright and without metadata. */
export async function convertToJpeg({ uri, fileName }: PickedFile): Promise<PickedFile> {
  try {
    const image = await getPlatform().imageEditor.renderJpeg(uri, PHOTO_ENCODING)
    return { uri: image.uri, fileName: toJpegFileName(fileName) }
  } catch {
    // The platforms' decoders reject with untyped errors.
    throw new AttachmentError({ reason: 'unreadableImage', fileName })
  }
}

/** A document keeps its bytes, unless it is a HEIC image or tells where it was photographed. */
export async function convertDocumentIfNeeded(file: PickedFile): Promise<PickedFile> {
  const head = await getPlatform().temporaryFiles.readHead(file.uri, METADATA_WINDOW_BYTES)
  return isHeicImage(head) || isImageWithGpsData(head) ? convertToJpeg(file) : file
}
