import { z } from 'zod'

import { EmailSchema, IdSchema, LabelSchema, TextSchema } from '../../src/http/fields.ts'
import { InvitationCodeSchema } from '../../src/modules/invitations/schemas.ts'
import { DueDateSchema, SubjectSchema } from '../../src/modules/messages/schemas.ts'
import { LocaleSchema } from '../../src/modules/profile/schemas.ts'
import { TEMPLATE_NAMES } from '../seed/organizationTemplates.ts'

const MAX_BULK_MESSAGE_COUNT = 10_000

const FileSchema = z
  .object({ fileName: LabelSchema.max(255), base64: z.string() })
  .transform(({ fileName, base64 }) => ({ fileName, bytes: Buffer.from(base64, 'base64') }))

export const NewMemberSchema = z
  .object({
    email: EmailSchema.toLowerCase().optional(),
    displayName: LabelSchema.max(80).optional(),
    locale: LocaleSchema.optional(),
    isOnboarded: z.boolean().optional(),
    pushEnabled: z.boolean().optional(),
    mailbox: z.literal('demo').optional(),
    bulkMessageCount: z.int().min(1).max(MAX_BULK_MESSAGE_COUNT).optional(),
  })
  .refine(
    ({ mailbox, bulkMessageCount }) => !(mailbox && bulkMessageCount),
    'Expected mailbox or bulkMessageCount, not both',
  )
  .default({})

export const DemoSessionSchema = z.object({ locale: LocaleSchema.optional() }).default({})

export const RedemptionSchema = z.object({ code: InvitationCodeSchema })

export const ReplySchema = z.object({
  messageId: IdSchema,
  body: TextSchema.max(2_000).default('Anbei meine Antwort.'),
  file: FileSchema.optional(),
})

export const NewOrganizationSchema = z
  .object({
    template: z.enum(TEMPLATE_NAMES).optional(),
    name: LabelSchema.optional(),
    hasLogo: z.boolean().optional(),
  })
  .default({})

export const RecipientSchema = z.object({ profileId: IdSchema })

export const InboundMessageSchema = RecipientSchema.extend({
  subject: SubjectSchema,
  body: TextSchema.max(20_000).default('Bitte beachten Sie das Schreiben im Anhang.'),
  replyDueOn: DueDateSchema.optional(),
  file: FileSchema.optional(),
})

export const MailQuerySchema = z.object({ to: EmailSchema.toLowerCase().optional() })

export type Reply = z.infer<typeof ReplySchema>
export type InboundMessage = z.infer<typeof InboundMessageSchema>
