import { i18n } from '@/i18n'
import { getPlatform } from '@/platform'
import type { Unsubscribe } from '@/platform/system'
import { biometricsEnabledStore } from '@/store/lockStore'
import { assertStorageIsOpen, getProfileStorage } from '@/store/profileStorage'

import { isOwnPinResetPending } from '../auth/pinReset'
import { reportError } from '../diagnostics/reportError'
import { showToast } from '../toasts'
import { releaseLock } from './appLock'
import { getRemainingAttemptCount } from './pinUnlock'
import { isSystemUiOpen, runWithSystemUi } from './systemUi'

async function authenticateOwner({
  allowsPasscode,
}: {
  allowsPasscode: boolean
}): Promise<boolean> {
  const storage = getProfileStorage()
  const prompt = {
    title: i18n.t('lock.prompt'),
    cancelLabel: i18n.t('common.cancel'),
    allowsPasscode,
  }
  const isOwner = await runWithSystemUi(() => getPlatform().biometrics.authenticateOwner(prompt))
  assertStorageIsOpen(storage)
  return isOwner
}

/** Enabling takes a successful check first. */
export async function setBiometricsEnabled(isEnabled: boolean): Promise<void> {
  if (isEnabled && !(await authenticateOwner({ allowsPasscode: false }))) {
    return showToast({ type: 'error', text: i18n.t('security.biometricsFailed') })
  }
  biometricsEnabledStore.saveValue(isEnabled)
}

/** The phone's passcode is no fallback here: people who share it would bypass the PIN. */
export async function unlockWithBiometrics(): Promise<void> {
  if (!biometricsEnabledStore.getValue() || getRemainingAttemptCount() === 0) return
  if (await authenticateOwner({ allowsPasscode: false })) releaseLock()
}

/** Accepts the phone's passcode or biometrics while a reset requested on this phone is pending. */
export async function unlockWithScreenLock(): Promise<void> {
  if (isOwnPinResetPending() && (await authenticateOwner({ allowsPasscode: true }))) releaseLock()
}

/** Prompts for biometrics now, and whenever the member returns to the app. */
export function startBiometricPrompts(): Unsubscribe {
  const { lifecycle } = getPlatform()
  // On Android the prompt itself can pause the app, and a cancelled prompt must not reopen.
  let wasPausedBySystemUi = false

  function handleChange(isInForeground: boolean): void {
    if (!isInForeground) wasPausedBySystemUi = isSystemUiOpen()
    else if (!wasPausedBySystemUi) unlockWithBiometrics().catch(reportError)
  }

  handleChange(lifecycle.isInForeground())
  return lifecycle.onChange(handleChange)
}
