import { subHours } from 'date-fns/subHours'

import type { Dependencies } from '../../src/dependencies.ts'
import { toOrganizationCaller } from '../callers.ts'
import { uploadAttachments } from '../files.ts'
import type { DemoOrganizations } from '../organizations.ts'
import { DEMO_MEMBER } from './documents/correspondent.ts'
import { renderDocument } from './documents/document.ts'
import { createPastConnection, deliverPastMessage } from './history.ts'
import { formatBody } from './messages/correspondence.ts'
import {
  ORGANIZATION_TEMPLATES,
  TEMPLATE_NAMES,
  type TemplateName,
} from './organizationTemplates.ts'

const DELIVERY_INTERVAL_HOURS = 7
const UNREAD_MESSAGE_COUNT = 5
const BODY = formatBody('im Anhang finden Sie ein neues Schreiben für Ihre Unterlagen.')
const SUBJECTS: Record<TemplateName, string> = {
  havelwerk: 'Zeitnachweis',
  nordlicht: 'Leistungsabrechnung',
  tsv: 'Vereinsnachrichten',
  stadtwerke: 'Verbrauchsübersicht',
}

/** Fills an onboarded member's empty mailbox with numbered messages from the four organizations. */
export async function seedBulkMailbox(
  dependencies: Dependencies,
  organizations: DemoOrganizations,
  profileId: string,
  messageCount: number,
): Promise<void> {
  const now = dependencies.getCurrentTime()
  const getDeliveryTime = (index: number): Date => subHours(now, index * DELIVERY_INTERVAL_HOURS)

  async function seedOrganization(template: TemplateName, firstIndex: number): Promise<void> {
    const organizationId = organizations[template].id
    const sender = toOrganizationCaller(organizationId)
    const connection = await createPastConnection(
      dependencies,
      { profileId, organizationId },
      getDeliveryTime(messageCount),
    )
    const title = SUBJECTS[template]
    const bytes = await renderDocument({
      sender: ORGANIZATION_TEMPLATES[template],
      recipient: DEMO_MEMBER,
      date: now,
      title,
      blocks: [BODY],
    })
    const attachments = await uploadAttachments(dependencies, sender, [
      { fileName: `${title}.pdf`, bytes },
    ])

    for (let index = firstIndex; index < messageCount; index += TEMPLATE_NAMES.length) {
      await deliverPastMessage(dependencies, connection, sender, {
        subject: `${title} Nr. ${messageCount - index}`,
        body: BODY,
        attachments,
        deliveredAt: getDeliveryTime(index),
        isUnread: index < UNREAD_MESSAGE_COUNT,
      })
    }
  }

  await Promise.all(TEMPLATE_NAMES.map(seedOrganization))
}
