import { z } from 'zod'

import { TextSchema } from '../../http/fields.ts'

const MAX_URL_LENGTH = 2_000

/** Credentials are refused because the URL is stored unencrypted; the signature authenticates. */
function isHttpsUrlWithoutCredentials(text: string): boolean {
  if (!URL.canParse(text)) return false
  const { protocol, username, password } = new URL(text)
  return protocol === 'https:' && !username && !password
}

export const WebhookUrlSchema = TextSchema.trim()
  .max(MAX_URL_LENGTH)
  .refine(isHttpsUrlWithoutCredentials, 'Expected an https URL without user name or password')
  .meta({ format: 'uri', example: 'https://hr.example.org/siegelpost' })

export const WebhookSchema = z
  .object({
    url: WebhookUrlSchema,
    secret: z.string().meta({
      description: 'The signing secret, in the form that Standard Webhooks libraries take.',
      example: 'whsec_ZXhhbXBsZS1zZWNyZXQtb2YtMzItcmFuZG9tLWJ5dGU=',
    }),
  })
  .meta({ id: 'Webhook' })

export type Webhook = z.infer<typeof WebhookSchema>
