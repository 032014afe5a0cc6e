import { z } from 'zod'

import { IdSchema, LabelSchema, TimestampSchema } from '../../http/fields.ts'

export const FolderNameSchema = LabelSchema.max(40).meta({ example: 'Steuer 2026' })

export const FolderSchema = z
  .object({ id: IdSchema, profileId: IdSchema, name: FolderNameSchema, createdAt: TimestampSchema })
  .meta({ id: 'Folder' })

export type Folder = z.infer<typeof FolderSchema>
