import { hmac } from '@noble/hashes/hmac.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { randomBytes, utf8ToBytes } from '@noble/hashes/utils.js'

import type { CryptoProvider } from '@/platform/crypto'

/** Its PIN hash is a single HMAC, which keeps tests fast. */
export const fakeCrypto: CryptoProvider = {
  getRandomBytes: randomBytes,
  createUuid: () => crypto.randomUUID(),
  derivePinHash: (pin, salt) => Promise.resolve(hmac(sha256, salt, utf8ToBytes(pin))),
}
