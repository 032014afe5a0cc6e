import { randomUUID } from 'node:crypto'

import type { OrganizationCaller } from '../../db/database.ts'
import { invitations } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError, createValidationError } from '../../http/apiError.ts'
import { addMilliseconds, DAY_MS } from '../../time.ts'
import { findConnectionByReference, lockMemberReference } from '../connections/queries.ts'
import { generateInvitationCode, getInvitationUrl, hashInvitationCode } from './code.ts'
import type { IssuedInvitation, NewInvitation } from './schemas.ts'

const DEFAULT_LIFETIME_MS = 30 * DAY_MS

export async function createInvitation(
  { database, keys, settings, getCurrentTime }: Dependencies,
  caller: OrganizationCaller,
  input: NewInvitation,
): Promise<IssuedInvitation> {
  const { organizationId } = caller
  const { memberReference } = input
  const createdAt = getCurrentTime()
  const expiresAt = input.expiresAt
    ? new Date(input.expiresAt)
    : addMilliseconds(createdAt, DEFAULT_LIFETIME_MS)
  if (expiresAt <= createdAt) throw createValidationError('expiresAt', 'Expected a future time')

  const id = randomUUID()
  const code = generateInvitationCode()
  await database.runAs(caller, async (transaction) => {
    await lockMemberReference(transaction, organizationId, memberReference)
    const connection = await findConnectionByReference(transaction, organizationId, memberReference)
    if (connection?.status === 'active') throw new ApiError('already_linked')
    if (connection && !input.relink) throw new ApiError('relink_required')

    const codeHash = hashInvitationCode(keys, code)
    await transaction
      .insert(invitations)
      .values({ id, organizationId, memberReference, codeHash, createdAt, expiresAt })
  })
  const url = getInvitationUrl(settings.publicUrl, code)
  return { id, code, url, memberReference, expiresAt: expiresAt.toISOString() }
}
