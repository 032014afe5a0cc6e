/** A temporary image file; the dimensions are pixels after EXIF orientation. */
export type ImageFile = { uri: string; width: number; height: number }

/** Pixels of the rotated image. */
export type CropRectangle = { x: number; y: number; width: number; height: number }

export type ImageEdit = {
  /** Clockwise. */
  rotationDegrees?: 0 | 90 | 180 | 270
  crop?: CropRectangle
  /** Limits the longer edge; a smaller image is not enlarged. */
  maxEdgePixels: number
  /** 0 to 1. */
  jpegQuality: number
}

export type ImageEditor = {
  /** Rotates, crops and resizes, in that order, into a new upright JPEG without metadata. */
  renderJpeg: (sourceUri: string, edit: ImageEdit) => Promise<ImageFile>
}
