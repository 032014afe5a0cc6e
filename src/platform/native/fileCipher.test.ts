import * as nodeCrypto from 'node:crypto'

import { decryptFile, encryptFile } from './fileCipher'

const MB = 1024 * 1024
const ARCHIVE_KEY = new Uint8Array(32).fill(7)

async function runJob(transform, input, overrides = {}) {
  const chunks = []
  let offset = 0
  const result = await transform({
    primitives: nodeCrypto,
    archiveKey: ARCHIVE_KEY,
    fileKey: 'file-1',
    reader: { readBytes: (byteCount) => input.subarray(offset, (offset += byteCount)) },
    inputSizeBytes: input.length,
    writer: { writeBytes: (bytes) => chunks.push(bytes) },
    ...overrides,
  })
  return { ...result, output: Buffer.concat(chunks) }
}

async function encryptText(text) {
  const { output } = await runJob(encryptFile, Buffer.from(text))
  return output
}

test('returns the SHA-256 and size of the plaintext', async () => {
  const result = await runJob(encryptFile, Buffer.from('abc'))

  expect(result).toMatchObject({
    sha256: 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    sizeBytes: 3,
  })
})

test.each([0, 1, MB - 1, MB, MB + 1, 3 * MB])('round-trips %i bytes', async (sizeBytes) => {
  const plaintext = nodeCrypto.randomBytes(sizeBytes)
  const expectedSha256 = nodeCrypto.createHash('sha256').update(plaintext).digest('hex')
  const encrypted = await runJob(encryptFile, plaintext)

  const { output, ...result } = await runJob(decryptFile, encrypted.output)

  expect(output.equals(plaintext)).toBe(true)
  expect(result).toEqual({ sha256: expectedSha256, sizeBytes, isAuthentic: true })
})

test('stores version 1, the IV, AES-256-GCM ciphertext and the tag', async () => {
  const stored = await encryptText('Gehalt')

  const decipher = nodeCrypto.createDecipheriv('aes-256-gcm', ARCHIVE_KEY, stored.subarray(1, 13))
  decipher.setAAD(Buffer.concat([stored.subarray(0, 13), Buffer.from('file-1')]))
  decipher.setAuthTag(stored.subarray(-16))
  expect(stored[0]).toBe(1)
  expect(`${decipher.update(stored.subarray(13, -16))}${decipher.final()}`).toBe('Gehalt')
})

test('encrypts the same content differently each time', async () => {
  expect(await encryptText('Gehalt')).not.toEqual(await encryptText('Gehalt'))
})

test.each([
  ['version', 0],
  ['IV', 5],
  ['ciphertext', 14],
  ['tag', 34],
])('is not authentic after a change to the %s', async (_part, byteIndex) => {
  const stored = await encryptText('Gehalt')
  stored[byteIndex] ^= 1

  const result = await runJob(decryptFile, stored)

  expect(result.isAuthentic).toBe(false)
})

test('decrypts the rest of a file around an altered byte', async () => {
  const stored = await encryptText('Gehalt')
  stored[13] ^= 1

  const { output } = await runJob(decryptFile, stored)

  expect(output.toString()).toBe('Fehalt')
})

test.each([
  [33, 'Geha'],
  [20, ''],
  [0, ''],
])('decrypts a file truncated to %i bytes as %p, not authentic', async (sizeBytes, expected) => {
  const stored = await encryptText('Gehalt')

  const result = await runJob(decryptFile, stored.subarray(0, sizeBytes))

  expect(result.output.toString()).toBe(expected)
  expect(result.isAuthentic).toBe(false)
})

test.each([
  ['archiveKey', new Uint8Array(32)],
  ['fileKey', 'file-2'],
])('is not authentic under another %s', async (name, value) => {
  const stored = await encryptText('Gehalt')

  const result = await runJob(decryptFile, stored, { [name]: value })

  expect(result.isAuthentic).toBe(false)
})

test('reports progress after each chunk', async () => {
  const onProgress = jest.fn()

  await runJob(encryptFile, Buffer.alloc(2_500_000), { onProgress })

  expect(onProgress.mock.calls).toEqual([
    [1_048_576, 2_500_000],
    [2_097_152, 2_500_000],
    [2_500_000, 2_500_000],
  ])
})

test('lets a timer run between two chunks', async () => {
  const events = []
  setTimeout(() => events.push('timer'), 0)

  await runJob(encryptFile, Buffer.alloc(2 * MB), { onProgress: () => events.push('chunk') })

  expect(events).toEqual(['chunk', 'timer', 'chunk'])
})

test('rejects an input that is shorter than its stated size', async () => {
  const result = runJob(encryptFile, Buffer.from('abc'), { inputSizeBytes: 5 })

  await expect(result).rejects.toThrow('Input ended after 3 of 5 bytes')
})
