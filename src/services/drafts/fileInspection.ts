import { hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'

import type { AllowedMimeType } from '@/config/attachmentPolicy'

/** A PDF's signature may follow other bytes within this window. */
export const SIGNATURE_WINDOW_BYTES = 1024
/** Holds an image's Exif and XMP blocks (64 KB each), also behind a colour profile. */
export const METADATA_WINDOW_BYTES = 1024 * 1024

const PDF_SIGNATURE = utf8ToBytes('%PDF-')
const JPEG_SIGNATURE = hexToBytes('ffd8ff')
const PNG_SIGNATURE = hexToBytes('89504e470d0a1a0a')

const HEIC_SIGNATURE_OFFSET = 4
const HEIC_SIGNATURES = ['ftypheic', 'ftypheix', 'ftypmif1'].map((text) => utf8ToBytes(text))

const GPS_MARKERS = [
  // Exif's pointer to the GPS directory (tag 0x8825, one LONG), big-endian and little-endian.
  hexToBytes('8825000400000001'),
  hexToBytes('2588040001000000'),
  // The property name in XMP.
  utf8ToBytes('GPSLatitude'),
]

function matchesAt(bytes: Uint8Array, pattern: Uint8Array, offset: number): boolean {
  return pattern.every((byte, index) => bytes[offset + index] === byte)
}

function includesPattern(bytes: Uint8Array, pattern: Uint8Array): boolean {
  const [firstByte = 0] = pattern
  let offset = bytes.indexOf(firstByte)
  while (offset !== -1 && !matchesAt(bytes, pattern, offset))
    offset = bytes.indexOf(firstByte, offset + 1)
  return offset !== -1
}

export function detectMimeType(head: Uint8Array): AllowedMimeType | null {
  if (matchesAt(head, JPEG_SIGNATURE, 0)) return 'image/jpeg'
  if (matchesAt(head, PNG_SIGNATURE, 0)) return 'image/png'
  const isPdf = includesPattern(head.subarray(0, SIGNATURE_WINDOW_BYTES), PDF_SIGNATURE)
  return isPdf ? 'application/pdf' : null
}

export function isHeicImage(head: Uint8Array): boolean {
  return HEIC_SIGNATURES.some((signature) => matchesAt(head, signature, HEIC_SIGNATURE_OFFSET))
}

export function isImageWithGpsData(head: Uint8Array): boolean {
  const isImage = detectMimeType(head)?.startsWith('image/') ?? false
  return isImage && GPS_MARKERS.some((marker) => includesPattern(head, marker))
}
