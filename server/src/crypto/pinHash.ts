import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto'
import { promisify } from 'node:util'

import { computeHmac } from './hashes.ts'
import type { Keys } from './keys.ts'

const SALT_BYTES = 16
const HASH_BYTES = 32

const runScrypt = promisify<Buffer, Buffer, number, Buffer>(scrypt)

/** Returns the salt followed by the scrypt hash of the PIN's HMAC. */
export async function hashPin(
  keys: Keys,
  pin: string,
  salt: Buffer = randomBytes(SALT_BYTES),
): Promise<Buffer> {
  return Buffer.concat([salt, await runScrypt(computeHmac(keys, 'pin', pin), salt, HASH_BYTES)])
}

export async function matchesPinHash(keys: Keys, pin: string, pinHash: Buffer): Promise<boolean> {
  return timingSafeEqual(await hashPin(keys, pin, pinHash.subarray(0, SALT_BYTES)), pinHash)
}
