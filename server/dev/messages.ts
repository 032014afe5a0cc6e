import { randomUUID } from 'node:crypto'

import { and, eq, isNull } from 'drizzle-orm'

import type { MemberCaller } from '../src/db/database.ts'
import { connections, messages } from '../src/db/schema/index.ts'
import type { Dependencies } from '../src/dependencies.ts'
import { ApiError } from '../src/http/apiError.ts'
import type { Message } from '../src/modules/messages/schemas.ts'
import { markMessageRead, sendMessage } from '../src/modules/messages/service.ts'
import type { OrganizationMessage } from '../src/modules/organizationMessages/schemas.ts'
import {
  markOrganizationMessageRead,
  sendOrganizationMessage,
} from '../src/modules/organizationMessages/service.ts'
import type { Organization } from '../src/modules/organizations/schemas.ts'
import { toOrganizationCaller } from './callers.ts'
import { uploadAttachments } from './files.ts'
import { getOrganization } from './organizations.ts'
import type { InboundMessage, Reply } from './routes/schemas.ts'
import { DEMO_MEMBER } from './seed/documents/correspondent.ts'
import { renderDocument } from './seed/documents/document.ts'
import { toCorrespondent } from './seed/organizationTemplates.ts'

const MAX_SUBJECT_LENGTH = 150

/** Without `file`, the attachment is `body` as a PDF on the organization's letterhead. */
export async function postInboundMessage(
  dependencies: Dependencies,
  organization: Organization,
  { profileId, file, ...message }: InboundMessage,
): Promise<OrganizationMessage> {
  const caller = toOrganizationCaller(organization.id)
  const [connection] = await dependencies.database.runAs(caller, (transaction) =>
    transaction
      .select()
      .from(connections)
      .where(and(eq(connections.profileId, profileId), eq(connections.status, 'active'))),
  )
  if (!connection) throw new ApiError('member_not_linked')

  const attachedFile = file ?? {
    fileName: 'Schreiben.pdf',
    bytes: await renderDocument({
      sender: toCorrespondent(organization),
      recipient: { ...DEMO_MEMBER, name: connection.displayName },
      date: dependencies.getCurrentTime(),
      title: message.subject,
      blocks: [message.body],
    }),
  }
  return sendOrganizationMessage(dependencies, caller, {
    ...message,
    id: randomUUID(),
    memberReference: connection.memberReference,
    attachments: await uploadAttachments(dependencies, caller, [attachedFile]),
  })
}

/** Reads the message and answers it. Without `file`, the attachment is `body` as a PDF. */
export async function replyToMessage(
  dependencies: Dependencies,
  caller: MemberCaller,
  { messageId, body, file }: Reply,
): Promise<Message> {
  const original = await markMessageRead(dependencies, caller, messageId)
  const subject = `Re: ${original.subject}`.slice(0, MAX_SUBJECT_LENGTH)
  const attachedFile = file ?? {
    fileName: 'Antwort.pdf',
    bytes: await renderDocument({
      sender: DEMO_MEMBER,
      recipient: toCorrespondent(await getOrganization(dependencies, original.organizationId)),
      date: dependencies.getCurrentTime(),
      title: subject,
      blocks: [body],
    }),
  }
  return sendMessage(dependencies, caller, {
    id: randomUUID(),
    connectionId: original.connectionId,
    inReplyToId: messageId,
    subject,
    body,
    attachments: await uploadAttachments(dependencies, caller, [attachedFile]),
  })
}

/** Marks the member's unread messages to the organization as read, and returns them. */
export async function readReplies(
  dependencies: Dependencies,
  organizationId: string,
  profileId: string,
): Promise<OrganizationMessage[]> {
  const caller = toOrganizationCaller(organizationId)
  const isUnreadReply = and(eq(messages.direction, 'outbound'), isNull(messages.readAt))
  const rows = await dependencies.database.runAs(caller, (transaction) =>
    transaction
      .select({ id: messages.id })
      .from(messages)
      .where(and(eq(messages.profileId, profileId), isUnreadReply)),
  )
  return Promise.all(rows.map(({ id }) => markOrganizationMessageRead(dependencies, caller, id)))
}
