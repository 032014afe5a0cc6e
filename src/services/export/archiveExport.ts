import { i18n } from '@/i18n'
import { CancelledError, UnreachableError } from '@/sdk/errors'
import { getExportArchiveUrl, type Folder, type Message } from '@/sdk/generated/client'
import type { TransferOptions } from '@/sdk/transfers'
import { listPendingMutations } from '@/store/mutationStore'

import type { TemporaryFile } from '../attachments/sharing'
import { trackEvent } from '../diagnostics/usageEvents'
import { toCalendarDate } from '../messages/calendar'
import { requestSync } from '../sync/syncScheduler'
import { downloadZip } from './downloadZip'

/** About the size of a message's receipts, metadata and ZIP headers. */
const MESSAGE_OVERHEAD_BYTES = 4096

/** The server streams an export without a Content-Length, so progress relies on this estimate. */
export function estimateExportBytes(messages: Message[]): number {
  let totalBytes = 0
  for (const { body, attachments } of messages) {
    totalBytes += MESSAGE_OVERHEAD_BYTES + body.length
    for (const { sizeBytes } of attachments) totalBytes += sizeBytes
  }
  return totalBytes
}

/** A null `folder` stands for the whole archive. */
export function summarizeExport(
  messages: Message[],
  folder: Folder | null,
): { messageCount: number; estimatedBytes: number } {
  const included = folder ? messages.filter(({ folderId }) => folderId === folder.id) : messages
  return { messageCount: included.length, estimatedBytes: estimateExportBytes(included) }
}

/** Downloads one folder, or the whole archive when `folder` is null. The caller removes the file. */
export async function downloadArchive(
  folder: Folder | null,
  options: TransferOptions,
): Promise<TemporaryFile> {
  // The server builds the ZIP, so it must first know of every move and deletion.
  await requestSync()
  if (options.signal?.aborted) throw new CancelledError()
  if (listPendingMutations().length > 0) throw new UnreachableError('network')

  const scopeName = folder?.name ?? i18n.t('archiveExport.fileName')
  const name = `${toCalendarDate(new Date())} ${i18n.t('common.appName')} - ${scopeName}`
  const file = await downloadZip(getExportArchiveUrl({ folderId: folder?.id }), name, options)
  trackEvent('archive_exported')
  return file
}
