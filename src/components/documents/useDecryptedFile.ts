import { useEffect, useEffectEvent, useState } from 'react'

import type { ExportedFile } from '@/platform/files'
import {
  decryptStoredFile,
  removeTemporaryFile,
  type StoredDocument,
} from '@/services/attachments/storedFiles'
import { reportError } from '@/services/diagnostics/reportError'

type DecryptedFile = { uri: string | null; hasFailed: boolean; retryDecryption: () => void }

/** Holds a decrypted temporary copy of a stored file, and removes it on unmount. */
export function useDecryptedFile(
  { fileKey, fileName, mimeType }: StoredDocument,
  onDecrypt?: (copy: ExportedFile) => void,
): DecryptedFile {
  const [uri, setUri] = useState<string | null>(null)
  const [hasFailed, setHasFailed] = useState(false)
  const reportCopy = useEffectEvent((copy: ExportedFile) => onDecrypt?.(copy))

  useEffect(() => {
    if (hasFailed) return
    let isClosed = false
    let copyUri: string | null = null

    async function openFile(): Promise<void> {
      const copy = await decryptStoredFile({ fileKey, fileName, mimeType })
      if (isClosed) return removeTemporaryFile(copy.uri)
      copyUri = copy.uri
      reportCopy(copy)
      setUri(copy.uri)
    }

    openFile().catch((error: unknown) => {
      if (isClosed) return
      reportError(error)
      setHasFailed(true)
    })
    return () => {
      isClosed = true
      setUri(null)
      if (copyUri) removeTemporaryFile(copyUri)
    }
  }, [fileKey, fileName, mimeType, hasFailed])

  return { uri, hasFailed, retryDecryption: () => setHasFailed(false) }
}
