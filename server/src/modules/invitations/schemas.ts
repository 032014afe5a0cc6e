import { z } from 'zod'

import { IdSchema, LabelSchema, TimestampSchema } from '../../http/fields.ts'
import { PageSchema } from '../../http/pagination.ts'

export const MemberReferenceSchema = LabelSchema.max(100).meta({
  description: "The organization's own number for a person; never reused for another.",
  example: 'P-10442',
})

export const InvitationCodeSchema = z.string().max(500).meta({
  description: '8 to 12 letters and digits in any case; spaces and hyphens are ignored.',
  example: 'K7M4P9XW2HQD',
})

export const NewInvitationSchema = z.object({
  memberReference: MemberReferenceSchema,
  expiresAt: z.iso
    .datetime({ offset: true })
    .nullish()
    .meta({ description: 'Defaults to 30 days from now.', example: '2027-03-01T00:00:00.000Z' }),
  relink: z.boolean().nullish().meta({
    description: 'Asserts that a reference linked before is still the same person.',
    example: false,
  }),
})

export const IssuedInvitationSchema = z
  .object({
    id: IdSchema,
    code: InvitationCodeSchema,
    url: z.string().meta({ example: 'https://siegelpost.example/link#K7M4P9XW2HQD' }),
    memberReference: MemberReferenceSchema,
    expiresAt: TimestampSchema,
  })
  .meta({ id: 'IssuedInvitation' })

const InvitationSchema = z
  .object({
    id: IdSchema,
    memberReference: MemberReferenceSchema,
    createdAt: TimestampSchema,
    expiresAt: TimestampSchema,
    redeemedAt: TimestampSchema.nullable(),
  })
  .meta({ id: 'Invitation' })

export const InvitationPageSchema = z
  .object({ invitations: z.array(InvitationSchema), ...PageSchema.shape })
  .meta({ id: 'InvitationPage' })

export type Invitation = z.infer<typeof InvitationSchema>
export type InvitationPage = z.infer<typeof InvitationPageSchema>
export type NewInvitation = z.infer<typeof NewInvitationSchema>
export type IssuedInvitation = z.infer<typeof IssuedInvitationSchema>
