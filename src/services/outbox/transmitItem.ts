import { api } from '@/sdk/api'
import { ApiError, hasErrorCode } from '@/sdk/errors'
import type { MessageWithReceipts } from '@/sdk/generated/client'
import { useMailboxStore } from '@/store/mailboxStore'
import { updateOutboxItem, type OutboxItem } from '@/store/outboxStore'

import { findActiveConnection } from '../organizations/connections'
import { UnsendableError } from './sendFailure'
import { reloadItem, uploadAttachments } from './uploads'

/** Prefers the active connection, since the member may have linked the organization again. */
function resolveConnectionId(item: OutboxItem): string {
  const { connections } = useMailboxStore.getState()
  const activeConnection = findActiveConnection(connections, item.organizationId)
  if (activeConnection) return activeConnection.id

  // Otherwise the server decides: it confirms an earlier delivery on a revoked connection too.
  const isRevoked = connections.some(({ id }) => id === item.connectionId)
  if (isRevoked && item.deliveryState === 'notDelivered')
    throw new UnsendableError({ reason: 'connectionRevoked' })
  return item.connectionId
}

async function uploadAndPost(itemId: string, signal: AbortSignal): Promise<MessageWithReceipts> {
  const connectionId = resolveConnectionId(reloadItem(itemId, signal))
  const attachments = await uploadAttachments(itemId, signal)
  const { messageId: id, subject, body, inReplyToId, deliveryState } = reloadItem(itemId, signal)

  // Saved before the request, whose response can be lost.
  updateOutboxItem(itemId, { deliveryState: 'unknown' })
  try {
    return await api.sendMessage({ id, connectionId, subject, body, inReplyToId, attachments })
  } catch (error) {
    if (error instanceof ApiError && !signal.aborted) {
      // A 4xx rules out this request. The server looks for the id before it checks the connection,
      // so `connection_revoked` rules out the earlier requests as well.
      const isRevoked = error.code === 'connection_revoked'
      updateOutboxItem(itemId, { deliveryState: isRevoked ? 'notDelivered' : deliveryState })
    }
    throw error
  }
}

/**
 * Uploads the item's files and posts its message. `file_not_found` does not name the file, but the
 * server removes unattached files by age: they are uploaded again oldest first, each at most once.
 */
export async function transmitItem(
  item: OutboxItem,
  signal: AbortSignal,
): Promise<MessageWithReceipts> {
  for (let repeatCount = 0; repeatCount < item.attachments.length; repeatCount += 1) {
    try {
      return await uploadAndPost(item.id, signal)
    } catch (error) {
      if (!hasErrorCode(error, 'file_not_found')) throw error
      updateOutboxItem(item.id, { uploads: reloadItem(item.id, signal).uploads.slice(1) })
    }
  }
  return uploadAndPost(item.id, signal)
}
