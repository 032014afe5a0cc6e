import { create } from 'zustand'

import type { LockDelay } from '@/config/lockPolicy'

import { createValueStore } from './persistedStores'

type LockState = {
  /** The mailbox is hidden: the app is in the background, or `isUnlockRequired` is true. */
  isLocked: boolean
  /** Only the PIN or the phone's own authentication shows the mailbox again. */
  isUnlockRequired: boolean
}

export const useLockStore = create<LockState>(() => ({ isLocked: false, isUnlockRequired: false }))

export const wrongPinCountStore = createValueStore('cache.wrongPinCount', 0)
export const biometricsEnabledStore = createValueStore('cache.biometricsEnabled', false)
/** Outlasts an expired session, so that a new sign-in does not lengthen the delay. */
export const lockDelayStore = createValueStore<LockDelay>('unsent.lockDelay', 'fiveMinutes')
