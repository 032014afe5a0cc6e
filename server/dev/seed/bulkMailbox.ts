import { randomUUID } from 'node:crypto'

import { subHours } from 'date-fns/subHours'

import type { Transaction } from '../../src/db/database.ts'
import { attachments, messages } from '../../src/db/schema/index.ts'
import type { Dependencies } from '../../src/dependencies.ts'
import { selectConnection, type ConnectionRow } from '../../src/modules/connections/queries.ts'
import { lockMailbox } from '../../src/modules/mailbox/lockMailbox.ts'
import { resolveAttachments, sumSizeBytes } from '../../src/modules/messages/attachments.ts'
import {
  encryptContent,
  getContentClaims,
  type MessageContent,
} from '../../src/modules/messages/content.ts'
import type { Attachment } from '../../src/modules/messages/schemas.ts'
import { issueReceipt } from '../../src/modules/receipts/service.ts'
import { toOrganizationCaller } from '../callers.ts'
import { uploadAttachments } from '../files.ts'
import type { DemoOrganizations } from '../organizations.ts'
import { DEMO_MEMBER } from './documents/correspondent.ts'
import { renderDocument } from './documents/document.ts'
import { createPastConnection, getReadTime } from './history.ts'
import { formatBody } from './messages/correspondence.ts'
import { SEED_TIME } from './messages/dates.ts'
import {
  ORGANIZATION_TEMPLATES,
  TEMPLATE_NAMES,
  type TemplateName,
} from './organizationTemplates.ts'

type BulkMessage = { id: string; content: MessageContent; deliveredAt: Date; readAt: Date | null }

const DELIVERY_INTERVAL_HOURS = 7
const UNREAD_MESSAGE_COUNT = 5
const BATCH_SIZE = 50
const BODY = formatBody('im Anhang finden Sie ein neues Schreiben für Ihre Unterlagen.')
const TITLES: Record<TemplateName, string> = {
  havelwerk: 'Zeitnachweis',
  nordlicht: 'Leistungsabrechnung',
  tsv: 'Vereinsnachrichten',
  stadtwerke: 'Verbrauchsübersicht',
}

/** Index 0 is the newest message. */
function getDeliveryTime(index: number): Date {
  return subHours(SEED_TIME, index * DELIVERY_INTERVAL_HOURS)
}

function createBulkMessage(index: number, subject: string, files: Attachment[]): BulkMessage {
  const deliveredAt = getDeliveryTime(index)
  return {
    id: randomUUID(),
    content: {
      subject,
      body: BODY,
      attachments: files.map((file) => ({ ...file, id: randomUUID() })),
    },
    deliveredAt,
    readAt: index < UNREAD_MESSAGE_COUNT ? null : getReadTime(deliveredAt),
  }
}

/** Inserts rows directly, since 10,000 single deliveries take minutes. The receipts are real. */
async function insertBatch(
  { keys, settings }: Dependencies,
  transaction: Transaction,
  connection: ConnectionRow,
  batch: BulkMessage[],
): Promise<void> {
  const { profileId, organizationId, organizationName, memberReference, displayName } = connection
  const parties = { profileId, organizationId }
  const changeSequence = await lockMailbox(transaction, profileId)
  const columns = {
    ...parties,
    connectionId: connection.id,
    direction: 'inbound',
    changeSequence,
  } as const
  const messageRows = batch.map(({ content, ...message }) => ({
    ...message,
    ...columns,
    encryptedContent: encryptContent(keys, message.id, content),
    sizeBytes: sumSizeBytes(content.attachments),
  }))
  const attachmentRows = batch.flatMap(({ id: messageId, content }) =>
    content.attachments.map(({ id, fileId }) => ({ ...parties, id, fileId, messageId })),
  )
  await transaction.insert(messages).values(messageRows)
  await transaction.insert(attachments).values(attachmentRows)

  const partyClaims = { organizationId, organizationName, memberReference, displayName }
  await Promise.all(
    batch.map(async ({ id, content, deliveredAt, readAt }) => {
      const claims = {
        iss: settings.publicUrl,
        messageId: id,
        direction: columns.direction,
        ...partyClaims,
        ...getContentClaims(content),
      }
      for (const [kind, time] of [
        ['delivered', deliveredAt],
        ['read', readAt],
      ] as const) {
        if (!time) continue
        await issueReceipt(transaction, keys, profileId, {
          ...claims,
          kind,
          at: time.toISOString(),
        })
      }
    }),
  )
}

/** Fills an onboarded member's empty mailbox with numbered messages from the four organizations. */
export async function seedBulkMailbox(
  dependencies: Dependencies,
  organizations: DemoOrganizations,
  profileId: string,
  messageCount: number,
): Promise<void> {
  const allIndexes = Array.from({ length: messageCount }, (_, index) => index)
  for (const [templateIndex, template] of TEMPLATE_NAMES.entries()) {
    const parties = { profileId, organizationId: organizations[template].id }
    const sender = toOrganizationCaller(parties.organizationId)
    const { id } = await createPastConnection(dependencies, parties, getDeliveryTime(messageCount))
    const title = TITLES[template]
    const bytes = await renderDocument({
      sender: ORGANIZATION_TEMPLATES[template],
      recipient: DEMO_MEMBER,
      date: SEED_TIME,
      title,
      blocks: [BODY],
    })
    const references = await uploadAttachments(dependencies, sender, [
      { fileName: `${title}.pdf`, bytes },
    ])

    const indexes = allIndexes.filter((index) => index % TEMPLATE_NAMES.length === templateIndex)
    for (let offset = 0; offset < indexes.length; offset += BATCH_SIZE) {
      await dependencies.database.runAsSystem(async (transaction) => {
        const files = await resolveAttachments(transaction, sender, references)
        const batch = indexes
          .slice(offset, offset + BATCH_SIZE)
          .map((index) => createBulkMessage(index, `${title} Nr. ${messageCount - index}`, files))
        await insertBatch(dependencies, transaction, await selectConnection(transaction, id), batch)
      })
    }
  }
}
