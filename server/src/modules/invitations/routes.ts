import { IdParamsSchema } from '../../http/fields.ts'
import { PageQuerySchema } from '../../http/pagination.ts'
import { defineOrganizationRoute, type Route } from '../../http/route.ts'
import { InvitationPageSchema, IssuedInvitationSchema, NewInvitationSchema } from './schemas.ts'
import { createInvitation, deleteInvitation, listInvitations } from './service.ts'

export const invitationRoutes: Route[] = [
  defineOrganizationRoute({
    operationId: 'createInvitation',
    method: 'post',
    path: '/invitations',
    summary: 'Create an invitation code',
    description:
      "Only this response holds the code. Redeeming it voids the reference's other invitations.",
    body: NewInvitationSchema,
    response: IssuedInvitationSchema,
    errors: ['already_linked', 'relink_required'],
    handle: ({ dependencies, caller, body }) => createInvitation(dependencies, caller, body),
  }),
  defineOrganizationRoute({
    operationId: 'listInvitations',
    method: 'get',
    path: '/invitations',
    summary: 'List invitations without their codes, oldest first',
    query: PageQuerySchema,
    response: InvitationPageSchema,
    handle: ({ dependencies, caller, query }) => listInvitations(dependencies, caller, query),
  }),
  defineOrganizationRoute({
    operationId: 'deleteInvitation',
    method: 'delete',
    path: '/invitations/:id',
    summary: 'Delete an unredeemed invitation, which voids its code',
    params: IdParamsSchema,
    errors: ['not_found', 'invitation_redeemed'],
    handle: ({ dependencies, caller, params }) => deleteInvitation(dependencies, caller, params.id),
  }),
]
