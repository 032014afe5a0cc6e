import { z } from 'zod'

import { directionEnum } from '../../db/schema/index.ts'
import {
  IdSchema,
  LabelSchema,
  Sha256Schema,
  TextSchema,
  TimestampSchema,
} from '../../http/fields.ts'
import { createLimitSchema, PageSchema } from '../../http/pagination.ts'
import { MAX_ATTACHMENT_COUNT } from '../files/limits.ts'
import { MimeTypeSchema, SizeBytesSchema } from '../files/schemas.ts'
import { ReceiptSchema } from '../receipts/schemas.ts'

export const DirectionSchema = z
  .enum(directionEnum.enumValues)
  .meta({ id: 'Direction', description: "From the member's point of view." })
export const MessageStatusSchema = z.enum(['delivered', 'read']).meta({ id: 'MessageStatus' })
export const SubjectSchema = LabelSchema.max(150).meta({ example: 'Beitragsanpassung 2027' })
export const DueDateSchema = z.iso.date().meta({ example: '2027-01-31' })

export const AttachmentReferencesSchema = z
  .array(
    z.object({
      fileId: IdSchema,
      fileName: LabelSchema.max(255).meta({ example: 'Formular.pdf' }),
    }),
  )
  .max(MAX_ATTACHMENT_COUNT)

const AttachmentSchema = z
  .object({
    id: IdSchema,
    fileId: IdSchema,
    fileName: z.string().meta({
      description: 'As given by the sender: sanitize it before using it as a path.',
      example: 'Formular.pdf',
    }),
    mimeType: MimeTypeSchema,
    sizeBytes: SizeBytesSchema,
    sha256: Sha256Schema,
  })
  .meta({ id: 'Attachment' })

/** The fields that both parties see. */
export const SharedMessageSchema = z.object({
  id: IdSchema,
  connectionId: IdSchema,
  organizationId: IdSchema,
  direction: DirectionSchema,
  subject: z.string().meta({ example: 'Beitragsanpassung 2027' }),
  body: z.string().meta({ example: 'Bitte senden Sie uns das Formular zurück.' }),
  attachments: z.array(AttachmentSchema),
  status: MessageStatusSchema,
  sentAt: TimestampSchema,
  deliveredAt: TimestampSchema,
  readAt: TimestampSchema.nullable().meta({ example: null }),
  inReplyToId: IdSchema.nullable().meta({ example: null }),
  replyDueOn: DueDateSchema.nullable(),
})

const MessageSchema = z
  .object({
    ...SharedMessageSchema.shape,
    repliedAt: TimestampSchema.nullable(),
    replyDismissed: z.boolean(),
    folderId: IdSchema.nullable(),
    deletedByMember: z.boolean().meta({ example: false }),
  })
  .meta({ id: 'Message' })

export const MessageWithReceiptsSchema = z
  .object({ ...MessageSchema.shape, receipts: z.array(ReceiptSchema) })
  .meta({ id: 'MessageWithReceipts' })

export const NewMessageSchema = z
  .object({
    id: IdSchema,
    connectionId: IdSchema,
    subject: SubjectSchema,
    body: TextSchema.max(2_000).meta({ example: 'Anbei das Formular.' }).nullish(),
    attachments: AttachmentReferencesSchema.min(1),
    inReplyToId: IdSchema.nullish(),
  })
  .meta({ id: 'NewMessage' })

export const MessageUpdateSchema = z
  .object({
    folderId: IdSchema.nullish(),
    deletedByMember: z.boolean().optional(),
    replyDismissed: z.boolean().optional(),
  })
  .meta({ id: 'MessageUpdate' })

export const FeedQuerySchema = z.object({
  since: z.string().optional().meta({ description: 'The cursor of the previous response.' }),
  limit: createLimitSchema(500),
})

export const FeedPageSchema = z
  .object({
    messages: z.array(MessageSchema),
    deletedMessageIds: z.array(IdSchema),
    ...PageSchema.shape,
  })
  .meta({ id: 'FeedPage' })

export type Attachment = z.infer<typeof AttachmentSchema>
export type AttachmentReferences = z.infer<typeof AttachmentReferencesSchema>
export type SharedMessage = z.infer<typeof SharedMessageSchema>
export type Message = z.infer<typeof MessageSchema>
export type MessageWithReceipts = z.infer<typeof MessageWithReceiptsSchema>
export type NewMessage = z.infer<typeof NewMessageSchema>
export type MessageUpdate = z.infer<typeof MessageUpdateSchema>
export type FeedQuery = z.infer<typeof FeedQuerySchema>
export type FeedPage = z.infer<typeof FeedPageSchema>
