import { defineMemberRoute, type Route } from '../../http/route.ts'
import { NewFeedbackSchema } from './schemas.ts'
import { sendFeedback } from './service.ts'

export const feedbackRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'sendFeedback',
    method: 'post',
    path: '/feedback',
    summary: 'Send a question, an idea or a problem report to the operator',
    description: 'Repeating an id stores nothing more.',
    body: NewFeedbackSchema,
    handle: ({ dependencies, caller, body }) => sendFeedback(dependencies, caller, body),
  }),
]
