import { and, eq, sql } from 'drizzle-orm'

import { organizationEvents } from '../../db/schema/index.ts'
import type { Job } from '../../jobs/queue.ts'
import { lockMailbox } from '../mailbox/lockMailbox.ts'
import { findMessageWithConnection } from '../messages/queries.ts'
import { appendOrganizationEvent } from '../organizationEvents/appendEvent.ts'
import type { MessagePayload } from './queries.ts'

/** Reports a message that the member deleted unread too: organizations never learn of a deletion. */
export const unreadEventJob: Job<MessagePayload> = {
  name: 'append_unread_event',
  run: ({ database, getCurrentTime }, { messageId }) =>
    database.runAsSystem(async (transaction) => {
      const row = await findMessageWithConnection(transaction, messageId)
      if (!row || row.message.readAt) return
      const { connection } = row

      // Under the lock, this finds the event of an earlier run as well as a concurrent read's.
      await lockMailbox(transaction, connection.profileId)
      const eventCount = await transaction.$count(
        organizationEvents,
        and(
          eq(organizationEvents.profileId, connection.profileId),
          sql`${organizationEvents.data} ->> 'messageId' = ${messageId}`,
        ),
      )
      if (eventCount > 0) return
      await appendOrganizationEvent(transaction, {
        type: 'message.unread',
        connection,
        messageId,
        createdAt: getCurrentTime(),
      })
    }),
}
