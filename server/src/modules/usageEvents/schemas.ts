import { z } from 'zod'

import { DevicePlatformSchema } from '../push/schemas.ts'

const UsageEventNameSchema = z
  .enum([
    'app_opened',
    'signed_in',
    'connection_created',
    'message_opened',
    'message_sent',
    'message_send_failed',
    'scan_created',
    'attachment_altered',
    'receipt_check_failed',
    'evidence_exported',
    'archive_exported',
    'response_invalid',
    'unexpected_error',
  ])
  .meta({ id: 'UsageEventName' })

/** No field can carry free text or an identifier. */
const UsageEventSchema = z
  .strictObject({
    name: UsageEventNameSchema,
    appVersion: z
      .string()
      .regex(/^\d{1,4}(\.\d{1,4}){1,2}$/, 'Expected a version such as 1.0.0')
      .meta({ example: '1.0.0' }),
    platform: DevicePlatformSchema,
  })
  .meta({ id: 'UsageEvent' })

export const UsageEventBatchSchema = z.strictObject({ events: z.array(UsageEventSchema).max(100) })

export type UsageEvent = z.infer<typeof UsageEventSchema>
