import { z } from 'zod'

const MAX_EMAIL_LENGTH = 254
/** One address without spaces, quotes or list separators; umlauts are allowed on both sides. */
const EMAIL_PATTERN = /^[\p{L}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{N}-]+(\.[\p{L}\p{N}-]+)+$/u
/** PostgreSQL cannot store NUL, and UTF-8 cannot encode an unpaired surrogate. */
const UNSTORABLE_CHARACTER_PATTERN = /[\0\p{Surrogate}]/u

export const IdSchema = z
  .uuid()
  .toLowerCase()
  .meta({ example: '3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d' })
export const IdParamsSchema = z.object({ id: IdSchema })

export const TimestampSchema = z.iso.datetime().meta({ example: '2027-01-08T07:12:00.000Z' })

export const Sha256Schema = z
  .string()
  .regex(/^[0-9a-fA-F]{64}$/)
  .toLowerCase()
  .meta({ example: '701146c2d0e426478936ae70e68000586bc5dcf56c85934f1d4dc91b55899a9c' })

export const EmailSchema = z
  .string()
  .trim()
  .normalize()
  .max(MAX_EMAIL_LENGTH, { abort: true })
  .refine((email) => EMAIL_PATTERN.test(email), 'Expected an e-mail address')
  .meta({ example: 'erika@example.org' })

/** Free text, kept exactly as sent. */
export const TextSchema = z
  .string()
  .refine(
    (text) => !UNSTORABLE_CHARACTER_PATTERN.test(text),
    'Expected text without NUL or unpaired surrogates',
  )

/** A name or subject: trimmed, and not empty afterwards. */
export const LabelSchema = TextSchema.trim().min(1)
