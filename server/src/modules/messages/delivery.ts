import type { Keys } from '../../crypto/keys.ts'
import type { Caller, Transaction } from '../../db/database.ts'
import type { Dependencies } from '../../dependencies.ts'
import { ApiError } from '../../http/apiError.ts'
import { selectConnection, type ConnectionRow } from '../connections/queries.ts'
import { lockMailbox } from '../mailbox/lockMailbox.ts'
import { issueReceipt } from '../receipts/service.ts'
import { insertAttachments, resolveAttachments, sumSizeBytes } from './attachments.ts'
import {
  decryptContent,
  encryptContent,
  getContentClaims,
  isSameContent,
  type MessageContent,
} from './content.ts'
import { findMessageWithConnection, insertMessageQuery } from './queries.ts'
import type { NewMessage, SharedMessage } from './schemas.ts'

export type Delivery = Pick<SharedMessage, 'id' | 'direction' | 'inReplyToId' | 'replyDueOn'> & {
  connection: ConnectionRow
  content: MessageContent
  changeSequence: number
  deliveredAt: Date
}

/** Throws `message_id_conflict` when the id was used for other parties or other content. */
async function isAlreadyDelivered(
  transaction: Transaction,
  keys: Keys,
  { id, direction, connection, content }: Delivery,
): Promise<boolean> {
  const original = await findMessageWithConnection(transaction, id)
  if (!original) return false

  // The connection ids differ when the parties have linked again since.
  const recipientKey = direction === 'inbound' ? 'memberReference' : 'organizationId'
  const originalContent = decryptContent(keys, id, original.message.encryptedContent)
  const isSameMessage =
    original.message.direction === direction &&
    original.connection[recipientKey] === connection[recipientKey] &&
    isSameContent(originalContent, content)
  if (!isSameMessage) throw new ApiError('message_id_conflict')
  return true
}

async function assertDeliverable(
  transaction: Transaction,
  { connection, inReplyToId }: Delivery,
): Promise<void> {
  if (connection.status !== 'active') throw new ApiError('connection_revoked')
  if (connection.organizationSuspendedAt) throw new ApiError('organization_suspended')
  if (!inReplyToId) return

  const answered = await findMessageWithConnection(transaction, inReplyToId)
  const hasSameParties =
    answered?.connection.profileId === connection.profileId &&
    answered.connection.organizationId === connection.organizationId
  if (!hasSameParties) {
    throw new ApiError('not_found', {
      detail: `inReplyToId ${inReplyToId} is not a message between these parties.`,
    })
  }
}

async function storeDelivery(
  { keys, settings }: Dependencies,
  transaction: Transaction,
  { connection, content, ...message }: Delivery,
): Promise<void> {
  const { profileId, organizationId, organizationName, memberReference, displayName } = connection
  const encryptedContent = encryptContent(keys, message.id, content)
  const { rowCount } = await insertMessageQuery(transaction).execute({
    ...message,
    profileId,
    organizationId,
    connectionId: connection.id,
    encryptedContent,
    sizeBytes: sumSizeBytes(content.attachments),
  })
  // The id belongs to a message that row-level security hides from the sender.
  if (rowCount === 0) throw new ApiError('message_id_conflict')

  const owner = { messageId: message.id, profileId, organizationId }
  await insertAttachments(
    transaction,
    content.attachments.map(({ id, fileId }) => ({ id, fileId, ...owner })),
  )
  await issueReceipt(transaction, keys, profileId, {
    iss: settings.publicUrl,
    kind: 'delivered',
    at: message.deliveredAt.toISOString(),
    messageId: message.id,
    direction: message.direction,
    organizationId,
    organizationName,
    memberReference,
    displayName,
    ...getContentClaims(content),
  })
}

/** Stores a message with its receipt. Returns null when the same message was delivered before. */
export async function deliverMessage(
  dependencies: Dependencies,
  transaction: Transaction,
  sender: Caller,
  input: NewMessage & { profileId: string; replyDueOn?: string | null },
): Promise<Delivery | null> {
  const changeSequence = await lockMailbox(transaction, input.profileId)
  const delivery: Delivery = {
    id: input.id,
    direction: sender.role === 'member' ? 'outbound' : 'inbound',
    inReplyToId: input.inReplyToId ?? null,
    replyDueOn: input.replyDueOn ?? null,
    connection: await selectConnection(transaction, input.connectionId),
    content: {
      subject: input.subject,
      body: input.body ?? '',
      attachments: await resolveAttachments(transaction, sender, input.attachments),
    },
    changeSequence,
    deliveredAt: dependencies.getCurrentTime(),
  }
  if (await isAlreadyDelivered(transaction, dependencies.keys, delivery)) return null

  await assertDeliverable(transaction, delivery)
  await storeDelivery(dependencies, transaction, delivery)
  return delivery
}
