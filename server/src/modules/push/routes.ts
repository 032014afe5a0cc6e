import { defineMemberRoute, type Route } from '../../http/route.ts'
import { openPushStream } from './pushStream.ts'
import { PushTokenSchema } from './schemas.ts'
import { deletePushToken, registerPushToken } from './service.ts'

export const pushRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'registerPushToken',
    method: 'put',
    path: '/push-token',
    summary: "Register or replace this session's push token",
    body: PushTokenSchema,
    handle: ({ dependencies, caller, body }) => registerPushToken(dependencies, caller, body),
  }),
  defineMemberRoute({
    operationId: 'deletePushToken',
    method: 'delete',
    path: '/push-token',
    summary: "Delete this session's push token",
    handle: ({ dependencies, caller }) => deletePushToken(dependencies, caller),
  }),
  defineMemberRoute({
    operationId: 'openPushStream',
    method: 'get',
    path: '/push/stream',
    summary: 'Receive server-sent events',
    description:
      '`sync` (data `{}`) follows any change to the mailbox. `message` (data `{ messageId, organizationName }`) announces an inbound message to a session with a push token while pushEnabled is on. A comment line is sent at once and every 20 seconds. The stream ends when the access token expires or the session is revoked.',
    responseMediaTypes: ['text/event-stream'],
    handle: ({ dependencies, caller, response }) => openPushStream(dependencies, caller, response),
  }),
]
