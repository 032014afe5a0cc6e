import { CLOCK_TOLERANCE_MS, LOCK_DELAYS_MS, SYSTEM_UI_LOCK_DELAY_MS } from '@/config/lockPolicy'
import { getPlatform } from '@/platform'
import type { Unsubscribe } from '@/platform/system'
import { lockDelayStore, useLockStore } from '@/store/lockStore'

import { getSyncedProfile } from '../auth/syncedProfile'
import { isSystemUiOpen } from './systemUi'

type BackgroundPeriod = { startMs: number; lockDelayMs: number }

/** A clock that was set back also locks, because it hides how much time has passed. */
function hasLockDelayElapsed({ startMs, lockDelayMs }: BackgroundPeriod): boolean {
  const elapsedMs = Date.now() - startMs
  return elapsedMs < -CLOCK_TOLERANCE_MS || Math.max(elapsedMs, 0) >= lockDelayMs
}

/** An account that has no PIN yet shows only Onboarding, and nothing could unlock it. */
function setUnlockRequired(isRequired: boolean): void {
  const isUnlockRequired = isRequired && getSyncedProfile().hasPin
  useLockStore.setState({ isLocked: isUnlockRequired, isUnlockRequired })
}

/** If the app has left the foreground during the check, the mailbox stays hidden until it returns. */
export function releaseLock(): void {
  const isLocked = !getPlatform().lifecycle.isInForeground()
  useLockStore.setState({ isLocked, isUnlockRequired: false })
}

/** Hides the mailbox in the background, so that no frame of it precedes the lock screen. */
export function startAppLock({ isInitiallyLocked }: { isInitiallyLocked: boolean }): Unsubscribe {
  const { lifecycle } = getPlatform()
  let backgroundPeriod: BackgroundPeriod | null = null

  function handleBackground(): void {
    const chosenDelayMs = LOCK_DELAYS_MS[lockDelayStore.getValue()]
    const lockDelayMs = isSystemUiOpen() ? SYSTEM_UI_LOCK_DELAY_MS : chosenDelayMs
    backgroundPeriod = { startMs: Date.now(), lockDelayMs }
    if (!isSystemUiOpen()) useLockStore.setState({ isLocked: true })
  }

  function handleForeground(): void {
    const hasElapsed = backgroundPeriod !== null && hasLockDelayElapsed(backgroundPeriod)
    setUnlockRequired(hasElapsed || useLockStore.getState().isUnlockRequired)
  }

  setUnlockRequired(isInitiallyLocked)
  if (!lifecycle.isInForeground()) handleBackground()
  const unsubscribe = lifecycle.onChange((isInForeground) =>
    isInForeground ? handleForeground() : handleBackground(),
  )

  return () => {
    unsubscribe()
    useLockStore.setState(useLockStore.getInitialState())
  }
}
