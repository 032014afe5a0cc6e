import { eq } from 'drizzle-orm'

import type { Transaction } from '../db/database.ts'
import { getOnlyRow } from '../db/rows.ts'
import { keyFingerprints, signingKeys } from '../db/schema/index.ts'
import type { Dependencies } from '../dependencies.ts'
import type { Keys } from './keys.ts'

const KEY_NAME = 'DATA_ENCRYPTION_KEY'

/** Records the key's fingerprint in a new database, and rejects when another one is recorded. */
export async function assertEncryptionKey(transaction: Transaction, keys: Keys): Promise<void> {
  await transaction
    .insert(keyFingerprints)
    .values({ keyName: KEY_NAME, fingerprint: keys.fingerprint })
    .onConflictDoNothing()
  const rows = await transaction
    .select()
    .from(keyFingerprints)
    .where(eq(keyFingerprints.keyName, KEY_NAME))
  if (getOnlyRow(rows).fingerprint !== keys.fingerprint) {
    throw new Error(`${KEY_NAME} differs from the key that this database is encrypted with`)
  }
}

/** Publishes the signing key, and rejects when the database was encrypted under another key. */
export function registerKeys({ database, keys, getCurrentTime }: Dependencies): Promise<void> {
  return database.runAsSystem(async (transaction) => {
    await assertEncryptionKey(transaction, keys)
    const { keyId, publicKey } = keys.signingKey
    await transaction
      .insert(signingKeys)
      .values({ keyId, publicKey, createdAt: getCurrentTime() })
      .onConflictDoNothing()
  })
}
