import { randomUUID } from 'node:crypto'

import type { Caller } from '../../src/db/database.ts'
import type { Dependencies } from '../../src/dependencies.ts'
import { revokeConnection } from '../../src/modules/connections/service.ts'
import { createFolder } from '../../src/modules/folders/service.ts'
import type { AttachmentReferences } from '../../src/modules/messages/schemas.ts'
import { updateMessage } from '../../src/modules/messages/service.ts'
import { toMemberCaller, toOrganizationCaller } from '../callers.ts'
import { uploadAttachments, type NamedFile } from '../files.ts'
import type { DemoOrganizations } from '../organizations.ts'
import { DEMO_MEMBER } from './documents/correspondent.ts'
import { renderDocument } from './documents/document.ts'
import { createPastConnection, deliverPastMessage } from './history.ts'
import { FOLDER_NAMES, type Correspondence, type DemoMessage } from './messages/correspondence.ts'
import { havelwerkCorrespondence } from './messages/havelwerk.ts'
import { nordlichtCorrespondence } from './messages/nordlicht.ts'
import { stadtwerkeCorrespondence } from './messages/stadtwerke.ts'
import { tsvCorrespondence } from './messages/tsv.ts'
import { ORGANIZATION_TEMPLATES, type TemplateName } from './organizationTemplates.ts'

const CORRESPONDENCES = [
  havelwerkCorrespondence,
  nordlichtCorrespondence,
  tsvCorrespondence,
  stadtwerkeCorrespondence,
]

// All copies of the mailbox share the rendered files and the organizations' uploads.
const filesByMessage = new Map<DemoMessage, NamedFile[]>()
const attachmentsByMessage = new Map<DemoMessage, AttachmentReferences>()

function renderFiles(template: TemplateName, message: DemoMessage): Promise<NamedFile[]> {
  const organization = ORGANIZATION_TEMPLATES[template]
  const defaults = {
    sender: message.isOutbound ? DEMO_MEMBER : organization,
    recipient: message.isOutbound ? organization : DEMO_MEMBER,
    date: message.deliveredAt,
    title: message.subject,
  }
  return Promise.all(
    message.files.map(async (file) => ({
      fileName: file.fileName,
      bytes: 'render' in file ? file.render() : await renderDocument({ ...defaults, ...file }),
    })),
  )
}

async function getAttachments(
  dependencies: Dependencies,
  sender: Caller,
  template: TemplateName,
  message: DemoMessage,
): Promise<AttachmentReferences> {
  const files = filesByMessage.get(message) ?? (await renderFiles(template, message))
  filesByMessage.set(message, files)
  const attachments =
    attachmentsByMessage.get(message) ?? (await uploadAttachments(dependencies, sender, files))
  // Only its uploader can attach a file, and each copy has another member.
  if (sender.role === 'organization') attachmentsByMessage.set(message, attachments)
  return attachments
}

async function seedCorrespondence(
  dependencies: Dependencies,
  parties: { profileId: string; organizationId: string },
  folderIdsByName: Map<string, string>,
  { template, connectedAt, isRevoked, messages }: Correspondence,
): Promise<void> {
  const member = toMemberCaller(parties.profileId)
  const connection = await createPastConnection(dependencies, parties, connectedAt)
  let previousMessageId: string | undefined
  for (const message of messages) {
    const sender = message.isOutbound ? member : toOrganizationCaller(parties.organizationId)
    const messageId = await deliverPastMessage(dependencies, connection, sender, {
      ...message,
      attachments: await getAttachments(dependencies, sender, template, message),
      inReplyToId: message.isReply ? previousMessageId : undefined,
    })
    const folderId = message.folderName && folderIdsByName.get(message.folderName)
    if (folderId) await updateMessage(dependencies, member, messageId, { folderId })
    previousMessageId = messageId
  }
  if (isRevoked) await revokeConnection(dependencies, member, connection.id)
}

/** Fills an onboarded member's empty mailbox with 18 months of correspondence. */
export async function seedDemoMailbox(
  dependencies: Dependencies,
  organizations: DemoOrganizations,
  profileId: string,
): Promise<void> {
  const folderIdsByName = new Map(FOLDER_NAMES.map((name) => [name, randomUUID()]))
  for (const [name, id] of folderIdsByName) {
    await createFolder(dependencies, toMemberCaller(profileId), { id, name })
  }
  await Promise.all(
    CORRESPONDENCES.map((correspondence) => {
      const parties = { profileId, organizationId: organizations[correspondence.template].id }
      return seedCorrespondence(dependencies, parties, folderIdsByName, correspondence)
    }),
  )
}
