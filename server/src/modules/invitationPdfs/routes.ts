import { defineOrganizationRoute, type Route } from '../../http/route.ts'
import { InvitationPdfRequestSchema } from './schemas.ts'
import { createInvitationPdf } from './service.ts'

export const invitationPdfRoutes: Route[] = [
  defineOrganizationRoute({
    operationId: 'createInvitationPdf',
    method: 'post',
    path: '/invitation-pdfs',
    summary: 'Render printable invitation letters, one A4 page per code',
    description:
      "Each code must be one of the caller's open invitations; otherwise issues names its index.",
    body: InvitationPdfRequestSchema,
    responseMediaTypes: ['application/pdf'],
    errors: ['invalid_invitation'],
    handle: async ({ dependencies, caller, body, response }) => {
      const pdf = await createInvitationPdf(dependencies, caller, body)
      response.attachment('invitations.pdf').send(pdf)
    },
  }),
]
