import { z } from 'zod'

import { mimeTypeEnum } from '../../db/schema/index.ts'
import { IdSchema } from '../../http/fields.ts'

export const MimeTypeSchema = z.enum(mimeTypeEnum.enumValues).meta({ id: 'MimeType' })
export const SizeBytesSchema = z.int().meta({ example: 102400 })

export const UploadedFileSchema = z
  .object({
    id: IdSchema,
    storagePath: z.string().meta({ example: '3f/3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d' }),
    mimeType: MimeTypeSchema,
    sizeBytes: SizeBytesSchema,
  })
  .meta({ id: 'UploadedFile' })

export type MimeType = z.infer<typeof MimeTypeSchema>
export type UploadedFile = z.infer<typeof UploadedFileSchema>
