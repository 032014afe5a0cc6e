import { z } from 'zod'

import { defineMemberRoute, type Route } from '../../http/route.ts'
import { changeEmail, setPin } from './credentials.ts'
import { deleteAccount } from './deletion.ts'
import { EmailChangeSchema, PinUpdateSchema, StorageUsageSchema } from './schemas.ts'
import { getStorageUsage } from './storageUsage.ts'

export const accountRoutes: Route[] = [
  defineMemberRoute({
    operationId: 'setPin',
    method: 'put',
    path: '/account/pin',
    summary: 'Choose or change the PIN',
    description: 'A change needs currentPin. All other sessions are revoked.',
    body: PinUpdateSchema,
    errors: ['invalid_pin', 'rate_limited'],
    handle: ({ dependencies, caller, body }) => setPin(dependencies, caller, body),
  }),
  defineMemberRoute({
    operationId: 'changeEmail',
    method: 'put',
    path: '/account/email',
    summary: 'Change the sign-in address',
    description:
      'The challenge is one created for the new address. The old address receives a notice, and a contact address that equalled it changes too.',
    body: EmailChangeSchema,
    errors: ['invalid_code', 'invalid_pin', 'email_in_use', 'rate_limited'],
    handle: ({ dependencies, caller, body }) => changeEmail(dependencies, caller, body),
  }),
  defineMemberRoute({
    operationId: 'getStorageUsage',
    method: 'get',
    path: '/account/storage',
    summary: "Get the archive's size",
    description: 'Deleted messages do not count, and a file attached several times counts once.',
    response: StorageUsageSchema,
    handle: ({ dependencies, caller }) => getStorageUsage(dependencies, caller),
  }),
  defineMemberRoute({
    operationId: 'deleteAccount',
    method: 'delete',
    path: '/account',
    summary: 'Delete the account',
    description:
      'Revokes all connections and sessions and erases addresses, folders and feedback at once. Messages and files are erased after 28 days.',
    body: z.object({ confirmation: z.literal('DELETE').meta({ example: 'DELETE' }) }),
    handle: ({ dependencies, caller }) => deleteAccount(dependencies, caller),
  }),
]
