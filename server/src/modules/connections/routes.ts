import { z } from 'zod'

import { IdParamsSchema } from '../../http/fields.ts'
import { defineMemberRoute, type Route } from '../../http/route.ts'
import { InvitationCodeSchema } from '../invitations/schemas.ts'
import { OrganizationSchema } from '../organizations/schemas.ts'
import { previewInvitation, redeemInvitation } from './linking.ts'
import { ConnectionSchema } from './schemas.ts'
import { listConnections, revokeConnection } from './service.ts'

export const connectionRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'previewInvitation',
    method: 'post',
    path: '/invitations/preview',
    summary: 'Get the organization of an invitation code without redeeming it',
    body: z.object({ code: InvitationCodeSchema }),
    response: z.object({ organization: OrganizationSchema }),
    errors: ['invalid_invitation', 'already_linked', 'onboarding_required', 'rate_limited'],
    handle: ({ dependencies, caller, body }) => previewInvitation(dependencies, caller, body.code),
  }),
  defineMemberRoute({
    operationId: 'createConnection',
    method: 'post',
    path: '/connections',
    summary: 'Redeem an invitation code',
    body: z.object({ code: InvitationCodeSchema }),
    response: ConnectionSchema,
    errors: ['invalid_invitation', 'already_linked', 'onboarding_required', 'rate_limited'],
    handle: ({ dependencies, caller, body }) => redeemInvitation(dependencies, caller, body.code),
  }),
  defineMemberRoute({
    operationId: 'listConnections',
    method: 'get',
    path: '/connections',
    summary: 'List active and revoked connections, oldest first',
    response: z.object({ connections: z.array(ConnectionSchema) }),
    handle: async ({ dependencies, caller }) => ({
      connections: await listConnections(dependencies, caller),
    }),
  }),
  defineMemberRoute({
    operationId: 'revokeConnection',
    method: 'delete',
    path: '/connections/:id',
    summary: 'Revoke a connection; its messages stay',
    params: IdParamsSchema,
    errors: ['not_found'],
    handle: ({ dependencies, caller, params }) => revokeConnection(dependencies, caller, params.id),
  }),
]
