import { IdParamsSchema } from '../../http/fields.ts'
import { defineOrganizationRoute, type Route } from '../../http/route.ts'
import { revokeConnection } from '../connections/service.ts'
import { ConnectionPageSchema, ConnectionQuerySchema } from './schemas.ts'
import { listOrganizationConnections } from './service.ts'

export const organizationConnectionRoutes: Route[] = [
  defineOrganizationRoute({
    operationId: 'listOrganizationConnections',
    method: 'get',
    path: '/connections',
    summary: 'List connections, oldest first',
    query: ConnectionQuerySchema,
    response: ConnectionPageSchema,
    handle: ({ dependencies, caller, query }) =>
      listOrganizationConnections(dependencies, caller, query),
  }),
  defineOrganizationRoute({
    operationId: 'revokeOrganizationConnection',
    method: 'delete',
    path: '/connections/:id',
    summary: 'Revoke a connection; both parties keep its messages',
    params: IdParamsSchema,
    errors: ['not_found'],
    handle: ({ dependencies, caller, params }) => revokeConnection(dependencies, caller, params.id),
  }),
]
