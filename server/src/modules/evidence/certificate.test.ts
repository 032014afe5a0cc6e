import { expect, test } from 'vitest'

import {
  createAttachment,
  createConnection,
  createInboundMessage,
  createOrganization,
  createOutboundMessage,
  type Parties,
} from '../../../test/factories.ts'
import { readPdfPages, readPdfText } from '../../../test/pdf.ts'
import { downloadZip } from '../../../test/zip.ts'
import { decodeReceiptClaims } from '../receipts/service.ts'
import { renderCertificate } from './certificate.ts'

async function downloadCertificate({ member }: Parties, messageId: string, language = 'en') {
  const request = member.client.get(`/messages/${messageId}/evidence`)
  const files = await downloadZip(request.set('Accept-Language', language))
  return files['certificate.pdf']
}

test('names the parties and says that the member declared the name', async () => {
  const parties = await createConnection()
  const message = await createInboundMessage(parties)

  const text = await readPdfText(await downloadCertificate(parties, message.id))

  expect(text).toContain('Entgeltabrechnung From Havelwerk GmbH')
  expect(text).toContain('To Erika Mustermann Self-declared name.')
})

test('names the member as the sender of an outbound message', async () => {
  const parties = await createConnection()
  const message = await createOutboundMessage(parties)

  const text = await readPdfText(await downloadCertificate(parties, message.id))

  expect(text).toMatch(/From Erika Mustermann .* To Havelwerk GmbH/)
})

test('lists an attachment under its original name with its hash', async () => {
  const parties = await createConnection()
  const file = { fileName: 'Lohn 01/2026.pdf', bytes: Buffer.from('%PDF-1.7') }
  const attachments = [await createAttachment(parties.organization, file)]
  const message = await createInboundMessage(parties, { attachments })

  const text = await readPdfText(await downloadCertificate(parties, message.id))

  expect(text).toContain(
    'Lohn 01/2026.pdf 86edbaa24831badfa0a8b04bb410141e2ee4182b6d0014493fe262a7a331c20b',
  )
})

test('is German for a German Accept-Language', async () => {
  const parties = await createConnection()
  const message = await createInboundMessage(parties)

  const text = await readPdfText(await downloadCertificate(parties, message.id, 'de-DE,de;q=0.9'))

  expect(text).toMatch(/^Zustellnachweis/)
})

test('says so when no opening is recorded', async () => {
  const parties = await createConnection()
  const message = await createInboundMessage(parties)

  const text = await readPdfText(await downloadCertificate(parties, message.id))

  expect(text).toContain('No opening recorded')
})

test('states both times in Berlin time with their zone', async () => {
  const { receipts } = await createInboundMessage(await createConnection())

  const certificate = await renderCertificate({
    claims: { ...decodeReceiptClaims(receipts[0]), at: '2027-02-28T23:30:00.000Z' },
    receipts: [receipts[0], { ...receipts[0], kind: 'read', at: '2027-07-01T10:00:05.000Z' }],
    exportedAt: new Date(),
    locale: 'en',
  })

  const text = await readPdfText(certificate)
  expect(text).toContain('Delivered 1 March 2027 at 00:30:00 CET')
  expect(text).toContain('Opened no later than 1 July 2027 at 12:00:05 CEST')
})

test('prints the longest names completely and within the margins', async () => {
  const organization = await createOrganization({ name: 'Ж'.repeat(120) })
  const parties = await createConnection({ organization })
  const attachment = await createAttachment(organization, { fileName: 'Ж'.repeat(255) })
  const attachments = Array(10).fill(attachment)
  const message = await createInboundMessage(parties, { subject: 'Ж'.repeat(150), attachments })

  const pages = await readPdfPages(await downloadCertificate(parties, message.id))

  const runs = pages.flatMap((page) => page.runs).filter(({ text }) => text.includes('Ж'))
  expect(runs.map(({ text }) => text).join('')).toHaveLength(2_820)
  expect(runs.filter(({ rightMm, bottomMm }) => rightMm > 190.1 || bottomMm > 277)).toEqual([])
})
