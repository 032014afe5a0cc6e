import { defineOrganizationRoute, type Route } from '../../http/route.ts'
import { IssuedInvitationSchema, NewInvitationSchema } from './schemas.ts'
import { createInvitation } from './service.ts'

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
]
