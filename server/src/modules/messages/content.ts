import { isDeepStrictEqual } from 'node:util'

import { decryptText, encryptText } from '../../crypto/encryption.ts'
import { computeSha256 } from '../../crypto/hashes.ts'
import type { Keys } from '../../crypto/keys.ts'
import type { ReceiptClaims } from '../receipts/schemas.ts'
import type { SharedMessage } from './schemas.ts'

export type MessageContent = Pick<SharedMessage, 'subject' | 'body' | 'attachments'>

export function encryptContent(keys: Keys, messageId: string, content: MessageContent): Buffer {
  return encryptText(keys, messageId, JSON.stringify(content))
}

export function decryptContent(keys: Keys, messageId: string, encrypted: Buffer): MessageContent {
  return JSON.parse(decryptText(keys, messageId, encrypted)) as MessageContent
}

/** What a receipt attests of the content. */
export function getContentClaims(
  content: MessageContent,
): Pick<ReceiptClaims, 'subject' | 'bodySha256' | 'attachments'> {
  return {
    subject: content.subject,
    bodySha256: computeSha256(content.body).toString('hex'),
    attachments: content.attachments.map(({ fileName, sha256 }) => ({ fileName, sha256 })),
  }
}

function listAttachmentKeys({ attachments }: MessageContent): string[] {
  return attachments.map(({ sha256, fileName }) => sha256 + fileName).toSorted()
}

/** Ignores file ids and attachment order, since a retry may upload again, and in parallel. */
export function isSameContent(first: MessageContent, second: MessageContent): boolean {
  return (
    first.subject === second.subject &&
    first.body === second.body &&
    isDeepStrictEqual(listAttachmentKeys(first), listAttachmentKeys(second))
  )
}
