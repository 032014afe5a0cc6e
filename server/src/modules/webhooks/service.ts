import { randomBytes } from 'node:crypto'

import { eq } from 'drizzle-orm'

import { encryptText } from '../../crypto/encryption.ts'
import type { OrganizationCaller } from '../../db/database.ts'
import { webhooks } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import type { Webhook } from './schemas.ts'

const SECRET_BYTES = 32

/** Replaces the URL and the secret. Pending deliveries use the new ones. */
export async function setWebhook(
  { database, keys }: Dependencies,
  caller: OrganizationCaller,
  url: string,
): Promise<Webhook> {
  const { organizationId } = caller
  const secret = `whsec_${randomBytes(SECRET_BYTES).toString('base64')}`
  const encryptedSecret = encryptText(keys, organizationId, secret)
  await database.runAs(caller, (transaction) =>
    transaction
      .insert(webhooks)
      .values({ organizationId, url, encryptedSecret })
      .onConflictDoUpdate({ target: webhooks.organizationId, set: { url, encryptedSecret } }),
  )
  return { url, secret }
}

/** Does nothing when no webhook is set. */
export async function deleteWebhook(
  { database }: Dependencies,
  caller: OrganizationCaller,
): Promise<void> {
  await database.runAs(caller, (transaction) =>
    transaction.delete(webhooks).where(eq(webhooks.organizationId, caller.organizationId)),
  )
}
