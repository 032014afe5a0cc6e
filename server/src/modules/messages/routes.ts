import { IdParamsSchema } from '../../http/fields.ts'
import { defineMemberRoute, type Route } from '../../http/route.ts'
import { listChanges } from './feed.ts'
import {
  FeedPageSchema,
  FeedQuerySchema,
  MessageUpdateSchema,
  MessageWithReceiptsSchema,
  NewMessageSchema,
} from './schemas.ts'
import { getMessage, markMessageRead, sendMessage, updateMessage } from './service.ts'

export const messageRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'listChanges',
    method: 'get',
    path: '/messages',
    summary: 'List the messages that changed since a cursor',
    query: FeedQuerySchema,
    response: FeedPageSchema,
    handle: ({ dependencies, caller, query }) => listChanges(dependencies, caller, query),
  }),
  defineMemberRoute({
    operationId: 'sendMessage',
    method: 'post',
    path: '/messages',
    summary: 'Send a message to an organization',
    description: 'Repeating an id with the same content returns the original message.',
    body: NewMessageSchema,
    response: MessageWithReceiptsSchema,
    errors: [
      'not_found',
      'file_not_found',
      'connection_revoked',
      'organization_suspended',
      'message_id_conflict',
      'message_too_large',
    ],
    handle: ({ dependencies, caller, body }) => sendMessage(dependencies, caller, body),
  }),
  defineMemberRoute({
    operationId: 'getMessage',
    method: 'get',
    path: '/messages/:id',
    summary: 'Get a message with its receipts, without marking it read',
    params: IdParamsSchema,
    response: MessageWithReceiptsSchema,
    errors: ['not_found'],
    handle: ({ dependencies, caller, params }) => getMessage(dependencies, caller, params.id),
  }),
  defineMemberRoute({
    operationId: 'markMessageRead',
    method: 'post',
    path: '/messages/:id/read',
    summary: 'Mark an inbound message read',
    params: IdParamsSchema,
    response: MessageWithReceiptsSchema,
    errors: ['not_found'],
    handle: ({ dependencies, caller, params }) => markMessageRead(dependencies, caller, params.id),
  }),
  defineMemberRoute({
    operationId: 'updateMessage',
    method: 'patch',
    path: '/messages/:id',
    summary: 'File, delete or restore a message, or dismiss its due reply',
    params: IdParamsSchema,
    body: MessageUpdateSchema,
    errors: ['not_found'],
    handle: ({ dependencies, caller, params, body }) =>
      updateMessage(dependencies, caller, params.id, body),
  }),
]
