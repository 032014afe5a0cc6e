import { http } from 'msw'

import { addDraftAttachment } from '@/services/drafts/attachments'
import {
  findOrCreateDraft,
  openDraft,
  updateDraft,
  type DraftTarget,
} from '@/services/drafts/drafts'
import { queueDraft } from '@/services/outbox/outboxActions'
import { getProfileStorage } from '@/store/profileStorage'

import { createPdfBytes } from './factories'
import { createHtmlResponse } from './fakeApi/responses'
import type { TestApp } from './session'

type TestFile = { fileName: string; bytes: Uint8Array }
type DraftContent = DraftTarget & { subject?: string; body?: string; files?: TestFile[] }

export function createPdfFile(fileName = 'Formular.pdf'): TestFile {
  return { fileName, bytes: createPdfBytes(fileName) }
}

/** Stores an empty draft, as opening Compose does, and returns its id. */
export function openEmptyDraft(target: DraftTarget = {}) {
  const draft = findOrCreateDraft(target)
  openDraft(draft)
  return draft.id
}

/** Stores a complete draft, by default to the only active connection, and returns its id. */
export async function writeDraft({ platform }: TestApp, content: DraftContent = {}) {
  const { subject = 'Krankmeldung', body = '', files = [createPdfFile()], ...target } = content
  const draftId = openEmptyDraft(target)
  updateDraft(draftId, { subject, body })
  for (const { fileName, bytes } of files)
    await addDraftAttachment(draftId, { fileName, uri: platform.temporaryFiles.addFile(bytes) })
  return draftId
}

/** Puts a message into the Outbox and returns the item's id. `flushOutbox` awaits its attempt. */
export async function queueMessage(app: TestApp, content: DraftContent = {}) {
  const itemId = await writeDraft(app, content)
  expect(queueDraft(itemId)).toBe('queued')
  return itemId
}

/** Answers every POST to `path` with `createResponse` until the returned function is called. */
export function overridePost(
  { server }: Pick<TestApp, 'server'>,
  path: string,
  createResponse: () => Response | Promise<Response> | undefined,
) {
  let isActive = true
  server.addHandlers(http.post(`*${path}`, () => (isActive ? createResponse() : undefined)))
  return () => void (isActive = false)
}

/** Lets the next `POST /messages` reach the server, and answers 502 instead of its response. */
export function loseNextMessageResponse({ server }: TestApp) {
  const handler = http.post(
    '*/messages',
    async ({ request }) => {
      await server.fetch(request.url, { method: 'POST', body: await request.text() })
      return createHtmlResponse(502)
    },
    { once: true },
  )
  server.addHandlers(handler)
}

/** Never answers the `requestNumber`-th upload. Resolves when that upload has started. */
export function stallUpload(app: TestApp, requestNumber: number) {
  return new Promise<void>((resolve) => {
    overridePost(app, '/files', () => {
      if (app.server.listRequests('POST /files').length !== requestNumber) return undefined
      resolve()
      return new Promise<Response>(() => {})
    })
  })
}

export async function listStoredKeys() {
  return (await getProfileStorage().files.listFiles()).map(({ key }) => key)
}
