import { PageQuerySchema } from '../../http/pagination.ts'
import { defineOrganizationRoute, type Route } from '../../http/route.ts'
import { EventPageSchema } from './schemas.ts'
import { listOrganizationEvents } from './service.ts'

export const organizationEventRoutes: Route[] = [
  defineOrganizationRoute({
    operationId: 'listOrganizationEvents',
    method: 'get',
    path: '/events',
    summary: 'List the events after a cursor, in commit order',
    description: 'Store the cursor and poll with it: no event is skipped or repeated.',
    query: PageQuerySchema,
    response: EventPageSchema,
    handle: ({ dependencies, caller, query }) =>
      listOrganizationEvents(dependencies, caller, query),
  }),
]
