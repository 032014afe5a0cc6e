import { eq } from 'drizzle-orm'

import { getOnlyRow } from '../db/rows.ts'
import { keyFingerprints, signingKeys } from '../db/schema/index.ts'
import type { Dependencies } from '../dependencies.ts'

const KEY_NAME = 'DATA_ENCRYPTION_KEY'

/** Publishes the signing key, and rejects when the database was encrypted under another key. */
export async function registerKeys({
  database,
  keys,
  getCurrentTime,
}: Dependencies): Promise<void> {
  await database.runAsSystem(async (transaction) => {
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

    const { keyId, publicKey } = keys.signingKey
    await transaction
      .insert(signingKeys)
      .values({ keyId, publicKey, createdAt: getCurrentTime() })
      .onConflictDoNothing()
  })
}
