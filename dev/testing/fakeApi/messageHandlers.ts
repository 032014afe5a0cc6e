import { randomUUID } from 'node:crypto'

import { http, HttpResponse } from 'msw'

import type { Message, MessageUpdate, NewMessage } from '@/sdk/generated/client'

import { createAttachment, createMessage } from '../factories'
import { createEmptyResponse, createErrorResponse } from './responses'
import type { FakeApiState } from './state'

function serializeContent({ organizationId, subject, body, attachments }: Message) {
  const files = attachments.map(({ fileName, sha256 }) => [fileName, sha256])
  return JSON.stringify([organizationId, subject, body, files])
}

function respondWithMessage(state: FakeApiState, messageId: string) {
  const message = state.messages.get(messageId)
  if (!message || message.deletedByMember) return createErrorResponse(404, 'not_found')
  const receipts = state.receipts.filter((receipt) => receipt.messageId === messageId)
  return HttpResponse.json({ ...message, receipts })
}

function postMessage(state: FakeApiState, input: NewMessage) {
  const connection = state.connections.find(({ id }) => id === input.connectionId)
  if (!connection) return createErrorResponse(404, 'not_found')
  if (input.attachments.some(({ fileId }) => !state.files.has(fileId)))
    return createErrorResponse(404, 'file_not_found')

  const message = createMessage(connection, {
    ...input,
    direction: 'outbound',
    body: input.body ?? '',
    attachments: input.attachments.map((reference) =>
      createAttachment(state.files.get(reference.fileId), reference),
    ),
    sentAt: new Date().toISOString(),
  })
  const original = state.messages.get(input.id)
  if (original && serializeContent(original) !== serializeContent(message))
    return createErrorResponse(409, 'message_id_conflict')
  if (!original && connection.status === 'revoked')
    return createErrorResponse(409, 'connection_revoked')
  if (!original) state.saveMessage(message)
  return respondWithMessage(state, input.id)
}

function listChanges(state: FakeApiState, query: URLSearchParams) {
  const startIndex = Number(query.get('since'))
  const endIndex = Math.min(startIndex + Number(query.get('limit')), state.changeLog.length)
  const changedIds = [...new Set(state.changeLog.slice(startIndex, endIndex))]
  const changed = changedIds.flatMap((id) => state.messages.get(id) ?? [])
  return HttpResponse.json({
    messages: changed.filter((message) => !message.deletedByMember),
    deletedMessageIds: changed.filter((message) => message.deletedByMember).map(({ id }) => id),
    cursor: String(endIndex),
    hasMore: endIndex < state.changeLog.length,
  })
}

export function createMessageHandlers(state: FakeApiState) {
  return [
    http.get('*/messages', ({ request }) => listChanges(state, new URL(request.url).searchParams)),
    http.post<never, NewMessage>('*/messages', async ({ request }) =>
      postMessage(state, await request.json()),
    ),
    http.get('*/messages/:id', ({ params }) => respondWithMessage(state, String(params.id))),
    http.post('*/messages/:id/read', ({ params }) => {
      const message = state.messages.get(String(params.id))
      if (message && !message.readAt)
        state.saveMessage({ ...message, status: 'read', readAt: new Date().toISOString() })
      return respondWithMessage(state, String(params.id))
    }),
    http.patch<{ id: string }, MessageUpdate>('*/messages/:id', async ({ params, request }) => {
      const message = state.messages.get(params.id)
      if (!message) return createErrorResponse(404, 'not_found')
      state.saveMessage({ ...message, ...(await request.json()) })
      return createEmptyResponse()
    }),
    http.post('*/files', async ({ request }) => {
      const id = randomUUID()
      const bytes = new Uint8Array(await request.arrayBuffer())
      state.files.set(id, bytes)
      return HttpResponse.json({
        id,
        storagePath: id,
        mimeType: 'application/pdf',
        sizeBytes: bytes.length,
      })
    }),
    http.get('*/files/:id', ({ params }) => {
      const bytes = state.files.get(String(params.id))
      return bytes ? new HttpResponse(bytes) : createErrorResponse(404, 'file_not_found')
    }),
  ]
}
