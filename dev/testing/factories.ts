import { createHash, randomUUID } from 'node:crypto'

import type { Attachment, Connection, Folder, Message, Profile } from '@/sdk/generated/client'

export const PROFILE_ID = '7d0c3a52-1b6e-4f0a-8a3d-2c9e5b7f4a10'
const CREATED_AT = '2027-01-04T09:00:00.000Z'

export function createProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    id: PROFILE_ID,
    authUserId: randomUUID(),
    email: 'erika@example.org',
    displayName: 'Erika Mustermann',
    contactEmail: 'erika@example.org',
    locale: 'en',
    pushEnabled: false,
    termsAcceptedAt: CREATED_AT,
    hasPin: true,
    pinResetEffectiveAt: null,
    createdAt: CREATED_AT,
    ...overrides,
  }
}

export function createConnection({
  name = 'Havelwerk GmbH',
  organizationId = randomUUID(),
  ...overrides
}: Partial<Connection> & { name?: string } = {}): Connection {
  return {
    id: randomUUID(),
    profileId: PROFILE_ID,
    organizationId,
    organization: { id: organizationId, name, category: 'employer', logoPath: null },
    status: 'active',
    createdAt: CREATED_AT,
    revokedAt: null,
    ...overrides,
  }
}

/** An unread inbound message without attachments. */
export function createMessage(connection: Connection, overrides: Partial<Message> = {}): Message {
  const sentAt = overrides.sentAt ?? CREATED_AT
  return {
    id: randomUUID(),
    connectionId: connection.id,
    organizationId: connection.organizationId,
    direction: 'inbound',
    subject: 'Entgeltabrechnung',
    body: 'Guten Tag',
    attachments: [],
    status: overrides.readAt ? 'read' : 'delivered',
    sentAt,
    deliveredAt: sentAt,
    readAt: null,
    inReplyToId: null,
    replyDueOn: null,
    repliedAt: null,
    replyDismissed: false,
    folderId: null,
    deletedByMember: false,
    ...overrides,
  }
}

export function createPdfBytes(content: string = randomUUID()) {
  return new TextEncoder().encode(`%PDF-1.7\n${content}`)
}

export function createAttachment(
  bytes: Uint8Array = createPdfBytes(),
  overrides: Partial<Attachment> = {},
): Attachment {
  return {
    id: randomUUID(),
    fileId: randomUUID(),
    fileName: 'Brief.pdf',
    mimeType: 'application/pdf',
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    ...overrides,
  }
}

export function createFolder(overrides: Partial<Folder> = {}): Folder {
  return {
    id: randomUUID(),
    profileId: PROFILE_ID,
    name: 'Steuer',
    createdAt: CREATED_AT,
    ...overrides,
  }
}
