import { z } from 'zod'

import { EmailSchema, IdSchema, LabelSchema, TimestampSchema } from '../../http/fields.ts'
import { ProfileSchema } from '../profile/schemas.ts'

export const PinSchema = z
  .string()
  .regex(/^\d{6}$/, { abort: true })
  .meta({ example: '481902' })

export const ChallengeRequestSchema = z.object({ email: EmailSchema.toLowerCase() })

export const ChallengeSchema = z.object({ challengeId: IdSchema }).meta({ id: 'Challenge' })

export const ChallengeAnswerSchema = z.object({
  challengeId: IdSchema,
  code: z
    .string()
    .max(32)
    .meta({ description: 'The mailed six digits; white space is ignored.', example: '481207' }),
})

export const SignInRequestSchema = ChallengeAnswerSchema.extend({
  pin: PinSchema.optional(),
  deviceName: LabelSchema.max(100).meta({ example: 'iPhone 17' }).optional(),
})

const TokenSchema = z.string().meta({ example: 'Zk3vQ0mW8yRt5uXa1cEe7gHi9jLn2oPs4qVb6dFhJkM' })

export const RefreshRequestSchema = z.object({ refreshToken: TokenSchema })

const tokenFields = {
  accessToken: TokenSchema,
  refreshToken: TokenSchema,
  expiresIn: z.int().meta({ description: 'Lifetime of accessToken in seconds.', example: 900 }),
}

export const TokensSchema = z.object(tokenFields).meta({ id: 'Tokens' })

export const SignInResultSchema = z
  .object({ ...tokenFields, profile: ProfileSchema })
  .meta({ id: 'SignInResult' })

export const SessionSchema = z
  .object({
    id: IdSchema,
    deviceName: z.string().nullable().meta({ example: 'iPhone 17' }),
    createdAt: TimestampSchema,
    lastUsedAt: TimestampSchema,
    isCurrent: z.boolean(),
  })
  .meta({ id: 'Session' })

export const PinResetSchema = z.object({ effectiveAt: TimestampSchema }).meta({ id: 'PinReset' })

export type ChallengeAnswer = z.infer<typeof ChallengeAnswerSchema>
export type PinReset = z.infer<typeof PinResetSchema>
export type SignInRequest = z.infer<typeof SignInRequestSchema>
export type SignInResult = z.infer<typeof SignInResultSchema>
export type Session = z.infer<typeof SessionSchema>
export type Tokens = z.infer<typeof TokensSchema>
