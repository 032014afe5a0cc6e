import { expect, test } from 'vitest'

import { deriveKeys, generateSecrets } from './keys.ts'
import { hashPin, matchesPinHash } from './pinHash.ts'

const keys = await deriveKeys(generateSecrets())

test.each([
  ['481902', true],
  ['481903', false],
])('compares %s with the hash of 481902 as %s', async (pin, expectedResult) => {
  expect(await matchesPinHash(keys, pin, await hashPin(keys, '481902'))).toBe(expectedResult)
})

test('hashes equal PINs differently', async () => {
  expect(await hashPin(keys, '481902')).not.toEqual(await hashPin(keys, '481902'))
})

test('cannot confirm a PIN without the key', async () => {
  const otherKeys = await deriveKeys(generateSecrets())

  expect(await matchesPinHash(otherKeys, '481902', await hashPin(keys, '481902'))).toBe(false)
})
