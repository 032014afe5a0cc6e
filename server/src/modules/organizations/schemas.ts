import { z } from 'zod'

import { organizationCategoryEnum } from '../../db/schema/index.ts'
import { IdSchema } from '../../http/fields.ts'

export const OrganizationSchema = z
  .object({
    id: IdSchema,
    name: z.string().meta({ example: 'Havelwerk GmbH' }),
    category: z.enum(organizationCategoryEnum.enumValues).meta({ id: 'OrganizationCategory' }),
    logoPath: z.string().nullable().meta({
      description: 'Relative to the API origin; changes when the logo does.',
      example: '/organizations/3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d/logo?version=9e107d9d',
    }),
  })
  .meta({ id: 'Organization' })

export type Organization = z.infer<typeof OrganizationSchema>
