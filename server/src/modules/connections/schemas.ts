import { z } from 'zod'

import { connectionStatusEnum } from '../../db/schema/index.ts'
import { IdSchema, TimestampSchema } from '../../http/fields.ts'
import { OrganizationSchema } from '../organizations/schemas.ts'

export const ConnectionStatusSchema = z
  .enum(connectionStatusEnum.enumValues)
  .meta({ id: 'ConnectionStatus' })

export const ConnectionSchema = z
  .object({
    id: IdSchema,
    profileId: IdSchema,
    organizationId: IdSchema,
    organization: OrganizationSchema,
    status: ConnectionStatusSchema,
    createdAt: TimestampSchema,
    revokedAt: TimestampSchema.nullable(),
  })
  .meta({ id: 'Connection' })

export type Connection = z.infer<typeof ConnectionSchema>
