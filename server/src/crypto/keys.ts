import {
  createPrivateKey,
  createPublicKey,
  createSecretKey,
  generateKeyPairSync,
  hkdfSync,
  randomBytes,
  type KeyObject,
} from 'node:crypto'

import { calculateJwkThumbprint } from 'jose'

const KEY_BYTES = 32

/** Both values are base64: 32 random bytes, and an Ed25519 private key in PKCS #8 DER. */
export type Secrets = { DATA_ENCRYPTION_KEY: string; RECEIPT_SIGNING_KEY: string }

export type Keys = {
  encryptionKey: KeyObject
  hmacKey: KeyObject
  /** Identifies `DATA_ENCRYPTION_KEY` without revealing it. */
  fingerprint: string
  signingKey: { keyId: string; privateKey: KeyObject; publicKey: string }
}

export function generateSecrets(): Secrets {
  const { privateKey } = generateKeyPairSync('ed25519')
  return {
    DATA_ENCRYPTION_KEY: randomBytes(KEY_BYTES).toString('base64'),
    RECEIPT_SIGNING_KEY: privateKey.export({ format: 'der', type: 'pkcs8' }).toString('base64'),
  }
}

export function parseSigningKey(base64Key: string): KeyObject {
  return createPrivateKey({ key: Buffer.from(base64Key, 'base64'), format: 'der', type: 'pkcs8' })
}

export async function deriveKeys(secrets: Secrets): Promise<Keys> {
  const masterKey = Buffer.from(secrets.DATA_ENCRYPTION_KEY, 'base64')
  const deriveKey = (purpose: string): Buffer =>
    Buffer.from(hkdfSync('sha256', masterKey, '', `siegelpost ${purpose}`, KEY_BYTES))

  const privateKey = parseSigningKey(secrets.RECEIPT_SIGNING_KEY)
  const publicJwk = createPublicKey(privateKey).export({ format: 'jwk' })
  return {
    encryptionKey: createSecretKey(deriveKey('encryption')),
    hmacKey: createSecretKey(deriveKey('hmac')),
    fingerprint: deriveKey('fingerprint').toString('hex'),
    signingKey: {
      keyId: await calculateJwkThumbprint(publicJwk),
      privateKey,
      publicKey: String(publicJwk.x),
    },
  }
}
