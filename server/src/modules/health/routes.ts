import { sql } from 'drizzle-orm'

import { definePublicRoute, type Route } from '../../http/route.ts'

export const healthRoutes: Route[] = [
  definePublicRoute({
    operationId: 'checkHealth',
    method: 'get',
    path: '/health',
    summary: 'Check that the server reaches its database',
    handle: async ({ dependencies }) => {
      await dependencies.database.queryAsSystem((transaction) => transaction.execute(sql`select`))
    },
  }),
]
