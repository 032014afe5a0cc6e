export const MAX_SCAN_PAGE_COUNT = 30
/** From this number of remaining pages down, the viewfinder states it. */
export const REMAINING_PAGE_WARNING_COUNT = 5

export const A4_ASPECT_RATIO = 210 / 297

/**
 * Tried in order until a page fits its share of the PDF's size limit. On A4 the edges are 240, 200
 * and 150 dpi. With the last entry, even a photo of pure noise fits a thirtieth of 20 MB.
 */
export const PAGE_ENCODINGS = [
  { maxEdgePixels: 2806, jpegQuality: 0.7 },
  { maxEdgePixels: 2339, jpegQuality: 0.6 },
  { maxEdgePixels: 2339, jpegQuality: 0.4 },
  { maxEdgePixels: 1754, jpegQuality: 0.4 },
  { maxEdgePixels: 1754, jpegQuality: 0.15 },
] as const

export const THUMBNAIL_ENCODING = { maxEdgePixels: 320, jpegQuality: 0.7 }
