import { createRecordStore } from './persistedStores'

/** `id` is the organization's id, and `logoPath` the version that `dataUri` holds. */
type Logo = { id: string; logoPath: string; dataUri: string }

export const logoStore = createRecordStore<Logo>('cache.logo')
