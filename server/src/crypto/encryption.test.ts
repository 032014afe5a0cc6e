import fc from 'fast-check'
import { expect, test } from 'vitest'

import { decryptText, encryptText } from './encryption.ts'
import { deriveKeys, generateSecrets } from './keys.ts'

const keys = await deriveKeys(generateSecrets())

test('restores any Unicode text', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), (text) => {
      expect(decryptText(keys, 'row', encryptText(keys, 'row', text))).toBe(text)
    }),
  )
})

test('encrypts equal texts differently', () => {
  expect(encryptText(keys, 'row', 'Lohn')).not.toEqual(encryptText(keys, 'row', 'Lohn'))
})

test('refuses a change to any byte', () => {
  const encrypted = encryptText(keys, 'row', 'Lohn')

  for (const [index, byte] of encrypted.entries()) {
    const altered = Buffer.from(encrypted.with(index, byte ^ 1))
    expect(() => decryptText(keys, 'row', altered)).toThrow(/format version|unable to authenticate/)
  }
})

test('refuses a value that was copied to another row', () => {
  const encrypted = encryptText(keys, 'row', 'Lohn')

  expect(() => decryptText(keys, 'other row', encrypted)).toThrow('unable to authenticate')
})

test('refuses another key', async () => {
  const encrypted = encryptText(await deriveKeys(generateSecrets()), 'row', 'Lohn')

  expect(() => decryptText(keys, 'row', encrypted)).toThrow('unable to authenticate')
})
