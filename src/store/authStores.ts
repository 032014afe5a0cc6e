import { createValueStore } from './persistedStores'

export type PinHash = { saltHex: string; hashHex: string }

/** The PIN that the server last accepted. */
export const pinHashStore = createValueStore<PinHash | null>('cache.pinHash', null)

/** A new PIN whose request got no response, so the server may hold either PIN. */
export const unconfirmedPinHashStore = createValueStore<PinHash | null>(
  'cache.unconfirmedPinHash',
  null,
)

/** The `effectiveAt` of a PIN reset that was requested on this phone. */
export const ownPinResetStore = createValueStore<string | null>('cache.ownPinReset', null)

/** True from a PIN reset's cancellation until the member dismisses the notice about it. */
export const pinResetCancelledStore = createValueStore('cache.pinResetCancelled', false)

/** True from a new member's first onboarding step to the end of the last. */
export const onboardingStartedStore = createValueStore('cache.onboardingStarted', false)
