import { JpegEmbedder } from 'pdf-lib/cjs'

import type { ImageEditor, ImageFile } from '@/platform/imageEditor'

import { encodeGrayJpeg } from './grayJpeg'
import { CAMERA_RESOLUTION, computeEditGeometry, type Size } from './imageGeometry'
import type { FakeTemporaryFiles } from './temporaryFiles'

export function addGrayImage(temporaryFiles: FakeTemporaryFiles, size: Size): ImageFile {
  return { uri: temporaryFiles.addFile(encodeGrayJpeg(size), 'image.jpg'), ...size }
}

/** Renders a gray JPEG of the edited size. A source that is not a JPEG has the camera's size. */
export function createFakeImageEditor(temporaryFiles: FakeTemporaryFiles): ImageEditor {
  return {
    renderJpeg: async (sourceUri, edit) => {
      const { bytes } = await temporaryFiles.readFile(sourceUri)
      const sourceSize = await JpegEmbedder.for(bytes).catch(() => CAMERA_RESOLUTION)
      return addGrayImage(temporaryFiles, computeEditGeometry(sourceSize, edit).outputSize)
    },
  }
}
