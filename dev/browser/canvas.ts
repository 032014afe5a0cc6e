import type { ImageFile } from '@/platform/imageEditor'

import type { Size } from '../fakes/imageGeometry'
import type { FakeTemporaryFiles } from '../fakes/temporaryFiles'

/** Resizes `canvas`, which also clears it, and returns its context. */
export function prepareCanvas(
  { width, height }: Size,
  canvas = document.createElement('canvas'),
): CanvasRenderingContext2D {
  Object.assign(canvas, { width, height })
  const context = canvas.getContext('2d')
  if (!context) throw new Error(`No 2D context for a canvas of ${width} × ${height} pixels`)
  return context
}

export async function saveJpeg(
  temporaryFiles: FakeTemporaryFiles,
  canvas: HTMLCanvasElement,
  quality: number,
): Promise<ImageFile> {
  const { width, height } = canvas
  const blob = await new Promise<Blob | null>((resolve) =>
    canvas.toBlob(resolve, 'image/jpeg', quality),
  )
  if (!blob) throw new Error(`Cannot encode a canvas of ${width} × ${height} pixels as JPEG`)
  const bytes = new Uint8Array(await blob.arrayBuffer())
  return { uri: temporaryFiles.addFile(bytes, 'image.jpg'), width, height }
}
