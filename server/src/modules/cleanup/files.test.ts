import { randomUUID } from 'node:crypto'

import { eq } from 'drizzle-orm'
import { expect, test, vi } from 'vitest'

import {
  createAttachment,
  createConnection,
  createInboundMessage,
  createMember,
  createOrganization,
} from '../../../test/factories.ts'
import { advanceClock, dependencies } from '../../../test/server.ts'
import { findTablesContaining, isFileStored } from '../../../test/storedData.ts'
import { attachments, files } from '../../db/schema/index.ts'
import { DAY_MS } from '../../time.ts'
import { UnavailableError } from '../../unavailableError.ts'
import { cleanUpFilesJob } from './files.ts'

function cleanUpAfterDays(days: number) {
  advanceClock(days * DAY_MS)
  return cleanUpFilesJob.run(dependencies, {})
}

test.each([
  ['a member', createMember],
  ['an organization', createOrganization],
])(
  "deletes row and bytes of %s's unattached file after 7 days",
  async (_description, createUploader) => {
    const { fileId } = await createAttachment(await createUploader())

    await cleanUpAfterDays(7)

    expect(await findTablesContaining(fileId)).toEqual([])
    expect(isFileStored(fileId)).toBe(false)
  },
)

test('keeps an unattached file for 6 days', async () => {
  const organization = await createOrganization()
  const { fileId } = await createAttachment(organization)

  await cleanUpAfterDays(6)

  await organization.client.get(`/org/v1/files/${fileId}`).expect(200)
})

test('keeps an attached file and excludes it from later runs', async () => {
  const parties = await createConnection()
  const attachment = await createAttachment(parties.organization)
  await createInboundMessage(parties, { attachments: [attachment] })

  await cleanUpAfterDays(7)

  const rows = await dependencies.database.queryAsSystem((transaction) =>
    transaction.select().from(files).where(eq(files.id, attachment.fileId)),
  )
  expect(rows).toMatchObject([{ isCleanupCandidate: false }])
  expect(isFileStored(attachment.fileId)).toBe(true)
})

test('keeps a file that an uncommitted transaction is attaching', async () => {
  const parties = await createConnection()
  const { member, organization } = parties
  const message = await createInboundMessage(parties)
  const { fileId } = await createAttachment(organization)

  await dependencies.database.runAs(organization, async (transaction) => {
    await transaction.insert(attachments).values({
      id: randomUUID(),
      fileId,
      messageId: message.id,
      profileId: member.profileId,
      organizationId: organization.organizationId,
    })
    await cleanUpAfterDays(7)
  })

  await organization.client.get(`/org/v1/files/${fileId}`).expect(200)
})

test('removes the bytes in a later run when the storage was down', async () => {
  const { fileId } = await createAttachment(await createMember())
  const outage = new UnavailableError('storage', null)
  vi.spyOn(dependencies.fileStorage, 'deleteFile').mockRejectedValueOnce(outage)
  await expect(cleanUpAfterDays(7)).rejects.toBe(outage)

  await cleanUpAfterDays(30)

  expect(isFileStored(fileId)).toBe(false)
})
