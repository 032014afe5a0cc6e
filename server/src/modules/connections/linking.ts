import { randomUUID } from 'node:crypto'

import { and, eq, gt, isNull } from 'drizzle-orm'

import type { MemberCaller, Transaction } from '../../db/database.ts'
import { getOnlyRow } from '../../db/rows.ts'
import { connections, invitations, organizations } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import { countAttempt, type RateLimit } from '../../http/rateLimit.ts'
import { HOUR_MS } from '../../time.ts'
import { hashInvitationCode } from '../invitations/code.ts'
import { lockMailbox } from '../mailbox/lockMailbox.ts'
import { appendOrganizationEvent } from '../organizationEvents/appendEvent.ts'
import type { Organization } from '../organizations/schemas.ts'
import { organizationColumns } from '../organizations/service.ts'
import type { Profile } from '../profile/schemas.ts'
import { selectProfile } from '../profile/service.ts'
import { lockMemberReference } from './queries.ts'
import type { Connection } from './schemas.ts'
import { selectMemberConnections } from './service.ts'

// Linking runs as the system: until it succeeds, no policy gives the member access to the
// organization's rows. Knowing the code is the authorization.

const WRONG_CODE_LIMIT: RateLimit = {
  name: 'invitationCode',
  maxAttemptCount: 10,
  windowMs: HOUR_MS,
}

type OpenInvitation = { id: string; memberReference: string; organization: Organization }

async function getOpenInvitation(
  dependencies: Dependencies,
  caller: MemberCaller,
  code: string,
): Promise<OpenInvitation> {
  const { database, keys, getCurrentTime } = dependencies
  const attempt = await countAttempt(dependencies, WRONG_CODE_LIMIT, caller.profileId)
  const [invitation] = await database.queryAsSystem((transaction) =>
    transaction
      .select({
        id: invitations.id,
        memberReference: invitations.memberReference,
        organization: organizationColumns,
      })
      .from(invitations)
      .innerJoin(organizations, eq(organizations.id, invitations.organizationId))
      .where(
        and(
          eq(invitations.codeHash, hashInvitationCode(keys, code)),
          gt(invitations.expiresAt, getCurrentTime()),
          isNull(invitations.redeemedAt),
          isNull(organizations.suspendedAt),
        ),
      ),
  )
  if (!invitation) throw new ApiError('invalid_invitation')
  await attempt.refund()
  return invitation
}

async function selectOnboardedProfile(
  transaction: Transaction,
  profileId: string,
): Promise<Profile> {
  const profile = await selectProfile(transaction, profileId)
  if (!profile.termsAcceptedAt || !profile.hasPin) throw new ApiError('onboarding_required')
  return profile
}

async function assertNotLinked(
  transaction: Transaction,
  profileId: string,
  organizationId: string,
): Promise<void> {
  const activeCount = await transaction.$count(
    connections,
    and(
      eq(connections.profileId, profileId),
      eq(connections.organizationId, organizationId),
      eq(connections.status, 'active'),
    ),
  )
  if (activeCount > 0) throw new ApiError('already_linked')
}

/** Marks the invitation redeemed and deletes the other open invitations of its reference. */
async function consumeInvitation(
  transaction: Transaction,
  { id, memberReference, organization }: OpenInvitation,
  redemption: { redeemedBy: string; redeemedAt: Date },
): Promise<void> {
  await lockMemberReference(transaction, organization.id, memberReference)
  const isOpen = isNull(invitations.redeemedAt)
  const { rowCount } = await transaction
    .update(invitations)
    .set(redemption)
    .where(and(eq(invitations.id, id), isOpen))
  if (rowCount === 0) throw new ApiError('invalid_invitation')
  await transaction
    .delete(invitations)
    .where(
      and(
        eq(invitations.organizationId, organization.id),
        eq(invitations.memberReference, memberReference),
        isOpen,
      ),
    )
}

export async function previewInvitation(
  dependencies: Dependencies,
  caller: MemberCaller,
  code: string,
): Promise<{ organization: Organization }> {
  const { organization } = await getOpenInvitation(dependencies, caller, code)
  await dependencies.database.runAs(caller, async (transaction) => {
    await selectOnboardedProfile(transaction, caller.profileId)
    await assertNotLinked(transaction, caller.profileId, organization.id)
  })
  return { organization }
}

export async function redeemInvitation(
  dependencies: Dependencies,
  caller: MemberCaller,
  code: string,
): Promise<Connection> {
  const { profileId } = caller
  const invitation = await getOpenInvitation(dependencies, caller, code)
  const { memberReference, organization } = invitation

  return dependencies.database.runAsSystem(async (transaction) => {
    await lockMailbox(transaction, profileId)
    const { displayName } = await selectOnboardedProfile(transaction, profileId)

    const createdAt = dependencies.getCurrentTime()
    await consumeInvitation(transaction, invitation, {
      redeemedBy: profileId,
      redeemedAt: createdAt,
    })
    await assertNotLinked(transaction, profileId, organization.id)

    const connection = {
      id: randomUUID(),
      profileId,
      organizationId: organization.id,
      memberReference,
    }
    await transaction
      .insert(connections)
      .values({ ...connection, displayName, status: 'active', createdAt })
    const created = await selectMemberConnections(transaction, eq(connections.id, connection.id))
    await appendOrganizationEvent(transaction, {
      type: 'connection.created',
      connection,
      createdAt,
    })
    return getOnlyRow(created)
  })
}
