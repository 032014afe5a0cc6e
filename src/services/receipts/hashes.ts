import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'

export function computeTextHash(text: string): string {
  return bytesToHex(sha256(utf8ToBytes(text)))
}

/** Hashes the message id, the sorted attachment hashes and the time. Ids and hashes are lowercase. */
export function computePayloadHash(
  messageId: string,
  attachmentHashes: string[],
  at: string,
): string {
  const sortedHashes = [...attachmentHashes].sort()
  return computeTextHash([messageId, ...sortedHashes, at].join(''))
}
