import { z } from 'zod'

import { platformEnum } from '../../db/schema/index.ts'
import { LabelSchema } from '../../http/fields.ts'

export const DevicePlatformSchema = z.enum(platformEnum.enumValues).meta({ id: 'DevicePlatform' })

export const PushTokenSchema = z
  .object({
    token: LabelSchema.max(4_096).meta({
      description: 'A random installation id.',
      example: '9d1c6b52-0f3e-4a77-8b21-5c4e7a90d3f6',
    }),
    platform: DevicePlatformSchema,
  })
  .meta({ id: 'PushToken' })

export type PushToken = z.infer<typeof PushTokenSchema>
