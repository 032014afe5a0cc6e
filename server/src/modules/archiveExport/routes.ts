import { z } from 'zod'

import { IdSchema } from '../../http/fields.ts'
import { getRequestLocale } from '../../http/requestLocale.ts'
import { defineMemberRoute, type Route } from '../../http/route.ts'
import { writeZip } from '../../zip/writeZip.ts'
import { prepareArchive } from './service.ts'

export const archiveExportRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'exportArchive',
    method: 'get',
    path: '/account/export',
    summary: 'Download the archive, or one folder, as a ZIP',
    description:
      "Holds each undeleted message with its attachments and receipts, and without folderId also the member's personal data. It is streamed uncompressed and has no Content-Length.",
    query: z.object({ folderId: IdSchema.optional() }),
    responseMediaTypes: ['application/zip'],
    errors: ['not_found'],
    handle: async ({ dependencies, caller, query, request, response }) => {
      const input = { folderId: query.folderId, locale: getRequestLocale(request) }
      const { fileName, entries } = await prepareArchive(dependencies, caller, input)
      await writeZip(entries, response.attachment(fileName))
    },
  }),
]
