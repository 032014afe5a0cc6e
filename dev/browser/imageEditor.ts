import type { ImageEditor } from '@/platform/imageEditor'

import { computeEditGeometry } from '../fakes/imageGeometry'
import type { FakeTemporaryFiles } from '../fakes/temporaryFiles'
import { prepareCanvas, saveJpeg } from './canvas'

/** Edits every format that the browser decodes; Chromium does not decode HEIC. */
export function createBrowserImageEditor(temporaryFiles: FakeTemporaryFiles): ImageEditor {
  return {
    renderJpeg: async (sourceUri, edit) => {
      const { bytes } = await temporaryFiles.readFile(sourceUri)
      const image = await createImageBitmap(new Blob([bytes]), { imageOrientation: 'from-image' })
      const { rotatedSize, crop, outputSize } = computeEditGeometry(image, edit)
      const context = prepareCanvas(outputSize)

      // JPEG has no transparency; transparent pixels would turn black.
      context.fillStyle = 'white'
      context.fillRect(0, 0, outputSize.width, outputSize.height)
      context.imageSmoothingQuality = 'high'
      context.scale(outputSize.width / crop.width, outputSize.height / crop.height)
      context.translate(rotatedSize.width / 2 - crop.x, rotatedSize.height / 2 - crop.y)
      context.rotate(((edit.rotationDegrees ?? 0) * Math.PI) / 180)
      context.drawImage(image, -image.width / 2, -image.height / 2)
      image.close()

      return saveJpeg(temporaryFiles, context.canvas, edit.jpegQuality)
    },
  }
}
