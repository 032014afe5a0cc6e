import { utf8ToBytes } from '@noble/hashes/utils.js'

import type { AllowedMimeType } from '@/config/attachmentPolicy'

export type ShareableMimeType = AllowedMimeType | 'application/zip'

const MAX_NAME_BYTES = 255

/** What file systems forbid, and what breaks a line or reverses the text in a file manager. */
const UNSAFE_CHARACTER_PATTERN =
  /[<>:"/\\|?*\u0000-\u001f\u007f-\u009f\u061c\u200e\u200f\u2028-\u202e\u2066-\u2069]/g

const EXTENSIONS: Record<ShareableMimeType, { pattern: RegExp; defaultExtension: string }> = {
  'application/pdf': { pattern: /\.pdf$/i, defaultExtension: '.pdf' },
  'image/jpeg': { pattern: /\.jpe?g$/i, defaultExtension: '.jpg' },
  'image/png': { pattern: /\.png$/i, defaultExtension: '.png' },
  'application/zip': { pattern: /\.zip$/i, defaultExtension: '.zip' },
}

/** Counts the decomposed form, in which iOS stores a name. Never splits a code point. */
function truncateToBytes(text: string, maxBytes: number): string {
  let truncatedText = ''
  let byteCount = 0
  for (const character of text) {
    byteCount += utf8ToBytes(character.normalize('NFD')).length
    if (byteCount > maxBytes) break
    truncatedText += character
  }
  return truncatedText
}

/**
 * Returns `fileName` as one path segment. Other apps choose a handler by extension, so a name that
 * lacks the extension of `mimeType` gains it.
 */
export function toSafeFileName(fileName: string, mimeType: ShareableMimeType): string {
  const { pattern, defaultExtension } = EXTENSIONS[mimeType]
  const extension = pattern.exec(fileName)?.[0] ?? defaultExtension
  const stem = fileName
    .replace(pattern, '')
    .replace(UNSAFE_CHARACTER_PATTERN, '_')
    .replace(/^\.+|^$/, '_')
  return truncateToBytes(stem, MAX_NAME_BYTES - extension.length) + extension
}
