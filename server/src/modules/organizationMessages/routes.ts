import { IdParamsSchema } from '../../http/fields.ts'
import { defineOrganizationRoute, type Route } from '../../http/route.ts'
import { NewOrganizationMessageSchema, OrganizationMessageWithReceiptsSchema } from './schemas.ts'
import {
  getOrganizationMessage,
  markOrganizationMessageRead,
  sendOrganizationMessage,
} from './service.ts'

export const organizationMessageRoutes: Route[] = [
  defineOrganizationRoute({
    operationId: 'sendOrganizationMessage',
    method: 'post',
    path: '/messages',
    summary: 'Send a message to a linked member',
    description: 'Repeating an id with the same content returns the original message.',
    body: NewOrganizationMessageSchema,
    response: OrganizationMessageWithReceiptsSchema,
    errors: [
      'member_not_linked',
      'not_found',
      'file_not_found',
      'connection_revoked',
      'message_id_conflict',
      'message_too_large',
    ],
    handle: ({ dependencies, caller, body }) => sendOrganizationMessage(dependencies, caller, body),
  }),
  defineOrganizationRoute({
    operationId: 'getOrganizationMessage',
    method: 'get',
    path: '/messages/:id',
    summary: 'Get a message with its receipts, without marking it read',
    params: IdParamsSchema,
    response: OrganizationMessageWithReceiptsSchema,
    errors: ['not_found'],
    handle: ({ dependencies, caller, params }) =>
      getOrganizationMessage(dependencies, caller, params.id),
  }),
  defineOrganizationRoute({
    operationId: 'markOrganizationMessageRead',
    method: 'post',
    path: '/messages/:id/read',
    summary: "Mark a member's (outbound) message read",
    params: IdParamsSchema,
    response: OrganizationMessageWithReceiptsSchema,
    errors: ['not_found'],
    handle: ({ dependencies, caller, params }) =>
      markOrganizationMessageRead(dependencies, caller, params.id),
  }),
]
