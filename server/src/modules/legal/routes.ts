import { z } from 'zod'

import { getRequestLocale } from '../../http/requestLocale.ts'
import { definePublicRoute, type Route } from '../../http/route.ts'
import { LocaleSchema } from '../profile/schemas.ts'
import { LEGAL_DOCUMENT_NAMES, readLegalDocument } from './service.ts'

export const legalRoutes: Route[] = [
  definePublicRoute({
    operationId: 'getLegalDocument',
    method: 'get',
    path: '/legal/:document',
    summary: "Get the operator's terms, privacy notice or imprint in the Accept-Language",
    params: z.object({ document: z.enum(LEGAL_DOCUMENT_NAMES) }),
    response: z
      .object({ locale: LocaleSchema, markdown: z.string().meta({ example: '# Impressum' }) })
      .meta({ id: 'LegalDocument' }),
    handle: async ({ dependencies, params, request, response }) => {
      const locale = getRequestLocale(request)
      const directory = dependencies.settings.legalDocumentsDirectory
      response.vary('Accept-Language')
      return { locale, markdown: await readLegalDocument(directory, params.document, locale) }
    },
  }),
]
