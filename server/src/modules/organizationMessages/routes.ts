import { z } from 'zod'

import { IdParamsSchema } from '../../http/fields.ts'
import { defineOrganizationRoute, type Route } from '../../http/route.ts'
import { sendMessageBatch } from './batch.ts'
import { listOrganizationMessages } from './list.ts'
import {
  BatchResultSchema,
  MessageBatchSchema,
  MessagePageSchema,
  MessageQuerySchema,
  NewOrganizationMessageSchema,
  OrganizationMessageWithReceiptsSchema,
} from './schemas.ts'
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
    operationId: 'sendMessageBatch',
    method: 'post',
    path: '/message-batches',
    summary: 'Send up to 100 messages, with a result for each',
    description:
      'Items are validated and committed one by one, in order. A refused item carries the error that `POST /messages` would return. After a 5xx or a lost response, repeat the whole batch: delivered items return their original message.',
    body: MessageBatchSchema,
    bodyKind: 'batch',
    response: z.object({ results: z.array(BatchResultSchema) }),
    handle: async ({ dependencies, caller, body }) => ({
      results: await sendMessageBatch(dependencies, caller, body.messages),
    }),
  }),
  defineOrganizationRoute({
    operationId: 'listOrganizationMessages',
    method: 'get',
    path: '/messages',
    summary: 'List messages without receipts, oldest first',
    description: 'To learn of new replies, follow `GET /events`, which skips nothing.',
    query: MessageQuerySchema,
    response: MessagePageSchema,
    handle: ({ dependencies, caller, query }) =>
      listOrganizationMessages(dependencies, caller, query),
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
