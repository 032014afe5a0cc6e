import { randomUUID } from 'node:crypto'

import type { DevSession } from '../../dev/browser/appControls'
import type { Message, MessageWithReceipts } from '../../src/sdk/generated/client'
import { createPdfFile, type TestFile } from './files'
import { createHttpClient, devClient } from './http'

export type Member = ReturnType<typeof createMemberClient>

export type MessageOptions = {
  subject?: string
  body?: string
  files?: TestFile[]
  inReplyToId?: string
}

export function createMemberClient({ pin, ...signInResult }: DevSession) {
  const { id: profileId, email } = signInResult.profile
  const { request, uploadFile } = createHttpClient(signInResult.accessToken)

  /** Returns the first 1,000 messages of the feed, newest first. */
  async function listMessages(): Promise<Message[]> {
    const { messages }: { messages: Message[] } = await request('GET', '/messages?limit=1000')
    return messages.sort((first, second) => second.sentAt.localeCompare(first.sentAt))
  }

  return {
    profileId,
    email,
    pin,
    signInResult,
    request,
    listMessages,

    async findMessage(subjectPart: string): Promise<Message> {
      const message = (await listMessages()).find(({ subject }) => subject.includes(subjectPart))
      if (!message) throw new Error(`No message's subject includes "${subjectPart}"`)
      return message
    },

    async sendMessage({
      files,
      ...fields
    }: MessageOptions & { connectionId: string }): Promise<MessageWithReceipts> {
      const uploads = (files ?? [await createPdfFile()]).map((file) => uploadFile('/files', file))
      const attachments = await Promise.all(uploads)
      return request('POST', '/messages', {
        id: randomUUID(),
        subject: 'Krankmeldung',
        attachments,
        ...fields,
      })
    },

    expireSessions: () => devClient.request('DELETE', `/dev/members/${profileId}/sessions`),
  }
}
