import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto'

import {
  ALGORITHM,
  assertFormatVersion,
  decryptBytes,
  encryptBytes,
  FORMAT_VERSION,
  IV_BYTES,
} from './encryption.ts'
import type { Keys } from './keys.ts'

// A stored file is the format version followed by the ciphertext. Its wrapped key, which the
// database holds, is the encryption of the file's own key, IV and tag.
const FILE_KEY_BYTES = 32
const TAG_OFFSET = FILE_KEY_BYTES + IV_BYTES

type ChunkTransform = (chunks: AsyncIterable<Buffer>) => AsyncGenerator<Buffer>

type FileEncryptor = {
  encryptChunks: ChunkTransform
  /** Available once `encryptChunks` has finished. */
  getWrappedKey: () => Buffer
}

export function createFileEncryptor(keys: Keys, fileId: string): FileEncryptor {
  const fileKey = randomBytes(FILE_KEY_BYTES)
  const iv = randomBytes(IV_BYTES)
  const cipher = createCipheriv(ALGORITHM, fileKey, iv)
  return {
    async *encryptChunks(chunks) {
      yield Buffer.of(FORMAT_VERSION)
      for await (const chunk of chunks) yield cipher.update(chunk)
      cipher.final()
    },
    getWrappedKey: () =>
      encryptBytes(keys, fileId, Buffer.concat([fileKey, iv, cipher.getAuthTag()])),
  }
}

/** Withholds the last chunk until the tag is checked, so an altered file never arrives complete. */
export function createFileDecryptor(
  keys: Keys,
  file: { id: string; wrappedKey: Buffer; sizeBytes: number },
): ChunkTransform {
  const secret = decryptBytes(keys, file.id, file.wrappedKey)
  const decipher = createDecipheriv(
    ALGORITHM,
    secret.subarray(0, FILE_KEY_BYTES),
    secret.subarray(FILE_KEY_BYTES, TAG_OFFSET),
  )
  decipher.setAuthTag(secret.subarray(TAG_OFFSET))

  return async function* decryptChunks(chunks) {
    let isFirstChunk = true
    let decryptedBytes = 0
    let lastChunk = Buffer.alloc(0)
    for await (const chunk of chunks) {
      if (isFirstChunk) assertFormatVersion(chunk[0])
      const plaintext = decipher.update(isFirstChunk ? chunk.subarray(1) : chunk)
      isFirstChunk = false
      decryptedBytes += plaintext.length
      if (decryptedBytes < file.sizeBytes) yield plaintext
      else lastChunk = plaintext
    }
    decipher.final()
    yield lastChunk
  }
}
