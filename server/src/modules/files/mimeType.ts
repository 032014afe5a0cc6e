import type { MimeType } from './schemas.ts'

/** PDF readers accept the signature anywhere in the first 1,024 bytes. */
export const SIGNATURE_WINDOW_BYTES = 1024

const JPEG_SIGNATURE = Buffer.from('ffd8ff', 'hex')
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex')

export function detectMimeType(bytes: Buffer): MimeType | null {
  const head = bytes.subarray(0, SIGNATURE_WINDOW_BYTES)
  if (head.indexOf(JPEG_SIGNATURE) === 0) return 'image/jpeg'
  if (head.indexOf(PNG_SIGNATURE) === 0) return 'image/png'
  if (head.includes('%PDF-')) return 'application/pdf'
  return null
}
