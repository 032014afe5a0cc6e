import { z } from 'zod'

import { feedbackCategoryEnum } from '../../db/schema/index.ts'
import { IdSchema, LabelSchema, TextSchema } from '../../http/fields.ts'

export const NewFeedbackSchema = z
  .object({
    id: IdSchema,
    category: z.enum(feedbackCategoryEnum.enumValues).meta({ id: 'FeedbackCategory' }),
    text: TextSchema.trim()
      .min(10)
      .max(2_000)
      .meta({ example: 'Kann ich einen Ordner umbenennen?' }),
    appVersion: LabelSchema.max(40).meta({ example: '1.0.0' }),
  })
  .meta({ id: 'NewFeedback' })

export type NewFeedback = z.infer<typeof NewFeedbackSchema>
