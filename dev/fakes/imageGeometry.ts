import type { CropRectangle, ImageEdit } from '@/platform/imageEditor'

export type Size = { width: number; height: number }

type EditGeometry = { rotatedSize: Size; crop: CropRectangle; outputSize: Size }

/** A 12-megapixel phone camera, held upright. */
export const CAMERA_RESOLUTION: Size = { width: 3024, height: 4032 }

export function computeEditGeometry({ width, height }: Size, edit: ImageEdit): EditGeometry {
  const swapsAxes = edit.rotationDegrees === 90 || edit.rotationDegrees === 270
  const rotatedSize = swapsAxes ? { width: height, height: width } : { width, height }
  const crop = edit.crop ?? { x: 0, y: 0, ...rotatedSize }
  const scale = Math.min(1, edit.maxEdgePixels / Math.max(crop.width, crop.height))
  const outputSize = {
    width: Math.max(1, Math.round(crop.width * scale)),
    height: Math.max(1, Math.round(crop.height * scale)),
  }
  return { rotatedSize, crop, outputSize }
}
