import { useEffect, useState } from 'react'

import { useCancellableAction } from '@/hooks/useCancellableAction'
import type { Folder } from '@/sdk/generated/client'
import {
  openShareSheet,
  releaseSharedFile,
  type TemporaryFile,
} from '@/services/attachments/sharing'
import { removeTemporaryFile } from '@/services/attachments/storedFiles'
import { downloadArchive } from '@/services/export/archiveExport'

type ArchiveExport = {
  status: 'idle' | 'running' | 'ready'
  completedBytes: number
  startExport: (folder: Folder | null) => void
  cancelExport: () => void
  shareExport: () => void
}

/** Keeps the finished file until unmount, so that a dismissed share sheet costs no second download. */
export function useArchiveExport(): ArchiveExport {
  const { runAction, cancelAction, isPending } = useCancellableAction()
  const [completedBytes, setCompletedBytes] = useState(0)
  const [file, setFile] = useState<TemporaryFile | null>(null)

  useEffect(() => {
    if (file) return () => releaseSharedFile(file)
  }, [file])

  function startExport(folder: Folder | null): void {
    setCompletedBytes(0)
    runAction(async (signal) => {
      const onProgress = (byteCount: number): void => setCompletedBytes(byteCount)
      const downloadedFile = await downloadArchive(folder, { signal, onProgress })
      if (signal.aborted) return removeTemporaryFile(downloadedFile.uri)
      setFile(downloadedFile)
      await openShareSheet(downloadedFile, signal)
    })
  }

  function shareExport(): void {
    if (file) runAction((signal) => openShareSheet(file, signal))
  }

  const transferStatus = isPending ? 'running' : 'idle'
  const status = file ? 'ready' : transferStatus
  return { status, completedBytes, startExport, cancelExport: cancelAction, shareExport }
}
