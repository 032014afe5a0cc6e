import {
  type ActionCrop,
  ImageManipulator,
  type ImageManipulatorContext,
  SaveFormat,
} from 'expo-image-manipulator'

import type { CropRectangle, ImageEdit, ImageEditor, ImageFile } from '../imageEditor'

type Size = { width: number; height: number }

async function measureImage(context: ImageManipulatorContext): Promise<Size> {
  const image = await context.renderAsync()
  const size = { width: image.width, height: image.height }
  image.release()
  return size
}

function roundIntoRange(value: number, min: number, max: number): number {
  return Math.min(Math.max(Math.round(value), min), max)
}

/** Android throws when a rectangle exceeds the image by as little as one pixel. */
function clampCrop(crop: CropRectangle, imageSize: Size): ActionCrop['crop'] {
  const originX = roundIntoRange(crop.x, 0, imageSize.width - 1)
  const originY = roundIntoRange(crop.y, 0, imageSize.height - 1)
  const width = roundIntoRange(crop.width, 1, imageSize.width - originX)
  const height = roundIntoRange(crop.height, 1, imageSize.height - originY)
  return { originX, originY, width, height }
}

async function applyEdit(context: ImageManipulatorContext, edit: ImageEdit): Promise<void> {
  const { rotationDegrees, maxEdgePixels } = edit
  if (rotationDegrees) context.rotate(rotationDegrees)

  const rotatedSize = await measureImage(context)
  const crop = edit.crop && clampCrop(edit.crop, rotatedSize)
  if (crop) context.crop(crop)

  const { width, height } = crop ?? rotatedSize
  if (Math.max(width, height) > maxEdgePixels) {
    context.resize(width > height ? { width: maxEdgePixels } : { height: maxEdgePixels })
  }
}

async function saveJpeg(context: ImageManipulatorContext, quality: number): Promise<ImageFile> {
  const image = await context.renderAsync()
  try {
    const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })
    return { uri: result.uri, width: result.width, height: result.height }
  } finally {
    image.release()
  }
}

export const imageEditor: ImageEditor = {
  async renderJpeg(sourceUri, edit) {
    // Loading applies the EXIF orientation, and saving writes only the pixels.
    const context = ImageManipulator.manipulate(sourceUri)
    try {
      await applyEdit(context, edit)
      return await saveJpeg(context, edit.jpegQuality)
    } finally {
      context.release()
    }
  },
}
