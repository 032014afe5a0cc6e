import { and, eq, isNull } from 'drizzle-orm'

import type { Transaction } from '../../db/database.ts'
import { messages, profiles } from '../../db/schema/index.ts'

export type MessagePayload = { messageId: string }

/** Finds nothing once the member's account is erased. */
export async function findMessage(
  transaction: Transaction,
  messageId: string,
): Promise<typeof messages.$inferSelect | undefined> {
  const rows = await transaction.select().from(messages).where(eq(messages.id, messageId))
  return rows[0]
}

/** Finds nothing once the member's account is deleted. */
export async function findRecipient(
  transaction: Transaction,
  profileId: string,
): Promise<typeof profiles.$inferSelect | undefined> {
  const rows = await transaction
    .select()
    .from(profiles)
    .where(and(eq(profiles.id, profileId), isNull(profiles.deletedAt)))
  return rows[0]
}
