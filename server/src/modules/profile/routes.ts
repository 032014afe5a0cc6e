import { defineMemberRoute, type Route } from '../../http/route.ts'
import { ProfileSchema, ProfileUpdateSchema } from './schemas.ts'
import { getProfile, updateProfile } from './service.ts'

export const profileRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'getProfile',
    method: 'get',
    path: '/profile',
    summary: 'Get the profile',
    response: ProfileSchema,
    handle: ({ dependencies, caller }) => getProfile(dependencies, caller),
  }),
  defineMemberRoute({
    operationId: 'updateProfile',
    method: 'put',
    path: '/profile',
    summary: 'Update the profile and accept the terms',
    body: ProfileUpdateSchema,
    response: ProfileSchema,
    handle: ({ dependencies, caller, body }) => updateProfile(dependencies, caller, body),
  }),
]
