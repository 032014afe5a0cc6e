import { api } from '@/sdk/api'
import { evidenceStore, type Evidence } from '@/store/evidenceStore'
import { assertStorageIsOpen, getProfileStorage } from '@/store/profileStorage'

/** Fetches a message's receipts and the published keys, and stores them for offline use. */
export async function loadEvidence(messageId: string): Promise<Evidence> {
  const storage = getProfileStorage()
  const { receipts } = await api.getMessage(messageId)
  const evidence: Evidence = { id: messageId, receipts, publicKeys: null }
  try {
    // Requested after the receipts, so that it lists every key that has signed one of them.
    evidence.publicKeys = (await api.getJwks()).keys
  } catch (error) {
    // Receipts without keys are worth showing, but must not replace complete evidence.
    if (evidenceStore.getRecord(messageId)?.publicKeys) throw error
  }
  assertStorageIsOpen(storage)
  evidenceStore.saveRecords([evidence])
  return evidence
}
