import { buffer } from 'node:stream/consumers'

import fc from 'fast-check'
import { expect, test } from 'vitest'

import { createFileDecryptor, createFileEncryptor } from './fileEncryption.ts'
import { deriveKeys, generateSecrets } from './keys.ts'

const keys = await deriveKeys(generateSecrets())
const plaintexts = fc
  .uint8Array({ minLength: 1, maxLength: 64, size: 'max' })
  .map((bytes) => Buffer.from(bytes))
const chunkSizes = fc.integer({ min: 1, max: 80 })

async function* splitIntoChunks(bytes: Uint8Array, chunkSize: number) {
  for (let offset = 0; offset < bytes.length; offset += chunkSize) {
    yield Buffer.from(bytes.subarray(offset, offset + chunkSize))
  }
}

async function encryptFile(plaintext: Buffer) {
  const encryptor = createFileEncryptor(keys, 'file')
  const stored = await buffer(encryptor.encryptChunks(splitIntoChunks(plaintext, 7)))
  return {
    stored,
    file: { id: 'file', wrappedKey: encryptor.getWrappedKey(), sizeBytes: plaintext.length },
  }
}

test('restores the bytes from chunks of any size', async () => {
  await fc.assert(
    fc.asyncProperty(plaintexts, chunkSizes, async (plaintext, chunkSize) => {
      const { stored, file } = await encryptFile(plaintext)

      const chunks = createFileDecryptor(keys, file)(splitIntoChunks(stored, chunkSize))

      expect(await buffer(chunks)).toEqual(plaintext)
    }),
  )
})

test.each<[string, (stored: Buffer) => Uint8Array]>([
  ['altered', (stored) => stored.with(1, stored[1] ^ 1)],
  ['truncated', (stored) => stored.subarray(0, -1)],
  ['emptied', () => Buffer.alloc(0)],
  ['extended', (stored) => Buffer.concat([stored, stored])],
])(
  'throws before it has yielded the full length of a file that was %s',
  async (_description, changeBytes) => {
    await fc.assert(
      fc.asyncProperty(plaintexts, chunkSizes, async (plaintext, chunkSize) => {
        const { stored, file } = await encryptFile(plaintext)
        const chunks = createFileDecryptor(
          keys,
          file,
        )(splitIntoChunks(changeBytes(stored), chunkSize))
        let yieldedBytes = 0

        await expect(async () => {
          for await (const chunk of chunks) yieldedBytes += chunk.length
        }).rejects.toThrow('unable to authenticate')

        expect(yieldedBytes).toBeLessThan(plaintext.length)
      }),
    )
  },
)

test("refuses another file's wrapped key", async () => {
  const { file } = await encryptFile(Buffer.from('%PDF-'))

  expect(() => createFileDecryptor(keys, { ...file, id: 'other file' })).toThrow(
    'unable to authenticate',
  )
})
