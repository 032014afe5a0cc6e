// Stored format: version (1 byte), IV (12 bytes), AES-256-GCM ciphertext, tag (16 bytes).
// This module imports nothing native, so it runs unchanged on node:crypto.

import type { FileDigest, ProgressListener } from '../files'

const FORMAT_VERSION = 1
const IV_OFFSET = 1
const IV_SIZE_BYTES = 12
const HEADER_SIZE_BYTES = IV_OFFSET + IV_SIZE_BYTES
const TAG_SIZE_BYTES = 16
/** Bounds the work per event-loop turn. A turn can cost a frame, so smaller chunks are slower. */
const CHUNK_SIZE_BYTES = 1024 * 1024

type GcmTransform = {
  setAAD(data: Uint8Array): unknown
  update(data: Uint8Array): Uint8Array
  final(): unknown
}
type Cipher = GcmTransform & { getAuthTag(): Uint8Array }
type Decipher = GcmTransform & { setAuthTag(tag: Uint8Array): unknown }
type Hash = { update(data: Uint8Array): unknown; digest(encoding: 'hex'): string }

/** The part of node:crypto's API that the cipher needs. */
export type CryptoPrimitives = {
  randomBytes(byteCount: number): Uint8Array
  createHash(algorithm: 'sha256'): Hash
  createCipheriv(algorithm: 'aes-256-gcm', key: Uint8Array, iv: Uint8Array): Cipher
  createDecipheriv(algorithm: 'aes-256-gcm', key: Uint8Array, iv: Uint8Array): Decipher
}

export type CipherJob = {
  primitives: CryptoPrimitives
  archiveKey: Uint8Array
  /** Authenticated with the content, so that one stored file cannot pass for another. */
  fileKey: string
  /** Reads sequentially, and returns fewer than `byteCount` bytes only at the end. */
  reader: { readBytes(byteCount: number): Uint8Array }
  inputSizeBytes: number
  writer: { writeBytes(bytes: Uint8Array): void }
  onProgress?: ProgressListener
}

export function getPlaintextSizeBytes(storedSizeBytes: number): number {
  return Math.max(0, storedSizeBytes - HEADER_SIZE_BYTES - TAG_SIZE_BYTES)
}

function buildAssociatedData(header: Uint8Array, fileKey: string): Uint8Array {
  return Uint8Array.of(...header, ...new TextEncoder().encode(fileKey))
}

/** React Native runs setImmediate callbacks as microtasks, which would not let events through. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0))
}

async function processChunks(
  { reader, onProgress }: CipherJob,
  totalBytes: number,
  processChunk: (chunk: Uint8Array) => void,
): Promise<void> {
  for (let offset = 0; offset < totalBytes; offset += CHUNK_SIZE_BYTES) {
    if (offset > 0) await yieldToEventLoop()
    const byteCount = Math.min(CHUNK_SIZE_BYTES, totalBytes - offset)
    const chunk = reader.readBytes(byteCount)
    if (chunk.length < byteCount) {
      throw new Error(`Input ended after ${offset + chunk.length} of ${totalBytes} bytes`)
    }
    processChunk(chunk)
    onProgress?.(offset + byteCount, totalBytes)
  }
}

function verifyTag(decipher: Decipher, tag: Uint8Array): boolean {
  decipher.setAuthTag(tag)
  try {
    decipher.final()
    return true
  } catch {
    // A tag mismatch is the only failure of final() in GCM, and its error has no code.
    return false
  }
}

/** Writes the input in the stored format. Returns the digest of the plaintext. */
export async function encryptFile(job: CipherJob): Promise<FileDigest> {
  const { primitives, writer, inputSizeBytes } = job
  const iv = primitives.randomBytes(IV_SIZE_BYTES)
  const header = Uint8Array.of(FORMAT_VERSION, ...iv)
  const hash = primitives.createHash('sha256')
  const cipher = primitives.createCipheriv('aes-256-gcm', job.archiveKey, iv)
  cipher.setAAD(buildAssociatedData(header, job.fileKey))

  writer.writeBytes(header)
  await processChunks(job, inputSizeBytes, (plaintext) => {
    hash.update(plaintext)
    writer.writeBytes(cipher.update(plaintext))
  })
  // GCM buffers no output: final() only computes the tag.
  cipher.final()
  writer.writeBytes(cipher.getAuthTag())
  return { sha256: hash.digest('hex'), sizeBytes: inputSizeBytes }
}

/** Writes whatever the input decrypts to, authentic or not. Returns the digest of that output. */
export async function decryptFile(job: CipherJob): Promise<FileDigest & { isAuthentic: boolean }> {
  const { primitives, reader, writer, inputSizeBytes } = job
  const hash = primitives.createHash('sha256')
  if (inputSizeBytes < HEADER_SIZE_BYTES + TAG_SIZE_BYTES) {
    return { sha256: hash.digest('hex'), sizeBytes: 0, isAuthentic: false }
  }

  const header = reader.readBytes(HEADER_SIZE_BYTES)
  const iv = header.slice(IV_OFFSET)
  const decipher = primitives.createDecipheriv('aes-256-gcm', job.archiveKey, iv)
  decipher.setAAD(buildAssociatedData(header, job.fileKey))

  const sizeBytes = getPlaintextSizeBytes(inputSizeBytes)
  await processChunks(job, sizeBytes, (ciphertext) => {
    const plaintext = decipher.update(ciphertext)
    hash.update(plaintext)
    writer.writeBytes(plaintext)
  })
  const isAuthentic = verifyTag(decipher, reader.readBytes(TAG_SIZE_BYTES))
  return { sha256: hash.digest('hex'), sizeBytes, isAuthentic }
}
