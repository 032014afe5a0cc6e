import { z } from 'zod'

import { IdSchema, TextSchema } from '../../http/fields.ts'
import { MemberReferenceSchema } from '../invitations/schemas.ts'
import {
  AttachmentReferencesSchema,
  DueDateSchema,
  SharedMessageSchema,
  SubjectSchema,
} from '../messages/schemas.ts'
import { ReceiptSchema } from '../receipts/schemas.ts'

export const OrganizationMessageSchema = z
  .object({
    ...SharedMessageSchema.shape,
    memberReference: MemberReferenceSchema,
    displayName: z
      .string()
      .meta({ description: 'Declared by the member, not verified.', example: 'Erika Mustermann' }),
  })
  .meta({ id: 'OrganizationMessage' })

export const OrganizationMessageWithReceiptsSchema = z
  .object({ ...OrganizationMessageSchema.shape, receipts: z.array(ReceiptSchema) })
  .meta({ id: 'OrganizationMessageWithReceipts' })

export const NewOrganizationMessageSchema = z
  .object({
    id: IdSchema,
    memberReference: MemberReferenceSchema,
    subject: SubjectSchema,
    body: TextSchema.max(20_000)
      .meta({ example: 'Bitte senden Sie uns das Formular zurück.' })
      .nullish(),
    attachments: AttachmentReferencesSchema.default([]),
    inReplyToId: IdSchema.nullish(),
    replyDueOn: DueDateSchema.refine(
      (date) => date >= '2000' && date < '3000',
      'Expected a year from 2000 to 2999',
    ).nullish(),
  })
  .refine(({ body, attachments }) => Boolean(body?.trim()) || attachments.length > 0, {
    path: ['body'],
    message: 'Expected a body or at least one attachment',
  })
  .meta({ id: 'NewOrganizationMessage' })

export type OrganizationMessage = z.infer<typeof OrganizationMessageSchema>
export type OrganizationMessageWithReceipts = z.infer<typeof OrganizationMessageWithReceiptsSchema>
export type NewOrganizationMessage = z.infer<typeof NewOrganizationMessageSchema>
