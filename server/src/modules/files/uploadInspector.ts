import { createHash } from 'node:crypto'

import { ApiError } from '../../http/apiError.ts'
import { MAX_FILE_SIZE_BYTES } from './limits.ts'
import { detectMimeType, SIGNATURE_WINDOW_BYTES } from './mimeType.ts'
import type { MimeType } from './schemas.ts'

export type UploadInspector = {
  /** Passes the chunks through, and throws as soon as their size, type or hash is unacceptable. */
  inspectChunks: (chunks: AsyncIterable<Buffer>) => AsyncGenerator<Buffer>
  /** Available once `inspectChunks` has finished. */
  getResult: () => { mimeType: MimeType; sizeBytes: number }
}

export function createUploadInspector(expectedSha256: string): UploadInspector {
  const hash = createHash('sha256')
  let head = Buffer.alloc(0)
  let sizeBytes = 0

  function getMimeType(): MimeType {
    const mimeType = detectMimeType(head)
    if (!mimeType) throw new ApiError('unsupported_file_type')
    return mimeType
  }

  return {
    async *inspectChunks(chunks) {
      for await (const chunk of chunks) {
        sizeBytes += chunk.length
        if (sizeBytes > MAX_FILE_SIZE_BYTES) throw new ApiError('file_too_large')
        if (head.length < SIGNATURE_WINDOW_BYTES) head = Buffer.concat([head, chunk])
        if (head.length >= SIGNATURE_WINDOW_BYTES) getMimeType()
        hash.update(chunk)
        yield chunk
      }
      getMimeType()
      if (hash.digest('hex') !== expectedSha256) throw new ApiError('hash_mismatch')
    },
    getResult: () => ({ mimeType: getMimeType(), sizeBytes }),
  }
}
