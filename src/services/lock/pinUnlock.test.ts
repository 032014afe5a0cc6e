import { waitFor } from '@testing-library/react-native'

import { UnreachableError } from '@/sdk/errors'
import { pinResetCancelledStore, unconfirmedPinHashStore } from '@/store/authStores'
import { useLockStore } from '@/store/lockStore'

import {
  enableCredentialChecks,
  NEW_PIN,
  RESET_EFFECTIVE_AT,
  WRONG_PIN,
} from '../../../dev/testing/auth'
import { createProfile } from '../../../dev/testing/factories'
import { restartApp, startSignedIn } from '../../../dev/testing/session'
import { DEV_PIN } from '../../../dev/testLogin'
import { savePin } from '../auth/pin'
import { requestSync } from '../sync/syncScheduler'
import { getRemainingAttemptCount, unlockWithPin, unlockWithServerCheck } from './pinUnlock'

async function enterWrongPins(attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) await unlockWithPin(WRONG_PIN)
}

const waitForPinConfirmation = () =>
  waitFor(() => expect(unconfirmedPinHashStore.getValue()).toBeNull())

test('unlocks offline with the correct PIN', async () => {
  await restartApp(await startSignedIn(), { isConnected: false })

  await unlockWithPin(DEV_PIN)

  expect(useLockStore.getState().isLocked).toBe(false)
})

test('stays locked after a wrong PIN', async () => {
  await restartApp(await startSignedIn())

  await unlockWithPin(WRONG_PIN)

  expect(useLockStore.getState().isLocked).toBe(true)
})

test('refuses the correct PIN after five wrong ones across a restart', async () => {
  const app = await restartApp(await startSignedIn())
  await enterWrongPins(3)
  await restartApp(app)
  await enterWrongPins(2)

  expect(await unlockWithPin(DEV_PIN)).toBe(false)
})

test('restores all attempts after a correct PIN', async () => {
  await restartApp(await startSignedIn())
  await enterWrongPins(4)

  await unlockWithPin(DEV_PIN)

  expect(getRemainingAttemptCount()).toBe(5)
})

test('restores all attempts when the server accepts the PIN', async () => {
  enableCredentialChecks(await restartApp(await startSignedIn()))
  await enterWrongPins(5)

  await unlockWithServerCheck(DEV_PIN)

  expect(getRemainingAttemptCount()).toBe(5)
})

test('sends no PIN to the server for an ordinary unlock', async () => {
  const { server } = await restartApp(await startSignedIn())

  await unlockWithPin(DEV_PIN)
  await requestSync()

  expect(JSON.stringify(server.requests)).not.toContain(DEV_PIN)
})

test('cancels a reset requested elsewhere and reports it', async () => {
  const profile = createProfile({ pinResetEffectiveAt: RESET_EFFECTIVE_AT })
  const app = await restartApp(await startSignedIn({ profile }))
  enableCredentialChecks(app)

  await unlockWithPin(DEV_PIN)

  await waitFor(() => expect(pinResetCancelledStore.getValue()).toBe(true))
  expect(app.server.state.profile.pinResetEffectiveAt).toBeNull()
})

describe('after a PIN change that the server saved without a response', () => {
  beforeEach(async () => {
    const app = await startSignedIn()
    enableCredentialChecks(app).isPinResponseLost = true
    await expect(savePin(NEW_PIN, DEV_PIN)).rejects.toThrow(UnreachableError)
    await restartApp(app)
  })

  test.each([NEW_PIN, DEV_PIN])('an unlock with %s leaves only the new PIN valid', async (pin) => {
    await unlockWithPin(pin)
    await waitForPinConfirmation()

    expect([await unlockWithPin(DEV_PIN), await unlockWithPin(NEW_PIN)]).toEqual([false, true])
  })
})

test('keeps only the previous PIN after a change that never reached the server', async () => {
  const app = await restartApp(await startSignedIn(), { isConnected: false })
  await expect(savePin(NEW_PIN, DEV_PIN)).rejects.toThrow(UnreachableError)
  enableCredentialChecks(await restartApp(app))

  await unlockWithPin(NEW_PIN)
  await waitForPinConfirmation()

  expect([await unlockWithPin(NEW_PIN), await unlockWithPin(DEV_PIN)]).toEqual([false, true])
})
