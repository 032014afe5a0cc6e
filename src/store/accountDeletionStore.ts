import { createValueStore } from './persistedStores'

/** True from just before `DELETE /account` is sent until the account is known to still exist. */
export const deletionRequestedStore = createValueStore('cache.deletionRequested', false)
