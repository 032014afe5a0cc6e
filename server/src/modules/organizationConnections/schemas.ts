import { z } from 'zod'

import { IdSchema, TimestampSchema } from '../../http/fields.ts'
import { PageQuerySchema, PageSchema } from '../../http/pagination.ts'
import { ConnectionStatusSchema } from '../connections/schemas.ts'
import { MemberReferenceSchema } from '../invitations/schemas.ts'

export const MemberDisplayNameSchema = z
  .string()
  .meta({ description: 'Declared by the member, not verified.', example: 'Erika Mustermann' })

const OrganizationConnectionSchema = z
  .object({
    id: IdSchema,
    memberReference: MemberReferenceSchema,
    displayName: MemberDisplayNameSchema,
    status: ConnectionStatusSchema,
    createdAt: TimestampSchema,
    revokedAt: TimestampSchema.nullable().meta({ example: null }),
  })
  .meta({ id: 'OrganizationConnection' })

export const ConnectionQuerySchema = z.object({
  status: ConnectionStatusSchema.optional(),
  memberReference: MemberReferenceSchema.optional(),
  ...PageQuerySchema.shape,
})

export const ConnectionPageSchema = z
  .object({ connections: z.array(OrganizationConnectionSchema), ...PageSchema.shape })
  .meta({ id: 'OrganizationConnectionPage' })

export type OrganizationConnection = z.infer<typeof OrganizationConnectionSchema>
export type ConnectionQuery = z.infer<typeof ConnectionQuerySchema>
export type ConnectionPage = z.infer<typeof ConnectionPageSchema>
