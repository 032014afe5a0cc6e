import https from 'node:https'

import {
  RequestFilteringHttpsAgent,
  type RequestFilteringAgentOptions,
} from 'request-filtering-agent'

const WEBHOOK_TIMEOUT_MS = 10_000

export type WebhookRequest = { url: string; headers: Record<string, string>; body: string }

export type WebhookClient = {
  /** Resolves to the response status. Redirects are not followed. */
  postWebhook: (request: WebhookRequest) => Promise<number>
}

/**
 * Refuses private, loopback and link-local addresses after DNS resolution, except those that
 * `agentOptions` allows.
 */
export function createWebhookClient(
  agentOptions?: https.AgentOptions & RequestFilteringAgentOptions,
): WebhookClient {
  const agent = new RequestFilteringHttpsAgent(agentOptions)
  return {
    postWebhook: ({ url, headers, body }) =>
      new Promise((resolve, reject) => {
        const signal = AbortSignal.timeout(WEBHOOK_TIMEOUT_MS)
        const request = https.request(
          url,
          { method: 'POST', headers, agent, signal },
          (response) => {
            resolve(Number(response.statusCode))
            response.destroy()
          },
        )
        request.on('error', reject).end(body)
      }),
  }
}
