import { Readable } from 'node:stream'

import { computeSha256 } from '../src/crypto/hashes.ts'
import type { Caller } from '../src/db/database.ts'
import type { Dependencies } from '../src/dependencies.ts'
import { uploadFile } from '../src/modules/files/service.ts'
import type { AttachmentReferences } from '../src/modules/messages/schemas.ts'

export type NamedFile = { fileName: string; bytes: Buffer }

export function uploadAttachments(
  dependencies: Dependencies,
  sender: Caller,
  files: NamedFile[],
): Promise<AttachmentReferences> {
  return Promise.all(
    files.map(async ({ fileName, bytes }) => {
      const upload = { sha256: computeSha256(bytes).toString('hex'), chunks: Readable.from(bytes) }
      const { id } = await uploadFile(dependencies, sender, upload)
      return { fileId: id, fileName }
    }),
  )
}
