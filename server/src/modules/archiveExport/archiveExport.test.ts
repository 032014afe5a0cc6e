import { randomUUID } from 'node:crypto'

import { beforeAll, expect, test } from 'vitest'

import {
  createAttachment,
  createConnection,
  createInboundMessage,
  createMember,
  createOutboundMessage,
  createPdfBytes,
  type Member,
  type Parties,
} from '../../../test/factories.ts'
import { advanceClock } from '../../../test/server.ts'
import { downloadZip } from '../../../test/zip.ts'

// 00:30 on 1 March in Berlin, while it is still February in UTC.
beforeAll(() => advanceClock(Date.parse('2099-02-28T23:30:00Z') - Date.now()))

function downloadArchive({ client }: Member, query = {}) {
  return downloadZip(client.get('/account/export').query(query))
}

function listMessageDirectories(files: Record<string, Buffer>) {
  return Object.keys(files)
    .filter((path) => path.endsWith('/letter.txt'))
    .map((path) => path.replace('/letter.txt', ''))
}

/** Delivers a message, moves it to a new folder and returns the folder's id. */
async function createFiledMessage(parties: Parties, folderName: string) {
  const { client } = parties.member
  const folderId = randomUUID()
  await client.post('/folders').send({ id: folderId, name: folderName }).expect(200)
  const message = await createInboundMessage(parties, { subject: 'Lohn' })
  await client.patch(`/messages/${message.id}`).send({ folderId }).expect(204)
  return folderId
}

test('holds text, attachments and receipts under Berlin date, organization and subject', async () => {
  const parties = await createConnection()
  const bytes = createPdfBytes()
  const attachments = [await createAttachment(parties.organization, { bytes })]
  const message = await createInboundMessage(parties, { attachments })

  const files = await downloadArchive(parties.member)

  const directory = 'No folder/2099-03-01 Havelwerk GmbH - Entgeltabrechnung'
  expect(String(files[`${directory}/letter.txt`])).toBe('Guten Tag')
  expect(files[`${directory}/Brief.pdf`]).toEqual(bytes)
  expect(JSON.parse(String(files[`${directory}/letter.json`])).receipts).toEqual(message.receipts)
})

test('includes a sent message of a revoked connection', async () => {
  const parties = await createConnection()
  await createOutboundMessage(parties)
  await parties.member.client.delete(`/connections/${parties.connectionId}`).expect(204)

  const files = await downloadArchive(parties.member)

  expect(listMessageDirectories(files)).toEqual([
    'No folder/2099-03-01 Havelwerk GmbH - Krankmeldung',
  ])
})

test("omits deleted messages and other members' messages", async () => {
  const parties = await createConnection()
  const { id } = await createInboundMessage(parties)
  await parties.member.client.patch(`/messages/${id}`).send({ deletedByMember: true }).expect(204)
  await createInboundMessage(await createConnection({ organization: parties.organization }))

  const files = await downloadArchive(parties.member)

  expect(Object.keys(files)).toEqual(['jwks.json', 'personal-data.json'])
})

test('gives each folder a safe directory of its own', async () => {
  const parties = await createConnection()
  for (const name of ['2026/27', '2026:27', '..', 'jwks.json'])
    await createFiledMessage(parties, name)

  const files = await downloadArchive(parties.member)

  const folderNames = listMessageDirectories(files).map((path) => path.split('/')[0])
  expect(folderNames).toEqual(['2026_27', '2026_27 (2)', '_', 'jwks.json (2)'])
})

test('numbers messages with equal names across batches', async () => {
  const parties = await createConnection()
  for (let index = 0; index < 52; index++) await createInboundMessage(parties, { subject: 'Lohn' })

  const directories = listMessageDirectories(await downloadArchive(parties.member))

  expect(directories).toHaveLength(52)
  expect(directories.at(-1)).toBe('No folder/2099-03-01 Havelwerk GmbH - Lohn (52)')
})

test('names the directory of unfiled messages in the Accept-Language', async () => {
  const parties = await createConnection()
  await createInboundMessage(parties, { subject: 'Lohn' })

  const files = await downloadZip(
    parties.member.client.get('/account/export').set('Accept-Language', 'de'),
  )

  expect(listMessageDirectories(files)).toEqual(['Ohne Ordner/2099-03-01 Havelwerk GmbH - Lohn'])
})

test("holds the member's personal data", async () => {
  const parties = await createConnection()
  const { client, email } = parties.member
  await createFiledMessage(parties, 'Steuer')
  const message = await createOutboundMessage(parties)
  await client.patch(`/messages/${message.id}`).send({ deletedByMember: true }).expect(204)
  await client.put('/push-token').send({ token: 'installation-1', platform: 'ios' }).expect(204)
  const feedback = {
    id: randomUUID(),
    category: 'idea',
    text: 'Mehr Farben bitte',
    appVersion: '1.0.0',
  }
  await client.post('/feedback').send(feedback).expect(204)

  const files = await downloadArchive(parties.member)

  expect(JSON.parse(String(files['personal-data.json']))).toMatchObject({
    profile: { email, displayName: 'Erika Mustermann', hasPin: true },
    connections: [{ organizationName: 'Havelwerk GmbH', memberReference: parties.memberReference }],
    folders: [{ name: 'Steuer' }],
    sessions: [{ lastUsedAt: expect.stringMatching(/^2099-/) }],
    pushTokens: [{ token: 'installation-1', platform: 'ios' }],
    feedback: [feedback],
    uploadedFiles: [{ id: message.attachments[0].fileId }],
    deletedMessages: [{ id: message.id, deliveredAt: message.deliveredAt }],
  })
})

test('exports one folder without personal data or other folders', async () => {
  const parties = await createConnection()
  const folderId = await createFiledMessage(parties, 'Steuer')
  await createFiledMessage(parties, 'Gesundheit')
  await createInboundMessage(parties)

  const files = await downloadArchive(parties.member, { folderId })

  expect(Object.keys(files)).toEqual([
    'jwks.json',
    'Steuer/2099-03-01 Havelwerk GmbH - Lohn/letter.txt',
    'Steuer/2099-03-01 Havelwerk GmbH - Lohn/letter.json',
  ])
})

test("returns 404 for another member's folder", async () => {
  const folderId = await createFiledMessage(await createConnection(), 'Steuer')
  const { client } = await createMember()

  const response = await client.get('/account/export').query({ folderId })

  expect(response.status).toBe(404)
})
