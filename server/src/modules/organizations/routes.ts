import { IdParamsSchema } from '../../http/fields.ts'
import { defineMemberRoute, type Route } from '../../http/route.ts'
import { getLogo } from './service.ts'

export const organizationRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'getOrganizationLogo',
    method: 'get',
    path: '/organizations/:id/logo',
    summary: "Download an organization's logo",
    params: IdParamsSchema,
    responseMediaTypes: ['image/png', 'image/jpeg'],
    errors: ['not_found'],
    handle: async ({ dependencies, params, response }) => {
      const logo = await getLogo(dependencies, params.id)
      response.type(logo.mimeType).send(logo.bytes)
    },
  }),
]
