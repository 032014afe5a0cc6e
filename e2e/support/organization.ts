import { randomUUID } from 'node:crypto'

import { createPdfFile, type TestFile } from './files'
import { createHttpClient, devClient } from './http'
import type { Member, MessageOptions } from './member'

export type Organization = ReturnType<typeof createOrganizationClient>

type Credentials = { id: string; name: string; apiKey: string }
type Recipient = Pick<Member, 'profileId'>
type MessageFilter = { direction?: 'inbound' | 'outbound'; status?: 'delivered' | 'read' }

function getMemberReference({ profileId }: Recipient): string {
  return `P-${profileId.slice(0, 8)}`
}

/** Returns a client for the real organization API. */
export function createOrganizationClient(credentials: Credentials) {
  const client = createHttpClient(credentials.apiKey)
  const { request } = client

  function createInvitation(overrides = {}) {
    return request('POST', '/org/v1/invitations', { memberReference: randomUUID(), ...overrides })
  }

  function uploadFile(file: TestFile) {
    return client.uploadFile('/org/v1/files', file)
  }

  return {
    ...credentials,
    request,
    createInvitation,
    uploadFile,

    async linkMember(member: Recipient) {
      const memberReference = getMemberReference(member)
      const { code } = await createInvitation({ memberReference, relink: true })
      const connection = await devClient.request(
        'POST',
        `/dev/members/${member.profileId}/connections`,
        { code },
      )
      return { connectionId: connection.id, memberReference }
    },

    /** Posts to a member that `linkMember` has linked. Without `files`, it attaches one PDF. */
    async postMessage(
      member: Recipient,
      { files, ...fields }: MessageOptions & { replyDueOn?: string } = {},
    ) {
      return request('POST', '/org/v1/messages', {
        id: randomUUID(),
        memberReference: getMemberReference(member),
        subject: 'Entgeltabrechnung',
        body: 'Guten Tag, anbei erhalten Sie unser Schreiben.',
        attachments: await Promise.all((files ?? [await createPdfFile()]).map(uploadFile)),
        ...fields,
      })
    },

    async listMessages(filter: MessageFilter = {}) {
      const { messages } = await request('GET', `/org/v1/messages?${new URLSearchParams(filter)}`)
      return messages
    },

    getMessage: (messageId: string) => request('GET', `/org/v1/messages/${messageId}`),
    markMessageRead: (messageId: string) => request('POST', `/org/v1/messages/${messageId}/read`),
    downloadFile: (fileId: string) => client.downloadBytes(`/org/v1/files/${fileId}`),
    revokeConnection: (connectionId: string) =>
      request('DELETE', `/org/v1/connections/${connectionId}`),
  }
}
