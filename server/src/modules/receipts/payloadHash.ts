import { computeSha256 } from '../../crypto/hashes.ts'

/** Hashes the message id, the sorted attachment hashes and the time. Ids and hashes are lowercase. */
export function computePayloadHash(
  messageId: string,
  attachmentHashes: string[],
  at: string,
): string {
  return computeSha256([messageId, ...attachmentHashes.toSorted(), at].join('')).toString('hex')
}
