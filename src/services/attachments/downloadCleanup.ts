import type { Unsubscribe } from '@/platform/system'
import { downloadStore } from '@/store/downloadStore'
import { evidenceStore } from '@/store/evidenceStore'
import { useMailboxStore } from '@/store/mailboxStore'
import { assertStorageIsOpen, getProfileStorage } from '@/store/profileStorage'

import { reportError } from '../diagnostics/reportError'
import { DOWNLOAD_KEY_PREFIX, removeDownloads } from './downloads'

/** Longer than a toast offers Undo, so that a restored message keeps its downloads. */
const CLEANUP_DELAY_MS = 15_000

/** Returns the ids of the records whose message has been deleted. */
function findStaleRecords(): { downloadIds: string[]; evidenceIds: string[] } {
  const { messagesById } = useMailboxStore.getState()
  const downloads = downloadStore.listRecords().filter((item) => !messagesById.has(item.messageId))
  const evidence = evidenceStore.listRecords().filter((item) => !messagesById.has(item.id))
  return { downloadIds: downloads.map(({ id }) => id), evidenceIds: evidence.map(({ id }) => id) }
}

async function removeStaleRecords(): Promise<void> {
  const { downloadIds, evidenceIds } = findStaleRecords()
  evidenceStore.removeRecords(evidenceIds)
  await removeDownloads(downloadIds)
}

/** Removes the files without a record and the records without a file, which a crash can leave. */
async function removeIncompleteDownloads(): Promise<void> {
  const storage = getProfileStorage()
  const storedFiles = await storage.files.listFiles()
  assertStorageIsOpen(storage)

  const storedIds = new Set(
    storedFiles
      .filter(({ key }) => key.startsWith(DOWNLOAD_KEY_PREFIX))
      .map(({ key }) => key.slice(DOWNLOAD_KEY_PREFIX.length)),
  )
  const recordedIds = downloadStore.listRecords().map(({ id }) => id)
  await removeDownloads([
    ...[...storedIds].filter((id) => !downloadStore.getRecord(id)),
    ...recordedIds.filter((id) => !storedIds.has(id)),
  ])
}

/** Removes the downloads and receipts of deleted messages, now and after every deletion. */
export function startDownloadCleanup(): Unsubscribe {
  let timer: ReturnType<typeof setTimeout> | undefined
  removeIncompleteDownloads().catch(reportError)
  removeStaleRecords().catch(reportError)

  const unsubscribe = useMailboxStore.subscribe(() => {
    clearTimeout(timer)
    const { downloadIds, evidenceIds } = findStaleRecords()
    if (downloadIds.length + evidenceIds.length === 0) return
    timer = setTimeout(() => void removeStaleRecords().catch(reportError), CLEANUP_DELAY_MS)
  })
  return () => {
    clearTimeout(timer)
    unsubscribe()
  }
}
