import { z } from 'zod'

import { organizationEventTypeEnum } from '../../db/schema/index.ts'
import { IdSchema, TimestampSchema } from '../../http/fields.ts'
import { PageSchema } from '../../http/pagination.ts'
import { MemberReferenceSchema } from '../invitations/schemas.ts'

const OrganizationEventSchema = z
  .object({
    id: IdSchema,
    type: z
      .enum(organizationEventTypeEnum.enumValues)
      .meta({ id: 'OrganizationEventType', example: 'message.received' }),
    createdAt: TimestampSchema,
    data: z.object({
      connectionId: IdSchema,
      memberReference: MemberReferenceSchema,
      messageId: IdSchema.optional().meta({ description: 'Only on `message.*` events.' }),
      erasesAt: TimestampSchema.optional().meta({
        description:
          'Only on `connection.revoked` after an account deletion: collect replies and evidence before this time.',
      }),
    }),
  })
  .meta({ id: 'OrganizationEvent' })

export const EventPageSchema = z
  .object({ events: z.array(OrganizationEventSchema), ...PageSchema.shape })
  .meta({ id: 'OrganizationEventPage' })

export type OrganizationEvent = z.infer<typeof OrganizationEventSchema>
export type EventPage = z.infer<typeof EventPageSchema>
