import { pipeline } from 'node:stream/promises'

import { z } from 'zod'

import type { Caller } from '../../db/database.ts'
import { ApiError } from '../../http/apiError.ts'
import { IdParamsSchema, Sha256Schema } from '../../http/fields.ts'
import {
  defineMemberRoute,
  defineOrganizationRoute,
  type Route,
  type RouteDefiner,
} from '../../http/route.ts'
import { MAX_FILE_SIZE_BYTES } from './limits.ts'
import { UploadedFileSchema } from './schemas.ts'
import { openFile, uploadFile } from './service.ts'

function defineUploadRoute(
  defineRoute: RouteDefiner<Caller>,
  { operationId, errors = [] }: Pick<Route, 'operationId' | 'errors'>,
): Route {
  return defineRoute({
    operationId,
    method: 'post',
    path: '/files',
    summary: 'Upload a PDF, JPEG or PNG file of at most 20 MB',
    description:
      'The type is taken from the bytes. A file left unattached is deleted after 7 days.',
    headers: z.object({ 'x-content-sha256': Sha256Schema }),
    bodyKind: 'binary',
    response: UploadedFileSchema,
    errors: ['file_too_large', 'unsupported_file_type', 'hash_mismatch', ...errors],
    handle: ({ dependencies, caller, headers, request }) => {
      const declaredSizeBytes = Number(request.headers['content-length'])
      if (declaredSizeBytes > MAX_FILE_SIZE_BYTES) throw new ApiError('file_too_large')
      // Destroying the request on a refusal would close the socket before the error is sent.
      const chunks = request.iterator({ destroyOnReturn: false })
      return uploadFile(dependencies, caller, { sha256: headers['x-content-sha256'], chunks })
    },
  })
}

function defineDownloadRoute(defineRoute: RouteDefiner<Caller>, operationId: string): Route {
  return defineRoute({
    operationId,
    method: 'get',
    path: '/files/:id',
    summary: 'Download a file',
    params: IdParamsSchema,
    responseMediaTypes: ['application/pdf', 'image/jpeg', 'image/png'],
    errors: ['file_not_found'],
    handle: async ({ dependencies, caller, params, response }) => {
      const file = await openFile(dependencies, caller, params.id)
      response.attachment().type(file.mimeType).set('Content-Length', String(file.sizeBytes))
      // With `end: false`, a failure before the first chunk can still be answered with its status.
      await pipeline(file.chunks, response, { end: false })
      response.end()
    },
  })
}

export const fileRoutes: Route[] = [
  defineUploadRoute(defineMemberRoute, {
    operationId: 'uploadFile',
    errors: ['upload_quota_exceeded'],
  }),
  defineDownloadRoute(defineMemberRoute, 'downloadFile'),
  defineUploadRoute(defineOrganizationRoute, { operationId: 'uploadOrganizationFile' }),
  defineDownloadRoute(defineOrganizationRoute, 'downloadOrganizationFile'),
]
