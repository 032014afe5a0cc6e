import { create } from 'zustand'

import { createRecordStore } from './persistedStores'

export type Integrity = 'verified' | 'altered'

export type Download = {
  /** The attachment's id. */
  id: string
  messageId: string
  sizeBytes: number
  /** The result of the last check. */
  integrity: Integrity
}

export const downloadStore = createRecordStore<Download>('cache.download')

/** The completed fraction of each running download, by attachment id. */
export const useDownloadProgressStore = create<Partial<Record<string, number>>>(() => ({}))
