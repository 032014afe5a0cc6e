import { draftStore } from '@/store/draftStore'

import { createConnection, createMessage } from '../../../dev/testing/factories'
import { listStoredKeys, openEmptyDraft, writeDraft } from '../../../dev/testing/outbox'
import { startSignedIn } from '../../../dev/testing/session'
import { closeDraft, discardDraft, findOrCreateDraft, updateDraft } from './drafts'
import { getDraftErrors } from './validation'

const connection = createConnection()
const revokedConnection = createConnection({ status: 'revoked' })
const message = createMessage(connection, { subject: 'Beitrag' })
const mailbox = { connections: [connection, revokedConnection], messages: [message] }

test('preselects the only active connection', async () => {
  await startSignedIn(mailbox)

  expect(findOrCreateDraft({}).organizationId).toBe(connection.organizationId)
})

test('preselects no recipient among several', async () => {
  await startSignedIn({ connections: [connection, createConnection()] })

  expect(findOrCreateDraft({}).organizationId).toBeNull()
})

test('does not substitute another recipient for a revoked one', async () => {
  await startSignedIn(mailbox)

  expect(findOrCreateDraft({ connectionId: revokedConnection.id }).organizationId).toBeNull()
})

test('resumes the draft that answers the same message', async () => {
  const app = await startSignedIn(mailbox)
  const draftId = await writeDraft(app, { inReplyToId: message.id })
  closeDraft(draftId)

  expect(findOrCreateDraft({ inReplyToId: message.id }).id).toBe(draftId)
})

test('keeps nothing of an untouched reply', async () => {
  await startSignedIn(mailbox)

  closeDraft(openEmptyDraft({ inReplyToId: message.id }))

  expect(draftStore.listRecords()).toEqual([])
})

test('removes the files of a discarded draft', async () => {
  const app = await startSignedIn(mailbox)

  discardDraft(await writeDraft(app))

  expect(await listStoredKeys()).toEqual([])
})

test('ignores text that arrives after the draft is gone', async () => {
  const draftId = await writeDraft(await startSignedIn(mailbox))
  discardDraft(draftId)

  updateDraft(draftId, { body: 'Autocorrected' })

  expect(draftStore.listRecords()).toEqual([])
})

test.each([
  ['text at its limits', { subject: 'a'.repeat(150), body: 'a'.repeat(2000) }, []],
  ['a subject of spaces', { subject: '   ' }, ['subject']],
  ['a subject of 151 characters', { subject: 'a'.repeat(151) }, ['subject']],
  ['a body of 2,001 characters', { body: 'a'.repeat(2001) }, ['body']],
  ['NUL characters', { subject: 'a\0', body: '\0' }, ['subject', 'body']],
  ['no attachment', { attachments: [] }, ['attachments']],
  ['no recipient', { organizationId: null }, ['connection']],
  ['a revoked recipient', { organizationId: revokedConnection.organizationId }, ['connection']],
])('validates a draft with %s', async (_name, changes, expectedFields) => {
  const draftId = await writeDraft(await startSignedIn(mailbox))

  const errors = getDraftErrors(
    { ...draftStore.getRecord(draftId), ...changes },
    mailbox.connections,
  )

  expect(Object.keys(errors)).toEqual(expectedFields)
})
