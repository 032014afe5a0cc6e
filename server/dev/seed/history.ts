import { randomUUID } from 'node:crypto'

import { addMinutes } from 'date-fns/addMinutes'

import type { Caller } from '../../src/db/database.ts'
import type { Dependencies } from '../../src/dependencies.ts'
import { redeemInvitation } from '../../src/modules/connections/linking.ts'
import type { Connection } from '../../src/modules/connections/schemas.ts'
import { deliverMessage } from '../../src/modules/messages/delivery.ts'
import { recordRead } from '../../src/modules/messages/reading.ts'
import type { NewMessage } from '../../src/modules/messages/schemas.ts'
import { sendMessage } from '../../src/modules/messages/service.ts'
import { toMemberCaller, toOrganizationCaller } from '../callers.ts'
import { inviteMember } from '../organizations.ts'

const READ_DELAY_MINUTES = 89

type PastMessage = Omit<NewMessage, 'id' | 'connectionId'> & {
  deliveredAt: Date
  replyDueOn?: string
  isUnread?: boolean
}

export function getReadTime(deliveredAt: Date): Date {
  return addMinutes(deliveredAt, READ_DELAY_MINUTES)
}

function freezeClock(dependencies: Dependencies, time: Date): Dependencies {
  return { ...dependencies, getCurrentTime: () => time }
}

export async function createPastConnection(
  dependencies: Dependencies,
  { profileId, organizationId }: Pick<Connection, 'profileId' | 'organizationId'>,
  createdAt: Date,
): Promise<Connection> {
  const pastDependencies = freezeClock(dependencies, createdAt)
  const { code } = await inviteMember(pastDependencies, organizationId)
  return redeemInvitation(pastDependencies, toMemberCaller(profileId), code)
}

/** Delivers a message at `deliveredAt` and returns its id. */
export async function deliverPastMessage(
  dependencies: Dependencies,
  { id: connectionId, profileId, organizationId }: Connection,
  sender: Caller,
  { deliveredAt, isUnread, ...content }: PastMessage,
): Promise<string> {
  const { database } = dependencies
  const message = { ...content, id: randomUUID(), connectionId, profileId }
  const deliveryDependencies = freezeClock(dependencies, deliveredAt)
  if (sender.role === 'member') {
    await sendMessage(deliveryDependencies, sender, message)
  } else {
    // `sendOrganizationMessage` would also schedule reminder mails, all of them overdue.
    await database.runAs(sender, (transaction) =>
      deliverMessage(deliveryDependencies, transaction, sender, message),
    )
  }
  if (isUnread) return message.id

  const reader =
    sender.role === 'member' ? toOrganizationCaller(organizationId) : toMemberCaller(profileId)
  const readDependencies = freezeClock(dependencies, getReadTime(deliveredAt))
  await database.runAs(reader, (transaction) =>
    recordRead(readDependencies, transaction, reader, message.id),
  )
  return message.id
}
