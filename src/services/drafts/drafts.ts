import { i18n } from '@/i18n'
import { getPlatform } from '@/platform'
import { draftStore, selectNewestFirst, type Draft } from '@/store/draftStore'
import { useMailboxStore } from '@/store/mailboxStore'

import { listActiveConnections } from '../organizations/connections'
import { showToast } from '../toasts'
import { removeDraftFiles } from './attachmentFiles'
import { toReplySubject } from './labels'

export type DraftTarget = { draftId?: string; inReplyToId?: string; connectionId?: string }

type DraftState = { records: ReadonlyMap<string, Draft> }
type DraftChanges = Partial<Pick<Draft, 'organizationId' | 'subject' | 'body' | 'attachments'>>

/** Whether the draft holds nothing that the member wrote or attached. */
export function isDraftEmpty({ subject, defaultSubject, body, attachments }: Draft): boolean {
  const hasOwnSubject = subject !== defaultSubject && subject.trim() !== ''
  return !hasOwnSubject && body.trim() === '' && attachments.length === 0
}

/** The drafts that are offered to the member, newest first. */
export function selectSavedDrafts(state: DraftState): Draft[] {
  return selectNewestFirst(state).filter((draft) => !isDraftEmpty(draft))
}

/** Returns a saved draft that the member may mean, while a new message is still empty. */
export function findResumableDraft(state: DraftState, newDraft: Draft): Draft | undefined {
  if (newDraft.inReplyToId || !isDraftEmpty(newDraft)) return undefined
  const { organizationId } = newDraft
  return selectSavedDrafts(state).find(
    (draft) => organizationId === null || draft.organizationId === organizationId,
  )
}

function findDefaultRecipientId(connectionId: string | undefined): string | null {
  const candidates = listActiveConnections(useMailboxStore.getState().connections).filter(
    ({ id }) => connectionId === undefined || id === connectionId,
  )
  return candidates.length === 1 ? (candidates[0]?.organizationId ?? null) : null
}

function createDraft({ inReplyToId, connectionId }: DraftTarget): Draft {
  const { crypto } = getPlatform()
  const original = inReplyToId ? useMailboxStore.getState().messagesById.get(inReplyToId) : null
  const defaultSubject = original ? toReplySubject(original.subject) : ''
  return {
    id: crypto.createUuid(),
    messageId: crypto.createUuid(),
    deliveryState: 'notDelivered',
    organizationId: original?.organizationId ?? findDefaultRecipientId(connectionId),
    inReplyToId: original?.id ?? null,
    subject: defaultSubject,
    defaultSubject,
    body: '',
    attachments: [],
    uploads: [],
    updatedAt: new Date().toISOString(),
  }
}

/** Returns the stored draft that `target` names or that answers the same message, or an unsaved one. */
export function findOrCreateDraft(target: DraftTarget): Draft {
  const savedDraft = selectSavedDrafts(draftStore.useStore.getState()).find(
    ({ id, inReplyToId }) => id === target.draftId || inReplyToId === target.inReplyToId,
  )
  return savedDraft ?? createDraft(target)
}

/** Stores the draft, so that it can be edited by id until `closeDraft`. */
export function openDraft(draft: Draft): void {
  if (!draftStore.getRecord(draft.id)) draftStore.saveRecords([draft])
}

export function closeDraft(draftId: string): void {
  const draft = draftStore.getRecord(draftId)
  if (!draft) return
  if (isDraftEmpty(draft)) draftStore.removeRecords([draftId])
  else showToast({ type: 'info', text: i18n.t('compose.draftSaved') })
}

/** Does nothing once the draft is sent or discarded: a keyboard can report text after that. */
export function updateDraft(draftId: string, changes: DraftChanges): void {
  const draft = draftStore.getRecord(draftId)
  if (draft) draftStore.saveRecords([{ ...draft, ...changes, updatedAt: new Date().toISOString() }])
}

export function discardDraft(draftId: string): void {
  const draft = draftStore.getRecord(draftId)
  if (!draft) return
  draftStore.removeRecords([draftId])
  removeDraftFiles(draft.attachments)
}
