import { z } from 'zod'

import { ChallengeAnswerSchema, PinSchema } from '../auth/schemas.ts'

const DIGIT_RUNS = ['0123456789', '9876543210']

function isWeakPin(pin: string): boolean {
  return new Set(pin).size === 1 || DIGIT_RUNS.some((run) => run.includes(pin))
}

export const PinUpdateSchema = z.object({
  pin: PinSchema.refine(
    (pin) => !isWeakPin(pin),
    'Expected a PIN that is neither one repeated digit nor a straight run',
  ).meta({ description: 'Neither one repeated digit nor a straight run.', example: '730514' }),
  currentPin: PinSchema.optional().meta({ description: 'Ignored while the account has no PIN.' }),
})

export const EmailChangeSchema = ChallengeAnswerSchema.extend({ pin: PinSchema })

export const StorageUsageSchema = z
  .object({
    usedBytes: z.int().meta({ example: 48234496 }),
    messageCount: z.int().meta({ example: 31 }),
  })
  .meta({ id: 'StorageUsage' })

export type PinUpdate = z.infer<typeof PinUpdateSchema>
export type EmailChange = z.infer<typeof EmailChangeSchema>
export type StorageUsage = z.infer<typeof StorageUsageSchema>
