import { createHash, generateKeyPairSync, randomUUID, sign } from 'node:crypto'

import type { Message, PublicKey, Receipt } from '@/sdk/generated/client'

const computeSha256 = (text: string) => createHash('sha256').update(text).digest('hex')
const encodeJson = (value: object) => Buffer.from(JSON.stringify(value)).toString('base64url')

/** Signs a delivery receipt under a new key, with `node:crypto` instead of the app's libraries. */
export function signDelivery(message: Message): { receipt: Receipt; publicKey: PublicKey } {
  const keyPair = generateKeyPairSync('ed25519')
  const { id: messageId, deliveredAt: at, direction, organizationId, subject } = message
  const attachments = message.attachments.map(({ fileName, sha256 }) => ({ fileName, sha256 }))
  const hashes = attachments.map(({ sha256 }) => sha256).sort()
  const id = randomUUID()
  const facts = {
    messageId,
    kind: 'delivered',
    at,
    payloadHash: computeSha256(messageId + hashes.join('') + at),
  } as const
  const claims = {
    ...facts,
    iss: 'https://api.siegelpost.test',
    receiptId: id,
    direction,
    organizationId,
    organizationName: 'Havelwerk GmbH',
    displayName: 'Erika Mustermann',
    subject,
    bodySha256: computeSha256(message.body),
    attachments,
  }
  const signingInput = `${encodeJson({ alg: 'EdDSA', kid: 'key-1' })}.${encodeJson(claims)}`
  const signature = sign(null, Buffer.from(signingInput), keyPair.privateKey).toString('base64url')
  const x = String(keyPair.publicKey.export({ format: 'jwk' }).x)

  return {
    receipt: { id, ...facts, signature: `${signingInput}.${signature}` },
    publicKey: { kty: 'OKP', crv: 'Ed25519', alg: 'EdDSA', use: 'sig', kid: 'key-1', x },
  }
}
