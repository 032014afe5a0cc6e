import { UnreachableError } from '@/sdk/errors'

import { enableCredentialChecks, NEW_PIN, WRONG_PIN } from '../../../dev/testing/auth'
import { startSignedIn } from '../../../dev/testing/session'
import { DEV_PIN } from '../../../dev/testLogin'
import { unlockWithPin } from '../lock/pinUnlock'
import { isWeakPin, savePin } from './pin'

test.each([
  ['000000', true],
  ['012345', true],
  ['456789', true],
  ['987654', true],
  ['543210', true],
  ['567890', false],
  ['111112', false],
])('isWeakPin(%s) is %s', (pin, expected) => {
  expect(isWeakPin(pin)).toBe(expected)
})

test('a saved PIN replaces the previous one in the app lock', async () => {
  enableCredentialChecks(await startSignedIn())

  await savePin(NEW_PIN, DEV_PIN)

  expect([await unlockWithPin(DEV_PIN), await unlockWithPin(NEW_PIN)]).toEqual([false, true])
})

test('a refused PIN does not open the app lock', async () => {
  enableCredentialChecks(await startSignedIn())

  await expect(savePin(NEW_PIN, WRONG_PIN)).rejects.toMatchObject({ code: 'invalid_pin' })

  expect(await unlockWithPin(NEW_PIN)).toBe(false)
})

test('a retry succeeds after a lost response', async () => {
  enableCredentialChecks(await startSignedIn()).isPinResponseLost = true
  await expect(savePin(NEW_PIN, DEV_PIN)).rejects.toThrow(UnreachableError)

  await expect(savePin(NEW_PIN, DEV_PIN)).resolves.toBeUndefined()
})
