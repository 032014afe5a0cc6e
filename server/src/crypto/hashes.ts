import { createHash, createHmac, randomBytes } from 'node:crypto'

import type { Keys } from './keys.ts'

const TOKEN_BYTES = 32

type HmacPurpose = 'signInCode' | 'invitationCode' | 'pin' | 'refreshToken' | 'rateLimit'

export function generateToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url')
}

export function computeSha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest()
}

/** For values with little entropy: without the key, a copy of the database cannot be searched. */
export function computeHmac(keys: Keys, purpose: HmacPurpose, value: string): Buffer {
  return createHmac('sha256', keys.hmacKey).update(`${purpose}:${value}`).digest()
}
