import { draftStore } from '@/store/draftStore'
import { outboxStore, QUEUED_STATE, updateOutboxItem } from '@/store/outboxStore'

import { reportError } from '../diagnostics/reportError'
import { removeOrphanedFiles } from '../drafts/attachmentFiles'
import { isDraftEmpty } from '../drafts/drafts'
import { reconcileDeliveries } from './deliveries'

/** Repairs what a killed app or an ended session left half done. */
export function recoverUnsentMessages(): void {
  const obsoleteDrafts = draftStore
    .listRecords()
    .filter((draft) => isDraftEmpty(draft) || outboxStore.getRecord(draft.id))
  draftStore.removeRecords(obsoleteDrafts.map(({ id }) => id))

  for (const { id, status } of outboxStore.listRecords()) {
    if (status === 'uploading') updateOutboxItem(id, QUEUED_STATE)
  }
  reconcileDeliveries()
  removeOrphanedFiles().catch(reportError)
}
