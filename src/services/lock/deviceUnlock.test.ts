import { biometricsEnabledStore, useLockStore, wrongPinCountStore } from '@/store/lockStore'

import {
  CORRECT_ANSWER,
  enableCredentialChecks,
  RESET_EFFECTIVE_AT,
} from '../../../dev/testing/auth'
import { createProfile } from '../../../dev/testing/factories'
import { restartApp, startSignedIn } from '../../../dev/testing/session'
import { requestOwnPinReset } from '../auth/pinReset'
import { requestSync } from '../sync/syncScheduler'
import {
  setBiometricsEnabled,
  startBiometricPrompts,
  unlockWithBiometrics,
  unlockWithScreenLock,
} from './deviceUnlock'

const isLocked = () => useLockStore.getState().isLocked

async function startLockedWithBiometrics() {
  const app = await startSignedIn()
  await setBiometricsEnabled(true)
  return restartApp(app)
}

async function startLockedWithOwnReset() {
  const app = await startSignedIn()
  enableCredentialChecks(app)
  await requestOwnPinReset(CORRECT_ANSWER)
  return restartApp(app)
}

describe('biometrics', () => {
  test('unlock once enabled', async () => {
    await startLockedWithBiometrics()

    await unlockWithBiometrics()

    expect(isLocked()).toBe(false)
  })

  test('do not unlock by default', async () => {
    await restartApp(await startSignedIn())

    await unlockWithBiometrics()

    expect(isLocked()).toBe(true)
  })

  test('do not unlock when the check fails', async () => {
    const { platform } = await startLockedWithBiometrics()
    platform.controls.setBiometricsResult(false)

    await unlockWithBiometrics()

    expect(isLocked()).toBe(true)
  })

  test('do not unlock after five wrong PINs', async () => {
    await startLockedWithBiometrics()
    wrongPinCountStore.saveValue(5)

    await unlockWithBiometrics()

    expect(isLocked()).toBe(true)
  })

  test('stay disabled when the enabling check fails', async () => {
    const { platform } = await startSignedIn()
    platform.controls.setBiometricsResult(false)

    await setBiometricsEnabled(true)

    expect(biometricsEnabledStore.getValue()).toBe(false)
  })

  test('are not requested again when their own prompt has paused the app', async () => {
    const { platform } = await startLockedWithBiometrics()
    const authenticateOwner = jest
      .spyOn(platform.biometrics, 'authenticateOwner')
      .mockImplementation(async () => {
        platform.controls.setForeground(false)
        return false
      })
    platform.controls.setForeground(false)
    const stopPrompts = startBiometricPrompts()

    platform.controls.setForeground(true)
    await requestSync()
    platform.controls.setForeground(true)
    stopPrompts()

    expect(authenticateOwner).toHaveBeenCalledTimes(1)
  })
})

describe('the screen lock', () => {
  test('unlocks during a reset requested on this phone', async () => {
    await startLockedWithOwnReset()

    await unlockWithScreenLock()

    expect(isLocked()).toBe(false)
  })

  test('does not unlock during a reset requested elsewhere', async () => {
    const profile = createProfile({ pinResetEffectiveAt: RESET_EFFECTIVE_AT })
    await restartApp(await startSignedIn({ profile }))

    await unlockWithScreenLock()

    expect(isLocked()).toBe(true)
  })

  test('does not unlock after another device has cancelled the reset', async () => {
    const { server } = await startLockedWithOwnReset()
    server.state.profile = createProfile()
    await requestSync()

    await unlockWithScreenLock()

    expect(isLocked()).toBe(true)
  })
})
