import { lockDelayStore, useLockStore } from '@/store/lockStore'

import { createNewProfile } from '../../../dev/testing/auth'
import { restartApp, startSignedIn, type TestApp } from '../../../dev/testing/session'
import { releaseLock } from './appLock'
import { runWithSystemUi } from './systemUi'

const isLocked = () => useLockStore.getState().isLocked

function suspendApp({ platform }: TestApp, durationMs: number) {
  const startMs = Date.now()
  const clock = jest.spyOn(Date, 'now').mockReturnValue(startMs)
  platform.controls.setForeground(false)
  clock.mockReturnValue(startMs + durationMs)
  platform.controls.setForeground(true)
  clock.mockRestore()
}

test('is unlocked after sign-in', async () => {
  await startSignedIn()

  expect(isLocked()).toBe(false)
})

test('locks on a cold start', async () => {
  await restartApp(await startSignedIn())

  expect(isLocked()).toBe(true)
})

test('does not lock an account without a PIN', async () => {
  await restartApp(await startSignedIn({ profile: createNewProfile() }))

  expect(isLocked()).toBe(false)
})

test('hides the mailbox in the background', async () => {
  const { platform } = await startSignedIn()

  platform.controls.setForeground(false)

  expect(useLockStore.getState()).toEqual({ isLocked: true, isUnlockRequired: false })
})

test.each([
  ['fiveMinutes', 299_999, false],
  ['fiveMinutes', 300_000, true],
  ['oneMinute', 59_999, false],
  ['oneMinute', 60_000, true],
  ['immediately', 0, true],
] as const)(
  'with delay %s, %i ms in the background sets isLocked to %s',
  async (delay, durationMs, expected) => {
    const app = await startSignedIn()
    lockDelayStore.saveValue(delay)

    suspendApp(app, durationMs)

    expect(isLocked()).toBe(expected)
  },
)

test('locks when the clock was set back in the background', async () => {
  suspendApp(await startSignedIn(), -60_000)

  expect(isLocked()).toBe(true)
})

test('stays locked after a short time in the background', async () => {
  const app = await restartApp(await startSignedIn())

  suspendApp(app, 1000)

  expect(isLocked()).toBe(true)
})

test('does not lock for a picker', async () => {
  const app = await startSignedIn()
  lockDelayStore.saveValue('immediately')

  await runWithSystemUi(async () => suspendApp(app, 120_000))

  expect(isLocked()).toBe(false)
})

test('locks when a picker was left open for 5 minutes', async () => {
  const app = await startSignedIn()

  await runWithSystemUi(async () => suspendApp(app, 300_000))

  expect(isLocked()).toBe(true)
})

test('keeps the mailbox hidden when an unlock completes in the background', async () => {
  const { platform } = await restartApp(await startSignedIn())
  platform.controls.setForeground(false)

  releaseLock()

  expect(isLocked()).toBe(true)
})
