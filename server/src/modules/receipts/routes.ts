import { definePublicRoute, type Route } from '../../http/route.ts'
import { JwksSchema } from './schemas.ts'
import { getJwks } from './service.ts'

export const receiptRoutes: Route[] = [
  definePublicRoute({
    operationId: 'getJwks',
    method: 'get',
    path: '/.well-known/jwks.json',
    summary: 'List every public key that has signed receipts',
    response: JwksSchema,
    handle: ({ dependencies }) => getJwks(dependencies),
  }),
]
