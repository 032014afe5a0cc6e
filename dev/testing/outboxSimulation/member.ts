import { CancelledError, SessionEndedError } from '@/sdk/errors'
import { discardDraft, updateDraft } from '@/services/drafts/drafts'
import { editOutboxItem, queueDraft, retryOutboxItem } from '@/services/outbox/outboxActions'
import { draftStore } from '@/store/draftStore'
import { listOutboxItems } from '@/store/outboxStore'

import { createPdfFile, writeDraft } from '../outbox'
import type { TestApp } from '../session'

/** The last version that reached the disk. `subject` is unique and never edited. */
type WrittenMessage = {
  id: string
  subject: string
  body: string
  files: Uint8Array[]
  /** False while the member has not seen Send succeed. */
  isSubmitted: boolean
}

/** Acts only through the functions that the screens call, and records what it wrote. */
export function createMember(organizationId: string, hasCrashed: () => boolean) {
  const writtenMessages: WrittenMessage[] = []

  function pressSend(message: WrittenMessage) {
    updateDraft(message.id, { organizationId })
    message.isSubmitted = queueDraft(message.id) === 'queued' && !hasCrashed()
  }

  async function sendMessage(app: TestApp, fileCount: number) {
    const subject = `Message ${writtenMessages.length}`
    const files = Array.from({ length: fileCount }, (_, index) =>
      createPdfFile(`${subject}.${index}.pdf`),
    )
    try {
      const id = await writeDraft(app, { subject, files })
      if (hasCrashed()) return
      const fileContents = files.map(({ bytes }) => bytes)
      const message = { id, subject, body: '', files: fileContents, isSubmitted: false }
      writtenMessages.push(message)
      pressSend(message)
    } catch (error) {
      if (!(error instanceof SessionEndedError || error instanceof CancelledError)) throw error
    }
  }

  function editFirstUnsentMessage(sendsAgain: boolean) {
    const unsentIds = listOutboxItems().map(({ id }) => id)
    const message = writtenMessages.find(({ id }) => unsentIds.includes(id))
    if (!message) return
    editOutboxItem(message.id)
    message.isSubmitted = false
    updateDraft(message.id, { body: `${message.body}x` })
    if (hasCrashed()) return
    message.body += 'x'
    if (sendsAgain) pressSend(message)
  }

  return {
    writtenMessages,
    sendMessage,
    editFirstUnsentMessage,
    sendDrafts: () => writtenMessages.filter(({ isSubmitted }) => !isSubmitted).forEach(pressSend),
    retryFailedItems: () => writtenMessages.forEach(({ id }) => retryOutboxItem(id)),
    discardIncompleteDrafts() {
      for (const draft of draftStore.listRecords()) {
        if (!writtenMessages.some(({ id }) => id === draft.id)) discardDraft(draft.id)
      }
    },
  }
}
