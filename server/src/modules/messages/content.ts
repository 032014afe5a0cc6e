import { decryptText, encryptText } from '../../crypto/encryption.ts'
import type { Keys } from '../../crypto/keys.ts'
import type { SharedMessage } from './schemas.ts'

export type MessageContent = Pick<SharedMessage, 'subject' | 'body' | 'attachments'>

export function encryptContent(keys: Keys, messageId: string, content: MessageContent): Buffer {
  return encryptText(keys, messageId, JSON.stringify(content))
}

export function decryptContent(keys: Keys, messageId: string, encrypted: Buffer): MessageContent {
  return JSON.parse(decryptText(keys, messageId, encrypted)) as MessageContent
}
