import { z } from 'zod'

import { ErrorBodySchema } from '../../http/apiError.ts'
import { IdSchema, TextSchema } from '../../http/fields.ts'
import { PageQuerySchema, PageSchema } from '../../http/pagination.ts'
import { MemberReferenceSchema } from '../invitations/schemas.ts'
import {
  AttachmentReferencesSchema,
  DirectionSchema,
  DueDateSchema,
  MessageStatusSchema,
  SharedMessageSchema,
  SubjectSchema,
} from '../messages/schemas.ts'
import { MemberDisplayNameSchema } from '../organizationConnections/schemas.ts'
import { ReceiptSchema } from '../receipts/schemas.ts'

const MAX_BATCH_SIZE = 100

const OrganizationMessageSchema = z
  .object({
    ...SharedMessageSchema.shape,
    memberReference: MemberReferenceSchema,
    displayName: MemberDisplayNameSchema,
  })
  .meta({ id: 'OrganizationMessage' })

export const OrganizationMessageWithReceiptsSchema = z
  .object({ ...OrganizationMessageSchema.shape, receipts: z.array(ReceiptSchema) })
  .meta({ id: 'OrganizationMessageWithReceipts' })

export const NewOrganizationMessageSchema = z
  .object({
    id: IdSchema.meta({
      description:
        'Derive it from your own data (UUID version 5), so that a rerun duplicates nothing.',
    }),
    memberReference: MemberReferenceSchema,
    subject: SubjectSchema,
    body: TextSchema.max(20_000)
      .meta({ example: 'Bitte senden Sie uns das Formular zurück.' })
      .nullish(),
    attachments: AttachmentReferencesSchema.nullish(),
    inReplyToId: IdSchema.nullish().meta({ example: null }),
    replyDueOn: DueDateSchema.refine(
      (date) => date >= '2000' && date < '3000',
      'Expected a year from 2000 to 2999',
    ).nullish(),
  })
  .refine(({ body, attachments }) => Boolean(body?.trim() || attachments?.length), {
    path: ['body'],
    message: 'Expected a body or at least one attachment',
  })
  .meta({ id: 'NewOrganizationMessage' })

export const MessageBatchSchema = z
  .object({
    // Items are documented here but validated one by one, so that an invalid item fails alone.
    messages: z
      .array(z.unknown())
      .max(MAX_BATCH_SIZE)
      .meta({ items: { $ref: '#/components/schemas/NewOrganizationMessage' } }),
  })
  .meta({ id: 'MessageBatch' })

const BatchItemIdSchema = z.string().nullable().meta({
  description: "The item's id as sent, or null when it is absent or not a string.",
  example: '3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d',
})

const BatchSuccessSchema = z
  .object({ id: BatchItemIdSchema, message: OrganizationMessageWithReceiptsSchema })
  .meta({ id: 'BatchSuccess' })

const BatchFailureSchema = z
  .object({
    id: BatchItemIdSchema,
    error: z.object({
      ...ErrorBodySchema.shape,
      retryAfterSeconds: z.int().optional().meta({ description: 'Only with `rate_limited`.' }),
    }),
  })
  .meta({ id: 'BatchFailure' })

export const BatchResultSchema = z.union([BatchSuccessSchema, BatchFailureSchema])

export const MessageQuerySchema = z.object({
  direction: DirectionSchema.optional(),
  status: MessageStatusSchema.optional(),
  memberReference: MemberReferenceSchema.optional(),
  ...PageQuerySchema.shape,
})

export const MessagePageSchema = z
  .object({ messages: z.array(OrganizationMessageSchema), ...PageSchema.shape })
  .meta({ id: 'OrganizationMessagePage' })

export type OrganizationMessage = z.infer<typeof OrganizationMessageSchema>
export type OrganizationMessageWithReceipts = z.infer<typeof OrganizationMessageWithReceiptsSchema>
export type NewOrganizationMessage = z.infer<typeof NewOrganizationMessageSchema>
export type BatchResult = z.infer<typeof BatchResultSchema>
export type MessageQuery = z.infer<typeof MessageQuerySchema>
