import { and, eq, gt, isNull } from 'drizzle-orm'
import { Webhook } from 'standardwebhooks'

import { decryptText } from '../../crypto/encryption.ts'
import { organizationEvents, organizations, webhooks } from '../../db/schema/index.ts'
import type { Dependencies } from '../../dependencies.ts'
import { addMilliseconds, DAY_MS, SECOND_MS } from '../../time.ts'
import type { OrganizationEvent } from '../organizationEvents/schemas.ts'
import { toOrganizationEvent } from '../organizationEvents/service.ts'
import type { WebhookRequest } from './client.ts'

/** The queue's own backoff runs from 3 seconds to about 6 hours and would last four days. */
const RETRY_PERIOD_MS = 3 * DAY_MS

class WebhookStatusError extends Error {
  override name = 'WebhookStatusError'
  /** The log keeps an error's code, but not its message. */
  readonly code: string

  constructor(status: number) {
    super(`The webhook endpoint answered ${status}, expected 2xx`)
    this.code = `http_${status}`
  }
}

function createSignedRequest(
  event: OrganizationEvent,
  { url, secret }: { url: string; secret: string },
  now: Date,
): WebhookRequest {
  // Standard Webhooks calls the event's time `timestamp`.
  const body = JSON.stringify({ ...event, timestamp: event.createdAt })
  const headers = {
    'content-type': 'application/json',
    'user-agent': 'Siegelpost',
    'webhook-id': event.id,
    'webhook-timestamp': String(Math.floor(now.getTime() / SECOND_MS)),
    'webhook-signature': new Webhook(secret).sign(event.id, now, body),
  }
  return { url, headers, body }
}

/**
 * Rejects unless the endpoint answers 2xx. Sends nothing when the event is erased or past the retry
 * period, the webhook is deleted or the organization is suspended.
 */
export async function deliverWebhook(
  { database, keys, webhookClient, getCurrentTime }: Dependencies,
  { eventId }: { eventId: string },
): Promise<void> {
  const now = getCurrentTime()
  const [row] = await database.queryAsSystem((transaction) =>
    transaction
      .select({ event: organizationEvents, webhook: webhooks })
      .from(organizationEvents)
      .innerJoin(webhooks, eq(webhooks.organizationId, organizationEvents.organizationId))
      .innerJoin(organizations, eq(organizations.id, organizationEvents.organizationId))
      .where(
        and(
          eq(organizationEvents.id, eventId),
          gt(organizationEvents.createdAt, addMilliseconds(now, -RETRY_PERIOD_MS)),
          isNull(organizations.suspendedAt),
        ),
      ),
  )
  if (!row) return

  const { organizationId, url, encryptedSecret } = row.webhook
  const secret = decryptText(keys, organizationId, encryptedSecret)
  const request = createSignedRequest(toOrganizationEvent(row.event), { url, secret }, now)
  const status = await webhookClient.postWebhook(request)
  if (status < 200 || status >= 300) throw new WebhookStatusError(status)
}
