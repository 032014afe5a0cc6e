import { randomUUID } from 'node:crypto'

import type { Accounts } from './accounts.ts'

export type OperationInput = { id?: string; query?: object; body?: object }

/** Builds a valid request of `caller` in which exactly one id names a resource of `owner`. */
type Fixture = (owner: Accounts, caller: Accounts) => OperationInput

function createMemberMessage(caller: Accounts, overrides: object) {
  const { connectionId, memberAttachment } = caller
  return {
    id: randomUUID(),
    connectionId,
    subject: 'Antrag',
    attachments: [memberAttachment],
    ...overrides,
  }
}

function createOrganizationMessage({ memberReference }: Accounts, overrides: object) {
  return { id: randomUUID(), memberReference, subject: 'Bescheid', body: 'Guten Tag', ...overrides }
}

const organizationMessageFixtures: Fixture[] = [
  ({ memberReference }, caller) => ({
    body: createOrganizationMessage(caller, { memberReference }),
  }),
  (owner, caller) => ({
    body: createOrganizationMessage(caller, { inReplyToId: owner.outboundId }),
  }),
  (owner, caller) => ({
    body: createOrganizationMessage(caller, { attachments: [owner.organizationAttachment] }),
  }),
]

/** By operationId, one fixture for each id that the operation takes. */
export const OPERATION_FIXTURES: Record<string, Fixture[]> = {
  revokeSession: [(owner) => ({ id: owner.sessionId })],
  exportArchive: [({ folderId }) => ({ query: { folderId } })],
  revokeConnection: [(owner) => ({ id: owner.connectionId })],
  downloadFile: [(owner) => ({ id: owner.organizationAttachment.fileId })],
  sendMessage: [
    ({ connectionId }, caller) => ({ body: createMemberMessage(caller, { connectionId }) }),
    (owner, caller) => ({ body: createMemberMessage(caller, { inReplyToId: owner.inboundId }) }),
    (owner, caller) => ({
      body: createMemberMessage(caller, { attachments: [owner.memberAttachment] }),
    }),
  ],
  getMessage: [(owner) => ({ id: owner.inboundId })],
  updateMessage: [
    (owner) => ({ id: owner.inboundId, body: { deletedByMember: true } }),
    ({ folderId }, caller) => ({ id: caller.inboundId, body: { folderId } }),
  ],
  markMessageRead: [(owner) => ({ id: owner.inboundId })],
  downloadEvidence: [(owner) => ({ id: owner.inboundId })],
  renameFolder: [(owner) => ({ id: owner.folderId, body: { name: 'Gehalt' } })],
  deleteFolder: [(owner) => ({ id: owner.folderId })],

  deleteInvitation: [(owner) => ({ id: owner.invitation.id })],
  createInvitationPdf: [
    (owner) => ({ body: { locale: 'de', invitations: [{ code: owner.invitation.code }] } }),
  ],
  revokeOrganizationConnection: [(owner) => ({ id: owner.connectionId })],
  downloadOrganizationFile: [(owner) => ({ id: owner.memberAttachment.fileId })],
  sendOrganizationMessage: organizationMessageFixtures,
  sendMessageBatch: organizationMessageFixtures.map((createInput) => (owner, caller) => ({
    body: { messages: [createInput(owner, caller).body] },
  })),
  getOrganizationMessage: [(owner) => ({ id: owner.outboundId })],
  markOrganizationMessageRead: [(owner) => ({ id: owner.outboundId })],
  downloadOrganizationEvidence: [(owner) => ({ id: owner.outboundId })],
}
