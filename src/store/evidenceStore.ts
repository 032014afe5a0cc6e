import type { PublicKey, Receipt } from '@/sdk/generated/client'

import { createRecordStore } from './persistedStores'

export type Evidence = {
  /** The message's id. */
  id: string
  receipts: Receipt[]
  /** The keys that were published when the receipts were loaded; null if that request failed. */
  publicKeys: PublicKey[] | null
}

export const evidenceStore = createRecordStore<Evidence>('cache.evidence')
