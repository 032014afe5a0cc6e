import { z } from 'zod'

import { i18n } from '@/i18n'
import { formatNumber } from '@/i18n/formatNumber'
import type { Connection } from '@/sdk/generated/client'
import { sendMessageBodyBodyMax, sendMessageBodySubjectMax } from '@/sdk/generated/schemas'
import type { Draft, DraftAttachment } from '@/store/draftStore'

import { TextFieldSchema } from '../formFields'
import { findActiveConnection } from '../organizations/connections'

function createLimitedTextSchema(maxLength: number): z.ZodString {
  return TextFieldSchema.max(maxLength, {
    error: () => i18n.t('compose.errors.tooLong', { limit: formatNumber(maxLength) }),
  })
}

const SendableDraftSchema = z.object({
  connection: z.object(
    { id: z.string(), organizationId: z.string() },
    { error: () => i18n.t('compose.errors.recipientRequired') },
  ),
  attachments: z
    .array(z.custom<DraftAttachment>())
    .min(1, { error: () => i18n.t('compose.errors.attachmentRequired') }),
  subject: createLimitedTextSchema(sendMessageBodySubjectMax).min(1, {
    error: () => i18n.t('compose.errors.subjectRequired'),
  }),
  body: createLimitedTextSchema(sendMessageBodyBodyMax),
})

type SendableDraft = z.infer<typeof SendableDraftSchema>

export type DraftErrors = Partial<Record<keyof SendableDraft, string[]>>

/** On success, the data holds the trimmed text and the recipient's active connection. */
export function parseDraft(
  draft: Draft,
  connections: Connection[],
): z.ZodSafeParseResult<SendableDraft> {
  const connection = draft.organizationId && findActiveConnection(connections, draft.organizationId)
  return SendableDraftSchema.safeParse({ ...draft, connection })
}

export function getDraftErrors(draft: Draft, connections: Connection[]): DraftErrors {
  const { error } = parseDraft(draft, connections)
  return error ? z.flattenError(error).fieldErrors : {}
}
