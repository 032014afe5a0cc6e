/** An A4 page that fills such a photo has about 250 dpi, and ten photos fit into one message. */
export const PHOTO_ENCODING = { maxEdgePixels: 3000, jpegQuality: 0.85 }
