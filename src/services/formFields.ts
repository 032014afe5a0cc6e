import { z } from 'zod'

import { i18n } from '@/i18n'
import {
  createChallengeBodyEmailMax,
  updateProfileBodyDisplayNameMax,
} from '@/sdk/generated/schemas'

/** The server's rule: one address, with umlauts allowed on both sides. */
const EMAIL_PATTERN = /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u

/** Typed text, trimmed. The server cannot store NUL, which pasted text can contain. */
export const TextFieldSchema = z
  .string()
  .trim()
  .refine((text) => !text.includes('\0'), { error: () => i18n.t('errors.invalidCharacter') })

export const EmailFieldSchema = z
  .string()
  .trim()
  .normalize()
  .refine((email) => email.length <= createChallengeBodyEmailMax && EMAIL_PATTERN.test(email), {
    error: () => i18n.t('auth.invalidEmail'),
  })

export const ProfileFormSchema = z.object({
  displayName: TextFieldSchema.min(1, { error: () => i18n.t('onboarding.nameRequired') }).max(
    updateProfileBodyDisplayNameMax,
    { error: () => i18n.t('onboarding.nameTooLong', { limit: updateProfileBodyDisplayNameMax }) },
  ),
  contactEmail: EmailFieldSchema,
})

export type ProfileForm = z.infer<typeof ProfileFormSchema>
