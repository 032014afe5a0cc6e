import { randomUUID } from 'node:crypto'

import { http, HttpResponse } from 'msw'

import type { Folder, ProfileUpdate } from '@/sdk/generated/client'

import { createFolder } from '../factories'
import { createEmptyResponse, createErrorResponse } from './responses'
import type { FakeApiState } from './state'

/** The only token that the fake API refuses. */
export const EXPIRED_TOKEN = 'expired'

export function createTokens() {
  return { accessToken: randomUUID(), refreshToken: randomUUID(), expiresIn: 900 }
}

export function createAccountHandlers(state: FakeApiState) {
  return [
    http.all('*', ({ request }) => {
      if (request.headers.get('Authorization') === `Bearer ${EXPIRED_TOKEN}`)
        return createErrorResponse(401, 'invalid_token')
    }),
    http.post('*/auth/code', () => HttpResponse.json({ challengeId: randomUUID() })),
    http.post('*/auth/session', () =>
      HttpResponse.json({ ...createTokens(), profile: state.profile }),
    ),
    http.post<never, { refreshToken: string }>('*/auth/refresh', async ({ request }) => {
      const { refreshToken } = await request.json()
      return refreshToken === EXPIRED_TOKEN
        ? createErrorResponse(401, 'invalid_token')
        : HttpResponse.json(createTokens())
    }),
    http.delete('*/auth/session', createEmptyResponse),

    http.get('*/profile', () => HttpResponse.json(state.profile)),
    http.put<never, ProfileUpdate>('*/profile', async ({ request }) => {
      const { termsAccepted, ...fields } = await request.json()
      state.profile = { ...state.profile, ...fields }
      if (termsAccepted) state.profile.termsAcceptedAt = new Date().toISOString()
      return HttpResponse.json(state.profile)
    }),

    http.get('*/connections', () => HttpResponse.json({ connections: state.connections })),
    http.delete('*/connections/:id', ({ params }) => {
      state.connections = state.connections.map((connection) =>
        connection.id === params.id
          ? { ...connection, status: 'revoked', revokedAt: new Date().toISOString() }
          : connection,
      )
      return createEmptyResponse()
    }),

    http.get('*/folders', () => HttpResponse.json({ folders: state.folders })),
    http.post<never, Partial<Folder>>('*/folders', async ({ request }) => {
      const folder = createFolder(await request.json())
      state.folders = [...state.folders.filter(({ id }) => id !== folder.id), folder]
      return HttpResponse.json(folder)
    }),
    http.patch<{ id: string }, Partial<Folder>>('*/folders/:id', async ({ params, request }) => {
      const changes = await request.json()
      state.folders = state.folders.map((folder) =>
        folder.id === params.id ? { ...folder, ...changes } : folder,
      )
      return HttpResponse.json(state.folders.find(({ id }) => id === params.id))
    }),
    http.delete('*/folders/:id', ({ params }) => {
      state.folders = state.folders.filter(({ id }) => id !== params.id)
      for (const message of state.messages.values()) {
        if (message.folderId === params.id) state.saveMessage({ ...message, folderId: null })
      }
      return createEmptyResponse()
    }),

    http.all('*/push-token', createEmptyResponse),
    http.get(
      '*/push/stream',
      () =>
        new HttpResponse(new ReadableStream(), {
          headers: { 'Content-Type': 'text/event-stream' },
        }),
    ),
    http.post('*/feedback', createEmptyResponse),
    http.post('*/events', createEmptyResponse),
  ]
}
