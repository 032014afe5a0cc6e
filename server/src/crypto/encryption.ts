import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'

import type { Keys } from './keys.ts'

export const ALGORITHM = 'aes-256-gcm'
export const FORMAT_VERSION = 1
export const IV_BYTES = 12
const TAG_BYTES = 16
const HEADER_BYTES = 1 + IV_BYTES

export function assertFormatVersion(version: number | undefined): void {
  if (version !== FORMAT_VERSION) {
    throw new Error(`Ciphertext has format version ${version}, expected ${FORMAT_VERSION}`)
  }
}

/**
 * Returns format version, IV, ciphertext and tag. `rowId` is authenticated too, so a value that is
 * copied to another row does not decrypt.
 */
export function encryptBytes(keys: Keys, rowId: string, plaintext: Buffer): Buffer {
  const iv = randomBytes(IV_BYTES)
  const cipher = createCipheriv(ALGORITHM, keys.encryptionKey, iv).setAAD(Buffer.from(rowId))
  const ciphertext = [cipher.update(plaintext), cipher.final()]
  return Buffer.concat([Buffer.of(FORMAT_VERSION), iv, ...ciphertext, cipher.getAuthTag()])
}

export function decryptBytes(keys: Keys, rowId: string, encrypted: Buffer): Buffer {
  assertFormatVersion(encrypted[0])
  const decipher = createDecipheriv(
    ALGORITHM,
    keys.encryptionKey,
    encrypted.subarray(1, HEADER_BYTES),
    { authTagLength: TAG_BYTES },
  )
  decipher.setAAD(Buffer.from(rowId)).setAuthTag(encrypted.subarray(-TAG_BYTES))
  const plaintext = decipher.update(encrypted.subarray(HEADER_BYTES, -TAG_BYTES))
  // GCM buffers no output, so final() only checks the tag.
  decipher.final()
  return plaintext
}

export function encryptText(keys: Keys, rowId: string, text: string): Buffer {
  return encryptBytes(keys, rowId, Buffer.from(text))
}

export function decryptText(keys: Keys, rowId: string, encrypted: Buffer): string {
  return decryptBytes(keys, rowId, encrypted).toString()
}
