import { z } from 'zod'

import { EmailSchema, IdSchema, LabelSchema, TimestampSchema } from '../../http/fields.ts'
import { LOCALES } from '../../locale.ts'

export const LocaleSchema = z.enum(LOCALES).meta({ id: 'Locale', example: 'de' })

export const ProfileSchema = z
  .object({
    id: IdSchema,
    authUserId: IdSchema,
    email: z.string().meta({ description: 'The sign-in address.', example: 'erika@example.org' }),
    displayName: z
      .string()
      .meta({ description: 'Empty until onboarding.', example: 'Erika Mustermann' }),
    contactEmail: z.string().meta({ example: 'erika@example.org' }),
    locale: LocaleSchema,
    pushEnabled: z.boolean(),
    termsAcceptedAt: TimestampSchema.nullable(),
    hasPin: z.boolean(),
    pinResetEffectiveAt: TimestampSchema.nullable(),
    createdAt: TimestampSchema,
  })
  .meta({ id: 'Profile' })

export const ProfileUpdateSchema = z
  .object({
    displayName: LabelSchema.max(80).meta({ example: 'Erika Mustermann' }),
    contactEmail: EmailSchema,
    locale: LocaleSchema,
    pushEnabled: z.boolean(),
    termsAccepted: z.boolean().optional().meta({ description: 'Only the first true is recorded.' }),
  })
  .meta({ id: 'ProfileUpdate' })

export type Profile = z.infer<typeof ProfileSchema>
export type ProfileUpdate = z.infer<typeof ProfileUpdateSchema>
