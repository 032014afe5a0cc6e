import { i18n } from '@/i18n'
import { formatDateTime } from '@/i18n/formatDate'
import { getPlatform } from '@/platform'
import { getDownloadEvidenceUrl, type Attachment, type Message } from '@/sdk/generated/client'
import type { TransferOptions } from '@/sdk/transfers'
import { downloadStore, type Integrity } from '@/store/downloadStore'
import { useMailboxStore } from '@/store/mailboxStore'
import { getProfileStorage } from '@/store/profileStorage'

import { downloadAttachment, toStoredDocument } from '../attachments/downloads'
import { checkIntegrity } from '../attachments/integrity'
import { shareStoredFile, shareTemporaryFile } from '../attachments/sharing'
import { decryptStoredFile, removeTemporaryFile } from '../attachments/storedFiles'
import { trackEvent } from '../diagnostics/usageEvents'
import { toCalendarDate } from '../messages/calendar'
import { findOrganization } from '../organizations/connections'
import { requestSync } from '../sync/syncScheduler'
import { downloadZip } from './downloadZip'

const BODY_FILE_KEY = 'cache.sharedBody'

function getOrganizationName({ organizationId }: Message): string {
  return findOrganization(useMailboxStore.getState().connections, organizationId)?.name ?? ''
}

function getExportName(message: Message): string {
  const date = toCalendarDate(new Date(message.deliveredAt))
  return `${date} ${getOrganizationName(message)} - ${message.subject}`
}

/** Downloads the attachment if necessary, and shares it only if it is verified. */
export async function shareAttachment(
  messageId: string,
  attachment: Attachment,
  signal?: AbortSignal,
): Promise<Integrity> {
  if (!downloadStore.getRecord(attachment.id)) await downloadAttachment(messageId, attachment)
  const copy = await decryptStoredFile(toStoredDocument(attachment))
  const integrity = checkIntegrity(attachment, copy)
  if (integrity === 'altered') removeTemporaryFile(copy.uri)
  else await shareTemporaryFile({ uri: copy.uri, mimeType: attachment.mimeType }, signal)
  return integrity
}

/** Shares the subject, organization, time and text as a PDF. It needs no network. */
export async function shareMessageBody(message: Message, signal?: AbortSignal): Promise<void> {
  const { files } = getProfileStorage()
  const name = getOrganizationName(message)
  const party = i18n.t(`inbox.direction.${message.direction}`, { name })
  const text = `${party}\n${formatDateTime(message.sentAt)}\n\n${message.body}`
  const uri = await getPlatform().pdfBuilder.buildFromText({ title: message.subject, text })
  try {
    // The builder chooses its own file name; a copy out of the file store takes the message's.
    await files.importFile(BODY_FILE_KEY, uri)
    const fileName = getExportName(message)
    await shareStoredFile({ fileKey: BODY_FILE_KEY, fileName, mimeType: 'application/pdf' }, signal)
  } finally {
    removeTemporaryFile(uri)
    await files.removeFile(BODY_FILE_KEY)
  }
}

export async function shareEvidence(message: Message, options: TransferOptions): Promise<void> {
  // A queued read receipt belongs in the evidence.
  await requestSync()
  const name = `${getExportName(message)} - ${i18n.t('proof.title')}`
  const file = await downloadZip(getDownloadEvidenceUrl(message.id), name, options)
  await shareTemporaryFile(file, options.signal)
  trackEvent('evidence_exported')
}
