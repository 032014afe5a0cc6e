import { getRandomValues, randomUUID } from 'expo-crypto'
import { scrypt } from 'react-native-quick-crypto'

import type { CryptoProvider } from '../crypto'

const PIN_HASH_SIZE_BYTES = 32
/** These parameters need slightly over 32 MB, which is the default `maxmem`. */
const SCRYPT_OPTIONS = { N: 2 ** 15, r: 8, p: 1, maxmem: 64 * 1024 * 1024 }

export const cryptoProvider: CryptoProvider = {
  // expo-crypto's own getRandomBytes can fall back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  createUuid: randomUUID,
  derivePinHash: (pin, salt) =>
    new Promise((resolve, reject) => {
      scrypt(pin, salt, PIN_HASH_SIZE_BYTES, SCRYPT_OPTIONS, (error, hash) => {
        if (hash) resolve(new Uint8Array(hash))
        else reject(new Error('scrypt failed to derive the PIN hash', { cause: error }))
      })
    }),
}
