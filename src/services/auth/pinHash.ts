import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'

import { getPlatform } from '@/platform'
import type { PinHash } from '@/store/authStores'
import { assertStorageIsOpen, getProfileStorage } from '@/store/profileStorage'

const SALT_SIZE_BYTES = 16

/** Rejects with `SessionEndedError` if the session ends during the derivation. */
async function deriveHashHex(pin: string, saltHex: string): Promise<string> {
  const storage = getProfileStorage()
  const hash = await getPlatform().crypto.derivePinHash(pin, hexToBytes(saltHex))
  assertStorageIsOpen(storage)
  return bytesToHex(hash)
}

export async function hashPin(pin: string): Promise<PinHash> {
  const saltHex = bytesToHex(getPlatform().crypto.getRandomBytes(SALT_SIZE_BYTES))
  return { saltHex, hashHex: await deriveHashHex(pin, saltHex) }
}

export async function matchesPinHash(pin: string, pinHash: PinHash | null): Promise<boolean> {
  return pinHash !== null && (await deriveHashHex(pin, pinHash.saltHex)) === pinHash.hashHex
}
