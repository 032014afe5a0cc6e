import type { Caller } from '../../db/database.ts'
import { IdParamsSchema } from '../../http/fields.ts'
import { getRequestLocale } from '../../http/requestLocale.ts'
import {
  defineMemberRoute,
  defineOrganizationRoute,
  type Route,
  type RouteDefiner,
} from '../../http/route.ts'
import { writeZip } from '../../zip/writeZip.ts'
import { prepareEvidence } from './service.ts'

function defineEvidenceRoute(defineRoute: RouteDefiner<Caller>, operationId: string): Route {
  return defineRoute({
    operationId,
    method: 'get',
    path: '/messages/:id/evidence',
    summary: 'Download the signed proof of delivery as a ZIP',
    description:
      'Holds a PDF certificate in the Accept-Language (de or en), the text, the attachments, the receipts, the public keys and a signed manifest of them all.',
    params: IdParamsSchema,
    responseMediaTypes: ['application/zip'],
    errors: ['not_found'],
    handle: async ({ dependencies, caller, params, request, response }) => {
      const input = { messageId: params.id, locale: getRequestLocale(request) }
      const { fileName, entries } = await prepareEvidence(dependencies, caller, input)
      await writeZip(entries, response.attachment(fileName))
    },
  })
}

export const evidenceRoutes: Route[] = [
  defineEvidenceRoute(defineMemberRoute, 'downloadEvidence'),
  defineEvidenceRoute(defineOrganizationRoute, 'downloadOrganizationEvidence'),
]
