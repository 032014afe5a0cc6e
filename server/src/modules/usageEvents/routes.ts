import { definePublicRoute, type Route } from '../../http/route.ts'
import { UsageEventBatchSchema } from './schemas.ts'
import { recordUsageEvents } from './service.ts'

export const usageEventRoutes: Route[] = [
  definePublicRoute({
    operationId: 'recordUsageEvents',
    method: 'post',
    path: '/events',
    summary: 'Count anonymous usage and diagnostic events',
    description: 'Send no token. Only a count per hour, name, version and platform is stored.',
    body: UsageEventBatchSchema,
    errors: ['rate_limited'],
    handle: ({ dependencies, body }) => recordUsageEvents(dependencies, body.events),
  }),
]
