import { expect, test } from 'vitest'

import {
  createAttachment,
  createConnection,
  createInboundMessage,
  createMember,
  createOrganization,
  createPdfBytes,
} from '../../../test/factories.ts'
import { downloadZip } from '../../../test/zip.ts'

test('holds the certificate, text, attachments, receipts, keys and manifest', async () => {
  const parties = await createConnection()
  const bytes = createPdfBytes()
  const attachments = [await createAttachment(parties.organization, { bytes })]
  const message = await createInboundMessage(parties, { body: '<b>Grüße</b>\r\n🎉', attachments })
  const jwksResponse = await parties.member.client.get('/.well-known/jwks.json')

  const files = await downloadZip(parties.member.client.get(`/messages/${message.id}/evidence`))

  expect(Object.keys(files)).toEqual([
    'certificate.pdf',
    'letter.txt',
    'receipts.json',
    'jwks.json',
    'attachments/Brief.pdf',
    'manifest.jws',
  ])
  expect(String(files['letter.txt'])).toBe('<b>Grüße</b>\r\n🎉')
  expect(files['attachments/Brief.pdf']).toEqual(bytes)
  expect(JSON.parse(String(files['receipts.json']))).toEqual(message.receipts)
  expect(JSON.parse(String(files['jwks.json']))).toEqual(jwksResponse.body)
})

test('names the download by date, organization and subject', async () => {
  const parties = await createConnection()
  const message = await createInboundMessage(parties, { subject: 'Lohn 01/2026\r\n🎉' })

  const response = await parties.member.client.get(`/messages/${message.id}/evidence`)

  expect(decodeURIComponent(response.headers['content-disposition'])).toMatch(
    /\d{4}-\d\d-\d\d Havelwerk GmbH - Lohn 01_2026__🎉 - Proof of delivery\.zip$/,
  )
})

async function listExportedNames(fileNames: string[]) {
  const parties = await createConnection()
  const { fileId } = await createAttachment(parties.organization)
  const attachments = fileNames.map((fileName) => ({ fileId, fileName }))
  const message = await createInboundMessage(parties, { attachments })
  const files = await downloadZip(parties.member.client.get(`/messages/${message.id}/evidence`))
  return Object.keys(files)
    .filter((path) => path.startsWith('attachments/'))
    .map((path) => path.replace('attachments/', ''))
}

test.each([
  'Bescheid für März.pdf',
  'Bescheid fu\u0308r Ma\u0308rz.pdf',
  "Tom's, Teil 2.pdf",
  'Bon_05.29.pdf',
  'SCAN.PDF',
])('keeps the attachment name %s', async (fileName) => {
  expect(await listExportedNames([fileName])).toEqual([fileName])
})

test('keeps attachments with path separators inside their directory', async () => {
  const names = await listExportedNames(['Lohn 01/2026.pdf', '../x.pdf'])

  expect(names).toEqual(['Lohn 01_2026.pdf', '__x.pdf'])
})

test('gives two equal names of 255 characters distinct names of at most 255 bytes', async () => {
  const fileName = `${'ä'.repeat(251)}.pdf`

  const names = await listExportedNames([fileName, fileName])

  expect(names).toEqual([`${'ä'.repeat(125)}.pdf`, `${'ä'.repeat(123)} (2).pdf`])
})

test("appends the type's extension to a name without a document extension", async () => {
  expect(await listExportedNames(['Lohn', 'Lohn.bat'])).toEqual(['Lohn.pdf', 'Lohn.bat.pdf'])
})

test('returns 404 for a deleted message to the member only', async () => {
  const parties = await createConnection()
  const { id } = await createInboundMessage(parties)
  await parties.member.client.patch(`/messages/${id}`).send({ deletedByMember: true }).expect(204)

  const memberResponse = await parties.member.client.get(`/messages/${id}/evidence`)
  const organizationResponse = await parties.organization.client.get(
    `/org/v1/messages/${id}/evidence`,
  )

  expect([memberResponse.status, organizationResponse.status]).toEqual([404, 200])
})

test.each([
  ['member', createMember, ''],
  ['organization', createOrganization, '/org/v1'],
])('returns 404 to another %s', async (_role, createCaller, pathPrefix) => {
  const message = await createInboundMessage(await createConnection())
  const { client } = await createCaller()

  const response = await client.get(`${pathPrefix}/messages/${message.id}/evidence`)

  expect(response.status).toBe(404)
})
