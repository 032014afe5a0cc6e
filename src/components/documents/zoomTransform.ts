export type Size = { width: number; height: number }
export type Point = { x: number; y: number }
/** `x` and `y` are the offset of the image's centre from the viewport's centre. */
export type ZoomTransform = Point & { scale: number }
export type ZoomLayout = { viewport: Size; image: Size }

export const IDENTITY_TRANSFORM: ZoomTransform = { scale: 1, x: 0, y: 0 }
const MAX_SCALE = 5

function clampOffset(offset: number, imageLength: number, viewportLength: number): number {
  'worklet'
  const maxOffset = (imageLength - viewportLength) / 2
  return maxOffset > 0 ? Math.min(Math.max(offset, -maxOffset), maxOffset) : 0
}

/** Moves the image by `delta`, but no edge further than to the viewport's edge. */
export function applyPan(
  { scale, x, y }: ZoomTransform,
  delta: Point,
  { viewport, image }: ZoomLayout,
): ZoomTransform {
  'worklet'
  const fitScale = Math.min(viewport.width / image.width, viewport.height / image.height)
  return {
    scale,
    x: clampOffset(x + delta.x, image.width * fitScale * scale, viewport.width),
    y: clampOffset(y + delta.y, image.height * fitScale * scale, viewport.height),
  }
}

/** Scales by `factor` and keeps the pixel at `focalPoint`, in viewport coordinates, where it is. */
export function applyZoom(
  { scale, x, y }: ZoomTransform,
  factor: number,
  focalPoint: Point,
  layout: ZoomLayout,
): ZoomTransform {
  'worklet'
  const nextScale = Math.min(Math.max(scale * factor, 1), MAX_SCALE)
  const growth = nextScale / scale - 1
  const delta = {
    x: (layout.viewport.width / 2 + x - focalPoint.x) * growth,
    y: (layout.viewport.height / 2 + y - focalPoint.y) * growth,
  }
  return applyPan({ scale: nextScale, x, y }, delta, layout)
}
