import { z } from 'zod'

import { defineOrganizationRoute, type Route } from '../../http/route.ts'
import { WebhookSchema, WebhookUrlSchema } from './schemas.ts'
import { deleteWebhook, setWebhook } from './service.ts'

export const webhookRoutes: Route[] = [
  defineOrganizationRoute({
    operationId: 'setWebhook',
    method: 'put',
    path: '/webhook',
    summary: 'Set the HTTPS endpoint that receives events',
    description:
      'Each call issues a new secret. Later events are posted in the Standard Webhooks format and retried for three days. The host must resolve to public addresses only.',
    body: z.object({ url: WebhookUrlSchema }),
    response: WebhookSchema,
    handle: ({ dependencies, caller, body }) => setWebhook(dependencies, caller, body.url),
  }),
  defineOrganizationRoute({
    operationId: 'deleteWebhook',
    method: 'delete',
    path: '/webhook',
    summary: 'Stop posting events; the event feed goes on',
    handle: ({ dependencies, caller }) => deleteWebhook(dependencies, caller),
  }),
]
