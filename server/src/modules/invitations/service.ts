import { randomUUID } from 'node:crypto'

import { and, asc, eq, isNull } from 'drizzle-orm'

import type { OrganizationCaller } from '../../db/database.ts'
import { invitations } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError, createValidationError } from '../../http/apiError.ts'
import {
  createPage,
  isAfterTimeCursor,
  parseCursor,
  toTimeCursor,
  type PageQuery,
} from '../../http/pagination.ts'
import { addMilliseconds, DAY_MS } from '../../time.ts'
import { findConnectionByReference, lockMemberReference } from '../connections/queries.ts'
import { generateInvitationCode, getInvitationUrl, hashInvitationCode } from './code.ts'
import type { Invitation, InvitationPage, IssuedInvitation, NewInvitation } from './schemas.ts'

const DEFAULT_LIFETIME_MS = 30 * DAY_MS
/** A later year has no four-digit timestamp. */
const MAX_EXPIRY_YEAR = 9999

function toInvitation(row: typeof invitations.$inferSelect): Invitation {
  return {
    id: row.id,
    memberReference: row.memberReference,
    createdAt: row.createdAt.toISOString(),
    expiresAt: row.expiresAt.toISOString(),
    redeemedAt: row.redeemedAt?.toISOString() ?? null,
  }
}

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
  if (expiresAt <= createdAt || expiresAt.getUTCFullYear() > MAX_EXPIRY_YEAR) {
    throw createValidationError('expiresAt', `Expected a future time up to year ${MAX_EXPIRY_YEAR}`)
  }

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

export async function listInvitations(
  { database }: Dependencies,
  caller: OrganizationCaller,
  { cursor, limit }: PageQuery,
): Promise<InvitationPage> {
  const start = parseCursor('cursor', cursor)
  const fetchedRows = await database.runAs(caller, (transaction) =>
    transaction
      .select()
      .from(invitations)
      .where(
        and(
          eq(invitations.organizationId, caller.organizationId),
          isAfterTimeCursor(invitations.createdAt, invitations.id, start),
        ),
      )
      .orderBy(asc(invitations.createdAt), asc(invitations.id))
      .limit(limit + 1),
  )
  const { rows, ...page } = createPage(fetchedRows, { start, limit }, (row) =>
    toTimeCursor(row.createdAt, row.id),
  )
  return { invitations: rows.map(toInvitation), ...page }
}

export function deleteInvitation(
  { database }: Dependencies,
  caller: OrganizationCaller,
  invitationId: string,
): Promise<void> {
  return database.runAs(caller, async (transaction) => {
    const hasId = eq(invitations.id, invitationId)
    const { rowCount } = await transaction
      .delete(invitations)
      .where(and(hasId, isNull(invitations.redeemedAt)))
    if (rowCount === 1) return
    const redeemedCount = await transaction.$count(invitations, hasId)
    throw new ApiError(redeemedCount === 1 ? 'invitation_redeemed' : 'not_found')
  })
}
