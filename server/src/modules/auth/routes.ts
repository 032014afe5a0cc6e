import { z } from 'zod'

import { IdParamsSchema } from '../../http/fields.ts'
import { getRequestLocale } from '../../http/requestLocale.ts'
import { defineMemberRoute, definePublicRoute, type Route } from '../../http/route.ts'
import { createChallenge } from './challenges.ts'
import { cancelPinReset, requestPinReset } from './pinReset.ts'
import {
  ChallengeAnswerSchema,
  ChallengeRequestSchema,
  ChallengeSchema,
  PinResetSchema,
  PinSchema,
  RefreshRequestSchema,
  SessionSchema,
  SignInRequestSchema,
  SignInResultSchema,
  TokensSchema,
} from './schemas.ts'
import { deleteCurrentSession, listSessions, revokeSession } from './sessions.ts'
import { createSession } from './signIn.ts'
import { refreshTokens } from './tokens.ts'

export const authRoutes: Route[] = [
  definePublicRoute({
    operationId: 'createChallenge',
    method: 'post',
    path: '/auth/code',
    summary: 'Mail a six-digit code',
    description:
      'The challenge is valid for 10 minutes, one success and 5 wrong codes. Codes per hour: 5 per address and client IP, 20 per address, 100 per IP.',
    body: ChallengeRequestSchema,
    response: ChallengeSchema,
    errors: ['rate_limited'],
    handle: ({ dependencies, body, request }) =>
      createChallenge(dependencies, {
        email: body.email,
        locale: getRequestLocale(request),
        clientIp: request.ip ?? '',
      }),
  }),
  definePublicRoute({
    operationId: 'createSession',
    method: 'post',
    path: '/auth/session',
    summary: 'Sign in with a mailed code and the PIN',
    description:
      'The first sign-in of an address creates its profile. pin_required and invalid_pin leave the challenge open.',
    body: SignInRequestSchema,
    response: SignInResultSchema,
    errors: ['invalid_code', 'pin_required', 'invalid_pin', 'rate_limited'],
    handle: ({ dependencies, body }) => createSession(dependencies, body),
  }),
  definePublicRoute({
    operationId: 'refreshSession',
    method: 'post',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    description: 'A replaced token returns the same successor until that successor has been used.',
    body: RefreshRequestSchema,
    response: TokensSchema,
    errors: ['invalid_token'],
    handle: ({ dependencies, body }) => refreshTokens(dependencies, body.refreshToken),
  }),
  definePublicRoute({
    operationId: 'requestPinReset',
    method: 'post',
    path: '/auth/pin-reset',
    summary: 'Request a PIN reset, which takes effect after 72 hours',
    description:
      'A repeated request returns the first effectiveAt. For an address without a PIN, effectiveAt is the current time.',
    body: ChallengeAnswerSchema,
    response: PinResetSchema,
    errors: ['invalid_code'],
    handle: ({ dependencies, body }) => requestPinReset(dependencies, body),
  }),
  defineMemberRoute({
    operationId: 'cancelPinReset',
    method: 'delete',
    path: '/auth/pin-reset',
    summary: 'Cancel a pending PIN reset',
    description: 'The correct PIN also succeeds when no reset is pending.',
    body: z.object({ pin: PinSchema }),
    errors: ['invalid_pin', 'rate_limited'],
    handle: ({ dependencies, caller, body }) => cancelPinReset(dependencies, caller, body.pin),
  }),
  defineMemberRoute({
    operationId: 'deleteCurrentSession',
    method: 'delete',
    path: '/auth/session',
    summary: 'Sign out',
    handle: ({ dependencies, caller }) => deleteCurrentSession(dependencies, caller),
  }),
  defineMemberRoute({
    operationId: 'listSessions',
    method: 'get',
    path: '/auth/sessions',
    summary: 'List signed-in devices, most recently used first',
    response: z.object({ sessions: z.array(SessionSchema) }),
    handle: async ({ dependencies, caller }) => ({
      sessions: await listSessions(dependencies, caller),
    }),
  }),
  defineMemberRoute({
    operationId: 'revokeSession',
    method: 'delete',
    path: '/auth/sessions/:id',
    summary: 'Sign a device out',
    params: IdParamsSchema,
    errors: ['not_found'],
    handle: ({ dependencies, caller, params }) => revokeSession(dependencies, caller, params.id),
  }),
]
