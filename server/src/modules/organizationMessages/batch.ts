import { z } from 'zod'

import type { OrganizationCaller } from '../../db/database.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import { parseInput } from '../../http/validation.ts'
import { NewOrganizationMessageSchema, type BatchResult } from './schemas.ts'
import { sendOrganizationMessage } from './service.ts'

const ItemIdSchema = z.object({ id: z.string() })

async function sendBatchItem(
  dependencies: Dependencies,
  caller: OrganizationCaller,
  item: unknown,
): Promise<BatchResult> {
  const id = ItemIdSchema.safeParse(item).data?.id ?? null
  try {
    const input = parseInput(NewOrganizationMessageSchema, item)
    return { id, message: await sendOrganizationMessage(dependencies, caller, input) }
  } catch (error) {
    // An outage is no verdict on the item, so it fails the request, which is safe to repeat.
    if (!(error instanceof ApiError)) throw error
    const { code, message, issues, retryAfterSeconds } = error
    return { id, error: { code, message, issues, retryAfterSeconds } }
  }
}

/** Sends one item at a time, so order is kept and a batch holds one database connection at most. */
export async function sendMessageBatch(
  dependencies: Dependencies,
  caller: OrganizationCaller,
  items: unknown[],
): Promise<BatchResult[]> {
  const results: BatchResult[] = []
  for (const item of items) results.push(await sendBatchItem(dependencies, caller, item))
  return results
}
