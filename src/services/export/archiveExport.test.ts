import { http, HttpResponse } from 'msw'

import { UnreachableError } from '@/sdk/errors'

import { createFolder } from '../../../dev/testing/factories'
import { createHtmlResponse } from '../../../dev/testing/fakeApi/responses'
import { startWithAttachment } from '../../../dev/testing/reading'
import { startSignedIn } from '../../../dev/testing/session'
import { moveMessages } from '../messages/actions'
import { downloadArchive } from './archiveExport'

const exportHandler = http.get('*/account/export', () => HttpResponse.text('PK'))

test("names a folder's export after the folder", async () => {
  const { server, platform } = await startSignedIn()
  server.addHandlers(exportHandler)

  const { uri } = await downloadArchive(createFolder({ name: 'Steuer 2026' }), {})

  const { fileName } = await platform.temporaryFiles.readFile(uri)
  expect(fileName).toMatch(/^\d{4}-\d\d-\d\d Siegelpost - Steuer 2026\.zip$/)
})

test("refuses a proxy's login page as an export", async () => {
  const { server } = await startSignedIn()
  server.addHandlers(http.get('*/account/export', () => createHtmlResponse(200)))

  await expect(downloadArchive(null, {})).rejects.toThrow(UnreachableError)
})

test('refuses to export while a move has not reached the server', async () => {
  const { server, message } = await startWithAttachment()
  server.addHandlers(
    exportHandler,
    http.patch('*/messages/:id', () => createHtmlResponse(502)),
  )
  const folder = createFolder()
  moveMessages([message.id], folder)

  await expect(downloadArchive(folder, {})).rejects.toThrow(UnreachableError)
})
