import type { CropRectangle, ImageEdit } from '@/platform/imageEditor'

export type Size = { width: number; height: number }
export type Rotation = NonNullable<ImageEdit['rotationDegrees']>
export type Edge = 'left' | 'top' | 'right' | 'bottom'
/** The fraction of the rotated photo that is cut off at each edge. */
export type CropInsets = Record<Edge, number>

export const ZERO_INSETS: CropInsets = { left: 0, top: 0, right: 0, bottom: 0 }

const MIN_CROP_FRACTION = 0.15
/** The fraction of the viewfinder's width or height that the frame guide spans. */
const FRAME_COVERAGE = 0.8
/** Keeps the edges of a page that slightly overlaps the frame guide. */
const FRAME_TOLERANCE_FACTOR = 1.05

const OPPOSITE_EDGES = { left: 'right', top: 'bottom', right: 'left', bottom: 'top' } as const

/** Returns the largest size within `bounds` whose width divided by its height is `aspectRatio`. */
export function fitSize(aspectRatio: number, bounds: Size): Size {
  const width = Math.min(bounds.width, bounds.height * aspectRatio)
  return { width, height: width / aspectRatio }
}

export function scaleSize({ width, height }: Size, factor: number): Size {
  return { width: width * factor, height: height * factor }
}

export function rotateSize({ width, height }: Size, rotationDegrees: Rotation): Size {
  return rotationDegrees % 180 === 0 ? { width, height } : { width: height, height: width }
}

/** Returns the same region after a clockwise rotation by 90 degrees. */
export function rotateInsets({ left, top, right, bottom }: CropInsets): CropInsets {
  return { left: bottom, top: left, right: top, bottom: right }
}

/** Sets one inset, clamped to the photo and to a minimum distance from the opposite edge. */
export function setInset(insets: CropInsets, edge: Edge, inset: number): CropInsets {
  const maxInset = 1 - MIN_CROP_FRACTION - insets[OPPOSITE_EDGES[edge]]
  return { ...insets, [edge]: Math.max(0, Math.min(inset, maxInset)) }
}

/** Moves `edges` by a distance in fractions of the photo; positive is rightward and downward. */
export function dragEdges(
  insets: CropInsets,
  edges: Edge[],
  { x, y }: { x: number; y: number },
): CropInsets {
  const changes = { left: x, top: y, right: -x, bottom: -y }
  return edges.reduce(
    (result, edge) => setInset(result, edge, insets[edge] + changes[edge]),
    insets,
  )
}

export function getCropRectangle(insets: CropInsets, { width, height }: Size): CropRectangle {
  return {
    x: insets.left * width,
    y: insets.top * height,
    width: (1 - insets.left - insets.right) * width,
    height: (1 - insets.top - insets.bottom) * height,
  }
}

export function getFrameSize(aspectRatio: number, viewfinderSize: Size): Size {
  return scaleSize(fitSize(aspectRatio, viewfinderSize), FRAME_COVERAGE)
}

/** Maps the frame guide onto a photo that covered the viewfinder, centred. */
export function getFrameInsets(frameSize: Size, viewfinderSize: Size, photoSize: Size): CropInsets {
  // A landscape photo comes from a phone held sideways, whose axes are not the viewfinder's.
  if (photoSize.width > photoSize.height || frameSize.width === 0) return ZERO_INSETS

  const photoScale = Math.max(
    viewfinderSize.width / photoSize.width,
    viewfinderSize.height / photoSize.height,
  )
  const cropSize = scaleSize(frameSize, FRAME_TOLERANCE_FACTOR / photoScale)
  const horizontalInset = (1 - cropSize.width / photoSize.width) / 2
  const verticalInset = (1 - cropSize.height / photoSize.height) / 2
  return {
    left: horizontalInset,
    top: verticalInset,
    right: horizontalInset,
    bottom: verticalInset,
  }
}
