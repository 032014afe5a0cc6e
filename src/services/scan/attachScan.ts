import { MAX_FILE_SIZE_BYTES, MAX_MESSAGE_SIZE_BYTES } from '@/config/attachmentPolicy'
import { draftStore, type DraftAttachment } from '@/store/draftStore'

import { trackEvent } from '../diagnostics/usageEvents'
import { addDraftAttachment, getTotalSizeBytes } from '../drafts/attachments'
import { toCalendarDate } from '../messages/calendar'
import { buildScanPdf, type PageListener } from './scanPdf'
import type { ScanPage } from './scanSession'

/** "Scan 2027-01-08.pdf", or "Scan 2027-01-08 (2).pdf" when the draft already has that name. */
function createFileName(attachments: DraftAttachment[]): string {
  const usedNames = new Set(attachments.map(({ fileName }) => fileName))
  const baseName = `Scan ${toCalendarDate(new Date())}`
  let fileName = `${baseName}.pdf`
  for (let suffix = 2; usedNames.has(fileName); suffix += 1)
    fileName = `${baseName} (${suffix}).pdf`
  return fileName
}

/** Attaches the pages to a draft as one PDF, compressed to the room that the draft has left. */
export async function attachScan(
  draftId: string,
  pages: ScanPage[],
  onPage: PageListener,
): Promise<void> {
  const attachments = draftStore.getRecord(draftId)?.attachments ?? []
  const remainingBytes = MAX_MESSAGE_SIZE_BYTES - getTotalSizeBytes(attachments)
  const uri = await buildScanPdf(pages, Math.min(remainingBytes, MAX_FILE_SIZE_BYTES), onPage)
  const fileName = createFileName(attachments)
  await addDraftAttachment(draftId, { uri, fileName, pageCount: pages.length })
  trackEvent('scan_created')
}
