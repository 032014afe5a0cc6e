import { eq } from 'drizzle-orm'

import { organizations } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'

/** Selects an `Organization`. */
export const organizationColumns = {
  id: organizations.id,
  name: organizations.name,
  category: organizations.category,
  logoPath: organizations.logoPath,
}

/** Bypasses row-level security, because a member sees the logo before confirming a connection. */
export async function getLogo(
  { database }: Dependencies,
  organizationId: string,
): Promise<{ bytes: Buffer; mimeType: string }> {
  const [row] = await database.queryAsSystem((transaction) =>
    transaction
      .select({ bytes: organizations.logo, mimeType: organizations.logoMimeType })
      .from(organizations)
      .where(eq(organizations.id, organizationId)),
  )
  if (!row?.bytes || !row.mimeType) throw new ApiError('not_found')
  return { bytes: row.bytes, mimeType: row.mimeType }
}
