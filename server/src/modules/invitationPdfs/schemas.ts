import { z } from 'zod'

import { TextSchema } from '../../http/fields.ts'
import { InvitationCodeSchema } from '../invitations/schemas.ts'
import { LocaleSchema } from '../profile/schemas.ts'

const AddressLinesSchema = z
  .array(TextSchema.trim().max(100))
  .max(6)
  .meta({
    description: 'Printed in the envelope window (DIN 5008, form B). Empty lines are omitted.',
    example: ['Erika Mustermann', 'Heidestraße 17', '51147 Köln'],
  })

export const InvitationPdfRequestSchema = z
  .object({
    locale: LocaleSchema,
    invitations: z
      .array(z.object({ code: InvitationCodeSchema, addressLines: AddressLinesSchema.nullish() }))
      .min(1)
      .max(500),
  })
  .meta({ id: 'InvitationPdfRequest' })

export type InvitationPdfRequest = z.infer<typeof InvitationPdfRequestSchema>
