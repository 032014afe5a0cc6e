import { execFile } from 'node:child_process'
import { randomUUID } from 'node:crypto'
import fs from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'

import { expect, test } from 'vitest'

import { scheduleOrganizationNoticesJob } from '../../src/modules/notices/organizationNotice.ts'
import { DAY_MS, MINUTE_MS } from '../../src/time.ts'
import {
  createAttachment,
  createConnection,
  createInboundMessage,
  createInvitation,
  createOrganization,
  createOutboundMessage,
  createPdfBytes,
  postInboundMessage,
  type Parties,
} from '../factories.ts'
import { runJobsAfter } from '../notices.ts'
import { openPushStream, registerPushToken, setPushEnabled } from '../pushStream.ts'
import { dependencies, logLines, mailer, serverUrl, storageDirectory } from '../server.ts'
import { findMarkers } from './findMarkers.ts'

const MARKERS = {
  subject: randomUUID(),
  body: randomUUID(),
  fileName: randomUUID(),
  fileContent: randomUUID(),
  folderName: randomUUID(),
  feedback: randomUUID(),
  pushToken: randomUUID(),
}

/** Sends each marker through the API and returns the organization's message. */
async function sendMarkers(parties: Parties) {
  const { member, organization } = parties
  const { subject, body, fileName } = MARKERS
  const file = { fileName, bytes: createPdfBytes(MARKERS.fileContent) }
  const replyDueOn = new Date(Date.now() + 9 * DAY_MS).toISOString().slice(0, 10)
  const message = await createInboundMessage(parties, {
    subject,
    body,
    replyDueOn,
    attachments: [await createAttachment(organization, file)],
  })
  await createOutboundMessage(parties, {
    subject,
    body,
    attachments: [await createAttachment(member, file)],
  })
  await member.client.get(`/files/${message.attachments[0].fileId}`).expect(200)
  await member.client.get(`/messages/${message.id}/evidence`).expect(200)
  await member.client
    .post('/folders')
    .send({ id: randomUUID(), name: MARKERS.folderName })
    .expect(200)
  await member.client
    .post('/feedback')
    .send({ id: randomUUID(), category: 'idea', text: MARKERS.feedback, appVersion: '1.0.0' })
    .expect(204)
  await postInboundMessage(parties, { id: message.id, subject }).expect(409)
  await member.client.post('/messages').type('json').send(body).expect(400)
  return message
}

/** Call this last, so that no event is ever delivered to the webhook. */
async function issueCredentials({ member, organization }: Parties) {
  const invitation = await createInvitation(organization)
  const url = serverUrl.replace('http:', 'https:')
  const { body: webhook } = await organization.client.put('/org/v1/webhook').send({ url })
  return {
    accessToken: member.accessToken,
    refreshToken: member.refreshToken,
    apiKey: organization.apiKey,
    invitationCode: invitation.code,
    webhookSecret: webhook.secret,
  }
}

async function dumpDatabase() {
  const { stdout } = await promisify(execFile)('pg_dump', [dependencies.settings.databaseUrl])
  return stdout
}

async function readStoredFiles() {
  const entries = await fs.readdir(storageDirectory, { recursive: true, withFileTypes: true })
  const filePaths = entries
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
  return Promise.all(
    filePaths.map(async (filePath) => filePath + (await fs.readFile(filePath, 'latin1'))),
  )
}

test.each([
  ['utf8', ''],
  ['hex', ''],
  ['base64', ''],
  ['base64', '1'],
  ['base64url', '12'],
] as const)('findMarkers detects %s after the prefix "%s"', (encoding, prefix) => {
  const text = Buffer.from(`${prefix}${MARKERS.subject}?`).toString(encoding)

  expect(findMarkers(text, MARKERS)).toEqual(['subject'])
})

test('no content or credential reaches the database, storage, logs, e-mails or stream', async () => {
  const organization = await createOrganization({ contactEmail: 'post@havelwerk.example' })
  const parties = await createConnection({ organization })
  await setPushEnabled(parties.member, true)
  await registerPushToken(parties.member, MARKERS.pushToken)
  const stream = await openPushStream(parties.member)

  const message = await sendMarkers(parties)
  await scheduleOrganizationNoticesJob.run(dependencies)
  await runJobsAfter(15 * MINUTE_MS)
  await runJobsAfter(7 * DAY_MS)
  const secrets = { ...MARKERS, ...(await issueCredentials(parties)) }

  const dump = await dumpDatabase()
  expect(findMarkers(dump, { ...secrets, messageId: message.id })).toEqual(['messageId'])
  const storedFiles = await readStoredFiles()
  expect(storedFiles).toHaveLength(2)
  expect(findMarkers(storedFiles.join(), secrets)).toEqual([])
  const logMarkers = { ...secrets, email: parties.member.email, route: '/files/:id' }
  expect(findMarkers(logLines.join(), logMarkers)).toEqual(['route'])
  expect(mailer.sentMails).toHaveLength(4)
  expect(
    findMarkers(JSON.stringify(mailer.sentMails), { ...secrets, sender: 'Havelwerk GmbH' }),
  ).toEqual([])
  expect(findMarkers(await stream.waitForText(message.id), secrets)).toEqual([])
})
